import { availableParallelism } from "node:os";
import workerpool, { type Pool } from "workerpool";
import { z } from "zod";
import { errorBodySchema } from "@/contract/errors";
import { RelayError } from "@/server/services/relayError";
import { documentError } from "./errors";
import type { Tasks } from "./parsing/worker";

/** For opening a file or rendering one page, not counting the wait for a free worker. */
const TIME_LIMIT_MS = 30_000;

/** An error loses its class on the way out of a worker, and keeps its fields. */
const refusalSchema = z.object({ body: errorBodySchema });

let pool: Pool | undefined;

/**
 * Processes, since a thread's memory limit covers neither buffers nor canvases, and a crash in native code would
 * take the relay with it. They get none of its secrets, and their output, which can quote a file, is dropped.
 */
function workers(): Pool {
  const { PATH, HOME, TMPDIR } = process.env;
  return (pool ??= workerpool.pool(require.resolve("./parsing/worker.ts"), {
    workerType: "process",
    minWorkers: 1,
    maxWorkers: Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2))),
    forkOpts: {
      execArgv: ["--require", require.resolve("tsx/cjs")],
      env: { PATH, HOME, TMPDIR, NODE_ENV: process.env.NODE_ENV },
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    },
  }));
}

export async function inWorker<Name extends keyof Tasks>(
  name: Name,
  params: Parameters<Tasks[Name]>,
  signal: AbortSignal,
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  signal.throwIfAborted();
  const task = workers().exec(name, params).timeout(TIME_LIMIT_MS);
  const cancel = () => task.cancel();
  signal.addEventListener("abort", cancel);
  try {
    return await task;
  } catch (failure) {
    signal.throwIfAborted();
    const refusal = refusalSchema.safeParse(failure);
    // A worker that gives no reason was stopped at its limit of time or memory.
    if (!refusal.success) throw documentError("too_complex");
    const { error, ...details } = refusal.data.body;
    throw new RelayError(error, details);
  } finally {
    signal.removeEventListener("abort", cancel);
  }
}

export async function warmDocuments(): Promise<void> {
  await workers().exec("warm" satisfies keyof Tasks, []);
}

export async function stopDocuments(): Promise<void> {
  const running = pool;
  pool = undefined;
  await running?.terminate(true);
}
