import type { TFunction } from "i18next";
import type { Phrase } from "@/contract/blocks";
import type { Formula, FormulaPart, PartRole } from "@/contract/formulas";
import type { Move } from "./moves";

/** A whole formula, or one of its parts. */
export interface Spot extends Omit<FormulaPart, "role"> {
  name: string;
  /** That of `words`. The name is in the app's. */
  language: string;
  formula: Formula;
}

/** Which formula, then which part of it, then which part of that. */
export type Path = readonly number[];

/** The formulas that have parts, each once. */
export function explorableIn(phrases: readonly (Phrase | undefined)[]): Formula[] {
  const formulas = phrases.flatMap((phrase) => phrase?.formulas ?? []).filter(({ parts }) => parts?.length);
  return [...new Map(formulas.map((formula) => [formula.latex, formula])).values()];
}

export function wholeSpots(t: TFunction, formulas: readonly Formula[], language: string): Spot[] {
  const total = formulas.length;
  const name = t("explore.formula.title");
  return formulas.map((formula, index) => ({
    ...formula,
    formula,
    language: formula.language ?? language,
    name: total > 1 ? t("explore.numbered", { name, number: index + 1, total }) : t("explore.formula.whole"),
  }));
}

/** Parts that share a role are numbered: "Term 2 of 3". The signs between them are not. */
export function spotsIn(t: TFunction, { parts = [], formula, language }: Spot): Spot[] {
  const totals = new Map<PartRole, number>();
  const numbers = parts.map(({ role }) => totals.set(role, (totals.get(role) ?? 0) + 1).get(role));
  return parts.map(({ role, ...part }, index) => {
    const name = t(`explore.roles.${role}`);
    const total = role === "operator" ? 1 : totals.get(role);
    return {
      ...part,
      formula,
      language: formula.partsLanguage ?? language,
      name: total === 1 ? name : t("explore.numbered", { name, number: numbers[index], total }),
    };
  });
}

export function spotAt(t: TFunction, wholes: readonly Spot[], [first = -1, ...rest]: Path): Spot | undefined {
  return rest.reduce<Spot | undefined>((spot, index) => spot && spotsIn(t, spot)[index], wholes[first]);
}

/** Where a move leads, whether or not anything is there. From a lone formula, the next part is its first. */
export function pathAfter(path: Path, move: Move, formulaCount: number): Path {
  const isAlone = path.length === 1 && formulaCount === 1;
  if (move === "down" || (move === "forward" && isAlone)) return [...path, 0];
  const holder = path.slice(0, -1);
  return move === "up" ? holder : [...holder, (path.at(-1) ?? 0) + (move === "forward" ? 1 : -1)];
}
