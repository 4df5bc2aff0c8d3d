import { decodeEntities } from "@/server/services/reading/emphasis";
import { literal } from "@/server/services/reading/marks";
import type { Source } from "@/server/services/reading/source";
import { styledText } from "./bareLatex";
import { formulaAt } from "./formulas";
import { tagAt } from "./tags";
import { type ScanState, type Step, textStep } from "./tokens";

const SPECIAL = /[\n\\$`<&]/;
const MAX_CODE_CHARS = 400;
const MAX_RUN_CHARS = 2000;

/** Self-hosted servers let these slip into an answer. */
const CONTROL_TOKENS = ["<|begin_of_box|>", "<|end_of_box|>", "<|im_end|>", "<|eot_id|>", "<end_of_turn>"];

function controlToken(source: Source): Step | undefined {
  const token = CONTROL_TOKENS.find((token) => source.has(token));
  return token ? { length: token.length, tokens: [] } : undefined;
}

function codeSpan(source: Source): Step {
  const start = source.skip(/`/, 0, 3);
  const { at, found } = source.find(new RegExp(`\`{${start}}|\n`), start, MAX_CODE_CHARS);
  const code = source.slice(start, at).trim();
  return found.startsWith("`") && code
    ? textStep(at + start, literal(code))
    : textStep(start, source.slice(0, start));
}

/** `&lt;` is a sign like any other, while a character given by number is meant exactly. */
function entity(source: Source): Step | undefined {
  const end = source.skip(/[#\w]/, 1, 32);
  if (source.char(end) !== ";") return undefined;
  const text = decodeEntities(source.slice(0, end + 1));
  return textStep(end + 1, source.char(1) === "#" ? literal(text) : text);
}

function formulaOrEscape(source: Source): Step | undefined {
  const match = formulaAt(source);
  if (match) {
    const { length, formula, between } = match;
    return {
      length,
      tokens: [
        { kind: "formula", formula },
        { kind: "text", text: between },
      ],
    };
  }
  if (source.char() === "$") return source.char(1) === "$" ? textStep(2, "$$") : undefined;
  const styled = styledText(source);
  if (styled) return textStep(styled.length, styled.text);
  const escaped = source.char(1);
  if (escaped === "\n" && source.previous !== ":") return textStep(1, "");
  if (/[<>]/.test(escaped)) return textStep(2, escaped);
  return /[!-/:-@[-`{-~]/.test(escaped) ? textStep(2, literal(escaped)) : undefined;
}

function special(source: Source, state: ScanState): Step | undefined {
  switch (source.char()) {
    case "\n":
      return { length: 1, tokens: [{ kind: "lineEnd" }], state: { lineStart: true } };
    case "`":
      return codeSpan(source);
    case "<":
      return controlToken(source) ?? tagAt(source, 0, state);
    case "&":
      return entity(source);
    default:
      return formulaOrEscape(source);
  }
}

export function withinLine(source: Source, state: ScanState): Step {
  const arrived = source.slice(0, MAX_RUN_CHARS);
  const at = arrived.search(SPECIAL);
  if (at === 0) return special(source, state) ?? textStep(1, source.char());
  const plain = at < 0 ? arrived : arrived.slice(0, at);
  return textStep(plain.length, plain);
}
