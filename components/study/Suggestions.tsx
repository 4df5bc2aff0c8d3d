import { Chip } from "@/components/common/Chips";
import { ButtonRow } from "@/components/common/Layout";
import { useAction } from "@/hooks/useAction";
import { useOfflineReason } from "@/hooks/useJobs";
import { useWords } from "@/hooks/useWords";

const SUGGESTIONS = ["points", "terms", "exam"] as const;

/** First questions that suit any material, and need no typing. */
export function Suggestions({ send }: { send(question: string): Promise<unknown> }) {
  const { t } = useWords();
  const { run } = useAction();
  const offline = useOfflineReason();
  return (
    <ButtonRow>
      {SUGGESTIONS.map((name) => t(`study.suggestions.${name}`)).map((question) => (
        <Chip
          key={question}
          label={question}
          hint={t("study.suggestionHint")}
          unavailable={offline}
          onPress={() => run(() => send(question))}
        />
      ))}
    </ButtonRow>
  );
}
