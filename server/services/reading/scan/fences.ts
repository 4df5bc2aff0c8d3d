import type { Source } from "@/server/services/reading/source";
import { MAX_FORMULA_CHARS } from "./formulaEnd";
import type { ScanState, Step } from "./tokens";

/** A longer line of code is cut, since a voice refuses very long text. */
const MAX_LINE_CHARS = 1000;
const MAX_INFO_CHARS = 80;

const edge = (length: number, state: Partial<ScanState>): Step => ({
  length,
  tokens: [{ kind: "blank" }],
  state,
});

/** A fence opens code or a formula, or wraps the whole answer. */
export function fenceAt(source: Source, indent: number, state: ScanState): Step | undefined {
  const first = source.char(indent);
  if (first !== "`" && first !== "~") return undefined;
  const end = source.skip(first === "`" ? /`/ : /~/, indent, 10);
  if (end - indent < 3) return undefined;
  const line = source.find(/\n/, end, MAX_INFO_CHARS);
  const info = source.slice(end, line.at).trim().toLowerCase();
  if (line.at - end === MAX_INFO_CHARS || !/^[\w+#.-]*(?: \w+=.*)?$/.test(info)) return undefined;
  const length = line.at + 1;
  if (/^(?:markdown|md)$/.test(info) && !state.lastSeen) return edge(length, { wrapped: true });
  if (state.wrapped && !info && /^\n?$/.test(source.char(length))) return edge(length, { wrapped: false });
  if (info === "math") {
    const { at, found } = source.find(/```|~~~/, length, MAX_FORMULA_CHARS);
    const latex = source.slice(length, at).trim();
    return { length: at + found.length, tokens: latex ? [{ kind: "formulaLine", formula: { latex } }] : [] };
  }
  return edge(length, { fence: { marker: source.slice(indent, end), indent } });
}

export function codeLine(source: Source, fence: NonNullable<ScanState["fence"]>): Step {
  const { at, found } = source.find(/\n/, 0, MAX_LINE_CHARS);
  const end = /[\udc00-\udfff]/.test(source.char(at)) ? at + 1 : at;
  const line = source.slice(0, end).trimEnd();
  const length = end + found.length;
  const bare = line.trimStart();
  if (bare.startsWith(fence.marker) && /^[`~]+$/.test(bare)) return edge(length, { fence: undefined });
  const text = line.slice(Math.min(fence.indent, line.length - bare.length));
  return { length, tokens: bare ? [{ kind: "code", text }] : [] };
}
