/** Each script's likeliest language comes last, after those that tell themselves apart by a letter or a word. */
const SCRIPTS: { codes: string[]; letters: RegExp; hints?: [string, RegExp][]; language: string }[] = [
  {
    codes: ["Latn"],
    // Names, symbols and acronyms stand in any language, so only words in lower case count.
    letters: /(?<![\p{L}./@_])(?:(?=\p{Ll})\p{sc=Latin}){2,}/gu,
    hints: [
      ["en", /\b(?:the|and|is|are|of|what)\b/i],
      ["vi", /[ơưạảấầếềệốộớờợ]/],
      ["tr", /[ğı]/],
      ["pl", /[łąężś]/],
      ["cs", /[řěů]/],
      ["pt", /[ãõ]/],
      ["es", /[ñ¿¡]|\b(?:el|los|las)\b/i],
      ["de", /ß|\b(?:der|das|und|ist|nicht)\b/i],
      ["fr", /[çœê]|\b(?:le|les|est|et|une|des)\b/i],
      ["it", /\b(?:il|della|che|di)\b/i],
    ],
    language: "en",
  },
  { codes: ["Cyrl"], letters: /\p{sc=Cyrillic}+/gu, hints: [["uk", /[іїєґ]/i]], language: "ru" },
  {
    codes: ["Arab"],
    letters: /\p{sc=Arabic}+/gu,
    hints: [
      ["ur", /[ٹڈڑںےھہ]/],
      ["fa", /[پچژگکی]/],
    ],
    language: "ar",
  },
  // A lone Greek letter is a symbol.
  { codes: ["Grek"], letters: /\p{sc=Greek}{3,}/gu, language: "el" },
  { codes: ["Hebr"], letters: /\p{sc=Hebrew}+/gu, language: "he" },
  { codes: ["Deva"], letters: /\p{sc=Devanagari}+/gu, language: "hi" },
  { codes: ["Beng"], letters: /\p{sc=Bengali}+/gu, language: "bn" },
  { codes: ["Taml"], letters: /\p{sc=Tamil}+/gu, language: "ta" },
  { codes: ["Thai"], letters: /\p{sc=Thai}+/gu, language: "th" },
  { codes: ["Kore"], letters: /\p{sc=Hangul}+/gu, language: "ko" },
  {
    codes: ["Hans", "Hant", "Jpan"],
    letters: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+/gu,
    hints: [["zh-Hant", /[這們個學說為與會來對體國裡麼]/]],
    language: "zh-Hans",
  },
];

const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const MIN_LETTERS = 2;
/** More than a pair of units, such as "km" and "kg". */
const MIN_LATIN = { words: 2, letters: 5 };
const PLAIN_SHARE = 0.8;

function plainScript(text: string) {
  const isAscii = !/[^\0-\x7f]/.test(text);
  const counts = (isAscii ? SCRIPTS.slice(0, 1) : SCRIPTS).map((script) => {
    const words = text.match(script.letters) ?? [];
    return { script, words: words.length, letters: words.join("").length };
  });
  const total = counts.reduce((sum, { letters }) => sum + letters, 0);
  const [latin, ...others] = counts;
  // Sentences in other scripts often hold Latin terms, so any letter of another script rules Latin out.
  if (latin?.letters === total)
    return latin.words >= MIN_LATIN.words && total >= MIN_LATIN.letters ? latin.script : undefined;
  return others.find(({ letters }) => letters >= MIN_LETTERS && letters >= total * PLAIN_SHARE)?.script;
}

/** The first of `expected` that is written in the text's script, else the likeliest that is. Nothing if unsure. */
export function languageByScript(text: string, expected: readonly string[]): string | undefined {
  const script = plainScript(text);
  if (!script) return undefined;
  if (script.codes.includes("Jpan") && KANA.test(text)) return "ja";
  return (
    expected.find((tag) => script.codes.includes(new Intl.Locale(tag).maximize().script ?? "")) ??
    script.hints?.find(([, hint]) => hint.test(text))?.[0] ??
    script.language
  );
}
