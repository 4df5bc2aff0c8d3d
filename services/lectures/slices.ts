import type { Device } from "@/services/device/device";

const SLICE_BYTES = 1024 * 1024;

export type Disk = Pick<Device, "files" | "conditions">;

/** Lets the screen answer. In the background there is no screen, and on Android a timer would never fire. */
const breathe = ({ conditions }: Disk) =>
  new Promise<void>((resolve) => {
    if (!conditions.getState().foreground) return resolve();
    const done = () => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = conditions.subscribe(done);
    setTimeout(done);
  });

/** Reads a file without ever holding it whole. `take` resolves with how many of the slice's bytes it has used. */
export async function eachSlice(
  disk: Disk,
  path: string,
  take: (slice: Uint8Array, last: boolean) => number | Promise<number>,
  offset = 0,
): Promise<void> {
  for (;;) {
    const slice = await disk.files.read(path, { offset, length: SLICE_BYTES });
    const last = slice.length < SLICE_BYTES;
    offset += await take(slice, last);
    if (last) return;
    await breathe(disk);
  }
}
