import type { Core } from "@/services/core";
import type { QuizCard } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import { answerLanguageOf } from "@/utils/records/settings";
import { typedBlocks, type TypedCard } from "@/utils/study/cards";
import { changeCards } from "./deck";

/** A card that is due at once. */
export const newCard = ({ device }: Core, content: Omit<QuizCard, "id" | "due" | "memory">): QuizCard => ({
  ...content,
  id: device.system.newId(),
  due: new Date().toISOString(),
  memory: null,
});

const sidesOf = ({ question, answer }: TypedCard, before?: QuizCard) => ({
  question: typedBlocks(question, before?.question),
  answer: typedBlocks(answer, before?.answer),
});

const changeCard = (
  { library }: Core,
  source: SourceRef,
  id: string,
  change: (card: QuizCard) => QuizCard[],
) =>
  library.update(
    source,
    changeCards((cards) => cards.flatMap((card) => (card.id === id ? change(card) : card))),
  );

export function addCard(core: Core, source: SourceRef, typed: TypedCard) {
  const language = answerLanguageOf(core.settings.state.getState());
  const card = newCard(core, { ...sidesOf(typed), language, origin: null });
  return core.library.update(
    source,
    changeCards((cards) => [...cards, card]),
  );
}

export const editCard = (core: Core, source: SourceRef, id: string, typed: TypedCard) =>
  changeCard(core, source, id, (card) => [{ ...card, ...sidesOf(typed, card) }]);

export const deleteCard = (core: Core, source: SourceRef, id: string) =>
  changeCard(core, source, id, () => []);

export async function gradeCard(core: Core, source: SourceRef, id: string, known: boolean) {
  const { reviewed } = await import("@/utils/study/schedule");
  return changeCard(core, source, id, (card) => [reviewed(card, known, new Date())]);
}

/** It reads nothing, so it also clears cards that are damaged. */
export const deleteDeck = ({ library }: Core, source: SourceRef) =>
  library.update(source, (item) => {
    item.deck = null;
  });
