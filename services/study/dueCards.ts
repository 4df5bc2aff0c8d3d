import type { Library } from "@/services/library/library";
import { isDue, type QuizCard } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import { cardsOf } from "./deck";

export interface HeldCard {
  source: SourceRef;
  card: QuizCard;
}

/** The cards of these items. One that is deleted or damaged has none to review. */
export async function cardsIn(library: Library, sources: readonly SourceRef[]): Promise<HeldCard[]> {
  const decks: HeldCard[][] = [];
  for (const source of sources) {
    const cards = await library.view(source, cardsOf).catch(() => []);
    decks.push(cards.map((card) => ({ source, card })));
  }
  return decks.flat();
}

/** Every card that is due. Only the decks that hold one are read. */
export async function dueCards(library: Library): Promise<HeldCard[]> {
  const now = Date.now();
  const { capture, recording } = library.catalog.shelves;
  const sources = [...capture, ...recording].filter(({ due }) => due !== null && due <= now);
  sources.sort((a, b) => Number(a.due) - Number(b.due));
  return (await cardsIn(library, sources)).filter(({ card }) => isDue(card, now));
}

/** An item's due cards. If none is due, it is all of them, for practice before an exam. */
export async function cardsToPractise(library: Library, source: SourceRef): Promise<HeldCard[]> {
  const all = await cardsIn(library, [source]);
  const due = all.filter(({ card }) => isDue(card, Date.now()));
  return due.length > 0 ? due : all;
}
