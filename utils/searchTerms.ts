import { splitGraphemes } from "unicode-segmenter/grapheme";
import { fold, foldLines } from "./fold";

/** Dictation and habit put these round words. */
const LOOSE_PUNCTUATION = /^[¿¡]+|[.,;:!?。、،؟۔।]{1,3}$/g;

/** What a sentence must hold to be found: each word, or phrase in quotation marks. The longest comes first. */
export function termsOf(query: string): string[] {
  const terms = [...fold(query).matchAll(/"([^"]+)"|[^ "]+/g)].map(
    ([word, phrase]) => phrase?.trim() ?? word.replace(LOOSE_PUNCTUATION, ""),
  );
  return [...new Set(terms)].filter(Boolean).sort((a, b) => b.length - a.length);
}

/** In characters. A pasted question can be pages long. */
const EXCERPT_LENGTH = 300;

/** A found sentence in runs, with the terms' own marked. A very long one is cut to the part round the first. */
export function markTerms(text: string, terms: readonly string[]): { text: string; marked: boolean }[] {
  const characters = [...splitGraphemes(text.replace(/\s+/g, " ").trim())];
  const pieces = foldLines(characters).split("\n");
  const folded = pieces.join("");
  const owners = pieces.flatMap((piece, index) => Array<number>(piece.length).fill(index));
  const marks = characters.map(() => false);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      marks.fill(true, owners[at], (owners[at + term.length - 1] ?? 0) + 1);
    }
  }
  const from = Math.max(0, Math.min(marks.indexOf(true) - EXCERPT_LENGTH / 3, marks.length - EXCERPT_LENGTH));
  const runs = from > 0 ? [{ text: "…", marked: false }] : [];
  characters.slice(from, from + EXCERPT_LENGTH).forEach((character, index) => {
    const [last, marked = false] = [runs[runs.length - 1], marks[from + index]];
    if (last?.marked === marked) last.text += character;
    else runs.push({ text: character, marked });
  });
  return from + EXCERPT_LENGTH < marks.length ? [...runs, { text: "…", marked: false }] : runs;
}
