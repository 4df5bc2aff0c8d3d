import type { Device } from "@/services/device/device";
import type { FileStore } from "@/services/device/storage";
import type { Library } from "@/services/library/library";
import { AppError } from "@/utils/failure";
import { TimeSlices } from "@/utils/timeSlices";
import { Refusal } from "./refusal";

/** How much of a file is in memory at once. */
export const CHUNK_BYTES = 256 * 1024;

/** A phone works badly with no space at all. */
const SPARE_BYTES = 20e6;

export interface Keeper {
  device: Pick<Device, "files">;
  library: Library;
}

/** One backup or restore as the student follows it: how far it is, and whether they have cancelled. */
export class Transfer {
  private done = 0;
  private total = Infinity;
  private percent = -1;

  constructor(
    private readonly signal?: AbortSignal,
    private readonly onProgress?: (percent: number) => void,
    private readonly slices = new TimeSlices(),
  ) {}

  /** All the work that is left, in bytes. */
  expect(total: number): void {
    this.done = 0;
    this.total = Math.max(total, 1);
  }

  /** Lets the screen draw if it is time to. Rejects with `stopped` once the student has cancelled. */
  async advance(bytes = 0): Promise<void> {
    this.done += bytes;
    const percent = Math.min(100, Math.floor((100 * this.done) / this.total));
    if (percent > this.percent) this.onProgress?.(percent);
    this.percent = percent;
    if (this.slices.spent()) await this.slices.rest();
    if (this.signal?.aborted) throw new AppError("stopped");
  }
}

export async function requireSpace(files: FileStore, bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (bytes > 0 && lacking > 0) throw new Refusal("noSpace", lacking);
}

/** The system may empty the cache at any time, and appending then starts a file again with no error. */
export async function requireWhole(files: FileStore, path: string, bytes: number): Promise<void> {
  if ((await files.size(path)) !== bytes) throw new AppError("save_failed");
}
