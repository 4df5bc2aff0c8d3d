import pLimit from "p-limit";
import type { Formula } from "@/contract/formulas";
import { baseLanguage } from "@/contract/languages";
import { isChemistry } from "./chemistry";
import { runMath } from "./pool";
import { roughWords } from "./roughWords";
import type { MathResults, MathTask } from "./tasks";

/** A formula as the model wrote it, with the words that it gave. */
export interface WrittenFormula {
  latex: string;
  said?: string;
}

type SpokenFormula = Pick<Formula, "latex" | "words" | "language">;

const ENGINE_LANGUAGES = new Set(["da", "de", "en", "es", "fr", "hi", "it", "ko", "nb", "sv"]);
/** Any voice reads these as they stand. */
const SPEAKS_ITSELF = /^(?:[A-Za-z]|\d+(?:\.\d+)?)$/;
/** After this many formulas have run out of time, a text's other large ones are not tried. */
const MAX_TIME_OUTS = 2;
/** How long a finished text waits for its last pictures. */
const DETAILS_WAIT_MS = 30_000;
/** A picture is hundreds of times the size of its LaTeX. Past this, a text's formulas have only their words. */
const MAX_DETAILS_CHARS = 8_000_000;

/** One text's formulas for one task. They go one at a time, so that texts take turns at the workers. */
function taskQueue<Task extends MathTask>(task: Task, locale: string, isOver: () => boolean) {
  const inTurn = pLimit(1);
  const results = new Map<string, Promise<MathResults[Task] | undefined>>();
  let timeOuts = 0;
  async function run(latex: string) {
    if (isOver()) return undefined;
    const { result, failure } = await runMath(task, latex, locale, { allowLarge: timeOuts < MAX_TIME_OUTS });
    if (failure === "tooSlow") timeOuts += 1;
    return result;
  }
  return (latex: string) => {
    const result = results.get(latex) ?? inTurn(run, latex);
    results.set(latex, result);
    return result;
  };
}

/** Gives one text's formulas their words at once, and the rest in the background. */
export class FormulaReader {
  private readonly words;
  private readonly details;
  /** Set where the engine lacks the text's language. */
  private readonly engineLanguage?: string;
  private readonly detailing: Promise<void>[] = [];
  private detailsChars = 0;
  private deadline = Infinity;

  constructor(
    private readonly language: string,
    signal?: AbortSignal,
  ) {
    if (!ENGINE_LANGUAGES.has(baseLanguage(language))) this.engineLanguage = "en";
    const locale = this.engineLanguage ?? baseLanguage(language);
    const isOver = () => Boolean(signal?.aborted) || performance.now() > this.deadline;
    this.words = taskQueue("words", locale, isOver);
    this.details = taskQueue("details", locale, () => isOver() || this.detailsChars > MAX_DETAILS_CHARS);
  }

  /** `around` is the language of the text that holds the formula. */
  async speak(formula: WrittenFormula, around: string): Promise<SpokenFormula> {
    const { latex } = formula;
    if (SPEAKS_ITSELF.test(latex)) return { latex, words: (this.engineLanguage && formula.said) || latex };
    const { words, language = this.language } = await this.wordsOf(formula);
    return { latex, words, ...(differs(language, around) && { language }) };
  }

  /** Adds the picture, MathML, braille and parts to `formula` by the time that `finish` resolves. */
  detail(formula: Formula, around: string): void {
    const partsLanguage = this.workerLanguage(formula.latex);
    const added = this.details(formula.latex).then((details) => {
      if (!details || this.detailsChars > MAX_DETAILS_CHARS) return;
      this.detailsChars += JSON.stringify(details).length;
      const marked = details.parts?.length && differs(partsLanguage, formula.language ?? around);
      Object.assign(formula, details, marked && { partsLanguage });
    });
    this.detailing.push(added);
  }

  async finish(): Promise<void> {
    this.deadline = performance.now() + DETAILS_WAIT_MS;
    await Promise.all(this.detailing);
  }

  /** Drops the work that has not started. */
  cancel(): void {
    this.deadline = 0;
  }

  private workerLanguage(latex: string): string {
    return isChemistry(latex) ? "en" : (this.engineLanguage ?? this.language);
  }

  private async wordsOf({ latex, said }: WrittenFormula): Promise<{ words: string; language?: string }> {
    if (said && (this.engineLanguage || isChemistry(latex))) return { words: said };
    const words = await this.words(latex);
    if (words) return { words, language: this.workerLanguage(latex) };
    return said ? { words: said } : { words: roughWords(latex), language: "en" };
  }
}

const differs = (one: string, other: string) => baseLanguage(one) !== baseLanguage(other);
