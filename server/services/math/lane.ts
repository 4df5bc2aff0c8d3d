import path from "node:path";
import workerpool, { type Pool } from "workerpool";
import { startProcessPool } from "@/server/services/processPool";
import type { MathOutcome, MathTask } from "./tasks";

interface LaneLimits {
  workers: number;
  maxElements: number;
  timeLimitMs: number;
}

const IDLE_MS = 1500;

/** A queue of formulas with workers of its own. They start on demand, and stop when idle so that a process can end. */
export class Lane {
  private pool?: Pool;
  private running = 0;
  private idleMs = IDLE_MS;
  private idleTimer?: NodeJS.Timeout;

  constructor(private readonly limits: LaneLimits) {}

  async run<Task extends MathTask>(task: Task, latex: string, locale: string): Promise<MathOutcome<Task>> {
    const { workers, maxElements, timeLimitMs } = this.limits;
    clearTimeout(this.idleTimer);
    this.running += 1;
    this.pool ??= startProcessPool(
      path.join(__dirname, "worker.ts"),
      { maxWorkers: workers, workerTerminateTimeout: 100 },
      ["--max-old-space-size=256"],
    );
    try {
      // The clock starts when the worker does: neither the queue nor loading counts against a formula.
      const job = this.pool.exec(task, [{ latex, locale, maxElements }], {
        on: (): void => void job.timeout(timeLimitMs),
      });
      return await job;
    } catch (error) {
      return { failure: error instanceof workerpool.Promise.TimeoutError ? "tooSlow" : "broken" };
    } finally {
      this.running -= 1;
      if (this.pool && !this.running && Number.isFinite(this.idleMs))
        this.idleTimer = setTimeout(() => void this.rest(), this.idleMs);
    }
  }

  /** Keeps idle workers for this long, until `stop`. */
  keepFor(idleMs: number): void {
    this.idleMs = idleMs;
  }

  async stop(): Promise<void> {
    this.idleMs = IDLE_MS;
    await this.rest();
  }

  private async rest(): Promise<void> {
    const { pool } = this;
    clearTimeout(this.idleTimer);
    this.pool = undefined;
    await pool?.terminate(true);
  }
}
