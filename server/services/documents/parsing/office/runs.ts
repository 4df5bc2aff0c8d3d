import type { OfficeContentNode as OfficeNode } from "officeparser";
import { tidyLatex } from "./equations";
import { joined, type Piece, pieceOf, plain, type Written } from "./piece";
import { scripted } from "./scripts";

const scriptOf = ({ formatting }: OfficeNode) =>
  formatting?.superscript ? "^" : formatting?.subscript ? "_" : undefined;

const latexOf = ({ text = "" }: OfficeNode) => tidyLatex(text);

/** Word cuts text into runs at will, even inside an exponent. */
export function mergedRuns(runs: OfficeNode[]): OfficeNode[] {
  const merged: OfficeNode[] = [];
  for (const run of runs) {
    const last = merged.at(-1);
    const continues =
      last?.type === "text" && run.type === "text" && !last.notes && scriptOf(last) === scriptOf(run);
    merged.push(continues ? { ...run, text: `${merged.pop()?.text}${run.text}` } : run);
  }
  return merged;
}

export function inline(node: OfficeNode): Written {
  const text = node.text ?? "";
  // LaTeX takes up room, and its letters say nothing of the language.
  if (node.type === "code") return { markdown: `\\(${latexOf(node)}\\)`, text: "=".repeat(text.length) };
  const script = scriptOf(node);
  return plain(node.type !== "text" ? " " : script ? scripted(text, script) : text);
}

/** A paragraph's written runs as the block that it is: a heading, a list item, a lone formula or prose. */
export function blockOf(node: OfficeNode, runs: OfficeNode[], written: Written, label = ""): Piece[] {
  if (!written.markdown) return [];
  const piece = { ...pieceOf(written), inCell: joined([plain(label), written]) };
  if (node.type === "heading") {
    const marks = "#".repeat(Math.min(6, node.metadata?.level ?? 1));
    return [{ ...piece, heading: true, markdown: `${marks} ${written.markdown}` }];
  }
  if (node.type === "list")
    return [{ ...piece, item: { marker: label || "- ", depth: node.metadata?.indentation ?? 0 } }];
  const [only, ...others] = runs.filter(({ text, notes }) => text?.trim() || notes);
  const isFormula = only?.type === "code" && !only.notes && others.length === 0;
  return [isFormula ? { ...piece, markdown: `\\[${latexOf(only)}\\]` } : piece];
}
