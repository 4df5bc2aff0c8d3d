import type { Block, Phrase } from "@/contract/blocks";
import { escapeMarkup, escapeText } from "./escapeText";
import { readMarkdown } from "./readMarkdown";

async function worded(phrase: Phrase, language: string): Promise<Phrase[]> {
  const markdown = escapeMarkup(phrase.text);
  if (markdown === escapeText(phrase.text)) return [phrase];
  return (await readMarkdown(markdown, language)).blocks.flatMap((block) => block.sentences);
}

/** Blocks of plain text, with the signs that voices skip put into words. */
export async function withSpokenSigns(blocks: Block[], language: string): Promise<Block[]> {
  return Promise.all(
    blocks.map(async (block) => {
      if (block.type === "code") return block;
      const sentences = await Promise.all(
        block.sentences.map((phrase) => worded(phrase, block.language ?? language)),
      );
      return { ...block, sentences: sentences.flat() };
    }),
  );
}
