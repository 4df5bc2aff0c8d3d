import { Button } from "@/components/common/Button";
import { FieldForm } from "@/components/common/FieldForm";
import { Card } from "@/components/common/Layout";
import { Banner } from "@/components/common/States";
import { JobStatus } from "@/components/items/JobStatus";
import { useServices } from "@/context/services";
import { LIMITS } from "@/contract/limits";
import { rangesOf } from "@/contract/pageRanges";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ShownPage } from "@/hooks/useCapturePages";
import { useJobs, useOfflineReason } from "@/hooks/useJobs";
import { useWords } from "@/hooks/useWords";
import { requestJob } from "@/services/jobs/request";
import { isUnread } from "@/services/vision/documents";
import type { Capture } from "@/utils/records/capture";
import { failureText } from "@/utils/wording";
import { PageChoice } from "./PageChoice";

/** What stands between a document and being read whole: progress, a password, a choice of pages, a pause. */
export function DocumentStatus({ capture, pages }: { capture: Capture; pages: ShownPage[] }) {
  const services = useServices();
  const { t, words } = useWords();
  const offline = useOfflineReason();
  const view = useJobs(capture)("readDocument");
  const locked = capture.jobs.find(({ failure }) => failure?.error === "password_required");
  const failed = pages.filter((page) => page.view.failure).map(({ number }) => number);
  const failedText =
    failed.length > 0 && (pages.length > 1 || capture.body.source) && !view.pending
      ? t("document.failedPages", { pages: rangesOf(failed).replace(/,/g, ", ") })
      : undefined;
  const paused = !view.job && capture.body.pages.some(isUnread);
  const pausedText = paused ? t("document.paused", { reserve: LIMITS.reservedRequests }) : undefined;
  useAnnouncement(failedText, { topic: "pages" });
  useAnnouncement(pausedText, { spoken: true });

  return (
    <>
      {locked?.failure ? (
        <Banner tone="warning" icon="lock-closed-outline" text={failureText(t, locked.failure)}>
          <FieldForm
            field={{
              ...words("document.password"),
              secureTextEntry: true,
              autoCapitalize: "none",
              autoCorrect: false,
            }}
            button={{ ...words("document.unlock"), unavailable: offline }}
            parse={(text) => text || null}
            error={t("document.typePassword")}
            submit={(password) => {
              services.passwords.set(capture.id, password);
              return requestJob(services, capture, "readDocument", locked.subject);
            }}
          />
        </Banner>
      ) : (
        <JobStatus item={capture} view={view} />
      )}
      {capture.body.source && !view.job && pages.length === 0 && (
        <Card>
          <PageChoice capture={capture} />
        </Card>
      )}
      {failedText && <Banner tone="danger" text={failedText} />}
      {pausedText && (
        <Banner tone="warning" icon="pause-circle-outline" text={pausedText}>
          <Button
            {...words("document.continue")}
            size="small"
            unavailable={offline}
            onPress={() => void services.notices.attempt(requestJob(services, capture, "readDocument"))}
          />
        </Banner>
      )}
    </>
  );
}
