import { StatusLine, Waiting } from "@/components/common/States";
import { JobStatus, RetryButton } from "@/components/items/JobStatus";
import { SectionCard } from "@/components/reader/SectionCard";
import { type ShownPage } from "@/hooks/useCapturePages";
import { useWords } from "@/hooks/useWords";
import type { Capture } from "@/utils/records/capture";

/** The open page's text, or where its reading stands. */
export function PageCard({
  capture,
  shown: { page, number, section, view },
}: {
  capture: Capture;
  shown: ShownPage;
}) {
  const { t } = useWords();
  const numbered = capture.pageCount > 1 || page.number !== null;
  const quiet = !view.job && !page.description;
  return (
    <SectionCard
      title={numbered ? t("capture.page", { number }) : t("capture.description")}
      section={section}
    >
      <JobStatus item={capture} view={view} />
      {quiet && view.pending && <Waiting text={t("jobs.describe.working")} />}
      {quiet && !view.pending && <StatusLine tone="warning" text={t("capture.notRead")} />}
      {!view.job && section.notes.length > 0 && (
        <RetryButton
          item={capture}
          type={page.number === null ? "describe" : "readDocument"}
          subject={page.id}
        />
      )}
    </SectionCard>
  );
}
