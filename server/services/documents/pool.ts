import { availableParallelism } from "node:os";
import type { Pool } from "workerpool";
import { startProcessPool } from "@/server/services/processPool";
import { RelayError } from "@/server/services/relayError";
import { documentError } from "./errors";
import type { Outcome, Tasks } from "./parsing/worker";

/** For opening a file or rendering one page, not counting the wait for a free worker. */
const TIME_LIMIT_MS = 30_000;

type ResultOf<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

let pool: Pool | undefined;

function workers(): Pool {
  const maxWorkers = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));
  return (pool ??= startProcessPool(require.resolve("./parsing/worker.ts"), { minWorkers: 1, maxWorkers }));
}

export async function inWorker<Name extends keyof Tasks>(
  name: Name,
  params: Parameters<Tasks[Name]>,
  signal: AbortSignal,
): Promise<ResultOf<Name>> {
  signal.throwIfAborted();
  const task = workers().exec(name, params).timeout(TIME_LIMIT_MS);
  // Node takes a rejected promise that a listener returns for an uncaught exception.
  const cancel = () => void task.cancel();
  signal.addEventListener("abort", cancel);
  let outcome: Outcome<ResultOf<Name>>;
  try {
    outcome = await task;
  } catch {
    signal.throwIfAborted();
    // A worker that gives no answer was stopped at its limit of time or memory.
    throw documentError("too_complex");
  } finally {
    signal.removeEventListener("abort", cancel);
  }
  if ("result" in outcome) return outcome.result;
  const { error, ...details } = outcome.refusal;
  throw new RelayError(error, details);
}

export async function warmDocuments(): Promise<void> {
  await workers().exec("warm", []);
}

export async function stopDocuments(): Promise<void> {
  const running = pool;
  pool = undefined;
  await running?.terminate(true);
}
