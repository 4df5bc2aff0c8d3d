// prettier-ignore
const WORDS = new Map(Object.entries({
  "+": "plus", "-": "minus", "−": "minus", "=": "equals", "<": "is less than", ">": "is greater than",
  "^": "to the power", _: "sub", "/": "over", "*": "times", "|": "bar", "!": "factorial",
  "(": "open paren", ")": "close paren", "{": "begin", "}": "end",
  "\\frac": "fraction", "\\dfrac": "fraction", "\\tfrac": "fraction", "\\sqrt": "root of",
  "\\cdot": "times", "\\div": "divided by", "\\pm": "plus or minus", "\\approx": "is about",
  "\\le": "is at most", "\\leq": "is at most", "\\ge": "is at least", "\\geq": "is at least",
  "\\ne": "is not", "\\neq": "is not", "\\int": "integral", "\\prod": "product", "\\infty": "infinity",
}));

const LAYOUT =
  /\\(?:begin|end)\{\w*\*?\}|\\(?:left|right|[bB]igg?[lr]?|q?quad|math[a-z]+|text[a-z]*|displaystyle|operatorname|ce)(?![a-z])/g;
const TOKEN = /\\[a-zA-Z]+|[\p{L}\p{M}]+|\d+(?:\.\d+)?|[^\s\\&$#~]/gu;

/** English for LaTeX that the engine cannot take, a sign at a time. */
export function roughWords(latex: string): string {
  const content = latex.replace(LAYOUT, " ").replace(/\{([\p{L}\p{N} .]*)\}/gu, " $1 ");
  return (content.match(TOKEN) ?? []).map((token) => WORDS.get(token) ?? token.replace("\\", "")).join(" ");
}
