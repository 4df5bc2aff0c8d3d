import { readFile } from "node:fs/promises";
import type { Block } from "@/contract/blocks";
import { chunkAt, plainText } from "@/contract/plainText";
import type { Reading } from "@/contract/results";
import { readMarkdown } from "@/server/services/reading/readMarkdown";
import { withSpokenSigns } from "@/server/services/reading/spokenSigns";
import { writeReading } from "@/server/services/reading/writeReading";
import { RelayError } from "@/server/services/relayError";
import { isBlank } from "@/server/services/vision/blank";
import { reportBlank } from "@/server/services/vision/describe";
import { decodePicture, encodeJpeg } from "@/server/services/vision/picture";
import { altTextPrompt, describePrompt } from "@/server/services/vision/prompts";
import type { Work } from "@/server/services/work";
import { unreadPicture } from "./labels";
import type { Part, Source } from "./parsed";
import { inWorker } from "./pool";

/** A page whose cost is known, and which has not yet cost anything. */
export interface PreparedPage {
  usesModel: boolean;
  /** A JPEG in base64, for the phone to keep. */
  image?: string;
  read(work: Work): Promise<Reading>;
}

type ReadyPart = Exclude<Part, { kind: "picture" }> | { kind: "picture"; jpeg: Buffer };

/** For work whose sentences are not to be read aloud as they come. */
export const unheard = (work: Work): Work => ({ ...work, emit: () => undefined });

export async function preparePdfPage(
  source: Source,
  page: number,
  signal: AbortSignal,
): Promise<PreparedPage> {
  const { forModel, forPhone, textLayer } = await inWorker("render", [source, page], signal);
  return {
    usesModel: forModel !== null,
    image: forPhone,
    async read(work) {
      if (forModel === null) return reportBlank(work, page);
      const prompt = describePrompt(Buffer.from(forModel, "base64"), source.language, textLayer);
      return writeReading(work, prompt, { page });
    },
  };
}

async function readyPicture(path: string, language: string): Promise<ReadyPart[]> {
  try {
    const pixels = await decodePicture(await readFile(path));
    return (await isBlank(pixels)) ? [] : [{ kind: "picture", jpeg: await encodeJpeg(pixels) }];
  } catch (error) {
    if (!(error instanceof RelayError)) throw error;
    // Office files also hold formats that only Office draws. The rest of the page is still worth hearing.
    return [unreadPicture(language)];
  }
}

async function readPart(part: ReadyPart, language: string, work: Work): Promise<Omit<Reading, "text">> {
  if (part.kind === "blocks") return { blocks: await withSpokenSigns(part.blocks, language, work.signal) };
  if (part.kind === "markdown") return readMarkdown(part.markdown, language, work.signal);
  return writeReading(unheard(work), altTextPrompt(part.jpeg, language));
}

export async function prepareParts(parts: Part[], page: number, language: string): Promise<PreparedPage> {
  const ready: ReadyPart[] = [];
  for (const part of parts)
    ready.push(...(part.kind === "picture" ? await readyPicture(part.path, language) : [part]));
  return {
    usesModel: ready.some(({ kind }) => kind === "picture"),
    async read(work) {
      const blocks: Block[] = [];
      const marks: Pick<Reading, "truncated" | "warnings"> = {};
      for (const part of ready) {
        const reading = await readPart(part, language, work);
        if (reading.truncated) marks.truncated = true;
        // The other warnings are advice on holding a camera.
        if (reading.warnings?.includes("unreadable")) marks.warnings = ["unreadable"];
        for (const block of reading.blocks) {
          const place = blocks.push(block) - 1;
          for (const sentence of block.sentences.keys()) {
            work.emit({ event: "message", data: { ...chunkAt(blocks, place, sentence), page } });
          }
        }
      }
      return blocks.length > 0 ? { text: plainText(blocks), blocks, ...marks } : reportBlank(work, page);
    },
  };
}
