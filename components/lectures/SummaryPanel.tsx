import { Button } from "@/components/common/Button";
import { Choices } from "@/components/common/Chips";
import { Heading } from "@/components/common/Heading";
import { ExportPdfButton } from "@/components/export/ExportPdfButton";
import { JobStatus } from "@/components/items/JobStatus";
import { SectionCard } from "@/components/reader/SectionCard";
import { useServices } from "@/context/services";
import { summaryStyleSchema, type SummaryStyle } from "@/contract/requests";
import { useOfflineReason } from "@/hooks/useJobs";
import type { ShownText } from "@/hooks/useLectureTexts";
import { useWords } from "@/hooks/useWords";
import { requestJob } from "@/services/jobs/request";
import { summaryOf, type Recording } from "@/utils/records/recording";

interface SummaryPanelProps {
  recording: Recording;
  style: SummaryStyle;
  summary: ShownText;
  transcript: ShownText;
  choose(style: SummaryStyle): void;
}

export function SummaryPanel({ recording, style, summary, transcript, choose }: SummaryPanelProps) {
  const services = useServices();
  const { t, words } = useWords();
  const offline = useOfflineReason();
  const silent = transcript.text?.blocks.length === 0 ? t("transcript.noSpeech") : undefined;
  const kept = summaryOf(recording, style) !== undefined;
  return (
    <>
      <Heading>{t("summary.style")}</Heading>
      <Choices
        label={t("summary.style")}
        options={summaryStyleSchema.options.map((value) => ({ value, ...words(`summary.styles.${value}`) }))}
        value={style}
        onChange={choose}
      />
      <Button
        {...words("summary.make")}
        variant="filled"
        icon="sparkles-outline"
        unavailable={offline ?? (recording.transcript ? silent : t("export.noTranscript"))}
        onPress={() => void services.notices.attempt(requestJob(services, recording, "summarize", style))}
      />
      {(kept || summary.view.job) && (
        <SectionCard title={t(`export.summary.${style}`)} section={summary.section}>
          <JobStatus item={recording} view={summary.view} />
        </SectionCard>
      )}
      <ExportPdfButton recording={recording} part={style} />
    </>
  );
}
