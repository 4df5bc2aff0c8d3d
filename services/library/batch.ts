import { z } from "zod";
import { parseJson } from "@/utils/json";
import { serialize } from "@/utils/records/format";
import type { Item } from "@/utils/records/items";
import { tidy } from "@/utils/tidy";
import { discard, type Storage } from "./discard";
import { entryOf, type Entry } from "./entries";
import { folderOf, itemFileName, pathOf } from "./folder";
import { memoKey } from "./memos";
import { newTag } from "./sweep";

/** An item that is saved with many others, as one. */
export interface Arrival {
  item: Item;
  /** What the library had under its id when it was prepared. */
  entry?: Entry;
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
  // These have the library sweep away the files of the copies that are replaced.
  const tags = arrivals.flatMap(({ entry }) => (entry ? newTag(storage, entry) : []));
  try {
    await keyValue.setItem(MARK, "1");
    await files.write(JOURNAL, JSON.stringify(joined([...arrivals.map(addedBy), { keys: [], paths: tags }])));
    for (const tag of tags) await files.write(tag, "");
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
  await tidy(keyValue.multiRemove([MARK, ...arrivals.flatMap(({ entry }) => entry?.key ?? [])]));
  return arrivals.map(({ item }) => item);
}

/** Takes back a batch that was interrupted, if these keys show one. */
export async function undoBatch(storage: Storage, keys: readonly string[]): Promise<boolean> {
  if (!keys.includes(MARK)) return false;
  await discard(storage, await readJournal(storage));
  await discard(storage, { paths: [JOURNAL], keys: [MARK] });
  return true;
}

/** The keys that `undoBatch` would remove. */
export const keysOfBatch = async (storage: Storage, keys: readonly string[]) =>
  keys.includes(MARK) ? (await readJournal(storage)).keys : [];

/** With no journal the batch was saved, and with half of one it had not begun. */
async function readJournal({ files }: Storage): Promise<Journal> {
  const text = (await files.size(JOURNAL)) ? await files.readText(JOURNAL) : "";
  return journalSchema.safeParse(parseJson(text)).data ?? joined([]);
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

const joined = (parts: Journal[]): Journal => ({
  keys: parts.flatMap(({ keys }) => keys),
  paths: parts.flatMap(({ paths }) => paths),
});
