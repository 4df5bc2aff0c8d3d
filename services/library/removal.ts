import { z } from "zod";
import { EXPORTS_FOLDER } from "@/services/cache";
import { CACHE } from "@/services/device/storage";
import { parseJson } from "@/utils/json";
import { keysOfBatch, undoBatch } from "./batch";
import { discard, type Storage } from "./discard";
import { parseKey, type Entry } from "./entries";
import { folderOf } from "./folder";
import { memoKey } from "./memos";

// Removing takes several writes. A mark goes first, so that the next launch finishes what a kill interrupts, and
// does not adopt the files that are left.
const REMOVING = "removing>";
const WIPING = "wiping";

const pathsSchema = z.array(z.string()).catch([]);

const markedIn = (keys: readonly string[]) =>
  keys.flatMap((key) => (key.startsWith(REMOVING) && parseKey(key.slice(REMOVING.length))) || []);

export const isWiping = (keys: readonly string[]) => keys.includes(WIPING);

/** `outside` is any files that the item has outside its folder. */
export const markRemoved = ({ keyValue }: Storage, entry: Entry, outside: string[]) =>
  keyValue.setItem(REMOVING + entry.key, JSON.stringify(outside));

/** An exported copy may be of this item, and a save may have failed to remove an earlier record, so those go too. */
export async function finishRemoval(storage: Storage, entry: Entry, outside: string[]): Promise<void> {
  const { id } = entry;
  const records = (await storage.keyValue.getAllKeys()).filter(
    (key) => key.includes(id) && parseKey(key)?.id === id,
  );
  await discard(storage, {
    paths: [folderOf(entry), ...outside, EXPORTS_FOLDER],
    keys: [memoKey(id), ...records],
  });
  await storage.keyValue.multiRemove([REMOVING + entry.key]);
}

export const markWiped = ({ keyValue }: Storage) => keyValue.setItem(WIPING, "1");

export async function finishWipe(storage: Storage): Promise<void> {
  const { files, keyValue } = storage;
  await discard(storage, {
    paths: [...(await files.list("")), ...(await files.list(CACHE)).map((name) => `${CACHE}/${name}`)],
    keys: (await keyValue.getAllKeys()).filter((key) => key !== WIPING),
  });
  await keyValue.multiRemove([WIPING]);
}

/** Finishes every removal that was marked, that of an interrupted batch too, and resolves with the keys that are left. */
export async function finishRemovals(storage: Storage, keys: readonly string[]): Promise<readonly string[]> {
  const { keyValue } = storage;
  if (isWiping(keys)) return finishWipe(storage).then(() => []);
  const marked = markedIn(keys);
  for (const entry of marked) {
    const outside = parseJson((await keyValue.getItem(REMOVING + entry.key)) ?? "");
    await finishRemoval(storage, entry, pathsSchema.parse(outside));
  }
  return (await undoBatch(storage, keys)) || marked.length > 0 ? keyValue.getAllKeys() : keys;
}

/** For a launch that cannot write: the keys, less the records that `finishRemovals` will take away. */
export async function keysDespiteRemovals(storage: Storage): Promise<readonly string[]> {
  const keys = await storage.keyValue.getAllKeys();
  if (isWiping(keys)) return [WIPING];
  const removed = new Set<string | undefined>(markedIn(keys).map(({ id }) => id));
  const undone = new Set(await keysOfBatch(storage, keys));
  return keys.filter((key) => !undone.has(key) && !removed.has(parseKey(key)?.id));
}
