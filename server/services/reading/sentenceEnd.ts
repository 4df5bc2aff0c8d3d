import { comesBeforeNumber, isAbbreviation } from "./abbreviations";
import type { Source } from "./source";

const MAX_SENTENCE_CHARS = 300;
const MIN_THAI_CHARS = 30;

/** A terminator, the Greek question mark, or the space that Thai puts between sentences. */
const CANDIDATE = /[\p{STerm}…\u037e]|\p{sc=Greek};|[ก-ฮะ-ๅ็-๎] /u;
const WIDE_STOP = /[。！？]/;
const TRAILING = /[\p{STerm}\p{Pe}…"'”’“»«*_~]/u;
const WIDE_TRAILING = /[。！？\p{Pe}”’]/u;
const LEADING = /[\s"'“‘„«([*_]/;
const THAI_PARTICLE = /(?:ครับ|ค่ะ|คะ)$/;
const THAI_JOINERS = ["และ", "หรือ", "ซึ่ง", "ที่", "โดย", "เพื่อ", "เช่น", "คือ", "ได้แก่"];

/** Languages that write "3." for "third". In all but these two, the word after it is seldom a capital. */
const CAPITAL_AFTER_ORDINAL = new Set(["de", "tr"]);
const GERMAN_BEFORE_ORDINAL =
  /(?:^|\s)(?:[aiv]o?m|zu[mr]|beim|d(?:e[mnrs]|ie|as)|ab|bis|seit|\w*ein\w+|ihre\w?) \d+$/i;
const GERMAN_MONTHS = [
  "Jan",
  "Feb",
  "Mär",
  "Apr",
  "Mai",
  "Jun",
  "Jul",
  "Aug",
  "Sep",
  "Okt",
  "Nov",
  "Dez",
  "Jahrh",
];

const wordBreaks = new Intl.Segmenter("und", { granularity: "word" });

function endsThaiSentence(source: Source, space: number): boolean {
  const isLongEnough = space >= MIN_THAI_CHARS || THAI_PARTICLE.test(source.slice(0, space));
  const next = source.skip(LEADING, space, 4);
  return (
    isLongEnough && /[ก-ฮเ-ไ]/.test(source.char(next)) && !THAI_JOINERS.some((word) => source.has(word, next))
  );
}

/** Whether the terminator at `stop`, with the space at `end`, ends a sentence. */
function endsSentence(source: Source, stop: number, end: number, language: string): boolean {
  const before = source.slice(Math.max(0, stop - 24), stop);
  const word = before.split(/[^\p{L}\p{M}\p{N}.°/]/u).at(-1) ?? "";
  const isPoint = source.char(stop) === "." && end === stop + 1;
  // "1." and "**2.1.**" number what follows.
  if (source.char(stop) === "." && stop < 12 && /^[*_ ]*(?:[\p{Nd}.]+|[IVX]+)$/u.test(before)) return false;
  if (isPoint && isAbbreviation(word, language)) return false;
  // After a whole word there is no need to wait for the next.
  if (end === stop + 1 && source.char(stop) !== "…" && /^[\p{L}\p{M}]{5,}$/u.test(word)) return true;
  const next = source.skip(LEADING, end, 6);
  const first = source.char(next);
  if (/\p{Ll}/u.test(first) && !/\p{Lu}/u.test(source.char(next + 1))) return false;
  if (/[=×+]/.test(first)) return false;
  if (!isPoint) return true;
  if (/\p{Nd}/u.test(first) && (comesBeforeNumber(word) || /^\p{L}$/u.test(word))) return false;
  if (/^[\p{Lu}\p{sc=Arabic}κ]$/u.test(word)) return false;
  if (/^\p{Ll}$/u.test(word) && source.char(next + 1) === ".") return false;
  if (!CAPITAL_AFTER_ORDINAL.has(language) || !/^(?:\d{1,3}|[IVX]+)$/.test(word)) return true;
  if (language !== "de") return false;
  return !GERMAN_BEFORE_ORDINAL.test(before) && !GERMAN_MONTHS.some((month) => source.has(month, next));
}

/** Cuts a run without an end at its last clause, else at its last space, else between words. */
function forcedEnd(source: Source): number {
  const half = MAX_SENTENCE_CHARS / 2;
  const tail = source.slice(half, MAX_SENTENCE_CHARS);
  const upTo = /^.*(?:[,;:،؛] |[，、；：])/s.exec(tail) ?? /^.*\s/s.exec(tail);
  if (upTo) return half + upTo[0].length;
  const lastWord = wordBreaks.segment(tail).containing(half - 2)?.index;
  return half + (lastWord || Math.max(0, tail.search(/\P{M}\p{M}*$/u)));
}

function trailingEnd(source: Source, stop: number): number {
  const end = source.skip(TRAILING, stop + 1, 12);
  // French sets a space before its closing quotation mark.
  return /\s/.test(source.char(end)) && source.slice(0, stop).includes("« ") && source.char(end + 1) === "»"
    ? end + 2
    : end;
}

function wideEnd(source: Source, stop: number): number | undefined {
  const end = source.skip(WIDE_TRAILING, stop + 1, 12);
  if (end > stop + 1 && /[とっ]/.test(source.char(end))) return undefined;
  const isEmphasised = source.slice(0, stop).split("**").length % 2 === 0;
  return isEmphasised ? source.skip(/\*/, end, 2) : end;
}

/** The length of the first sentence. `language` has no script or region. */
export function sentenceEnd(source: Source, language: string): number {
  for (let from = 0; from < MAX_SENTENCE_CHARS;) {
    const { at, found } = source.find(CANDIDATE, from, MAX_SENTENCE_CHARS - from);
    if (!found) break;
    const stop = at + found.length - 1;
    from = stop + 1;
    if (found.endsWith(" ")) {
      if (endsThaiSentence(source, stop)) return stop;
    } else if (WIDE_STOP.test(found)) {
      const end = wideEnd(source, stop);
      if (end) return end;
    } else {
      from = trailingEnd(source, stop);
      if (/[ \t\r\n]/.test(source.char(from)) && endsSentence(source, stop, from, language)) return from;
    }
  }
  return source.char(MAX_SENTENCE_CHARS) ? forcedEnd(source) : source.length;
}
