import { inParallel } from "./inParallel";
import type { Prompt } from "./provider/provider";
import type { Work } from "./work";

export type Ask = (prompt: Prompt) => Promise<{ text: string; truncated: boolean }>;

/** Progress is repeated after this much unseen text, so that a slow model is not taken for a stalled one. */
const CHARS_PER_REPORT = 200;

/** Runs a task for each part in parallel, with progress. What a task asks the model is not streamed to the student. */
export function gatherReplies<Part, Result>(
  work: Work,
  parts: readonly Part[],
  task: (part: Part, ask: Ask, index: number) => Promise<Result>,
): Promise<Result[]> {
  let done = 0;
  let unreported = 0;
  const report = () => {
    unreported = 0;
    work.emit({ event: "progress", data: { done, total: parts.length } });
  };
  report();
  const pace = { concurrency: work.tuning.MODEL_CONCURRENCY, signal: work.signal };
  return inParallel(parts, pace, async (part, signal, index) => {
    const ask: Ask = async (prompt) => {
      let text = "";
      const onText = (more: string) => {
        text += more;
        unreported += more.length;
        if (unreported >= CHARS_PER_REPORT) report();
      };
      const { truncated } = await work.provider.complete(prompt, onText, signal);
      return { text, truncated };
    };
    const result = await task(part, ask, index);
    done += 1;
    report();
    return result;
  });
}
