import { z } from "zod";
import type { KeyValueStore } from "@/services/device/storage";
import { AppError } from "@/utils/failure";
import { parseJson } from "@/utils/json";
import { tidy } from "@/utils/tidy";

const KEY = "resumed";
const MOST_CRASHES = 2;
const countsSchema = z.record(z.string(), z.int()).catch({});

/**
 * Keeps a job that brings the app down from doing so at every launch, and being paid for each time. Each job that an
 * earlier launch left is counted as it starts. Only a death on screen, with the job running, leaves that count standing.
 */
export class CrashGuard {
  private readonly counts = new Map<string, number>();

  constructor(private readonly keyValue: KeyValueStore) {}

  async watch(jobKeys: readonly string[]): Promise<void> {
    const text = await this.keyValue.getItem(KEY).catch(() => null);
    const stored = countsSchema.parse(parseJson(text ?? ""));
    for (const key of jobKeys) this.counts.set(key, stored[key] ?? 0);
    if (text) await this.save();
  }

  /** Rejects if the job has had its chances. The student can still ask for it again. */
  async admit(jobKey: string): Promise<void> {
    const count = this.counts.get(jobKey);
    if (count === undefined) return;
    if (count >= MOST_CRASHES) throw new AppError("unexpected");
    this.counts.set(jobKey, count + 1);
    await this.save();
  }

  clear(jobKey: string): void {
    if (this.counts.delete(jobKey)) void this.save();
  }

  private save() {
    const counted = [...this.counts].filter(([, count]) => count > 0);
    return tidy(
      counted.length > 0
        ? this.keyValue.setItem(KEY, JSON.stringify(Object.fromEntries(counted)))
        : this.keyValue.multiRemove([KEY]),
    );
  }
}
