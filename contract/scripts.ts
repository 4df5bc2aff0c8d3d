// Ranges for a character class: the scripts that put no space between words.
export const HAN = "\\u3400-\\u9fff\\uf900-\\ufaff";
export const KANA = "\\u3040-\\u30ff\\uff66-\\uff9f";
/** With Lao, Burmese and Khmer. */
export const THAI = "\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff";

const UNSPACED = new RegExp(`[${HAN}${KANA}${THAI}]`, "g");

/** The words and numbers of a text, leaving out scripts in which a word's edges cannot be seen. */
export const spacedWords = (text: string): string[] =>
  text.replace(UNSPACED, " ").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** The unbroken runs of a text that are in these ranges. */
export const runsOf = (text: string, ranges: string): string[] =>
  text.match(new RegExp(`[${ranges}]+`, "g")) ?? [];
