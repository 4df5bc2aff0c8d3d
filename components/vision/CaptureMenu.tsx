import { Sheet } from "@/components/common/Sheet";
import { ItemMenu } from "@/components/items/ItemMenu";
import { useServices } from "@/context/services";
import { useOfflineReason } from "@/hooks/useJobs";
import { useSheet } from "@/hooks/useSheet";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { requestJob } from "@/services/jobs/request";
import type { Capture, Page } from "@/utils/records/capture";
import { PageChoice, pagesToRead } from "./PageChoice";

export function CaptureMenu({ capture, page }: { capture: Capture; page?: Page }) {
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
