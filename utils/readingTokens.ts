import type { Block, Phrase } from "@/contract/blocks";

/** A number, a sign or a word, with its place. */
export interface Token {
  /** The same for two ways of writing the same thing. */
  key: string;
  /** The spoken words of a formula count as signs. */
  kind: "number" | "sign" | "word";
  phrase: Phrase;
  start: number;
  end: number;
  /** The phrase's text or, for a cell, its row's. */
  sentence: string;
}

const NUMBER = /(?:(?<![\p{L}\p{N}.])\.)?\p{Nd}+(?:[.,:٫٬]\p{Nd}+)*/uy;
/** A dash is a minus before a number or a lone variable, and punctuation elsewhere. */
const SIGN = /[\p{S}\p{No}\p{Nl}%％٪‰/*#&@§′″]|[-‐‑–—－](?= ?(?:[.(]?\p{Nd}|[b-z](?!\p{L})))/uy;
const BRACKET = /[()[\]]/y;
/** Thai, Lao, Myanmar, Khmer, kana and Han. With no spaces to go by, each character is a token. */
const UNSPACED = /(?=\p{L})[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff]\p{M}*/uy;
const WORD =
  /(?:(?![\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff])[\p{L}\p{M}](?:['’](?=\p{L}))?)+/uy;

type Rule = readonly [Token["kind"], RegExp];
const IN_PROSE: Rule[] = [
  ["word", WORD],
  ["word", UNSPACED],
  ["number", NUMBER],
  ["sign", SIGN],
];
/** Brackets change the meaning of a sum, and are punctuation elsewhere. */
const IN_SUMS: Rule[] = [...IN_PROSE, ["sign", BRACKET]];

function keyOf(written: string): string {
  if (/^[-‐‑–—－−]$/.test(written)) return "-";
  // Folding would make "10²" into "102".
  if (/^\p{No}$/u.test(written)) return written;
  return written.normalize("NFKC").toUpperCase().replace(/['’]/g, "");
}

function tokenAt(phrase: Phrase, start: number, rules: Rule[], sentence: string): Token | undefined {
  for (const [kind, pattern] of rules) {
    pattern.lastIndex = start;
    const written = pattern.exec(phrase.text)?.[0];
    if (!written) continue;
    const spoken =
      kind === "word" && phrase.formulas?.some(({ at, words }) => start >= at && start < at + words.length);
    return {
      key: keyOf(written),
      kind: spoken ? "sign" : kind,
      phrase,
      start,
      end: start + written.length,
      sentence,
    };
  }
  return undefined;
}

export function phraseTokens(phrase: Phrase, sentence = phrase.text): Token[] {
  const rules = /[=+×*÷^]/.test(phrase.text) ? IN_SUMS : IN_PROSE;
  const tokens: Token[] = [];
  for (let at = 0; at < phrase.text.length;) {
    const token = phrase.text[at] === " " ? undefined : tokenAt(phrase, at, rules, sentence);
    if (token) tokens.push(token);
    at = token?.end ?? at + 1;
  }
  return tokens;
}

function cellTokens(rows: Phrase[][], sentences: Phrase[] = []): Token[] {
  return rows.flatMap((row, index) => {
    const sentence = sentences[index]?.text ?? row.map((cell) => cell.text).join(", ");
    return row.flatMap((cell) => phraseTokens(cell, sentence));
  });
}

/** What a block took from the page. Of a figure, that is its data: the rest is the model's own wording. */
export function blockTokens(block: Block): Token[] {
  if (block.type === "figure") return cellTokens(block.table?.rows ?? []);
  if (block.type !== "table" || !block.table)
    return block.sentences.flatMap((phrase) => phraseTokens(phrase));
  // A row's sentence repeats the column names, so the cells are compared instead.
  const { caption = "", header, rows } = block.table;
  const rowSentences = block.sentences.slice(-rows.length);
  return [...phraseTokens({ text: caption }), ...cellTokens([header]), ...cellTokens(rows, rowSentences)];
}
