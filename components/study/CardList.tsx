import { Heading } from "@/components/common/Heading";
import { RowGroup } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import { plainText } from "@/contract/plainText";
import { useNeighbourFocus } from "@/hooks/useNeighbourFocus";
import { useWords } from "@/hooks/useWords";
import type { QuizCard } from "@/utils/records/cards";

/** A deck's questions. The answers stay hidden, so that going through the list spoils no review. */
export function CardList({ cards, onOpen }: { cards: readonly QuizCard[]; onOpen(card: QuizCard): void }) {
  const { t } = useWords();
  const refOf = useNeighbourFocus(cards.map(({ id }) => id));
  return (
    <>
      <Heading>{t("deck.count", { count: cards.length })}</Heading>
      <RowGroup>
        {cards.map((card) => (
          <Row
            key={card.id}
            ref={refOf(card.id)}
            label={plainText(card.question)}
            hint={t("deck.edit.hint")}
            language={card.language}
            onPress={() => onOpen(card)}
          />
        ))}
      </RowGroup>
    </>
  );
}
