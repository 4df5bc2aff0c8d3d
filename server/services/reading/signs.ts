import type { WrittenFormula } from "@/server/services/math/formulaReader";
import { ARROWS, AS_WRITTEN, MARKS, SKIPPED_SIGNS, SUPERSCRIPTS, unmark } from "./marks";

const { raw } = String;

const RAISED = "0123456789+-n";
const SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉";
const TYPED_SIGNS: Record<string, string> = { "<=": "≤", ">=": "≥", "!=": "≠" };

const WORD_PART = raw`[\p{sc=Latin}\p{sc=Greek}\d_'’${MARKS}]`;
/** A number or a lone letter. */
const VALUE = raw`(?<!${WORD_PART}|\d[.,])(?:\d{1,20}(?:[.,]\d{1,20}){0,6}[a-zα-ω]?|[A-Za-zα-ω])`;
const TYPED_POWER = raw`\^(?:-?(?:\d{1,6}(?:\.\d{1,6})?|[a-z])|\([-+/\da-z. ]{1,20}\)|\{[-+/\da-z. ]{1,20}\})`;
const TERM = raw`${VALUE}(?:${TYPED_POWER}|[${SUPERSCRIPTS}]{0,8})(?!${WORD_PART}|[.,]\d|<su)`;
/** Set off by spaces or beside a number. `List<String>`, `a<b`, `->` and `<<` are not. */
const COMPARISON = [
  raw`(?<!\S)(?:[<>]=?|!=)(?!\S)`,
  raw`(?<![-=<>])[<>]=?(?= ?[-−.$]?\d)(?!\d{1,9}>)(?<![<${MARKS}]/?\w{1,40}>)`,
  raw`(?<=\d)[<>]=?(?=[a-z]\b(?!>))`,
  raw`(?<=\w)[<>]=(?=\w)`,
].join("|");
const SKIPPED = raw`(?:${COMPARISON}|(?<!${AS_WRITTEN})[${SKIPPED_SIGNS}])`;
const OPERATOR = raw`(?:${SKIPPED}|[=+×÷])`;
const OPERAND = raw`(?: ?-?(?:\.\d{1,20}|${TERM}))?`;

const EXPRESSION = new RegExp(
  [
    raw`${VALUE}(?:<su[bp]>[^<>${MARKS}]{1,40}</su[bp]>){1,2}`,
    raw`(?:${TERM} ?)?${OPERATOR}${OPERAND}(?: ?${OPERATOR}${OPERAND}){0,20}`,
    TERM,
    raw`(?<!${AS_WRITTEN})[${ARROWS}]`,
  ].join("|"),
  "gu",
);
/** Voices manage x² and x³, and ¹ is mostly a footnote. */
const NEEDS_WORDS = new RegExp(`[<>^${SKIPPED_SIGNS}${ARROWS}⁰⁴-⁹⁺⁻ⁿ]|!=|[¹²³]{2}`);

const translate = (text: string, from: string, to: string) =>
  [...text].map((char) => to.charAt(from.indexOf(char))).join("");

const withUnicodeScripts = (text: string) =>
  text
    .replace(/(?<=\d)<sup>(st|nd|rd|th|er?|re|ème|[oa])<\/sup>/g, "$1")
    .replace(/<sup>([-−]?\d{1,6}|\d?[-−+]|n)<\/sup>/g, (_, power: string) =>
      translate(power.replace("−", "-"), RAISED, SUPERSCRIPTS),
    )
    .replace(/<sub>(\d{1,6})<\/sub>/g, (_, index: string) => translate(index, RAISED, SUBSCRIPTS));

const latexOf = (expression: string) =>
  expression
    .replace(/\^(?:\((.*?)\)|(-?[\w.]+))/g, "^{$1$2}")
    .replace(/<su([bp])>(.*?)<\/su.>/g, (_, kind: string, script: string) => {
      const content = /^\p{L}{3,}$/u.test(script) ? raw`\text{${script}}` : script;
      return `${kind === "p" ? "^" : "_"}{${content}}`;
    })
    .replace(/[<>!]=/g, (sign) => TYPED_SIGNS[sign] ?? sign)
    .replace(/√ ?([\d.,]+|\p{L})/gu, raw`\sqrt{$1}`)
    .replace(/(?<=\d),(?=\d)/g, "{,}")
    .replaceAll("−", "-")
    .replace(
      new RegExp(`[${SUPERSCRIPTS}]+`, "g"),
      (power) => `^{${translate(power, SUPERSCRIPTS, RAISED)}}`,
    );

/** A script with no number or letter to stand on keeps its text. */
const plain = (text: string) =>
  unmark(
    text.replace(/<su([bp])>([^<>]{0,200})<\/su\1>/g, (_, kind: string, script: string) =>
      kind === "p" && /[-+\d]/.test(script) ? `^(${script})` : script,
    ),
  );

/** Makes formulas of the math that was written as text, where a voice would skip a sign of it. */
export function withSignsAsFormulas(marked: string): (string | WrittenFormula)[] {
  if (!NEEDS_WORDS.test(marked)) return [unmark(marked)];
  const text = withUnicodeScripts(marked);
  const pieces: (string | WrittenFormula)[] = [];
  let from = 0;
  for (const { 0: expression, index } of text.matchAll(EXPRESSION)) {
    if (!NEEDS_WORDS.test(expression)) continue;
    // In "a −5 degree night", the letter is a word and the minus is the number's.
    const word = /^\p{L} (?=−\d)/u.exec(expression)?.[0] ?? "";
    pieces.push(plain(text.slice(from, index) + word), { latex: latexOf(expression.slice(word.length)) });
    from = index + expression.length;
  }
  return [...pieces, plain(text.slice(from))];
}
