import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { FieldForm } from "@/components/common/FieldForm";
import { useServices } from "@/context/services";
import { pagesIn, rangesOf } from "@/contract/pageRanges";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOfflineReason } from "@/hooks/useJobs";
import { useWords } from "@/hooks/useWords";
import { requestsLeft } from "@/services/relay/usageCounter";
import { isUnread, readPages } from "@/services/vision/documents";
import type { Capture } from "@/utils/records/capture";
import { typedPages } from "@/utils/typedPages";

/** The pages of the imported file that have not been read. */
export function pagesToRead({ body: { source, pages } }: Capture): number[] {
  const count = source?.pageCount ?? 0;
  const known = new Set(pages.filter((page) => !isUnread(page) && !page.failure).map(({ number }) => number));
  return pagesIn(`1-${count}`, count).filter((number) => !known.has(number));
}

/** Says what a long file would cost, and asks which pages to read. */
export function PageChoice({ capture, onChosen }: { capture: Capture; onChosen?(): void }) {
  const services = useServices();
  const { t, words } = useWords();
  const left = useStore(services.usage.state, requestsLeft);
  const total = capture.body.source?.pageCount ?? 0;
  const unread = pagesToRead(capture);
  const needed = Math.min(capture.body.source?.requestsNeeded ?? total, unread.length);
  const cost = t("document.cost", { total, needed, left });
  useAnnouncement(cost, { spoken: true });
  return (
    <>
      <AppText>{cost}</AppText>
      <FieldForm
        field={{
          ...words("document.range"),
          keyboardType: "numbers-and-punctuation",
          selectTextOnFocus: true,
        }}
        initial={rangesOf(unread)}
        button={{ ...words("document.read"), unavailable: useOfflineReason() }}
        parse={(text) => typedPages(text, total)}
        error={t("document.badRange", { total })}
        submit={(numbers) => readPages(services, capture.id, numbers).then(onChosen)}
      />
    </>
  );
}
