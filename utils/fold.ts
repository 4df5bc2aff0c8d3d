/** Accents, Hebrew and Arabic vowel signs, and invisible characters. Indic and Thai marks are letters, and stay. */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670]|[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Letters that Unicode does not take apart, and those that keyboards write in more than one way. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ", ی: "ي", ى: "ي", ک: "ك",
  "’": "'", "‘": "'", "“": '"', "”": '"', "„": '"', "‐": "-", "–": "-", "−": "-",
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** Text as search compares it: without letter case or accents, and with single spaces. */
export const fold = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .replace(SPECIAL, (letter) => PLAIN[letter] ?? letter)
    .replace(/\s{2,}|[^\S ]/g, " ")
    .normalize("NFC");
