import type { Device } from "@/services/device/device";
import type { FileStore } from "@/services/device/storage";
import { filesOf, KINDS, type Item, type ItemRef } from "@/utils/records/items";
import { folderOf, itemFileName, pathOf, revisionOfFile, UNFINISHED_FILE } from "./folder";

// A save that is cut off leaves files that its item does not name, such as a photo that was being added or audio
// that was being removed. An empty file, its tag, lasts as long as the save, so a launch knows where to look.
const TAGS = "saving";

export const newTag = ({ system }: Pick<Device, "system">, { kind, id }: ItemRef) =>
  `${TAGS}/${kind}.${id}.${system.newId()}`;

export async function leftTags(files: FileStore): Promise<{ tag: string; ref: ItemRef }[]> {
  return (await files.list(TAGS)).flatMap((name) => {
    const [kindName, id] = name.split(".");
    const kind = KINDS.find((known) => known === kindName);
    return kind && id ? { tag: `${TAGS}/${name}`, ref: { kind, id } } : [];
  });
}

export const namesIn = (item: Item) => [itemFileName(item.revision), ...filesOf(item)];

/** Removes those of `names` that the item does not name. With no item, as when its first save failed, all go. */
export async function removeUnnamed(
  files: FileStore,
  ref: ItemRef,
  item: Item | undefined,
  names: readonly string[],
): Promise<void> {
  const kept = new Set(item && namesIn(item));
  // An item's file goes before the files that it names, so that it is never adopted without them.
  const unnamed = names
    .filter((name) => !kept.has(name))
    .sort((a, b) => revisionOfFile(b) - revisionOfFile(a));
  for (const name of unnamed) await files.remove(pathOf(ref, name));
  if (!item) await files.remove(folderOf(ref));
}

export async function sweepFolder(files: FileStore, ref: ItemRef, item: Item | undefined): Promise<void> {
  const names = await files.list(folderOf(ref));
  // Until a recording is finished, its audio lies in parts that nothing names.
  const inParts = item?.kind === "recording" && item.status === "recording";
  await removeUnnamed(
    files,
    ref,
    item,
    inParts ? names.filter((name) => name === UNFINISHED_FILE || revisionOfFile(name)) : names,
  );
}
