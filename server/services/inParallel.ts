import { setMaxListeners } from "node:events";
import pLimit from "p-limit";

/** Maps `items`, a few at a time. The first failure aborts the others, and is thrown once they have all stopped. */
export async function inParallel<Item, Result>(
  items: readonly Item[],
  { concurrency, signal }: { concurrency: number; signal: AbortSignal },
  task: (item: Item, signal: AbortSignal, index: number) => Promise<Result>,
): Promise<Result[]> {
  const failure = new AbortController();
  const either = AbortSignal.any([signal, failure.signal]);
  setMaxListeners(0, either);
  const results: Result[] = [];
  await pLimit(concurrency).map(items, async (item, index) => {
    try {
      if (!either.aborted) results[index] = await task(item, either, index);
    } catch (error) {
      failure.abort(error);
    }
  });
  either.throwIfAborted();
  return results;
}
