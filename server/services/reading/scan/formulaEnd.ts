import type { Source } from "@/server/services/reading/source";

export const MAX_FORMULA_CHARS = 12_000;
const MAX_BLANK_LINES = 12;
const BLANK_LINE = "\n\n";

/** Two words, or a script that math is not written in. */
export const WORDS = /\p{L}{3},? \p{L}{3}|[^\0-\u052f\u1d00-\u2bff\u{1d400}-\u{1d7ff}\p{Co}]/u;
const COMMAND = /\\[a-z]+(?:\{[^{}]{0,200}\})?/gi;

/** Finds `stop`, which matches a blank line too. Blank lines are passed over if only math follows up to the next stop. */
export function formulaEnd(source: Source, stop: RegExp, from: number) {
  const first = source.find(stop, from, MAX_FORMULA_CHARS);
  let last = first;
  for (let blanks = 0; last.found === BLANK_LINE; blanks += 1) {
    const start = last.at + BLANK_LINE.length;
    last = source.find(stop, start, from + MAX_FORMULA_CHARS - start);
    const isProse = WORDS.test(source.slice(start, last.at).replace(COMMAND, "0"));
    if (isProse || !last.found || blanks === MAX_BLANK_LINES) return first;
  }
  return last;
}
