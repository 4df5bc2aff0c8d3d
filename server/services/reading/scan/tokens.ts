import type { Quote, Warning } from "@/contract/results";
import type { WrittenFormula } from "@/server/services/math/formulaReader";

export interface Tag {
  kind: "tag";
  name: string;
  closing: boolean;
  attributes: string;
}

export type Token =
  // What a line is, told as it starts. A rule or a code fence counts as blank.
  | { kind: "blank" }
  | { kind: "heading"; level: number }
  | { kind: "item"; indent: number; label?: string }
  | { kind: "row" }
  | { kind: "line"; indent: number; lowercase: boolean }
  // Whole lines.
  | { kind: "code"; text: string }
  | { kind: "formulaLine"; formula: WrittenFormula }
  // Within a line.
  | { kind: "text"; text: string }
  | { kind: "formula"; formula: WrittenFormula }
  | { kind: "unspace" }
  | { kind: "lineEnd" }
  | { kind: "warning"; warning: Warning }
  | { kind: "quote"; quote: Quote }
  | Tag;

export interface ScanState {
  lineStart: boolean;
  /** The last character of text that was not a space. Empty until there is one. */
  lastSeen: string;
  fence?: { marker: string; indent: number };
  /** The whole answer came in a fence. */
  wrapped?: boolean;
  /** The lines so far of the Markdown table that is open. */
  tableLines: number;
  /** The HTML elements that are open. */
  open: readonly string[];
  /** For each open HTML list, its next number if it has numbers. */
  lists: readonly (number | undefined)[];
}

/** What a rule made of the next `length` characters, and what that changes. */
export interface Step {
  length: number;
  tokens: Token[];
  state?: Partial<ScanState>;
}

export const textStep = (length: number, text: string): Step => ({
  length,
  tokens: [{ kind: "text", text }],
});
