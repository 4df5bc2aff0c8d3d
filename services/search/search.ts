import type { Core } from "@/services/core";
import { contentsOf } from "@/services/library/contents";
import type { Entry } from "@/services/library/entries";
import { fold } from "@/utils/fold";
import { foldedLine, itemTextOf, linesHolding, linesOf, type ItemText, type Line } from "./itemText";

/** How long a search works before it lets the screen draw and the keyboard type. */
const SLICE_MS = 12;

export interface Hit {
  entry: Entry;
  title: string;
  line: Line;
}

/**
 * A plain scan of the library's folded text. It needs no index to build or keep, and works in scripts without
 * spaces. An item is read the first time that it is searched, and again only after it changes.
 */
export class Search {
  private readonly texts = new WeakMap<Entry, ItemText>();

  constructor(private readonly core: Pick<Core, "library">) {}

  /** Null if the item is damaged or gone. */
  async textOf(entry: Entry): Promise<ItemText | null> {
    const text =
      this.texts.get(entry) ??
      (await this.core.library
        .view(entry, async (item, folder) =>
          itemTextOf(item.title, (await contentsOf(item, folder)).flatMap(linesOf)),
        )
        .catch(() => null));
    if (text) this.texts.set(entry, text);
    return text;
  }

  /**
   * Finds the sentences that hold every word of the query, newest item first, and hands them over as it goes.
   * Resolves with the number of items that could not be read.
   */
  async find(
    query: string,
    onHits: (hits: Hit[]) => void,
    signal: AbortSignal,
  ): Promise<{ unreadable: number }> {
    const [longest, ...others] = fold(query)
      .split(" ")
      .sort((a, b) => b.length - a.length);
    const { capture, recording, conversation } = this.core.library.catalog.shelves.getState();
    const entries = longest
      ? [...capture, ...recording, ...conversation].sort((a, b) => b.order - a.order)
      : [];
    const hits: Hit[] = [];
    let unreadable = 0;
    let sliceEnd = Date.now() + SLICE_MS;
    for (const entry of entries) {
      const text = this.texts.get(entry) ?? (await this.textOf(entry));
      if (signal.aborted) return { unreadable };
      if (!text || !longest) {
        unreadable += 1;
        continue;
      }
      for (const index of linesHolding(text, longest)) {
        const line = text.lines[index];
        if (line && others.every((word) => foldedLine(text, index).includes(word))) {
          hits.push({ entry, title: text.title, line });
        }
      }
      if (Date.now() < sliceEnd) continue;
      if (hits.length > 0) onHits(hits.splice(0));
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEnd = Date.now() + SLICE_MS;
    }
    if (hits.length > 0 && !signal.aborted) onHits(hits);
    return { unreadable };
  }
}
