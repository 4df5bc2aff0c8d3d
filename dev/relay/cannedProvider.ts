import { setTimeout as sleep } from "node:timers/promises";
import { baseLanguage } from "@/contract/languages";
import type { Provider } from "@/server/services/provider/provider";
import { cannedAnswer } from "./canned/answers";
import { cannedLecture } from "./canned/lecture";
import { cannedTexts } from "./canned/texts";
import { readPrintedPage } from "./ocr";

type OnText = (text: string) => void;

/** Long enough to see each state on the screen. */
const ANSWER_MS = 1000;
const PIECES = 50;

async function trickle(text: string, onText: OnText, signal: AbortSignal) {
  const characters = [...text];
  const size = Math.ceil(characters.length / PIECES);
  for (let at = 0; at < characters.length; at += size) {
    await sleep(ANSWER_MS / PIECES, undefined, { signal });
    onText(characters.slice(at, at + size).join(""));
  }
}

async function readPage(jpeg: Buffer, language: string, onText: OnText, signal: AbortSignal) {
  const { pageRead, noText } = cannedTexts(language);
  const foreign = baseLanguage(language) !== "en";
  let found = false;
  onText(`${pageRead}\n\n`);
  await readPrintedPage(
    jpeg,
    (markdown) => {
      if (foreign && !found) onText('<lang code="en">\n');
      found = true;
      onText(markdown);
    },
    signal,
  );
  if (!found) onText(noText);
  else if (foreign) onText("\n</lang>\n");
}

/** Reads the English print in a picture for real. Every other answer is canned, and says so. */
export const cannedProvider: Provider = {
  async complete(prompt, onText, signal) {
    const jpeg = prompt.messages.find((message) => message.jpeg)?.jpeg;
    const reads = jpeg && (prompt.task === "describe" || prompt.task === "picture");
    const writing = reads
      ? readPage(jpeg, prompt.language, onText, signal)
      : trickle(cannedAnswer(prompt), onText, signal);
    // A timer rejects with an error of its own, where a provider must give the signal's reason.
    await writing.finally(() => signal.throwIfAborted());
    return { truncated: false };
  },
  async transcribe({ seconds, language }, signal) {
    await sleep(ANSWER_MS, undefined, { signal }).finally(() => signal.throwIfAborted());
    return cannedLecture(seconds, language);
  },
};
