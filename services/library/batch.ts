import { z } from "zod";
import type { Device } from "@/services/device/device";
import { parseJson } from "@/utils/json";
import { serialize } from "@/utils/records/format";
import { filesOf, type Item } from "@/utils/records/items";
import { entryOf, type Entry } from "./entries";
import { folderOf, itemFileName, pathOf } from "./folder";
import { memoKey } from "./memos";

type Storage = Pick<Device, "files" | "keyValue">;

/** An item that is saved with many others, as one. */
export interface Arrival {
  item: Item;
  /** What the library had under its id when it was prepared. `old` is missing if that was damaged. */
  entry?: Entry;
  old?: Item;
  /** Its files that are not in the library yet. */
  moves: { from: string; to: string }[];
  /** As it is stored. */
  memo?: string;
}

// A batch only adds files and keys, and its journal lists them first. So undoing it only removes, which works on a
// full disk too. Removing the journal is the commit. The mark tells a launch to look for one.
const MARK = "batch";
const JOURNAL = "batch.json";
const journalSchema = z.object({ keys: z.array(z.string()), paths: z.array(z.string()) });
type Journal = z.infer<typeof journalSchema>;

/** If undoing has to wait for the next launch, no save in between may reach the revision that it will remove. */
const REVISION_LEAP = 100_000;

/** Writes every arrival or none, and resolves with the items as they were saved. `afterEach` may reject, to give up. */
export async function saveBatch(
  storage: Storage,
  given: readonly Arrival[],
  afterEach: () => Promise<void>,
): Promise<Item[]> {
  if (given.length === 0) return [];
  const { files, keyValue } = storage;
  const arrivals = given.map(withRevision);
  try {
    await keyValue.setItem(MARK, "1");
    await files.write(JOURNAL, JSON.stringify(joined(arrivals.map(addedBy))));
    for (const { item, moves, memo } of arrivals) {
      const { body, ...record } = item;
      for (const { from, to } of moves) await files.move(from, to);
      await files.write(itemPath(item), serialize(item));
      await keyValue.setItem(entryOf(item).key, serialize(record));
      if (memo) await keyValue.setItem(memoKey(item.id), memo);
      await afterEach();
    }
    await files.remove(JOURNAL);
  } catch (error) {
    await undoBatch(storage, await keyValue.getAllKeys());
    throw error;
  }
  // If this fails, space is wasted, but the batch is saved.
  await Promise.allSettled([
    discard(storage, joined([{ keys: [MARK], paths: [] }, ...arrivals.map(replacedBy)])),
  ]);
  return arrivals.map(({ item }) => item);
}

/** Takes back a batch that was interrupted, if these keys show one. */
export async function undoBatch(storage: Storage, keys: readonly string[]): Promise<boolean> {
  if (!keys.includes(MARK)) return false;
  const { files, keyValue } = storage;
  // With no journal the batch was saved, and with half of one it had not begun.
  const text = (await files.size(JOURNAL)) ? await files.readText(JOURNAL) : "";
  const journal = journalSchema.safeParse(parseJson(text)).data;
  if (journal) await discard(storage, journal);
  await files.remove(JOURNAL);
  await keyValue.multiRemove([MARK]);
  return true;
}

const itemPath = (item: Item) => pathOf(item, itemFileName(item.revision));

function withRevision(arrival: Arrival): Arrival {
  const { item, entry } = arrival;
  const revision = entry ? Math.max(entry.revision, item.revision) + REVISION_LEAP : item.revision;
  return { ...arrival, item: { ...item, revision } };
}

const addedBy = ({ item, entry, moves, memo }: Arrival): Journal => ({
  keys: [entryOf(item).key, ...(memo ? [memoKey(item.id)] : [])],
  paths: entry ? [itemPath(item), ...moves.map(({ to }) => to)] : [folderOf(item)],
});

function replacedBy({ item, entry, old }: Arrival): Journal {
  const kept = new Set(filesOf(item));
  const names = old ? [itemFileName(old.revision), ...filesOf(old).filter((name) => !kept.has(name))] : [];
  return { keys: entry ? [entry.key] : [], paths: names.map((name) => pathOf(item, name)) };
}

const joined = (parts: Journal[]): Journal => ({
  keys: parts.flatMap(({ keys }) => keys),
  paths: parts.flatMap(({ paths }) => paths),
});

async function discard({ files, keyValue }: Storage, { keys, paths }: Journal): Promise<void> {
  if (keys.length > 0) await keyValue.multiRemove(keys);
  for (const path of paths) await files.remove(path);
}
