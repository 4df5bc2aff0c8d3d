import type { Core } from "@/services/core";
import type { Change } from "@/services/library/library";
import { newRecord } from "@/services/library/newRecord";
import { newPage, pageOf, type Capture } from "@/utils/records/capture";
import { addJob, dropJob } from "@/utils/records/jobs";
import type { Photo } from "./photos";

export const captureRef = (id: string) => ({ kind: "capture", id }) as const;

export const emptyCapture = (core: Core, title: string): Capture => ({
  ...newRecord(core, title),
  kind: "capture",
  imagePath: null,
  description: null,
  status: "pending",
  errorCode: null,
  pageCount: 0,
  questionCount: 0,
  body: { pages: [], questions: [], source: null },
});

const withPhotos =
  (core: Core, photos: Photo[]): Change<"capture"> =>
  async (capture, folder) => {
    for (const photo of photos) {
      const page = newPage(core.device.system.newId(), { image: await folder.take(photo.path) });
      capture.body.pages.push(page);
      addJob(capture, "describe", page.id);
    }
  };

export const createCapture = (core: Core, photos: Photo[]) =>
  core.library.put(emptyCapture(core, ""), withPhotos(core, photos));

export const addPages = (core: Core, id: string, photos: Photo[]) =>
  core.library.update(captureRef(id), withPhotos(core, photos));

export const retakePage = (core: Core, id: string, pageId: string, photo: Photo) =>
  core.library.update(captureRef(id), async (capture, folder) => {
    const page = pageOf(capture, pageId);
    if (!page) return;
    page[page.description ? "retake" : "image"] = await folder.take(photo.path);
    dropJob(capture, "doubleCheck", pageId);
    addJob(capture, "describe", pageId);
  });

export const movePage = (core: Core, id: string, pageId: string, by: 1 | -1) =>
  core.library.update(captureRef(id), ({ body: { pages } }) => {
    const from = pages.findIndex((page) => page.id === pageId);
    if (from >= 0 && pages[from + by]) pages.splice(from + by, 0, ...pages.splice(from, 1));
  });

/** Its questions go with it. */
export const removePage = (core: Core, id: string, pageId: string) =>
  core.library.update(captureRef(id), (capture) => {
    const { body } = capture;
    const gone = new Set([pageId, ...body.questions.filter((qa) => qa.pageId === pageId).map((qa) => qa.id)]);
    body.pages = body.pages.filter((page) => !gone.has(page.id));
    body.questions = body.questions.filter((qa) => !gone.has(qa.id));
    capture.jobs = capture.jobs.filter((job) => !gone.has(job.subject));
  });

export const askQuestion = (core: Core, captureId: string, pageId: string, question: string) =>
  core.library.update(captureRef(captureId), (capture) => {
    const id = core.device.system.newId();
    const createdAt = new Date().toISOString();
    capture.body.questions.push({
      id,
      captureId,
      pageId,
      question,
      answer: null,
      status: "pending",
      createdAt,
    });
    addJob(capture, "ask", id);
  });
