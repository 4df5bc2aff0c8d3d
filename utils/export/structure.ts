import type { Phrase, Table } from "@/contract/blocks";
import type { Formula } from "@/contract/formulas";
import { gapAfter } from "@/contract/plainText";
import type { Handout, HandoutBlock } from "./handout";

/** A stretch of text, or one formula with its words as `text`. */
export interface Run {
  text: string;
  formula?: Formula;
}

export type Part = { language?: string; children: (Part | Run)[] } & (
  | { role: "heading"; level: number }
  | { role: "list"; ordered: boolean }
  | { role: "header"; of: "column" | "row" }
  | { role: "paragraph" | "fact" | "equation" | "code" | "figure" | "item" }
  | { role: "table" | "caption" | "head" | "body" | "row" | "cell" }
);

/** Deeper items would leave no room for their text on paper. */
export const MAX_LIST_DEPTH = 7;

function runsOf(sentences: readonly Phrase[], gap: (before: string) => string = gapAfter): Run[] {
  const runs: Run[] = [];
  let text = "";
  for (const [index, sentence] of sentences.entries()) {
    let from = 0;
    for (const formula of sentence.formulas ?? []) {
      if (formula.at < from || !sentence.text.startsWith(formula.words, formula.at)) continue;
      runs.push({ text: text + sentence.text.slice(from, formula.at) }, { text: formula.words, formula });
      text = "";
      from = formula.at + formula.words.length;
    }
    text += sentence.text.slice(from) + (index < sentences.length - 1 ? gap(sentence.text) : "");
  }
  return [...runs, { text }].filter((run) => run.text !== "");
}

function tablePart({ caption, header, rows }: Table, language: string): Part {
  const heading = (cell: Phrase, of: "column" | "row"): Part => ({
    role: "header",
    of,
    children: runsOf([cell]),
  });
  const row = (cells: Phrase[]): Part => ({
    role: "row",
    children: cells.map((cell, at) =>
      at === 0 ? heading(cell, "row") : { role: "cell", children: runsOf([cell]) },
    ),
  });
  const children: Part[] = [
    { role: "head", children: [{ role: "row", children: header.map((cell) => heading(cell, "column")) }] },
    { role: "body", children: rows.map(row) },
  ];
  if (caption) children.unshift({ role: "caption", children: [{ text: caption }] });
  return { role: "table", language, children };
}

function partOf(block: HandoutBlock): Part {
  const { language, sentences } = block;
  const lines = () => runsOf(sentences, () => "\n");
  switch (block.type) {
    case "heading":
      return { role: "heading", level: block.level, language, children: runsOf(sentences) };
    case "paragraph":
      return { role: "paragraph", language, children: runsOf(sentences) };
    case "list":
      return { role: "item", language, children: runsOf(sentences) };
    case "formula":
      return { role: "equation", language, children: runsOf(sentences) };
    case "code":
      return { role: "code", language, children: lines() };
    case "table":
      return block.table
        ? tablePart(block.table, language)
        : { role: "paragraph", language, children: lines() };
    case "figure": {
      const data = block.table ? [tablePart(block.table, language)] : [];
      return {
        role: "figure",
        language,
        children: [{ role: "paragraph", children: runsOf(sentences) }, ...data],
      };
    }
  }
}

/** The tree that both the HTML's elements and the PDF's tags follow. */
export function structureOf({ title, facts, blocks }: Handout): Part[] {
  const parts: Part[] = [
    { role: "heading", level: 1, children: [{ text: title }] },
    ...facts.lines.map((text): Part => ({ role: "fact", language: facts.language, children: [{ text }] })),
  ];
  let open: { list: Part & { role: "list" }; item: Part }[] = [];
  for (const block of blocks) {
    const part = partOf(block);
    if (block.type !== "list") {
      open = [];
      parts.push(part);
      continue;
    }
    const depth = Math.min(block.depth, open.length, MAX_LIST_DEPTH);
    let list = open[depth]?.list;
    if (list?.ordered !== block.ordered) {
      list = { role: "list", ordered: block.ordered, language: block.language, children: [] };
      (open[depth - 1]?.item.children ?? parts).push(list);
    }
    list.children.push(part);
    open = [...open.slice(0, depth), { list, item: part }];
  }
  return parts;
}
