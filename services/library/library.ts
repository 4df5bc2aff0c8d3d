import { createNanoEvents } from "nanoevents";
import pLimit from "p-limit";
import QuickLRU from "quick-lru";
import type { Device } from "@/services/device/device";
import { AppError, failAs } from "@/utils/failure";
import { deserialize, serialize } from "@/utils/records/format";
import { filesOf, itemSchema, KINDS, recordSchema, settle } from "@/utils/records/items";
import type { Item, ItemRecord, ItemRef, Kind } from "@/utils/records/items";
import { saveBatch, type Arrival } from "./batch";
import { Catalog } from "./catalog";
import { entryOf, keyOf, type Entry } from "./entries";
import { Folder, folderOf, itemFileName, LIBRARY_FOLDER, pathOf, revisionOfFile } from "./folder";
import { Memos } from "./memos";
import { finishRemoval, finishRemovals, finishWipe, markRemoved, markWiped } from "./removal";

/** Edits a copy of the item in place. It must not call the library, which is waiting for it. */
export type Change<K extends Kind> = (item: Item<K>, folder: Folder) => void | Promise<void>;

/**
 * The student's captures, recordings, chats and courses.
 *
 * A save writes any new files, then the whole item as a file, then the record. That last write is the commit: a
 * kill before it leaves the old item, and after it the new one. What is out of date is removed afterwards.
 */
export class Library {
  readonly catalog = new Catalog();
  readonly memos: Memos;
  readonly events = createNanoEvents<{ saved(item: Item): void; removed(ref: ItemRef): void }>();
  private readonly inTurn = pLimit(1);
  private readonly recent = new QuickLRU<string, unknown>({ maxSize: 40 });
  private readonly knownRecords = new WeakMap<Entry, ItemRecord>();

  private constructor(private readonly device: Pick<Device, "files" | "keyValue" | "system">) {
    this.memos = new Memos(device.keyValue, (id) => this.catalog.get(id) !== undefined);
  }

  static async open(device: Pick<Device, "files" | "keyValue" | "system">): Promise<Library> {
    const library = new Library(device);
    const replaced = library.catalog.fill(await finishRemovals(device));
    if (replaced.length > 0) await tidy(device.keyValue.multiRemove(replaced));
    return library;
  }

  folder(ref: ItemRef): Folder {
    return new Folder(this.device, this.recent, ref);
  }

  /** A damaged record is read from the item's file instead. If that is damaged too, its place holds null. */
  async records<K extends Kind>(entries: readonly Entry<K>[]): Promise<(ItemRecord<K> | null)[]> {
    const keys = entries.filter((entry) => !this.knownRecords.has(entry)).map((entry) => entry.key);
    const texts =
      keys.length > 0 ? this.device.keyValue.multiGet(keys).then((pairs) => new Map(pairs)) : null;
    const stored = async (entry: Entry) => deserialize((await texts)?.get(entry.key) ?? "", recordSchema);
    return Promise.all(
      entries.map(async (entry) => {
        const record =
          this.knownRecords.get(entry) ??
          (await stored(entry)
            .catch(() => this.load<Kind>(entry))
            .catch(() => null));
        if (record) this.knownRecords.set(entry, record);
        return record as ItemRecord<K> | null;
      }),
    );
  }

  /** The item, if it was lately read or saved. */
  peek<K extends Kind>(entry: Entry<K>): Item<K> | undefined {
    return this.recent.get(entry.key) as Item<K> | undefined;
  }

  load<K extends Kind>(ref: ItemRef<K>): Promise<Item<K>> {
    return this.view(ref, (item) => item);
  }

  /** Reads an item and its files, with no save in between. Rejects with `gone` or `damaged`. */
  view<K extends Kind, Result>(
    ref: ItemRef<K>,
    look: (item: Item<K>, folder: Folder) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => look(await this.current(ref), this.folder(ref)));
  }

  /** Saves a whole item: a new one, or one that takes the place of the item with its id. */
  put<K extends Kind>(item: Item<K> & ItemRef<K>, fill: Change<K> = () => undefined): Promise<Item<K>> {
    return this.inTurn(async () => {
      const old = await this.current<K>(item).catch(() => undefined);
      return this.save(item, old, fill);
    });
  }

  /** Saves many items as one, less any that changed since it was prepared. Resolves with how many it saved. */
  putAll(arrivals: readonly Arrival[], afterEach: () => Promise<void>): Promise<number> {
    return this.inTurn(async () => {
      const current = arrivals.filter(({ item, entry }) => this.catalog.get(item.id) === entry);
      const items = await saveBatch(this.device, current, afterEach);
      this.catalog.putAll(items.map(entryOf));
      for (const item of items) this.events.emit("saved", item);
      return items.length;
    });
  }

  update<K extends Kind>(ref: ItemRef<K>, change: Change<K>): Promise<Item<K>> {
    return this.inTurn(async () => {
      const old = await this.current(ref);
      return this.save({ ...old, changedAt: new Date().toISOString() }, old, change);
    });
  }

  remove(ref: ItemRef): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.catalog.get(ref.id);
      if (!entry) return;
      // On a full disk even the mark may not fit, and deleting is how a student makes room.
      await markRemoved(this.device, entry).catch(() => this.device.files.remove(folderOf(entry)));
      this.catalog.drop(entry);
      this.recent.clear();
      this.events.emit("removed", entry);
      await tidy(finishRemoval(this.device, entry));
    }).catch(failAs("save_failed"));
  }

  /** Removes every file and key that the app has, the settings among them. */
  wipe(): Promise<void> {
    return this.inTurn(async () => {
      await tidy(markWiped(this.device));
      const entries = this.catalog.all();
      this.catalog.fill([]);
      this.recent.clear();
      for (const entry of entries) this.events.emit("removed", entry);
      await finishWipe(this.device);
    }).catch(failAs("save_failed"));
  }

  /** Brings the catalog and the storage into line, as a launch does. Call it before preparing a `putAll`. */
  async catchUp(): Promise<void> {
    await this.inTurn(() => finishRemovals(this.device));
    await this.adoptStrays();
  }

  /** Lists folders that have no record, as an iOS restore leaves them. Resolves with how many there were. */
  async adoptStrays(): Promise<number> {
    let adopted = 0;
    for (const kind of KINDS) {
      for (const id of await this.device.files.list(`${LIBRARY_FOLDER}/${kind}`)) {
        if (!this.catalog.get(id) && (await this.inTurn(() => this.adopt({ kind, id })))) adopted += 1;
      }
    }
    return adopted;
  }

  private async adopt(ref: ItemRef): Promise<boolean> {
    const revision = Math.max(0, ...(await this.device.files.list(folderOf(ref))).map(revisionOfFile));
    if (revision === 0 || this.catalog.get(ref.id)) return false;
    const item = await this.readItem(ref, revision).catch(() => null);
    if (item) return this.commit(item).then(() => true);
    const damaged = { ...ref, revision, order: Date.now(), courseId: null, unfinished: false, due: null };
    this.catalog.put({ ...damaged, key: keyOf(damaged) });
    return true;
  }

  private async current<K extends Kind>(ref: ItemRef<K>): Promise<Item<K>> {
    const entry = this.catalog.get(ref.id);
    if (entry?.kind !== ref.kind) throw new AppError("gone");
    const item = this.peek(entry) ?? (await this.readItem(entry, entry.revision).catch(failAs("damaged")));
    this.recent.set(entry.key, item);
    return item as Item<K>;
  }

  private async readItem(ref: ItemRef, revision: number): Promise<Item> {
    const item = deserialize(
      await this.device.files.readText(pathOf(ref, itemFileName(revision))),
      itemSchema,
    );
    if (item.id !== ref.id || item.kind !== ref.kind) throw new AppError("damaged");
    return item;
  }

  private async save<K extends Kind>(
    from: Item<K>,
    old: Item | undefined,
    change: Change<K>,
  ): Promise<Item<K>> {
    const { files } = this.device;
    const draft = itemSchema.parse(from);
    draft.revision = (this.catalog.get(draft.id)?.revision ?? 0) + 1;
    const folder = this.folder(draft);
    const itemFile = itemFileName(draft.revision);
    const discard = async (names: string[]) => {
      for (const name of names) await files.remove(pathOf(draft, name));
    };
    let item: Item;
    try {
      await change(draft as Item<K>, folder);
      settle(draft);
      item = itemSchema.parse(draft);
      await files.write(pathOf(item, UNFINISHED_FILE), serialize(item)).catch(failAs("save_failed"));
      await files.move(pathOf(item, UNFINISHED_FILE), pathOf(item, itemFile)).catch(failAs("save_failed"));
      await this.commit(item);
    } catch (error) {
      await tidy(discard([itemFile, UNFINISHED_FILE, ...folder.added]));
      throw error;
    }
    const kept = new Set(filesOf(item));
    const earlier = old ? [itemFileName(old.revision), ...filesOf(old)] : [];
    await tidy(discard([...earlier, ...folder.added].filter((name) => !kept.has(name))));
    return item as Item<K>;
  }

  private async commit(item: Item): Promise<void> {
    const { body, ...record } = item;
    const entry = entryOf(record);
    const replaced = this.catalog.get(item.id);
    await this.device.keyValue.setItem(entry.key, serialize(record)).catch(failAs("save_failed"));
    this.knownRecords.set(entry, record);
    this.recent.set(entry.key, item);
    this.catalog.put(entry);
    this.events.emit("saved", item);
    if (replaced) await tidy(this.device.keyValue.multiRemove([replaced.key]));
  }
}

const UNFINISHED_FILE = "item.part";

/** Housekeeping. If it fails, space is wasted, but what the student was told stays true. */
const tidy = (work: Promise<unknown>) => Promise.allSettled([work]);
