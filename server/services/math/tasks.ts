import type { Formula } from "@/contract/formulas";

export interface MathRequest {
  latex: string;
  /** One of the speech engine's languages. */
  locale: string;
  /** The engine's time grows faster than a formula, so one with more MathML elements is turned away. */
  maxElements: number;
}

type Details = Pick<Formula, "picture" | "mathml" | "nemeth" | "parts">;

/** What a math worker can be asked for. */
export interface MathResults {
  words: string;
  details: Details;
}

export type MathTask = keyof MathResults;
type MathFailure = "broken" | "tooLarge" | "tooSlow";
export type MathOutcome<Task extends MathTask> =
  { result: MathResults[Task]; failure?: undefined } | { result?: undefined; failure: MathFailure };
