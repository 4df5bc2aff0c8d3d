import { Fragment } from "react";
import { AskingPage } from "@/components/chat/AskingPage";
import { QuestionBubble } from "@/components/chat/QuestionBubble";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/Layout";
import { DeleteButton } from "@/components/items/DeleteItem";
import { ItemScreen } from "@/components/items/ItemScreen";
import { JobStatus } from "@/components/items/JobStatus";
import { SectionCard } from "@/components/reader/SectionCard";
import { CaptureHeading } from "@/components/vision/CaptureHeading";
import { CaptureMenu } from "@/components/vision/CaptureMenu";
import { DocumentStatus } from "@/components/vision/DocumentStatus";
import { DoubleCheck } from "@/components/vision/DoubleCheck";
import { PageCard } from "@/components/vision/PageCard";
import { Pager } from "@/components/vision/Pager";
import { useServices } from "@/context/services";
import { LIMITS } from "@/contract/limits";
import { useCapturePages } from "@/hooks/useCapturePages";
import { useStack, type ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { askQuestion } from "@/services/vision/captures";
import type { Capture } from "@/utils/records/capture";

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
