// Between the scanner and the finished sentence, text carries marks. They are Unicode's noncharacters, which are
// set aside for a program's own use, and are removed from the input.
const FIRST_MARK = 0xfdd0;
export const MARKS = "\\uFDD0-\\uFDEF";

/** Stands for the next formula. */
export const FORMULA = "\uFDEF";
/** Parts sentences whose emphasis is removed together. */
export const SENTENCE_BREAK = "\uFDEE";
/** Comes before a sign that is not to be put into words. */
export const AS_WRITTEN = "\uFDED";

/** Each has a mark as its twin, which no later step takes for markup, math or the end of a sentence. */
const TWINNED = "*_~[]<>|#.!?=^ ";

/** Signs that voices skip or misread, beyond `<` and `>`. */
export const SKIPPED_SIGNS = "±\\u2200-\\u22FF⩽⩾";
export const ARROWS = "→←↔⇒⇐⇔⇌";
export const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿ";
export const SPOKEN_SIGN = new RegExp(`[${SKIPPED_SIGNS}${ARROWS}${SUPERSCRIPTS}]`, "g");

/** Text that comes out of `unmark` exactly as it is. */
export const literal = (text: string) =>
  text
    .replace(/[*_~[\]<>|#.!?=^ ]/g, (sign) => String.fromCharCode(FIRST_MARK + TWINNED.indexOf(sign)))
    .replace(SPOKEN_SIGN, `${AS_WRITTEN}$&`);

const MARK = new RegExp(`[${MARKS}]`, "g");

export const unmark = (text: string) =>
  text.replace(MARK, (mark) => TWINNED.charAt(mark.charCodeAt(0) - FIRST_MARK));
