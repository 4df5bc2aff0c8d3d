import { Lane } from "./lane";
import type { MathOutcome, MathTask } from "./tasks";

const USUAL = { workers: 1, maxElements: 100, timeLimitMs: 4000 };
const LARGE = { workers: 2, maxElements: 500, timeLimitMs: 8000 };
const USUAL_LATEX_CHARS = 400;
const MAX_LATEX_CHARS = 2000;
const LARGE_IDLE_MS = 60_000;

/** Commands with which a few characters can become a great many. */
const EXPANDS = /\\(?:[gex]?def|let|(?:re)?new[a-z]+|Declare\w+)\b|\*\s*\{\s*\d|align(?:ed)?at/;
const HUNDREDS_OF_COLUMNS = /(?:\{array\}\s*\{[^}]{0,40}\*|at\*?\})\s*\{\s*\d{3}/;

/** Words never queue behind pictures, nor a usual formula behind a large one. */
const lanes = {
  words: { usual: new Lane(USUAL), large: new Lane(LARGE) },
  details: { usual: new Lane(USUAL), large: new Lane({ ...LARGE, workers: 1 }) },
};

export async function runMath<Task extends MathTask>(
  task: Task,
  latex: string,
  locale: string,
  { allowLarge = true } = {},
): Promise<MathOutcome<Task>> {
  if (latex.length > MAX_LATEX_CHARS || HUNDREDS_OF_COLUMNS.test(latex)) return { failure: "tooLarge" };
  const { usual, large } = lanes[task];
  if (latex.length <= USUAL_LATEX_CHARS && !EXPANDS.test(latex)) {
    const outcome = await usual.run(task, latex, locale);
    if (outcome.failure !== "tooLarge") return outcome;
  }
  return allowLarge ? large.run(task, latex, locale) : { failure: "tooLarge" };
}

/** Loads the math libraries, so that no student waits for them, and keeps them loaded until `stopMath`. */
export async function warmMath(): Promise<void> {
  const outcomes = await Promise.all(
    (["words", "details"] as const).map((task) => {
      lanes[task].usual.keepFor(Infinity);
      lanes[task].large.keepFor(LARGE_IDLE_MS);
      return runMath(task, String.raw`y = \frac{\sqrt{x^2 - 1}}{2}`, "en");
    }),
  );
  if (outcomes.some(({ failure }) => failure === "broken")) throw new Error("The math workers did not start");
}

export async function stopMath(): Promise<void> {
  await Promise.all(Object.values(lanes).flatMap(({ usual, large }) => [usual.stop(), large.stop()]));
}
