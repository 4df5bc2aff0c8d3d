import type { Block, Table } from "@/contract/blocks";
import { plainText } from "@/contract/plainText";
import type { Handout } from "./handout";
import { MAX_LIST_DEPTH } from "./structure";

/** Without it, some notetakers and previews guess another encoding than UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

const lines = (texts: readonly string[]): Block => ({
  type: "code",
  sentences: texts.map((text) => ({ text })),
});

function tableLines({ caption, header, rows }: Table): Block {
  const written = [header, ...rows].map((cells) => cells.map((cell) => cell.text).join(" | "));
  return lines(caption ? [caption, ...written] : written);
}

/** Writes out what the other formats draw: bullets, indents and grids. */
function writtenOut(block: Block): Block[] {
  if (block.type === "table" && block.table) return [tableLines(block.table)];
  if (block.type === "figure" && block.table) return [block, tableLines(block.table)];
  if (block.type !== "list") return [block];
  const lead = "  ".repeat(Math.min(block.depth, MAX_LIST_DEPTH)) + (block.ordered ? "" : "- ");
  return [{ ...block, sentences: [{ text: lead + plainText([block]) }] }];
}

export const textOf = ({ title, facts, blocks }: Handout) =>
  `${BYTE_ORDER_MARK}${plainText([lines([title, ...facts.lines]), ...blocks.flatMap(writtenOut)])}\n`;
