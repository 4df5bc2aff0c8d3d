import MarkdownIt from "markdown-it";
import type { Block, Chunk } from "@/contract/blocks";
import { chunkAt, plainText } from "@/contract/plainText";
import type { Reading } from "@/contract/results";
import { splitSentences } from "./sentences";

const parser = new MarkdownIt();

export async function readMarkdown(
  markdown: string,
  language: string,
  onChunk?: (chunk: Chunk) => void,
): Promise<Reading> {
  const blocks = parser.parse(markdown, {}).flatMap((token, at, tokens): Block[] => {
    const text = token.children?.map((child) => (child.type === "softbreak" ? " " : child.content)).join("");
    const sentences = splitSentences(text ?? token.content, language).map((text) => ({ text }));
    if (!sentences.length) return [];
    const holder = tokens[at - 1];
    if (holder?.type === "heading_open")
      return [{ type: "heading", level: Number(holder.tag[1]), sentences }];
    if (tokens[at - 2]?.type === "list_item_open")
      return [{ type: "list", ordered: false, depth: 0, sentences }];
    return [{ type: "paragraph", sentences }];
  });
  blocks.forEach((block, b) => block.sentences.forEach((_, s) => onChunk?.(chunkAt(blocks, b, s))));
  return { text: plainText(blocks), blocks };
}
