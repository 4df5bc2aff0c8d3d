import type { FileStore } from "@/services/device/storage";
import { folderOf, pathOf } from "@/services/library/folder";
import type { ItemRef } from "@/utils/records/items";
import type { Recording } from "@/utils/records/recording";
import { eachSlice, type Disk } from "./slices";

// Until a recording is finished, its takes wait in its folder as numbered parts. No record names them, so they need
// no save, and a kill at any point leaves them to be found. A spare is a copy of a take that was still open.

const PART = /^(part|spare)-(\d+)\.bin$/;
const JOINING_FILE = "joining.bin";
const PROBE_BYTES = 4096;

async function partsOf(files: FileStore, ref: ItemRef) {
  const names = await files.list(folderOf(ref));
  return names
    .flatMap((name) => {
      const [, kind, number] = PART.exec(name) ?? [];
      return kind ? { path: pathOf(ref, name), spare: kind === "spare", number: Number(number) } : [];
    })
    .sort((a, b) => a.number - b.number);
}

const nextPath = async (files: FileStore, ref: ItemRef, kind: "part" | "spare") =>
  pathOf(ref, `${kind}-${((await partsOf(files, ref)).at(-1)?.number ?? 0) + 1}.bin`);

export const keepTake = async (files: FileStore, ref: ItemRef, take: string) =>
  files.move(take, await nextPath(files, ref, "part"));

export const keepSpare = async (files: FileStore, ref: ItemRef, take: string) =>
  files.copy(take, await nextPath(files, ref, "spare"));

async function startsWith(files: FileStore, path: string, beginning: string): Promise<boolean> {
  const size = (await files.size(beginning)) ?? 0;
  if (((await files.size(path)) ?? 0) < size) return false;
  const length = Math.min(size, PROBE_BYTES);
  for (const share of [0, 0.25, 0.5, 0.75, 1]) {
    const range = { offset: Math.floor(share * (size - length)), length };
    const [ours, theirs] = await Promise.all([files.read(beginning, range), files.read(path, range)]);
    if (ours.some((byte, index) => byte !== theirs[index])) return false;
  }
  return true;
}

/** A spare is needed only if its take was written over. */
async function neededParts(files: FileStore, ref: ItemRef): Promise<string[]> {
  const parts = await partsOf(files, ref);
  const needed: string[] = [];
  for (const [index, { path, spare }] of parts.entries()) {
    const later = spare ? parts.slice(index + 1) : [];
    const repeats = await Promise.all(later.map((part) => startsWith(files, part.path, path)));
    if (!repeats.includes(true) && (await files.size(path))) needed.push(path);
  }
  return needed;
}

/** Makes the parts one file, at the recording's `audioPath`. They go only once that is whole. */
export async function joinParts(disk: Disk, recording: Recording): Promise<void> {
  const { files } = disk;
  const whole = pathOf(recording, recording.audioPath);
  const [first, ...rest] = (await files.size(whole)) === null ? await neededParts(files, recording) : [];
  if (first && rest.length === 0) {
    await files.move(first, whole);
  } else if (first) {
    const joining = pathOf(recording, JOINING_FILE);
    const append = (slice: Uint8Array) => files.append(joining, slice).then(() => slice.length);
    try {
      await files.write(joining, "");
      for (const part of [first, ...rest]) await eachSlice(disk, part, append);
      await files.move(joining, whole);
    } finally {
      await files.remove(joining);
    }
  }
  for (const { path } of await partsOf(files, recording)) await files.remove(path);
}
