import { useState } from "react";
import { useServices } from "@/context/services";
import { LIMITS } from "@/contract/limits";
import { addCard, deleteCard, editCard } from "@/services/study/cardEdits";
import { SIDES, type QuizCard, type Side } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import { typedCard } from "@/utils/study/cards";
import { useAction } from "./useAction";
import { useSheet } from "./useSheet";
import { useWords } from "./useWords";

export type CardEditing = ReturnType<typeof useCardEditing>;

/** Adding, editing or deleting one card of an item. */
export function useCardEditing(source: SourceRef) {
  const services = useServices();
  const { narrator, notices } = services;
  const { t } = useWords();
  const { busy, run } = useAction();
  const form = useSheet();
  const deleting = useSheet();
  const [card, setCard] = useState<QuizCard | null>(null);
  const [typed, setTyped] = useState(typedCard(null));
  const [tried, setTried] = useState(false);

  const changed = SIDES.some((side) => typed[side].trim() !== typedCard(card)[side].trim());
  const faultOf = (side: Side) => {
    const { length } = typed[side].trim();
    if (length === 0) return t(`deck.missing.${side}`);
    return length > LIMITS.typedChars ? t("chat.tooLong", { length, limit: LIMITS.typedChars }) : undefined;
  };
  return {
    card,
    typed,
    busy,
    changed,
    form,
    deleting,
    errorOf: (side: Side) => (tried ? faultOf(side) : undefined),
    type: (side: Side, text: string) => setTyped((now) => ({ ...now, [side]: text })),
    /** With null, it opens on a new card. */
    open(chosen: QuizCard | null) {
      setCard(chosen);
      setTyped(typedCard(chosen));
      setTried(false);
      form.open();
    },
    save() {
      const fault = SIDES.map(faultOf).find(Boolean);
      setTried(true);
      if (fault) return narrator.say(fault);
      run(async () => {
        await (card ? editCard(services, source, card.id, typed) : addCard(services, source, typed));
        form.close(() => notices.confirm(t("deck.saved")));
      });
    },
    remove() {
      if (card)
        run(() => deleteCard(services, source, card.id).then(() => notices.confirm(t("items.deleted"))));
    },
  };
}
