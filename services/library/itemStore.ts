import QuickLRU from "quick-lru";
import { AppError, failAs } from "@/utils/failure";
import { deserialize, serialize } from "@/utils/records/format";
import { itemSchema, recordSchema, settle } from "@/utils/records/items";
import type { Item, ItemRecord, ItemRef, Kind } from "@/utils/records/items";
import { tidy } from "@/utils/tidy";
import type { Catalog } from "./catalog";
import type { Storage } from "./discard";
import { entryOf, keyOf, type Entry } from "./entries";
import { Folder, folderOf, itemFileName, pathOf, revisionOfFile, UNFINISHED_FILE } from "./folder";
import { namesIn, newTag, removeUnnamed, sweepFolder } from "./sweep";

/** Edits a copy of the item in place. It must not call the library, which is waiting for it. */
export type Change<K extends Kind> = (item: Item<K>, folder: Folder) => void | Promise<void>;

/**
 * Reads and writes one item at a time. The library sees to it that no two writes overlap.
 *
 * A save writes any new files, then the whole item as a file, then the record. That last write is the commit: a
 * kill before it leaves the old item, and after it the new one. What is out of date is removed afterwards.
 */
export class ItemStore {
  private readonly recent = new QuickLRU<string, unknown>({ maxSize: 40 });
  private readonly knownRecords = new WeakMap<Entry, ItemRecord>();

  constructor(
    private readonly device: Storage,
    private readonly catalog: Catalog,
    private readonly onSaved: (item: Item) => void,
  ) {}

  folder(ref: ItemRef): Folder {
    return new Folder(this.device, this.recent, ref);
  }

  async records<K extends Kind>(
    entries: readonly Entry<K>[],
    otherwise: (entry: Entry) => Promise<Item>,
  ): Promise<(ItemRecord<K> | null)[]> {
    const keys = entries.filter((entry) => !this.knownRecords.has(entry)).map((entry) => entry.key);
    const texts =
      keys.length > 0 ? this.device.keyValue.multiGet(keys).then((pairs) => new Map(pairs)) : null;
    const stored = async (entry: Entry) => deserialize((await texts)?.get(entry.key) ?? "", recordSchema);
    return Promise.all(
      entries.map(async (entry) => {
        const record =
          this.knownRecords.get(entry) ??
          (await stored(entry)
            .catch(() => otherwise(entry))
            .catch(() => null));
        if (record) this.knownRecords.set(entry, record);
        return record as ItemRecord<K> | null;
      }),
    );
  }

  peek<K extends Kind>(entry: Entry<K>): Item<K> | undefined {
    return this.recent.get(entry.key) as Item<K> | undefined;
  }

  forgetRecent(): void {
    this.recent.clear();
  }

  async read<K extends Kind>(ref: ItemRef<K>): Promise<Item<K>> {
    const entry = this.catalog.get(ref.id);
    if (entry?.kind !== ref.kind) throw new AppError("gone");
    const item = this.peek(entry) ?? (await this.readFile(entry, entry.revision).catch(failAs("damaged")));
    this.recent.set(entry.key, item);
    return item as Item<K>;
  }

  async save<K extends Kind>(from: Item<K>, change: Change<K>): Promise<Item<K>> {
    const { files, keyValue } = this.device;
    const draft = itemSchema.parse(from);
    const replaced = this.catalog.get(draft.id);
    draft.revision = (replaced?.revision ?? 0) + 1;
    const folder = this.folder(draft);
    const tag = newTag(this.device, draft);
    let item: Item;
    try {
      await files.write(tag, "").catch(failAs("save_failed"));
      await change(draft as Item<K>, folder);
      settle(draft);
      item = itemSchema.parse(draft);
      await this.write(item).catch(failAs("save_failed"));
    } catch (error) {
      await tidy(this.sweep(draft, tag));
      throw error;
    }
    // Drawing a new question or photo would hold up its request, so the screens are told once that has set off.
    const asks = item.jobs.some((job) => job.since === item.revision);
    this.list(item, { tell: !asks });
    const earlier = [...(replaced ? namesIn(from) : []), ...folder.added];
    await tidy(removeUnnamed(files, item, item, earlier).then(() => files.remove(tag)));
    if (replaced) await tidy(keyValue.multiRemove([replaced.key]));
    if (asks) setTimeout(this.catalog.tellScreens);
    return item as Item<K>;
  }

  /** Lists a folder that has no record, if it holds an item. */
  async adopt(ref: ItemRef): Promise<boolean> {
    const revision = Math.max(0, ...(await this.device.files.list(folderOf(ref))).map(revisionOfFile));
    if (revision === 0 || this.catalog.get(ref.id)) return false;
    const item = await this.readFile(ref, revision).catch(() => null);
    if (item) {
      // With no room for its record it is listed all the same, and adopted again at the next launch.
      await tidy(this.writeRecord(item));
      this.list(item);
    } else {
      const damaged = { ...ref, revision, order: Date.now(), courseId: null, unfinished: false, due: null };
      this.catalog.put({ ...damaged, key: keyOf(damaged) });
    }
    return true;
  }

  /** Clears up after a save that did not get to its end. A damaged item keeps all its files. */
  async sweep(ref: ItemRef, tag: string): Promise<void> {
    const item = this.catalog.get(ref.id) && (await this.read(ref).catch(() => null));
    if (item !== null) await sweepFolder(this.device.files, ref, item);
    await this.device.files.remove(tag);
  }

  private async readFile(ref: ItemRef, revision: number): Promise<Item> {
    const text = await this.device.files.readText(pathOf(ref, itemFileName(revision)));
    const item = deserialize(text, itemSchema);
    if (item.id !== ref.id || item.kind !== ref.kind) throw new AppError("damaged");
    return item;
  }

  private async write(item: Item): Promise<void> {
    const unfinished = pathOf(item, UNFINISHED_FILE);
    await this.device.files.write(unfinished, serialize(item));
    await this.device.files.move(unfinished, pathOf(item, itemFileName(item.revision)));
    await this.writeRecord(item);
  }

  private writeRecord({ body, ...record }: Item): Promise<void> {
    return this.device.keyValue.setItem(entryOf(record).key, serialize(record));
  }

  private list(item: Item, options?: { tell: boolean }): void {
    const { body, ...record } = item;
    const entry = entryOf(record);
    this.knownRecords.set(entry, record);
    this.recent.set(entry.key, item);
    this.catalog.put(entry, options);
    this.onSaved(item);
  }
}
