import type { Phrase } from "@/contract/blocks";
import { plainDigits } from "@/utils/digits";

/** A cell's number, before it is known what its points and commas mean. */
export interface Quantity {
  digits: string;
  /** Its sign, power of ten and denominator. */
  factor: number;
  unit: string;
}

const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

const BLANK = /^(?:[-—.…? ]*|n\/?a|n\.a\.)$/i;
const ROUGHLY =
  /^(?:[~∼≈≃～]|about|around|roughly|approximately|app?rox\.?|circa|ca?\.|etwa|environ|cerca de|около|حوالي|حدود|लगभग|ประมาณ|[约約약]) ?/i;
const MINUS =
  /^(?:m[ií]i?nusz?|negative|menos|moins|meno|eksi|âm|м[иі]нус|μείον|سالب|ناقص|منفی|מינוס|ऋण|माइनस|ลบ|マイナス|마이너스|[负負]) ?/i;
const QUANTITY = new RegExp(
  [
    "^([-+]?) ?",
    // A currency, and the sign that may follow it.
    "((?:[A-Z]{0,2}[$£¥֏৳฿₠-₿￥]|[A-Z]{3}|R[pMs]\\.?|kr\\.?)?) ?(-?)",
    "([.,٫]?\\d+(?:[.,٫٬'’ ]\\d+)*)",
    "(?:⁄(\\d+)|(?:[eE]| ?[×x·*] ?10\\^)([-+]?\\d+))?",
    // A unit, which cannot start with anything that would change the number.
    " ?(?![-+^ ¼-¾⅐-⅞])((?:[^\\d\\\\]|\\^-?\\d)*)$",
  ].join(""),
);

const fromLatex = (latex: string) =>
  latex
    .replace(/^(-?)\\[dt]?frac\{(\d+)\}\{(\d+)\}/, "$1$2⁄$3")
    .replace(/\\[,;: ]|~/g, " ")
    .replace(/\\(?:approx|sim)/g, "~")
    .replace(/\\(?:times|cdot)/g, "×")
    .replace(/\^\{?\\circ/g, "°")
    .replace(/\\(?:text|mathrm|(?=[%$]))|[{}]/g, "");

/** The relay turns "−4" and "≈ 20" into words, in any language. Their LaTeX has what was written. */
function asWritten({ text, formulas = [] }: Phrase): string {
  return formulas.reduceRight(
    (whole, { at, words, latex }) => whole.slice(0, at) + fromLatex(latex) + whole.slice(at + words.length),
    text,
  );
}

const plain = (written: string) =>
  plainDigits(written)
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/⁻?[⁰¹²³⁴-⁹]+/g, "^$&")
    .replace(/[⁰¹²³⁴-⁹]/g, (digit) => String(SUPERSCRIPTS.indexOf(digit)))
    .replace(/[−–‐‑－⁻]/g, "-")
    .replace(/\s+/g, " ")
    .trim();

/** Null for a cell that is not one plain amount, such as "10–20", "<5" or a word. */
export function quantityIn(cell: Phrase): Quantity | "blank" | null {
  const text = plain(asWritten(cell));
  if (BLANK.test(text)) return "blank";
  const match = QUANTITY.exec(text.replace(ROUGHLY, "").replace(MINUS, "-"));
  if (!match) return null;
  const [, sign, currency = "", laterSign, digits = "", denominator = 1, power = 0, unit = ""] = match;
  const size = 10 ** Number(power) / Number(denominator);
  return { digits, factor: sign === "-" || laterSign ? -size : size, unit: currency + unit };
}
