import { Button, type ButtonProps } from "@/components/common/Button";
import { Banner, ProgressBar, Waiting } from "@/components/common/States";
import { useServices } from "@/context/services";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOfflineReason } from "@/hooks/useJobs";
import { useWords } from "@/hooks/useWords";
import type { JobView } from "@/services/jobs/jobView";
import { requestJob } from "@/services/jobs/request";
import type { ItemRef } from "@/utils/records/items";
import type { Job } from "@/utils/records/shared";
import { failureText } from "@/utils/wording";

/** Jobs whose upload takes long enough to show. */
const LARGE_UPLOADS: Job["type"][] = ["transcribe", "readDocument"];

/** Shows and announces where a job stands: waiting for a connection, working, or failed with Retry. */
export function JobStatus({ item, view: { job, live, failure } }: { item: ItemRef; view: JobView }) {
  const { t } = useWords();
  const waiting = useOfflineReason() !== undefined && !live;
  const state = job && !failure ? t(`jobs.${job.type}.${waiting ? "waiting" : "working"}`) : undefined;
  useAnnouncement(state, { topic: job?.type, spoken: waiting });

  if (job && failure) {
    return (
      <Banner tone={failure.error === "stopped" ? "textMuted" : "danger"} text={failureText(t, failure)}>
        <RetryButton item={item} type={job.type} subject={job.subject} />
      </Banner>
    );
  }
  if (!job || !state) return null;
  if (waiting) return <Banner tone="warning" icon="cloud-offline-outline" text={state} />;
  if (live && LARGE_UPLOADS.includes(job.type) && live.uploaded < 1 && !live.progress) {
    return <ProgressBar text={t("jobs.uploading")} fraction={live.uploaded} />;
  }
  const { done = 0, total = 0 } = live?.progress ?? {};
  return total > 1 && done < total ? (
    <ProgressBar text={state} fraction={done / total} />
  ) : (
    <Waiting text={state} />
  );
}

type RetryProps = { item: ItemRef } & Pick<Job, "type" | "subject"> & Pick<ButtonProps, "variant">;

export function RetryButton({ item, type, subject, variant }: RetryProps) {
  const services = useServices();
  const { words } = useWords();
  return (
    <Button
      {...words("common.retry")}
      variant={variant}
      size="small"
      icon="refresh"
      unavailable={useOfflineReason()}
      onPress={() => void services.notices.attempt(requestJob(services, item, type, subject))}
    />
  );
}
