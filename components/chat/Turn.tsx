import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/Layout";
import { JobStatus, RetryButton } from "@/components/items/JobStatus";
import { SectionCard } from "@/components/reader/SectionCard";
import { Sources } from "@/components/study/Sources";
import { useReader } from "@/context/reading";
import { useServices } from "@/context/services";
import { useCopy } from "@/hooks/useCopy";
import type { ShownTurn } from "@/hooks/useTurns";
import { useWords } from "@/hooks/useWords";
import type { ItemRef } from "@/utils/records/items";
import { QuestionBubble } from "./QuestionBubble";

/** A question and its answer. */
export function Turn({ chat, turn, reveal }: { chat: ItemRef; turn: ShownTurn; reveal: boolean }) {
  const { question, answer, section, view, quotes } = turn;
  const { job, pending } = view;
  const { t, words } = useWords();
  const { jobs } = useServices();
  const reader = useReader();
  const copy = useCopy();
  return (
    <>
      <QuestionBubble text={question.text} reveal={reveal} />
      <SectionCard title={t("chat.robin")} section={section}>
        <Sources quotes={quotes} />
        <JobStatus item={chat} view={view} />
        <ButtonRow>
          {job && pending && (
            <Button
              {...words("chat.stop")}
              size="small"
              icon="close-circle-outline"
              onPress={() => {
                reader.pause();
                jobs.stop(chat, job);
              }}
            />
          )}
          {!pending && answer.text !== "" && (
            <Button
              {...words("chat.copy")}
              variant="text"
              size="small"
              icon="copy-outline"
              onPress={() => copy(answer.text)}
            />
          )}
          {!job && <RetryButton item={chat} type="chat" subject={section.id} variant="text" />}
        </ButtonRow>
      </SectionCard>
    </>
  );
}
