import type { Device } from "@/services/device/device";
import { CACHE } from "@/services/device/storage";
import { undoBatch } from "./batch";
import { parseKey, type Entry } from "./entries";
import { folderOf } from "./folder";
import { memoKey } from "./memos";

type Storage = Pick<Device, "files" | "keyValue">;

// Removing takes several writes. A mark goes first, so that the next launch finishes what a kill interrupts, and
// does not adopt the files that are left.
const REMOVING = "removing>";
const WIPING = "wiping";

export const markRemoved = ({ keyValue }: Storage, entry: Entry) =>
  keyValue.setItem(REMOVING + entry.key, "1");

export async function finishRemoval({ files, keyValue }: Storage, entry: Entry): Promise<void> {
  await keyValue.multiRemove([entry.key, memoKey(entry.id)]);
  await files.remove(folderOf(entry));
  await keyValue.multiRemove([REMOVING + entry.key]);
}

export const markWiped = ({ keyValue }: Storage) => keyValue.setItem(WIPING, "1");

export async function finishWipe({ files, keyValue }: Storage): Promise<void> {
  for (const name of await files.list("")) await files.remove(name);
  for (const name of await files.list(CACHE)) await files.remove(`${CACHE}/${name}`);
  const keys = (await keyValue.getAllKeys()).filter((key) => key !== WIPING);
  if (keys.length > 0) await keyValue.multiRemove(keys);
  await keyValue.multiRemove([WIPING]);
}

/** Finishes every removal that was marked, that of an interrupted batch too, and resolves with the keys that are left. */
export async function finishRemovals(storage: Storage): Promise<readonly string[]> {
  const keys = await storage.keyValue.getAllKeys();
  if (keys.includes(WIPING)) return finishWipe(storage).then(() => []);
  const undone = await undoBatch(storage, keys);
  const marks = keys.filter((key) => key.startsWith(REMOVING));
  for (const entry of marks.flatMap((mark) => parseKey(mark.slice(REMOVING.length)) ?? [])) {
    await storage.keyValue.multiRemove([entry.key, ...keys.filter((key) => parseKey(key)?.id === entry.id)]);
    await finishRemoval(storage, entry);
  }
  return undone || marks.length > 0 ? storage.keyValue.getAllKeys() : keys;
}
