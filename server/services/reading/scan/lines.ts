import type { Source } from "@/server/services/reading/source";
import { fenceAt } from "./fences";
import { formulaAt } from "./formulas";
import { tagAt } from "./tags";
import type { ScanState, Step, Token } from "./tokens";

const SPACE = /[ \t]/;
const MAX_INDENT = 40;
const MAX_ROW_CHARS = 4000;
const FIRST_CELL_CHARS = 40;
const DIVIDER = /^(?=.*-)[-|: \t]+$/;

const opens = (length: number, token: Token): Step => ({
  length,
  tokens: [token],
  state: { lineStart: false },
});
const endsLine = (char: string) => char === "\n" || char === "";

/** A quotation's mark is dropped, but "> 5" is a comparison. */
function quoteMark(source: Source, at: number): Step | undefined {
  const end = source.skip(/>/, at, 2);
  if (end === at || /[>=]/.test(source.char(end))) return undefined;
  const length = source.skip(SPACE, end, 1);
  return /\d/.test(source.char(length)) && !listItem(source, length) ? undefined : { length, tokens: [] };
}

function blankOrRule(source: Source, at: number): Step | undefined {
  const end = source.skip(/[-*_= ]/, at, 200);
  const drawn = source.slice(at, end).replaceAll(" ", "");
  if (!endsLine(source.char(end)) || !/^(?:(.)\1{2,})?$/.test(drawn)) return undefined;
  return { length: end + 1, tokens: [{ kind: "blank" }] };
}

function heading(source: Source, at: number): Step | undefined {
  const end = source.skip(/#/, at, 6);
  const level = end - at;
  // "#1" and "#tag" are text, but "##Title" is not.
  const isHeading = level > 0 && (level > 1 ? /[\s\p{L}]/u : SPACE).test(source.char(end));
  return isHeading ? opens(end, { kind: "heading", level }) : undefined;
}

function listItem(source: Source, at: number): Step | undefined {
  const indent = source.slice(0, at).replaceAll("\t", "    ").length;
  const first = source.char(at);
  if (/[-*+•◦▪]/.test(first)) {
    const isBullet = SPACE.test(source.char(at + 1)) && !(first === "+" && /\d/.test(source.char(at + 2)));
    return isBullet ? opens(at + 2, { kind: "item", indent }) : undefined;
  }
  if (first === "・" && source.char(at + 1) !== first) return opens(at + 1, { kind: "item", indent });
  const start = first === "(" ? at + 1 : at;
  const end = Math.max(
    source.skip(/[A-Za-z]/, start, 1),
    source.skip(/[ivx]/, start, 4),
    source.skip(/\p{Nd}/u, start, 3),
  );
  if (end === start || !/[.)]/.test(source.char(end)) || !/\s/.test(source.char(end + 1))) return undefined;
  // "E. coli", "C. S. Lewis" and "M. Dupont" are names.
  const isName = () =>
    source.char(start) > "H" || /[a-z]/.test(source.char(end + 2)) || source.char(end + 3) === ".";
  if (/[A-Z]\./.test(source.slice(start, end + 1)) && isName()) return undefined;
  return opens(end + 1, { kind: "item", indent, label: source.slice(at, end + 1) });
}

function tableRow(source: Source, at: number, { tableLines }: ScanState): Step | undefined {
  // Prose must not wait for its line to end, so a row shows a bar early, and a header holds no whole sentence.
  const isLikely = tableLines > 0 || source.char(at) === "|";
  const bar = isLikely
    ? source.find(/[|\n]/, at, MAX_ROW_CHARS)
    : source.find(/[|\n\p{STerm}]/u, at, FIRST_CELL_CHARS);
  if (bar.found !== "|") return undefined;
  const end = source.find(isLikely ? /\n/ : /\n|[.?!] |[。！？।؟]/, at, MAX_ROW_CHARS);
  const line = source.slice(at, end.at);
  const counted = { tableLines: tableLines + 1 };
  if (tableLines === 1 && DIVIDER.test(line))
    return { length: end.at + end.found.length, tokens: [], state: counted };
  const dividerFollows = () => {
    const after = source.find(/[^-|: \t]/, end.at + 1, MAX_ROW_CHARS);
    const next = source.slice(end.at + 1, after.at);
    return endsLine(after.found) && next.includes("|") && DIVIDER.test(next);
  };
  const isFramed = line.startsWith("| ") && (line.trimEnd().endsWith(" |") || line.length === MAX_ROW_CHARS);
  if (!tableLines && !isFramed && !(end.found === "\n" && dividerFollows())) return undefined;
  return { length: at, tokens: [{ kind: "row" }], state: { ...counted, lineStart: false } };
}

function formulaLine(source: Source, at: number): Step | undefined {
  const match = formulaAt(source, at);
  if (!match) return undefined;
  const end = source.skip(/[ \t.,;。]/, match.length, 6);
  if (!endsLine(source.char(end))) return undefined;
  return { length: end + 1, tokens: [{ kind: "formulaLine", formula: match.formula }] };
}

/** After a tag that holds or parts blocks, the line has still to start. */
function leadingTag(source: Source, at: number, state: ScanState): Step | undefined {
  const step = source.char(at) === "<" ? tagAt(source, at, state) : undefined;
  return step?.tokens.some(({ kind }) => kind !== "text") ? step : undefined;
}

/** Tells what kind of line starts here, from as few characters as it can. */
export function lineStart(source: Source, state: ScanState): Step {
  const at = source.skip(SPACE, 0, MAX_INDENT);
  const quoted = quoteMark(source, at);
  if (quoted) return quoted;
  const step =
    blankOrRule(source, at) ??
    fenceAt(source, at, state) ??
    leadingTag(source, at, state) ??
    heading(source, at) ??
    listItem(source, at) ??
    tableRow(source, at, state) ??
    formulaLine(source, at) ??
    opens(at, { kind: "line", indent: at, lowercase: /\p{Ll}/u.test(source.char(at)) });
  return { ...step, state: { tableLines: 0, ...step.state } };
}
