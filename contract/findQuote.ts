import { HAN, KANA, runsOf, spacedWords, THAI } from "./scripts";

/** A word or two stand in almost any text, so they prove nothing. */
const FEWEST_WORDS = 3;

/** A whole number, or one character with its accents. Spaces and invisible characters fall between units. */
const UNIT = /(?:(?<![\p{L}\p{N}.])\.)?\p{Nd}+(?:[.,:٫٬．]\p{Nd}+)*|[^\s\p{Cf}]\p{M}*/gu;
const QUOTATION_MARK = /["'`«»‘-‟‹›「-』〝-〟＂＇｢｣]/;
/** As in "we're" and "f'(x)", where the mark quotes nothing and changes the meaning. */
const APOSTROPHE = /^[\p{Ll}\p{Lu}\p{M}]['’][\p{Ll}\p{Lu}(]$/u;
/** What a writer puts round a part of a sentence. */
const LOOSE_ENDS = /^\.{2,}|[.,;。、]+$/g;

/** "Toxic" is no part of "non-toxic" to quote, nor "can" of "can't". */
const JOINED_BEFORE = /[\p{L}\p{M}][-‐‑]$/u;
const JOINED_AFTER = /^[-‐‑'’][\p{Ll}\p{Lu}]/u;
const NUMBER_STARTS = /^\.?\p{N}/u;
const NUMBER_ENDS = /\p{N}$/u;
const BELONGS_BEFORE_NUMBER = /(?:[\p{Pd}/^]|[−+±<>≤≥\p{N}][^\S\n]?)$/u;
const BELONGS_AFTER_NUMBER = /^(?:[\p{Pd}/^]\p{N}|[^\S\n]?[%％٪‰]|[^\S\n]\p{Nd}{3})/u;

/** Text as quotes are compared. The maps lead from each unit's edges in `key` to its edges in `text`. */
export interface Comparable {
  text: string;
  key: string;
  starts: Map<number, number>;
  ends: Map<number, number>;
}

function keyOf(unit: string): string {
  const plain = unit.normalize("NFKD");
  // These are the key's only spaces, so that "1 5" and "1⁵" are not "15".
  if (/\p{Nd}/u.test(unit)) return ` ${plain} `;
  return plain
    .toUpperCase()
    .toLowerCase()
    .replace("i\u0307", "i")
    .replace(/[\p{Pd}−]/u, "-");
}

export function comparable(text: string): Comparable {
  const result: Comparable = { text, key: "", starts: new Map(), ends: new Map() };
  // Normalizing is a native call on a phone, and a text has few different characters.
  const keys = new Map<string, string>();
  for (const { 0: written, index } of text.matchAll(UNIT)) {
    const mark = QUOTATION_MARK.test(written);
    if (mark && !APOSTROPHE.test(text.substring(index - 1, index + 2))) continue;
    const unit = mark ? "'" : written;
    const key = keys.get(unit) ?? keyOf(unit);
    keys.set(unit, key);
    result.starts.set(result.key.length, index);
    result.key += key;
    result.ends.set(result.key.length, index + written.length);
  }
  return result;
}

function wordCount(text: string): number {
  const spaced = text.split(/\s+/).filter((part) => spacedWords(part).length > 0).length;
  return spaced + runsOf(text, HAN + KANA).join("").length / 2 + runsOf(text, THAI).join("").length / 5;
}

const insideWord = (text: string, at: number) => spacedWords(text.substring(at - 1, at + 1))[0]?.length === 2;

/** Whether a stretch starts or ends in the middle of a word, or parts a number from its sign or its other digits. */
function cutsThrough(text: string, from: number, to: number): boolean {
  const before = text.substring(from - 2, from);
  const stretch = text.slice(from, to);
  const after = text.slice(to, to + 4);
  return (
    insideWord(text, from) ||
    insideWord(text, to) ||
    JOINED_BEFORE.test(before) ||
    JOINED_AFTER.test(after) ||
    (NUMBER_STARTS.test(stretch) && BELONGS_BEFORE_NUMBER.test(before)) ||
    (NUMBER_ENDS.test(stretch) && BELONGS_AFTER_NUMBER.test(after))
  );
}

/**
 * Where a quote stands in a text, or null. Spacing, letter case, quotation marks and Unicode forms may differ.
 * Accents, digits and signs may not.
 */
export function findQuote(source: Comparable, quote: Comparable): { from: number; to: number } | null {
  const { text, key, starts, ends } = source;
  for (const wanted of new Set([quote.key, quote.key.replace(LOOSE_ENDS, "")])) {
    for (let at = wanted ? key.indexOf(wanted) : -1; at >= 0; at = key.indexOf(wanted, at + 1)) {
      const from = starts.get(at);
      const to = ends.get(at + wanted.length);
      if (from === undefined || to === undefined || cutsThrough(text, from, to)) continue;
      if (wordCount(text.slice(from, to)) >= FEWEST_WORDS) return { from, to };
    }
  }
  return null;
}
