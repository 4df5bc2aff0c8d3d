import type { Core } from "@/services/core";
import { contentsOf } from "@/services/library/contents";
import type { Entry } from "@/services/library/entries";
import { cardLines } from "@/services/study/cardLines";
import type { ListedKind } from "@/utils/records/items";
import { TimeSlices } from "@/utils/timeSlices";
import {
  countLines,
  foldedLine,
  holdsAll,
  itemTextOf,
  linesHolding,
  linesOf,
  type ItemText,
  type Line,
} from "./itemText";

/** While a search goes on, what it has found is handed over this often at most. */
const REPORT_MS = 250;

export interface Hit {
  entry: Entry<ListedKind>;
  title: string;
  line: Line;
}

export interface Findings {
  /** The items that hold a sentence that was found, newest first. */
  matches: readonly Entry<ListedKind>[];
  /** Of sentences. */
  total: number;
  /** The number of items that are damaged. */
  unreadable: number;
}

/**
 * A plain scan of the library's folded text. It needs no index to build or keep, and works in scripts without
 * spaces. An item is read the first time that it is searched, and again only after it changes. Of most items only
 * one string is kept: sentences are made for those that are shown.
 */
export class Search {
  private readonly folded = new WeakMap<Entry, string>();
  private readonly texts = new WeakMap<Entry, ItemText>();
  private readonly damaged = new WeakSet<Entry>();

  constructor(private readonly core: Pick<Core, "library">) {}

  /** Whether an item that has been read had a text that could not be. */
  isDamaged(entry: Entry): boolean {
    return this.damaged.has(entry);
  }

  /** Null if the item cannot be opened, or is gone. */
  async textOf(entry: Entry): Promise<ItemText | null> {
    const text = this.texts.get(entry) ?? (await this.read(entry));
    if (text) this.texts.set(entry, text);
    return text;
  }

  /**
   * Counts the sentences that hold every term, and tells of them as it goes. With no terms it only reads the
   * library, ready for the next search. Resolves with null if it was called off.
   */
  async find(
    [first, ...others]: readonly string[],
    soFar: (findings: Findings) => void,
    signal: AbortSignal,
  ): Promise<Findings | null> {
    const { catalog } = this.core.library;
    const { capture, recording, conversation } = catalog.shelves;
    const slices = new TimeSlices();
    const matches: Entry<ListedKind>[] = [];
    let [total, unreadable, reported, nextReport] = [0, 0, 0, 0];
    for (const entry of [...capture, ...recording, ...conversation].sort((a, b) => b.order - a.order)) {
      const folded = this.folded.get(entry) ?? (await this.read(entry))?.folded;
      if (folded ? this.isDamaged(entry) : catalog.get(entry.id)) unreadable += 1;
      const count = folded && first ? countLines(folded, first, others) : 0;
      if (count > 0) matches.push(entry);
      total += count;
      if (!slices.spent()) continue;
      await slices.rest();
      if (signal.aborted) break;
      if (total === reported || Date.now() < nextReport) continue;
      soFar({ matches: [...matches], total, unreadable });
      [reported, nextReport] = [total, Date.now() + REPORT_MS];
    }
    return signal.aborted ? null : { matches, total, unreadable };
  }

  /** An item's sentences that hold every term, in reading order. */
  async hitsIn(entry: Entry<ListedKind>, [first, ...others]: readonly string[]): Promise<Hit[]> {
    const text = await this.textOf(entry);
    if (!text || !first) return [];
    return linesHolding(text, first)
      .filter((index) => holdsAll(foldedLine(text, index), others))
      .flatMap((index) => text.lines[index] ?? [])
      .map((line) => ({ entry, title: text.title, line }));
  }

  private async read(entry: Entry): Promise<ItemText | null> {
    const text = await this.core.library
      .view(entry, async (item, folder) => {
        const contents = await contentsOf(item, folder);
        if (contents.some(({ damaged }) => damaged)) this.damaged.add(entry);
        return itemTextOf(item.title, [...contents.flatMap(linesOf), ...(await cardLines(item, folder))]);
      })
      .catch(() => null);
    if (text) this.folded.set(entry, text.folded);
    return text;
  }
}
