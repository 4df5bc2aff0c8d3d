import { Chip } from "@/components/common/Chips";
import { useWords } from "@/hooks/useWords";

export function ExploreChip({ kind, onPress }: { kind: "formula" | "table"; onPress(): void }) {
  const { t, words } = useWords();
  return <Chip {...words(`explore.${kind}.open`)} text={t("explore.open")} onPress={onPress} />;
}
