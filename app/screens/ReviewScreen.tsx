import { useEffect, useRef } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { Title } from "@/components/common/Frame";
import { Spread } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { EmptyState, Waiting } from "@/components/common/States";
import { SectionCard } from "@/components/reader/SectionCard";
import { CardSource } from "@/components/study/CardSource";
import { ReviewButtons } from "@/components/study/ReviewButtons";
import { ReaderProvider, useReveal } from "@/context/reading";
import { useSetting } from "@/context/services";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSitting } from "@/hooks/useSitting";
import type { ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { QuizCard } from "@/utils/records/cards";
import type { Section } from "@/utils/sections";

export function ReviewScreen({ route }: ScreenProps<"Review">) {
  const { t } = useWords();
  const sitting = useSitting(route.params.source);
  const { queue, known, side } = useStore(sitting.state);
  const sections = useStore(sitting.reader.state, (state) => state.sections);
  const card = queue?.[0]?.card;
  const outcome = known > 0 ? t("review.finished", { count: known }) : t("review.noneDue");
  const ending = queue && !card ? outcome : undefined;
  useAnnouncement(ending, { spoken: useSetting("autoRead") });

  return (
    <ReaderProvider value={sitting.reader}>
      <Page footer={queue && <ReviewButtons sitting={sitting} />}>
        <Spread>
          <Title>{t("deck.review.label")}</Title>
          {card && <AppText color="textMuted">{t("review.left", { count: queue.length })}</AppText>}
        </Spread>
        {!queue && <Waiting text={t("common.loading")} />}
        {ending && <EmptyState icon="checkmark-done-outline" text={ending} />}
        {card &&
          sections.map((section) => (
            <CardSide key={card.id + section.id} card={card} section={section} newest={section.id === side} />
          ))}
      </Page>
    </ReaderProvider>
  );
}

/** The page scrolls to the `newest` side, which large text would otherwise leave out of sight. */
function CardSide({ card, section, newest }: { card: QuizCard; section: Section; newest: boolean }) {
  const { t } = useWords();
  const reveal = useReveal();
  const view = useRef<View>(null);
  useEffect(() => {
    if (newest) reveal(view.current, { firmly: true });
  }, [newest, reveal]);
  const isAnswer = section.id === "answer";
  return (
    <View ref={view} collapsable={false}>
      <SectionCard title={t(isAnswer ? "deck.answer.label" : "deck.question.label")} section={section}>
        {isAnswer && card.origin && <CardSource citation={card.origin.citation} />}
      </SectionCard>
    </View>
  );
}
