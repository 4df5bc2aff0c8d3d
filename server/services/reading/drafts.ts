import type { Block } from "@/contract/blocks";
import type { WrittenFormula } from "@/server/services/math/formulaReader";
import { FORMULA } from "./marks";
import { withSignsAsFormulas } from "./signs";

/** A phrase whose formulas have no words yet. */
export type Draft = (string | WrittenFormula)[];

type WithoutSentences<Typed> = Typed extends unknown ? Omit<Typed, "sentences"> : never;
export type Head = WithoutSentences<Block>;

export interface Place {
  head: Head;
  /** The sentence is its block's first. */
  opens: boolean;
  /** An ordered item's number. */
  label?: string;
}

export interface TableDraft {
  caption?: Draft;
  /** The first is the header. */
  rows: Draft[][];
}

export type Item =
  | ({ kind: "sentence"; draft: Draft } & Place)
  | ({ kind: "table"; language?: string; estimated: boolean; ofFigure: boolean } & TableDraft);

export const textOf = (draft: Draft) => draft.filter((piece) => typeof piece === "string").join(" ");

/** Keeps formulas while marks stand for them. Text must come back in the order in which it was marked. */
export class Drafter {
  private readonly formulas: WrittenFormula[] = [];
  private next = 0;

  mark(formula: WrittenFormula): string {
    this.formulas.push(formula);
    return FORMULA;
  }

  draft(marked: string): Draft {
    const stretches = marked
      .replace(/[ \t\r\n]+/g, " ")
      .trim()
      .split(FORMULA);
    return stretches
      .flatMap((text, at) => [(at > 0 && this.formulas[this.next++]) || "", ...withSignsAsFormulas(text)])
      .filter(Boolean);
  }
}
