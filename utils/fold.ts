import { ZEROS } from "./digits";

/** Accents, Hebrew and Arabic vowel signs, and Hindi's nukta. Other Indic and Thai marks are letters, and stay. */
const MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u093c]/g;
const INVISIBLE = /[\ufe00-\ufe0f\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const DIGITS = ZEROS.flatMap((zero) =>
  [..."0123456789"].map((digit, value) => [String.fromCharCode(zero + value), digit] as const),
);

/** Letters that Unicode does not take apart, and what keyboards write in more than one way. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ", ی: "ي", ى: "ي", ک: "ك", ة: "ه",
  "’": "'", "‘": "'", "ʼ": "'", "“": '"', "”": '"', "„": '"', "«": '"', "»": '"', "‐": "-", "–": "-", "—": "-", "−": "-",
  ...Object.fromEntries(DIGITS),
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** Folds many texts in one pass, and gives them a line each. */
export const foldLines = (texts: readonly string[]) =>
  texts
    .map((text) => text.replaceAll("\n", " "))
    .join("\n")
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(INVISIBLE, "")
    .replace(SPECIAL, (letter) => PLAIN[letter] ?? letter)
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, " ")
    .normalize("NFC");

/** Text as search compares it: without letter case or accents, and with single spaces. */
export const fold = (text: string) => foldLines([text]);
