import { warningSchema } from "@/contract/results";
import type { Source } from "@/server/services/reading/source";
import { htmlTag } from "./html";
import { type ScanState, type Step, type Tag, textStep, type Token } from "./tokens";

const MAX_ATTRIBUTE_CHARS = 200;
const MAX_WARNING_CHARS = 100;
const MAX_QUOTE_CHARS = 2000;

const OWN_TAGS = new Set(["warning", "cite", "say", "lang", "figure", "figcaption", "caption"]);

/** A caution in the model's own words is text. A cause that is not on the list still says that something is missing. */
function warning(source: Source, start: number): Step {
  const { at, found } = source.find(/[<\n]/, source.skip(/\s/, start, 4), MAX_WARNING_CHARS);
  const written = source.slice(start, at).trim().toLowerCase();
  const causes = written.replace(/\bcut[- ]/g, "cut_").split(/\s*,\s*/);
  if (!causes.every((cause) => /^\w*$/.test(cause))) return { length: start, tokens: [] };
  const tokens = causes
    .filter((cause) => !/^(?:none|no_\w+)?$/.test(cause))
    .map((cause): Token => ({ kind: "warning", warning: warningSchema.catch("unreadable").parse(cause) }));
  const isClosed = found === "<" && source.has("</warning>", at);
  return { length: isClosed ? at + "</warning>".length : at, tokens };
}

function citation(source: Source, start: number, passage: number, { lastSeen }: ScanState): Step {
  const closer = source.find(/<\/cite>|<cite|\n\n/, start, MAX_QUOTE_CHARS);
  const isClosed = closer.found === "</cite>";
  // An unclosed quote takes one sentence, not the rest of the answer.
  const end = isClosed ? closer.at : source.find(/\p{STerm}(?= )|\n/u, start, closer.at - start).at;
  const length = isClosed ? end + closer.found.length : end;
  const text = source.slice(start, end).trim();
  const tokens: Token[] = text ? [{ kind: "quote", quote: { passage, text } }] : [];
  const next = source.char(length);
  if (/[.。।]/.test(next) && /\p{STerm}/u.test(lastSeen)) return { length: length + 1, tokens };
  if (/[.,;:!?।،]/.test(next)) tokens.push({ kind: "unspace" });
  else if (/[.!?।؟]/.test(lastSeen)) tokens.push({ kind: "text", text: " " });
  return { length, tokens };
}

function ownTag(source: Source, tag: Tag, length: number, state: ScanState): Step {
  const { name, closing, attributes } = tag;
  const dropped = { length, tokens: [] };
  // Words that follow no formula are kept as text.
  if (name === "say") return closing ? dropped : textStep(length, " ");
  if (name === "warning") return closing ? dropped : warning(source, length);
  if (name === "cite") {
    const passage = /\d{1,9}/.exec(attributes);
    return passage && !attributes.endsWith("/")
      ? citation(source, length, Number(passage[0]), state)
      : dropped;
  }
  if (name === "figure") return { length, tokens: [tag], state: { lineStart: true } };
  if (name === "caption") return { length, tokens: [tag], state: { lineStart: closing } };
  if (!closing) {
    const isOnItsLine = state.lineStart || source.char(length) === "\n";
    return { length, tokens: isOnItsLine ? [{ kind: "blank" }, tag] : [tag] };
  }
  // Punctuation after a closing tag belongs to the sentence inside it.
  const end = source.skip(/[.,;:!?。]/, length, 3);
  return { length: end, tokens: [{ kind: "text", text: source.slice(length, end) }, tag] };
}

/** The tag at `from`, if it is one of ours or HTML used as markup. `List<String>` and `a<b` are neither. */
export function tagAt(source: Source, from: number, state: ScanState): Step | undefined {
  const closing = source.char(from + 1) === "/";
  const nameStart = from + (closing ? 2 : 1);
  if (!/[a-z]/.test(source.char(nameStart))) return undefined;
  const nameEnd = source.skip(/[a-z1-6]/, nameStart, 12);
  if (!/[ />=]/.test(source.char(nameEnd))) return undefined;
  const { at, found } = source.find(/[<>\n]|\. /, nameEnd, MAX_ATTRIBUTE_CHARS);
  const name = source.slice(nameStart, nameEnd);
  const isCutOff = !found && !source.char(at);
  if (isCutOff && OWN_TAGS.has(name)) return { length: at, tokens: [] };
  if (found !== ">") return undefined;
  const tag: Tag = { kind: "tag", name, closing, attributes: source.slice(nameEnd, at).trim() };
  return (OWN_TAGS.has(name) ? ownTag : htmlTag)(source, tag, at + 1, state);
}
