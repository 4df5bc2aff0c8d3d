import { useReader } from "@/context/reading";
import { useCondition } from "@/context/services";
import type { JobView } from "@/services/jobs/jobView";
import { sectionFor } from "@/services/reader/sectionFor";
import { isUnread } from "@/services/vision/documents";
import { pageNumber, pageOf, type Capture, type Page } from "@/utils/records/capture";
import { savedTextSchema } from "@/utils/records/shared";
import { startOf, type Section } from "@/utils/sections";
import { useFiles } from "./useFiles";
import { useJobs } from "./useJobs";
import { useReaderState, useSections } from "./useReading";
import { useWords } from "./useWords";

export interface ShownPage {
  page: Page;
  number: number;
  section: Section;
  view: JobView;
}

/** Where the reading of each page stands, whether it is a photo or comes from an imported file. */
export function usePageViews(capture: Capture): (page: Page) => JobView {
  const jobOf = useJobs(capture);
  return (page) => {
    const own = [jobOf("describe", page.id), jobOf("readDocument", page.id)].find(({ job }) => job);
    if (own) return own;
    const { id, failure, number } = page;
    if (failure) return { failure, job: { type: "readDocument", subject: id, since: 0 } };
    const { pending, live } = isUnread(page) ? jobOf("readDocument") : {};
    return { pending, live: live?.page === number ? live : undefined };
  };
}

/** A capture's pages and the open page's questions, handed to the reader. The open page follows the reading. */
export function useCapturePages(capture: Capture) {
  const { pages, questions } = capture.body;
  const { t } = useWords();
  const reader = useReader();
  const jobOf = useJobs(capture);
  const viewOf = usePageViews(capture);
  const online = useCondition("online");

  const visited = useReaderState((state) => state.visited ?? undefined);
  const openPage = pageOf(capture, questions.find(({ id }) => id === visited)?.pageId ?? visited) ?? pages[0];
  const asked = questions.filter(({ pageId }) => pageId === openPage?.id);

  const files = [
    openPage?.description,
    ...asked.map((qa) => qa.answer),
    ...pages.map((page) => page.description),
  ];
  const textOf = useFiles(capture, files, savedTextSchema);

  const shown = pages.map((page, index): ShownPage => {
    const number = pageNumber(page, index);
    const view = viewOf(page);
    // The reader must not wait in silence for a page that is itself waiting for a connection.
    const pending = view.pending && (online || view.live !== undefined || page.description !== null);
    const text = sectionFor(t, page.id, textOf(page.description), { ...view, pending });
    const hidden = page !== openPage;
    const missing = hidden && !page.description && !pending;
    const absence = view.pending ? "jobs.readDocument.waiting" : "capture.notRead";
    const laterPage = index > 0 ? number : undefined;
    return {
      page,
      number,
      view,
      section: { ...text, laterPage, hidden, ...(missing && { notes: [t(absence)] }) },
    };
  });
  const thread = asked.map((qa) => {
    const view = jobOf("ask", qa.id);
    return { qa, view, section: sectionFor(t, qa.id, textOf(qa.answer), view) };
  });
  useSections([...shown, ...thread].map((part) => part.section));

  return {
    pages: shown,
    open: shown.find(({ page }) => page === openPage),
    thread,
    turnTo: (page: Page) =>
      reader.state.getState().playing ? reader.play(startOf(page.id)) : reader.cue(startOf(page.id)),
  };
}
