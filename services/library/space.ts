import type { Core } from "@/services/core";
import { canRemoveAudio } from "@/services/lectures/removeAudio";
import type { ListedKind } from "@/utils/records/items";
import type { Recording } from "@/utils/records/recording";
import { TimeSlices } from "@/utils/timeSlices";
import { LIBRARY_FOLDER, pathOf } from "./folder";

/** In bytes. */
export async function spaceInUse({ device }: Core): Promise<{ kind: ListedKind; size: number }[]> {
  return Promise.all(
    (["capture", "recording", "conversation"] as const).map(async (kind) => ({
      kind,
      size: (await device.files.size(`${LIBRARY_FOLDER}/${kind}`)) ?? 0,
    })),
  );
}

export type RemovableAudio = Pick<Recording, "id" | "title" | "createdAt"> & { size: number };

/** The lectures whose audio can go, oldest first. */
export async function removableAudio({ device, library }: Core): Promise<RemovableAudio[]> {
  const slices = new TimeSlices();
  const found: RemovableAudio[] = [];
  for (const entry of library.catalog.shelves.recording) {
    if (slices.spent()) await slices.rest();
    const recording = await library.load(entry).catch(() => null);
    if (!recording || !canRemoveAudio(recording)) continue;
    const { id, title, createdAt, audioPath } = recording;
    found.push({ id, title, createdAt, size: (await device.files.size(pathOf(entry, audioPath))) ?? 0 });
  }
  return found.reverse();
}
