import type { Block, Phrase } from "@/contract/blocks";
import { escapeMarkup, escapeText } from "./escapeText";
import { readMarkdown } from "./readMarkdown";

async function worded(phrase: Phrase, language: string, signal: AbortSignal): Promise<Phrase[]> {
  const markdown = escapeMarkup(phrase.text);
  if (markdown === escapeText(phrase.text)) return [phrase];
  return (await readMarkdown(markdown, language, signal)).blocks.flatMap((block) => block.sentences);
}

/** Puts the signs that voices skip into words. It goes a sentence at a time, so that other students' math gets its turn. */
export async function withSpokenSigns(
  blocks: Block[],
  language: string,
  signal: AbortSignal,
): Promise<Block[]> {
  const spoken: Block[] = [];
  for (const block of blocks) {
    const sentences: Phrase[] = [];
    for (const phrase of block.sentences) {
      sentences.push(
        ...(block.type === "code" ? [phrase] : await worded(phrase, block.language ?? language, signal)),
      );
    }
    spoken.push({ ...block, sentences });
  }
  return spoken;
}
