import { createNanoEvents } from "nanoevents";
import { KINDS, type Kind } from "@/utils/records/items";
import { parseKey, type Entry } from "./entries";

type Shelves = { readonly [K in Kind]: readonly Entry<K>[] };

const newestFirst = (a: Entry, b: Entry) => b.order - a.order || (a.id < b.id ? -1 : 1);

/** Every item's entry, in memory, by id and in list order. */
export class Catalog {
  private readonly byId = new Map<string, Entry>();
  shelves: Shelves = { course: [], capture: [], recording: [], conversation: [] };
  private readonly screens = createNanoEvents<{ changed(): void }>();

  readonly watch = (onChange: () => void) => this.screens.on("changed", onChange);
  readonly tellScreens = () => this.screens.emit("changed");

  /** Starts again from these keys, and returns those that a later revision has replaced. */
  fill(keys: readonly string[]): string[] {
    const replaced: string[] = [];
    this.byId.clear();
    for (const key of keys) {
      const entry = parseKey(key);
      if (!entry) continue;
      const rival = this.byId.get(entry.id);
      const wins = !rival || entry.revision > rival.revision;
      if (wins) this.byId.set(entry.id, entry);
      if (rival) replaced.push(wins ? rival.key : key);
    }
    this.shelve();
    return replaced;
  }

  get(id: string): Entry | undefined {
    return this.byId.get(id);
  }

  all(): Entry[] {
    return [...this.byId.values()];
  }

  put(entry: Entry, { tell = true } = {}): void {
    const shelf = this.shelfWithout(entry);
    const at = shelf.findIndex((other) => newestFirst(entry, other) < 0);
    shelf.splice(at < 0 ? shelf.length : at, 0, entry);
    this.byId.set(entry.id, entry);
    this.shelves = { ...this.shelves, [entry.kind]: shelf };
    if (tell) this.tellScreens();
  }

  putAll(entries: readonly Entry[]): void {
    for (const entry of entries) this.byId.set(entry.id, entry);
    this.shelve();
  }

  drop(entry: Entry): void {
    const shelf = this.shelfWithout(entry);
    this.byId.delete(entry.id);
    this.shelves = { ...this.shelves, [entry.kind]: shelf };
    this.tellScreens();
  }

  private shelve(): void {
    const all = [...this.byId.values()].sort(newestFirst);
    const shelves = KINDS.map((kind) => [kind, all.filter((entry) => entry.kind === kind)] as const);
    this.shelves = { ...this.shelves, ...Object.fromEntries(shelves) };
    this.tellScreens();
  }

  private shelfWithout({ kind, id }: Entry): Entry[] {
    const shelf: Entry[] = [...this.shelves[kind]];
    const old = this.byId.get(id);
    if (old) shelf.splice(shelf.indexOf(old), 1);
    return shelf;
  }
}
