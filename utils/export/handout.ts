import type { Block } from "@/contract/blocks";

export type HandoutBlock = Block & { language: string };

/** An item as it is exported. Every format is made from this alone. */
export interface Handout {
  title: string;
  /** The language of most of its text. */
  language: string;
  /** Short lines under the title, such as the date. */
  facts: { lines: string[]; language: string };
  /** The title is heading level 1, so these start at level 2. */
  blocks: HandoutBlock[];
}

export const paragraph = (text: string, language: string): HandoutBlock => ({
  type: "paragraph",
  language,
  sentences: [{ text }],
});

export const sectionHeading = (text: string, language: string): HandoutBlock => ({
  type: "heading",
  level: 2,
  language,
  sentences: [{ text }],
});

/** Renumbers headings so that they stand under one of level `parent`, and skip no level. */
export function nestHeadings(blocks: readonly HandoutBlock[], parent: number): HandoutBlock[] {
  let open: number[] = [];
  return blocks.map((block) => {
    if (block.type !== "heading") return block;
    open = [...open.filter((level) => level < block.level), block.level];
    return { ...block, level: Math.min(parent + open.length, 6) };
  });
}

export function mainLanguage(blocks: readonly HandoutBlock[]): string | undefined {
  const lengths = new Map<string, number>();
  for (const { language, sentences } of blocks) {
    for (const { text } of sentences) lengths.set(language, (lengths.get(language) ?? 0) + text.length);
  }
  return [...lengths].sort((a, b) => b[1] - a[1])[0]?.[0];
}
