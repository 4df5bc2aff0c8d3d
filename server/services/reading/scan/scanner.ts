import { MARKS } from "@/server/services/reading/marks";
import { Source, WAIT } from "@/server/services/reading/source";
import { codeLine } from "./fences";
import { withinLine } from "./inline";
import { lineStart } from "./lines";
import type { ScanState, Step, Token } from "./tokens";

const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;
const UNREADABLE = new RegExp(`[\\0-\\x08\\x0e-\\x1f\\uFEFF${MARKS}]`, "g");

/** Turns streamed text into tokens. Formulas, code and tags are taken out here, before Markdown can mangle them. */
export class Scanner {
  private readonly source = new Source();
  private readonly state: ScanState = { lineStart: true, lastSeen: "", tableLines: 0, open: [], lists: [] };
  private afterReturn = false;

  constructor(private readonly onToken: (token: Token) => void) {}

  push(text: string): void {
    if (!text) return;
    const fresh = this.afterReturn && text.startsWith("\n") ? text.slice(1) : text;
    this.afterReturn = text.endsWith("\r");
    this.source.push(fresh.replace(LINE_BREAK, "\n").replace(UNREADABLE, ""));
    this.scan();
  }

  end(): void {
    this.source.end();
    this.scan();
  }

  private readonly nextStep = (): Step => {
    const { source, state } = this;
    if (state.fence) return codeLine(source, state.fence);
    return state.lineStart ? lineStart(source, state) : withinLine(source, state);
  };

  private scan(): void {
    const { source, state } = this;
    while (source.length > 0) {
      const step = source.decide(this.nextStep);
      if (step === WAIT) return;
      source.take(step.length);
      Object.assign(state, step.state);
      for (const token of step.tokens) {
        if (token.kind === "text") state.lastSeen = token.text.trimEnd().at(-1) ?? state.lastSeen;
        if (token.kind === "formula") state.lastSeen = "$";
        this.onToken(token);
      }
    }
  }
}
