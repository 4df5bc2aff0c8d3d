import type { Source } from "@/server/services/reading/source";
import { formulaEnd } from "./formulaEnd";

const MAX_ARGUMENT_CHARS = 200;
const MAX_ARGUMENTS = 4;
const MAX_NESTING = 4;

const ENVIRONMENT =
  /^(?:equation|align(?:ed)?(?:at)?|gather(?:ed)?|multline|eqnarray|split|d?cases|array|[pbBvV]?matrix|(?:display)?math)\*?$/;

/** Only these count outside delimiters, so that `\n` and `\d+` stay as they are. */
const COMMANDS = new Set(
  `frac dfrac tfrac sqrt binom sum prod int lim infty partial nabla times cdot div pm mp le leq ge geq ne neq approx
  equiv propto rightarrow leftarrow Rightarrow vec hat overline boxed ce mathrm mathbf mathbb angle alpha beta gamma
  delta epsilon theta lambda mu pi rho sigma tau phi omega Gamma Delta Sigma Phi Omega`.split(/\s+/),
);

export function environment(source: Source, from: number) {
  if (!source.has("\\begin{", from)) return undefined;
  const nameStart = from + "\\begin{".length;
  const nameEnd = source.skip(/[A-Za-z*]/, nameStart, 20);
  const name = source.slice(nameStart, nameEnd);
  if (!ENVIRONMENT.test(name)) return undefined;
  const edge = new RegExp(String.raw`\\(?:begin|end)\{${name.replace("*", "\\*")}\}|\n\n`);
  const { at, found } = formulaEnd(source, edge, nameEnd);
  const length = found.startsWith("\\end") ? at + found.length : at;
  return { length, latex: source.slice(from, length) };
}

function groupEnd(source: Source, from: number): number | undefined {
  let depth = 0;
  for (let at = from; at < from + MAX_ARGUMENT_CHARS && depth <= MAX_NESTING; at += 1) {
    const char = source.char(at);
    if (char === "" || char === "\n") return undefined;
    if (char === "{" || char === "[") depth += 1;
    if (char === "}" || char === "]") depth -= 1;
    if (depth === 0) return at + 1;
  }
  return undefined;
}

function argumentEnd(source: Source, from: number): number | undefined {
  const isScript = /[_^]/.test(source.char(from));
  const start = isScript ? from + 1 : from;
  if (/[{[]/.test(source.char(start))) return groupEnd(source, start);
  return isScript && /[A-Za-z\d]/.test(source.char(start)) ? start + 1 : undefined;
}

/** A common command that the model left without delimiters, with its arguments. */
export function bareCommand(source: Source, from: number) {
  const inPath = from === 0 && /[A-Za-z:.\\]/.test(source.previous);
  let length = source.skip(/[A-Za-z]/, from + 1, 20);
  if (inPath || !COMMANDS.has(source.slice(from + 1, length))) return undefined;
  for (let count = 0; count < MAX_ARGUMENTS; count += 1) {
    const end = argumentEnd(source, length);
    if (end === undefined) break;
    length = end;
  }
  return { length, latex: source.slice(from, length) };
}

/** Words that the model styled with LaTeX, outside any formula. */
export function styledText(source: Source) {
  const start = source.skip(/[a-z]/, 1, 20);
  if (!/^(?:text(?:bf|it)?|emph)$/.test(source.slice(1, start)) || source.char(start) !== "{")
    return undefined;
  const { at, found } = source.find(/[{}\\$\n]/, start + 1, MAX_ARGUMENT_CHARS);
  return found === "}" ? { length: at + 1, text: source.slice(start + 1, at) } : undefined;
}
