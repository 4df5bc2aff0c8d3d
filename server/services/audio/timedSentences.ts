import type { Segment } from "@/contract/results";
import { splitSentences } from "@/server/services/reading/sentences";

/** Models sometimes leave punctuation out. A pause this long, or this much text, then ends the sentence. */
const PAUSE_SECONDS = 3;
const RUN_ON_CHARS = 300;

const UNSPACED = /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff01-\uff1f]/u;

function join(before: string, after: string): string {
  return before + (UNSPACED.test(before.slice(-1)) && UNSPACED.test(after.charAt(0)) ? "" : " ") + after;
}

const weight = (text: string) => text.replace(/\s/g, "").length;
const toHundredths = (seconds: number) => Math.round(seconds * 100) / 100;

/** Regroups a model's segments, which start and end anywhere, as sentences. Time is spread evenly over a segment's letters. */
export function timedSentences(segments: readonly Segment[], language: string): Segment[] {
  const sentences: Segment[] = [];
  for (const { start, end, text: raw } of segments) {
    const text = raw.replace(/\s+/g, " ").trim();
    if (!text) continue;
    const last = sentences.at(-1);
    const continues = last && start - last.end < PAUSE_SECONDS && last.text.length < RUN_ON_CHARS;
    const open = continues ? sentences.pop() : undefined;
    const carried = weight(open?.text ?? "");
    const secondsPerLetter = (end - start) / weight(text);
    /** When the letter at `index` begins, or with `share` 1, ends. */
    const timeOf = (index: number, share: 0 | 1) =>
      toHundredths(
        open && index < carried
          ? open.start + ((open.end - open.start) * (index + share)) / carried
          : Math.min(end, start + (index - carried + share) * secondsPerLetter),
      );
    let letters = 0;
    for (const sentence of splitSentences(open ? join(open.text, text) : text, language)) {
      const first = letters;
      letters += weight(sentence);
      sentences.push({ start: timeOf(first, 0), end: timeOf(letters - 1, 1), text: sentence });
    }
  }
  return sentences;
}
