import type { Device } from "@/services/device/device";
import { TimeSlices } from "@/utils/timeSlices";

const SLICE_BYTES = 1024 * 1024;

export type Disk = Pick<Device, "files" | "conditions">;

/** Reads a file without ever holding it whole. `take` resolves with how many of the slice's bytes it has used. */
export async function eachSlice(
  disk: Disk,
  path: string,
  take: (slice: Uint8Array, last: boolean) => number | Promise<number>,
  offset = 0,
): Promise<void> {
  const slices = new TimeSlices(disk.conditions);
  for (;;) {
    const slice = await disk.files.read(path, { offset, length: SLICE_BYTES });
    const last = slice.length < SLICE_BYTES;
    offset += await take(slice, last);
    if (last) return;
    await slices.rest();
  }
}
