import { after } from "node:test";
import { documentResultSchema } from "@/contract/results";
import { stopDocuments } from "@/server/services/documents/pool";
import { readDocument } from "@/server/services/documents/readDocument";
import { stopMath } from "@/server/services/math/pool";
import { upload } from "@/test/server/vision/upload";

after(() => Promise.all([stopDocuments(), stopMath()]));

export async function read(bytes, request = {}, setting = {}) {
  const sent = await upload(await bytes, setting);
  const result = documentResultSchema.parse(
    await readDocument(sent.work, sent.file, { language: "en", ...request }),
  );
  const events = (name) => sent.work.events.filter(({ event }) => event === name).map(({ data }) => data);
  return { ...sent, result, events };
}

/** A line for each block, such as "heading 2: Cells". */
export const outline = ({ blocks }) =>
  blocks.map(({ type, level, depth, sentences }) => {
    const kind = `${type} ${level ?? depth ?? ""}`.trim();
    return `${kind}: ${sentences.map(({ text }) => text).join(" ")}`;
  });
