import type { Block } from "@/contract/blocks";
import { comparable } from "@/contract/findQuote";
import { plainText } from "@/contract/plainText";
import type { QuizCard, Side } from "@/utils/records/cards";
import { citationKey } from "./citations";
import { fingerprintOf } from "./fingerprint";

export type TypedCard = Record<Side, string>;

/** The same for questions that differ only in spacing, letter case, quotation marks or their question marks. */
export const questionPrint = (question: readonly Block[]) =>
  fingerprintOf(comparable(plainText(question)).key.replace(/^¿|[.?。؟]+$/g, ""));

/**
 * Those of `made` that ask something new. One that rests on the very words of a card in the deck is that card's
 * question, put another way.
 */
export function newAmong(made: readonly QuizCard[], deck: readonly QuizCard[]): QuizCard[] {
  const asked = new Set(deck.flatMap(({ question, origin }) => [questionPrint(question), origin?.asked]));
  const quoted = new Set(deck.map(({ origin }) => origin && citationKey(origin.citation)));
  return made.filter(({ question, origin }) => {
    const print = questionPrint(question);
    if (asked.has(print) || (origin && quoted.has(citationKey(origin.citation)))) return false;
    asked.add(print);
    return true;
  });
}

export const typedCard = (card: Pick<QuizCard, Side> | null): TypedCard => ({
  question: plainText(card?.question ?? []),
  answer: plainText(card?.answer ?? []),
});

/** Typed text as a paragraph for each line. A side that was left as it was keeps its formulas and tables. */
export function typedBlocks(text: string, before: Block[] = []): Block[] {
  if (text.trim() === plainText(before).trim()) return before;
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  const language = before[0]?.language;
  return lines.filter(Boolean).map((line) => ({ type: "paragraph", language, sentences: [{ text: line }] }));
}
