import { createNanoEvents } from "nanoevents";
import pLimit from "p-limit";
import { failAs } from "@/utils/failure";
import { KINDS, type Item, type ItemRecord, type ItemRef, type Kind } from "@/utils/records/items";
import { tidy } from "@/utils/tidy";
import { saveBatch, type Arrival } from "./batch";
import { Catalog } from "./catalog";
import type { Storage } from "./discard";
import { entryOf, type Entry } from "./entries";
import { LIBRARY_FOLDER, type Folder } from "./folder";
import { ItemStore, type Change } from "./itemStore";
import { Memos } from "./memos";
import {
  finishRemoval,
  finishRemovals,
  finishWipe,
  isWiping,
  keysDespiteRemovals,
  markRemoved,
  markWiped,
} from "./removal";
import { leftTags } from "./sweep";

export type { Change };

/** The student's captures, recordings, chats and courses. Whatever changes them waits its turn. */
export class Library {
  readonly catalog = new Catalog();
  readonly memos: Memos;
  readonly events = createNanoEvents<{ saved(item: Item): void; removed(ref: ItemRef): void }>();
  private readonly items: ItemStore;
  private readonly inTurn = pLimit(1);
  private readonly claimed = new Map<string, string[]>();
  /** A wipe did not get to its end. Whatever is saved before it does would go with it. */
  private wipeOwed = false;

  private constructor(private readonly device: Storage) {
    this.items = new ItemStore(device, this.catalog, (item) => this.events.emit("saved", item));
    this.memos = new Memos(device.keyValue, (id) => this.catalog.get(id) !== undefined);
  }

  /** It opens even if nothing can be written. */
  static async open(device: Storage): Promise<Library> {
    const library = new Library(device);
    const stored = await device.keyValue.getAllKeys();
    const keys = await finishRemovals(device, stored).catch(() => keysDespiteRemovals(device));
    library.wipeOwed = isWiping(keys);
    const replaced = library.catalog.fill(keys);
    if (replaced.length > 0) await tidy(device.keyValue.multiRemove(replaced));
    return library;
  }

  get wiping(): boolean {
    return this.wipeOwed;
  }

  folder(ref: ItemRef): Folder {
    return this.items.folder(ref);
  }

  /** A damaged record is read from the item's file instead. If that is damaged too, its place holds null. */
  records<K extends Kind>(entries: readonly Entry<K>[]): Promise<(ItemRecord<K> | null)[]> {
    return this.items.records(entries, (entry) => this.load<Kind>(entry));
  }

  /** The item, if it was lately read or saved. */
  peek<K extends Kind>(entry: Entry<K>): Item<K> | undefined {
    return this.items.peek(entry);
  }

  load<K extends Kind>(ref: ItemRef<K>): Promise<Item<K>> {
    return this.view(ref, (item) => item);
  }

  /** Reads an item and its files, with no save in between. Rejects with `gone` or `damaged`. */
  view<K extends Kind, Result>(
    ref: ItemRef<K>,
    look: (item: Item<K>, folder: Folder) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => look(await this.items.read(ref), this.folder(ref)));
  }

  /** Saves a new item. If one with its id got there first, `fill` changes that one. */
  put<K extends Kind>(item: Item<K> & ItemRef<K>, fill: Change<K> = () => undefined): Promise<Item<K>> {
    return this.inTurn(async () => {
      await this.finishOwedWipe();
      return this.catalog.get(item.id) ? this.change<K>(item, fill) : this.items.save(item, fill);
    });
  }

  /** Saves many items as one, less any that changed since it was prepared. Resolves with how many it saved. */
  putAll(arrivals: readonly Arrival[], afterEach: () => Promise<void>): Promise<number> {
    return this.inTurn(async () => {
      const current = arrivals.filter(({ item, entry }) => this.catalog.get(item.id) === entry);
      const items = await saveBatch(this.device, current, afterEach);
      this.catalog.putAll(items.map(entryOf));
      for (const item of items) this.events.emit("saved", item);
      await tidy(this.sweep());
      return items.length;
    });
  }

  update<K extends Kind>(ref: ItemRef<K>, change: Change<K>): Promise<Item<K>> {
    return this.inTurn(() => this.change(ref, change));
  }

  /** Makes a file that has yet to reach the item's folder go with the item, should that be deleted. */
  claim({ id }: ItemRef, path: string): void {
    this.claimed.set(id, [...(this.claimed.get(id) ?? []), path]);
  }

  remove(ref: ItemRef): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.catalog.get(ref.id);
      if (!entry) return;
      const outside = this.claimed.get(entry.id) ?? [];
      const finish = () => finishRemoval(this.device, entry, outside);
      // On a full disk even the mark may not fit, and deleting is how a student makes room.
      await markRemoved(this.device, entry, outside).catch(finish);
      this.catalog.drop(entry);
      this.items.forgetRecent();
      this.events.emit("removed", entry);
      await tidy(finish());
    }).catch(failAs("save_failed"));
  }

  /** Removes every file and key that the app has, the settings among them. */
  wipe(): Promise<void> {
    return this.inTurn(async () => {
      await tidy(markWiped(this.device));
      this.wipeOwed = true;
      const entries = this.catalog.all();
      this.catalog.fill([]);
      this.items.forgetRecent();
      for (const entry of entries) this.events.emit("removed", entry);
      await this.finishOwedWipe();
    });
  }

  /**
   * Brings the catalog and the storage into line, after a launch or before preparing a `putAll`. Folders that have
   * no record, as an iOS restore leaves them, are listed again. Resolves with how many of those there were.
   */
  async adoptStrays(): Promise<number> {
    const strays: ItemRef[] = [];
    for (const kind of KINDS) {
      for (const id of await this.device.files.list(`${LIBRARY_FOLDER}/${kind}`)) {
        if (!this.catalog.get(id)) strays.push({ kind, id });
      }
    }
    // This comes after the listing, so that no folder on it belongs to an item that is half removed.
    await this.inTurn(async () => {
      await this.finishOwedWipe();
      await finishRemovals(this.device, await this.device.keyValue.getAllKeys()).catch(failAs("save_failed"));
    });
    let adopted = 0;
    for (const ref of strays) if (await this.inTurn(() => this.items.adopt(ref))) adopted += 1;
    await tidy(this.inTurn(() => this.sweep()));
    return adopted;
  }

  private async change<K extends Kind>(ref: ItemRef<K>, change: Change<K>): Promise<Item<K>> {
    return this.items.save({ ...(await this.items.read(ref)), changedAt: new Date().toISOString() }, change);
  }

  private async finishOwedWipe(): Promise<void> {
    if (this.wipeOwed) await finishWipe(this.device).catch(failAs("save_failed"));
    this.wipeOwed = false;
  }

  private async sweep(): Promise<void> {
    for (const { ref, tag } of await leftTags(this.device.files)) await this.items.sweep(ref, tag);
  }
}
