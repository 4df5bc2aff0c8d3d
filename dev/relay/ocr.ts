import { createWorker, OEM, PSM, type Worker } from "tesseract.js";
import english from "@tesseract.js-data/eng";
import { printedMarkdown } from "./ocrMarkdown";

let reader: Promise<Worker> | undefined;

async function startReader(): Promise<Worker> {
  // Without `langPath` it downloads its data, and without `cacheMethod` it writes a copy into the working folder.
  const worker = await createWorker(english.code, OEM.LSTM_ONLY, {
    langPath: english.langPath,
    cacheMethod: "none",
    // A failed job rejects by itself. With no handler, it would also be thrown where nothing can catch it.
    errorHandler: (error: unknown) => console.error("The dev reader failed:", error),
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    // Sauvola's local threshold, which copes with shadows.
    thresholding_method: "2",
    debug_file: "/dev/null",
  });
  return worker;
}

/** Reads English print, and gives it to `onText` a Markdown block at a time. A picture without words gives none. */
export async function readPrintedPage(
  jpeg: Buffer,
  onText: (markdown: string) => void,
  signal: AbortSignal,
): Promise<void> {
  reader ??= startReader();
  const worker = await reader;
  signal.throwIfAborted();
  const { data } = await worker.recognize(jpeg, { rotateAuto: true }, { text: false, blocks: true });
  signal.throwIfAborted();
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  for (const block of printedMarkdown(paragraphs)) onText(`${block}\n\n`);
}

export async function stopOcr(): Promise<void> {
  const running = reader;
  reader = undefined;
  await (await running)?.terminate();
}
