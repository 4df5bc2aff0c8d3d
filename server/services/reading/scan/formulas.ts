import type { WrittenFormula } from "@/server/services/math/formulaReader";
import type { Source } from "@/server/services/reading/source";
import { bareCommand, environment } from "./bareLatex";
import { formulaEnd, WORDS } from "./formulaEnd";

const MAX_INLINE_CHARS = 4000;
const MAX_SAID_CHARS = 2000;

interface Span {
  length: number;
  latex: string;
}

/** A search stops at the next opener too, so that a run of unclosed ones is read once. */
const DELIMITERS = [
  { opener: "\\(", closer: "\\)", stop: /(?<!\\)\\[()]|\n\n/ },
  { opener: "\\[", closer: "\\]", stop: /(?<!\\)\\\[|\\\]|\n\n/ },
  { opener: "$$", closer: "$$", stop: /\$\$|\n\n/ },
  { opener: "\\\\(", closer: "\\\\)", stop: /\\\\[()]|\n\n/ },
  { opener: "\\\\[", closer: "\\\\]", stop: /\\\\[[\]]|\n\n/ },
];

const LATEX_SIGN = /[\\^_={}]/;
const isProse = (text: string) => !LATEX_SIGN.test(text) && WORDS.test(text);

/** How much after an opener that was never closed is LaTeX: up to the first plain word. */
const unclosedLatex = (text: string) =>
  text.slice(0, text.search(/<\/?[a-z]{3}|[.,]? \p{L}{3}|[.,]?\n|\.?$/u));

function delimited(source: Source, from: number): Span | undefined {
  const pair = DELIMITERS.find(({ opener }) => source.has(opener, from));
  if (!pair) return undefined;
  const start = source.skip(/\s/, from + pair.opener.length, 20);
  const { at, found } = formulaEnd(source, pair.stop, start);
  const latex = source.slice(start, at);
  if (found === pair.closer) return isProse(latex) ? undefined : { length: at + found.length, latex };
  const written = unclosedLatex(latex);
  return LATEX_SIGN.test(written) ? { length: start + written.length, latex: written } : undefined;
}

const DOLLAR_OR_LINE_END = /(?<!\\)\$|\n/;
const DOLLAR_OR_SENTENCE_END = /(?<!\\)\$|\n|[.?!] \p{L}{2}|[。！？।؟۔]/u;

/** Tells `$x$` from prices and shell variables. A price holds its sentence back only until the next one starts. */
function dollars(source: Source, from: number): Span | undefined {
  let end = source.find(DOLLAR_OR_SENTENCE_END, from + 1, MAX_INLINE_CHARS);
  if (source.slice(from, end.at).includes("\\"))
    end = source.find(DOLLAR_OR_LINE_END, from + 1, MAX_INLINE_CHARS);
  if (end.found !== "$") return undefined;
  const latex = source.slice(from + 1, end.at);
  const span = { length: end.at + 1, latex: latex.replace(/^`(.*)`$/, "$1") };
  const next = source.char(end.at + 1);
  const padded = latex.startsWith(" ");
  if (/^ ?\\[a-z]+ ?$/i.test(latex)) return span;
  if (/\d/.test(next) || (/[\w{(]/.test(next) && /[-/,:;.= ]$/.test(latex))) return undefined;
  if (padded !== latex.endsWith(" ")) return /^\D.*\\[a-z]/.test(latex) && next !== "\\" ? span : undefined;
  if (LATEX_SIGN.test(latex)) return span;
  const afterWord = from === 0 && /[A-Za-z\d]/.test(source.previous);
  if (afterWord || isProse(latex) || /^[),.;/](?!\d)|[([]$/.test(latex)) return undefined;
  return !padded || /^ (?:[A-Za-z]|[^|]*[-+<>][^|]*) $/.test(latex) ? span : undefined;
}

/** Words that hold LaTeX are no use to a voice. */
function cleanSaid(said: string): string | undefined {
  return /\\[a-z([]|[$^{]/i.test(said)
    ? undefined
    : said
        .replace(/\*\*|`/g, "")
        .replace(/\s+/g, " ")
        .trim();
}

const SAID_INSIDE = /<say>(.*?)(?:<\/say>|$)/s;
/** The sentence's own, though typed inside the delimiters. */
const CLOSING_PUNCTUATION = /(?<=[^\\.])(?<!\\right ?)[.,;]$/;

/** Models put the sentence's punctuation before the words, or the words in brackets. */
const BEFORE_SAID = /[\s*\p{Terminal_Punctuation}]/u;

interface FormulaMatch {
  length: number;
  formula: WrittenFormula;
  /** Punctuation that stood between the formula and its words. */
  between: string;
}

function withWords(source: Source, { length, latex }: Span): FormulaMatch {
  const inside = SAID_INSIDE.exec(latex)?.[1];
  const written = latex.replace(SAID_INSIDE, " ").trim();
  const between = CLOSING_PUNCTUATION.exec(written)?.[0] ?? "";
  const formula = {
    latex: written.replace(CLOSING_PUNCTUATION, ""),
    said: inside && cleanSaid(inside),
  };
  const bracket = source.skip(BEFORE_SAID, length, 6);
  const tag = source.skip(/[(（]/, bracket, 1);
  if (!source.has("<say>", tag)) return { length, formula, between };
  const start = tag + "<say>".length;
  const { at, found } = source.find(/<\/?say>|\n\n/, start, MAX_SAID_CHARS);
  if (found !== "</say>") return { length, formula, between };
  return {
    length: source.skip(/[)）]/, at + found.length, tag - bracket),
    formula: { ...formula, said: cleanSaid(source.slice(start, at)) },
    between: between + source.slice(length, bracket).trim(),
  };
}

/** The formula that starts at `from`, in any usual delimiter, with the words that follow it. */
export function formulaAt(source: Source, from = 0): FormulaMatch | undefined {
  const first = source.char(from);
  if (first !== "$" && first !== "\\") return undefined;
  const span =
    delimited(source, from) ??
    (first === "$" ? dollars(source, from) : (environment(source, from) ?? bareCommand(source, from)));
  const match = span && withWords(source, span);
  return match?.formula.latex ? match : undefined;
}
