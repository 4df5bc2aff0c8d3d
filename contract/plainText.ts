import type { Block, Chunk, Phrase } from "./blocks";

const ENDS_WITHOUT_SPACE = /[。！？；：，、」』）]$/u;

/** What stands between a sentence and the next one of its paragraph. */
export const gapAfter = (sentence: string) => (ENDS_WITHOUT_SPACE.test(sentence.slice(-1)) ? "" : " ");

function leadOf(blocks: readonly Block[], blockIndex: number, sentenceIndex: number): string {
  const block = blocks[blockIndex];
  const previous = block?.sentences[sentenceIndex - 1];
  if (previous) return block.type === "code" || block.type === "table" ? "\n" : gapAfter(previous.text);
  if (blockIndex === 0) return "";
  return block?.type === "list" && blocks[blockIndex - 1]?.type === "list" ? "\n" : "\n\n";
}

/** A result's `text`. */
export function plainText(blocks: readonly Block[]): string {
  return blocks
    .flatMap((block, b) => block.sentences.map((sentence, s) => leadOf(blocks, b, s) + sentence.text))
    .join("");
}

/** The chunk that streams one sentence. Later blocks and sentences need not exist yet. */
export function chunkAt(blocks: readonly Block[], block: number, sentence: number): Chunk {
  const holder = blocks[block];
  const phrase = holder?.sentences[sentence];
  if (!holder || !phrase) throw new RangeError(`No sentence ${sentence} in block ${block}`);
  const { sentences, ...head } = holder;
  const lead = leadOf(blocks, block, sentence);
  return {
    ...head,
    ...("table" in head && sentence > 0 && { table: undefined }),
    ...(phrase.formulas && {
      formulas: phrase.formulas.map(({ latex, words, at, language }) => ({ latex, words, at, language })),
    }),
    text: lead + phrase.text,
    lead: lead.length,
    block,
    sentence,
  };
}

/** The blocks with one more streamed sentence. Blocks that it does not touch keep their identity. */
export function withChunk(blocks: readonly Block[], chunk: Chunk): Block[] {
  const { text, formulas, lead, block, sentence, page, ...head } = chunk;
  const phrase: Phrase = { text: text.slice(lead), ...(formulas && { formulas }) };
  const open = blocks[block] ?? { ...head, sentences: [] };
  return [...blocks.slice(0, block), { ...open, sentences: [...open.sentences, phrase] }];
}
