import { StatusLine } from "@/components/common/States";
import { useQuotes } from "@/hooks/useQuotes";
import { useWords } from "@/hooks/useWords";
import type { Citation } from "@/utils/records/grounding";
import { Sources } from "./Sources";

export function CardSource({ citation }: { citation: Citation }) {
  const { t } = useWords();
  const quote = useQuotes([citation])(citation);
  if (quote === null) return <StatusLine tone="warning" text={t("study.sourceGone")} />;
  return quote && <Sources quotes={[quote]} />;
}
