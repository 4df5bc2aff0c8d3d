import { RowGroup } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import { useDueCount } from "@/hooks/useDueCount";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";

/** One row that says how many cards are due, if any are. */
export function DueCards() {
  const { t } = useWords();
  const stack = useStack();
  const count = useDueCount();
  if (count === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="albums-outline"
        label={t("review.due", { count })}
        hint={t("review.dueHint")}
        onPress={() => stack.navigate("Review", {})}
      />
    </RowGroup>
  );
}
