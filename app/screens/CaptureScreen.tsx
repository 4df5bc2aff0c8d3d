import { Fragment } from "react";
import { AskingPage } from "@/components/chat/AskingPage";
import { QuestionBubble } from "@/components/chat/QuestionBubble";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/Layout";
import { Sheet } from "@/components/common/Sheet";
import { StatusLine, Waiting } from "@/components/common/States";
import { DeleteButton } from "@/components/items/DeleteItem";
import { ItemMenu } from "@/components/items/ItemMenu";
import { ItemScreen } from "@/components/items/ItemScreen";
import { JobStatus, RetryButton } from "@/components/items/JobStatus";
import { SectionCard } from "@/components/reader/SectionCard";
import { CaptureHeading } from "@/components/vision/CaptureHeading";
import { DocumentStatus, PageChoice, pagesToRead } from "@/components/vision/DocumentStatus";
import { DoubleCheck } from "@/components/vision/DoubleCheck";
import { Pager } from "@/components/vision/Pager";
import { useServices } from "@/context/services";
import { LIMITS } from "@/contract/limits";
import { useCapturePages, type ShownPage } from "@/hooks/useCapturePages";
import { useOfflineReason } from "@/hooks/useJobs";
import { useSheet } from "@/hooks/useSheet";
import { useStack, type ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { requestJob } from "@/services/jobs/request";
import { askQuestion } from "@/services/vision/captures";
import type { Capture, Page } from "@/utils/records/capture";

export function CaptureScreen({ route }: ScreenProps<"Capture">) {
  return (
    <ItemScreen kind="capture" params={route.params}>
      {(capture) => <CaptureDetail capture={capture} />}
    </ItemScreen>
  );
}

function CaptureDetail({ capture }: { capture: Capture }) {
  const services = useServices();
  const { t, words } = useWords();
  const stack = useStack();
  const { pages, open, thread, turnTo } = useCapturePages(capture);
  const page = open?.page;
  return (
    <AskingPage
      action={<CaptureMenu capture={capture} page={page} />}
      home={page?.id}
      composer={
        page && {
          field: words("capture.question"),
          memoId: capture.id,
          maxLength: LIMITS.questionChars,
          send: (question) => askQuestion(services, capture.id, page.id, question),
        }
      }
    >
      <CaptureHeading capture={capture} image={page?.image} />
      <DocumentStatus capture={capture} pages={pages} />
      {open && pages.length > 1 && <Pager capture={capture} pages={pages} open={open} turnTo={turnTo} />}
      {page && <DoubleCheck key={page.id} capture={capture} page={page} />}
      {open && <PageCard capture={capture} shown={open} />}
      <ButtonRow>
        {page?.number === null && (
          <Button
            {...words("capture.retake")}
            icon="camera-outline"
            onPress={() => stack.navigate("Photograph", { captureId: capture.id, pageId: page.id })}
          />
        )}
        <DeleteButton item={capture} />
      </ButtonRow>
      {thread.map(({ qa, section, view }, index) => (
        <Fragment key={qa.id}>
          <QuestionBubble text={qa.question} reveal={view.pending === true && index === thread.length - 1} />
          <SectionCard title={t("capture.answer")} section={section}>
            <JobStatus item={capture} view={view} />
          </SectionCard>
        </Fragment>
      ))}
    </AskingPage>
  );
}

function PageCard({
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

function CaptureMenu({ capture, page }: { capture: Capture; page?: Page }) {
  const services = useServices();
  const { t, words } = useWords();
  const stack = useStack();
  const offline = useOfflineReason();
  const choice = useSheet();
  const captureId = capture.id;
  return (
    <>
      <ItemMenu
        item={capture}
        entries={[
          !capture.body.source && {
            ...words("capture.addPage"),
            icon: "add-circle-outline",
            onPress: () => stack.navigate("Photograph", { captureId }),
          },
          capture.pageCount > 1 && {
            ...words("pages.open"),
            icon: "documents-outline",
            onPress: () => stack.navigate("Pages", { captureId }),
          },
          pagesToRead(capture).length > 0 &&
            !capture.jobs.some((job) => job.type === "readDocument" && !job.failure) && {
              ...words("document.readMore"),
              icon: "book-outline",
              onPress: choice.open,
            },
          Boolean(page?.image && page.description && !page.retake) && {
            ...words("check.start"),
            icon: "checkmark-done-outline",
            unavailable: offline,
            onPress: () =>
              void services.notices.attempt(requestJob(services, capture, "doubleCheck", page?.id)),
          },
        ]}
      />
      <Sheet sheet={choice} title={t("document.readMore.label")}>
        <PageChoice capture={capture} onChosen={() => choice.close()} />
      </Sheet>
    </>
  );
}
