import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, stat, utimes } from "node:fs/promises";
import path from "node:path";

const FOLDER_NAME = /^desk-robin-request-(\d+)-/;

/** Each sweep renews this process's folders, so one that has missed three belongs to nobody. */
export const SWEEP_EVERY_MS = 60_000;
const ABANDONED_MS = 3 * SWEEP_EVERY_MS;

const inUse = new Set<string>();
const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** One request's private folder. It is made on first use, and cannot be made again once it is removed. */
export class Scratch {
  private readonly path: string;
  private made: Promise<unknown> | undefined;
  private removed = false;

  constructor(root: string) {
    this.path = path.resolve(root, `desk-robin-request-${process.pid}-${randomUUID()}`);
  }

  async folder(): Promise<string> {
    if (this.removed) throw new Error("The request has ended");
    inUse.add(this.path);
    await (this.made ??= mkdir(this.path, { mode: 0o700 }));
    return this.path;
  }

  async remove(): Promise<void> {
    this.removed = true;
    if (!this.made) return;
    await Promise.allSettled([this.made]);
    // Released first, so that the next sweep tries again if this fails.
    inUse.delete(this.path);
    await removeFolder(this.path);
  }
}

function isAnotherProcess(pid: number): boolean {
  try {
    // Signal 0 only asks whether the process is there.
    return pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

async function sweepFolder(folder: string, pid: number): Promise<void> {
  const now = new Date();
  if (inUse.has(folder)) return utimes(folder, now, now);
  // The age decides where a dead relay's process id has been given to another program.
  if (isAnotherProcess(pid) && now.getTime() - (await stat(folder)).mtimeMs < ABANDONED_MS) return;
  await removeFolder(folder);
}

/** Removes what crashed processes left in `root`, and leaves the folders of running ones alone. */
export async function sweepScratch(root: string): Promise<void> {
  await mkdir(root, { recursive: true });
  const sweeps = (await readdir(root)).flatMap((name) => {
    const pid = FOLDER_NAME.exec(name)?.[1];
    return pid ? [sweepFolder(path.resolve(root, name), Number(pid))] : [];
  });
  for (const sweep of await Promise.allSettled(sweeps)) {
    // A folder may end with its request at any moment, or belong to another user's relay.
    if (sweep.status === "rejected" && !["ENOENT", "EACCES", "EPERM"].includes(sweep.reason.code)) {
      throw sweep.reason;
    }
  }
}
