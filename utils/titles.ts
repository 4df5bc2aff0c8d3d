import { splitGraphemes } from "unicode-segmenter/grapheme";

/** One line of at most `length` characters. A letter is never parted from its accents, nor an emoji split. */
export function trimTitle(text: string, length: number): string {
  const kept: string[] = [];
  for (const character of splitGraphemes(text.replace(/\s+/g, " ").trim())) {
    if (kept.push(character) === length) break;
  }
  return kept.join("").trimEnd();
}
