import type { Block, Chunk, Phrase } from "@/contract/blocks";
import { chunkAt } from "@/contract/plainText";
import type { FormulaReader } from "@/server/services/math/formulaReader";
import { BulletFolder, type Sentence } from "./bullets";
import type { Item } from "./drafts";
import { joinPhrases, speakDraft } from "./phrases";
import { sentencesOf, speakTable } from "./tables";

export interface BlockOptions {
  language: string;
  maxBullets?: number;
  onChunk?: (chunk: Chunk) => void;
}

/** Puts math into words, and sentences into blocks and chunks. Give it one item at a time. */
export class BlockWriter {
  private readonly blocks: Block[] = [];
  private readonly bullets?: BulletFolder;
  /** The sentence that would have opened a block came to no words. */
  private owesOpening = false;

  constructor(
    private readonly options: BlockOptions,
    private readonly formulas: FormulaReader,
  ) {
    if (options.maxBullets)
      this.bullets = new BulletFolder(options.maxBullets, (sentence) => this.write(sentence));
  }

  async add(item: Item): Promise<void> {
    if (item.kind === "table") return this.addTable(item);
    const { head, label, draft } = item;
    const phrase = await speakDraft(draft, head.language ?? this.options.language, this.formulas);
    const opens = item.opens || this.owesOpening;
    const isEmpty = !label && !phrase.text.trim();
    this.owesOpening = opens && isEmpty;
    if (!isEmpty) this.place({ head, opens, label, phrase });
  }

  end(): Block[] {
    this.bullets?.end();
    return this.blocks;
  }

  private async addTable(item: Extract<Item, { kind: "table" }>): Promise<void> {
    const last = this.blocks.at(-1);
    const figure = item.ofFigure && !this.owesOpening && last?.type === "figure" ? last : undefined;
    const { language } = figure ?? item;
    const spoken = await speakTable(item, (draft) =>
      speakDraft(draft, language ?? this.options.language, this.formulas),
    );
    const table = { ...spoken, ...(item.estimated && { estimated: true }) };
    if (figure) figure.table = table;
    else {
      const head = { type: "table", table, ...(language && { language }) } as const;
      sentencesOf(table).forEach((phrase, at) => this.place({ head, opens: at === 0, phrase }));
    }
    for (const cell of [table.header, ...table.rows].flat()) this.detail(cell, language);
  }

  private place(sentence: Sentence): void {
    if (this.bullets) this.bullets.add(sentence);
    else this.write(sentence);
  }

  private write({ head, opens, label = "", phrase }: Sentence): void {
    const { blocks } = this;
    const sentence = joinPhrases([{ text: label }, phrase], " ");
    if (opens) blocks.push({ ...head, sentences: [] });
    const count = blocks.at(-1)?.sentences.push(sentence) ?? 0;
    const chunk = chunkAt(blocks, blocks.length - 1, count - 1);
    // A table's pictures go to its cells alone, later, and must not turn up in a chunk that shares them.
    const isTable = head.type === "table";
    this.options.onChunk?.(isTable && opens ? structuredClone(chunk) : chunk);
    if (!isTable) this.detail(sentence, head.language);
  }

  private detail({ formulas = [] }: Phrase, language = this.options.language): void {
    for (const formula of formulas) this.formulas.detail(formula, language);
  }
}
