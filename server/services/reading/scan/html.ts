import type { Source } from "@/server/services/reading/source";
import type { ScanState, Step, Tag, Token } from "./tokens";

const MAX_INLINE_CHARS = 400;
const MAX_NESTING = 12;

const INLINE = new Set(["b", "i", "u", "em", "strong", "mark", "small", "span", "code", "a"]);
const BLOCK = /^(?:p|div|center|blockquote|details|summary|answer|h[1-6]|ul|ol|li|table)$/;
const IN_TABLE = new Set(["thead", "tbody", "tfoot", "colgroup", "col", "tr", "th", "td"]);

/** An element is markup where it starts a line, stands in another or is soon closed. "The <p> tag" is text. */
function isMarkup(source: Source, { name, attributes }: Tag, length: number, state: ScanState): boolean {
  if (attributes && !attributes.includes("=")) return false;
  if (BLOCK.test(name))
    return state.lineStart || state.open.length > 0 || source.char(source.skip(/\s/, length, 8)) === "<";
  if (!INLINE.has(name)) return false;
  return source.find(new RegExp(`</?${name}>|\n`), length, MAX_INLINE_CHARS).found.startsWith("</");
}

function opening(tag: Tag, lists: ScanState["lists"]): { token: Token; lists: ScanState["lists"] } {
  const { name, attributes } = tag;
  if (/^h\d/.test(name)) return { token: { kind: "heading", level: Number(name[1]) }, lists };
  if (name === "li") {
    const number = lists.at(-1);
    const item = { kind: "item", indent: lists.length * 2 } as const;
    if (number === undefined) return { token: item, lists };
    return { token: { ...item, label: `${number}.` }, lists: [...lists.slice(0, -1), number + 1] };
  }
  if (name !== "ul" && name !== "ol") return { token: tag, lists };
  const start = name === "ol" ? Number(/start=\D?(\d{1,6})/.exec(attributes)?.[1] ?? 1) : undefined;
  return { token: tag, lists: [...lists, start].slice(-MAX_NESTING) };
}

export function htmlTag(source: Source, tag: Tag, length: number, state: ScanState): Step | undefined {
  const { name, closing } = tag;
  if (name === "br") return { length, tokens: [tag] };
  if (name === "hr") return state.lineStart ? { length, tokens: [tag] } : undefined;
  if (IN_TABLE.has(name))
    return state.open.includes("table") ? { length, tokens: [tag], state: { lineStart: false } } : undefined;
  if (closing ? !state.open.includes(name) : !isMarkup(source, tag, length, state)) return undefined;

  // An item or a paragraph may be left unclosed before the next.
  const isSibling = (name === "li" || name === "p") && state.open.at(-1) === name;
  const outer = closing || isSibling ? state.open.slice(0, state.open.lastIndexOf(name)) : state.open;
  const open = closing ? outer : [...outer, name].slice(-MAX_NESTING);
  if (INLINE.has(name)) return { length, tokens: [], state: { open } };
  if (closing) {
    const lists = name === "ul" || name === "ol" ? state.lists.slice(0, -1) : state.lists;
    return { length, tokens: [tag], state: { open, lists, lineStart: true } };
  }
  const { token, lists } = opening(tag, state.lists);
  return { length: source.skip(/\s/, length, 40), tokens: [token], state: { open, lists, lineStart: false } };
}
