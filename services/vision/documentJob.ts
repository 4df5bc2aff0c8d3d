import { toByteArray } from "base64-js";
import type { StreamEvent } from "@/contract/events";
import { rangesOf } from "@/contract/pageRanges";
import type { DocumentResult } from "@/contract/results";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { savedTextOf } from "@/services/jobs/live";
import { pathOf } from "@/services/library/folder";
import type { Change } from "@/services/library/library";
import { AppError } from "@/utils/failure";
import { pageOf } from "@/utils/records/capture";
import { expectPages, isUnread, type Passwords } from "./documents";

/** A file that would take more of the day's requests than this waits for the student to choose its pages. */
const UNASKED_REQUESTS = 30;

/** A save rewrites the whole item, so pages that arrive faster than they are saved share one. */
const PAGES_A_SAVE = 100;

/**
 * Reads an imported file: its unread pages, or the one page that the job's subject names. Each page is saved as it
 * arrives, so a failure costs none of those that came.
 */
export const readDocumentJob = (core: Core, passwords: Passwords) =>
  defineJob<"capture">({
    atOnce: 1,
    async run({ ref, subject, language, call }) {
      const { source, pages } = (await core.library.load(ref)).body;
      if (!source) throw new AppError("gone");
      const wanted = pages.filter(subject ? (page) => page.id === subject : isUnread);
      const opened = source.pageCount !== null;
      if (opened && wanted.length === 0) return () => undefined;

      const saves: Promise<unknown>[] = [];
      const waiting: Change<"capture">[] = [];
      const takeWaiting: Change<"capture"> = async (capture, folder) => {
        for (const change of waiting.splice(0, PAGES_A_SAVE)) await change(capture, folder);
      };
      const range = opened
        ? { pages: rangesOf(wanted.flatMap((page) => page.number ?? [])) }
        : { maxRequests: UNASKED_REQUESTS };
      const request = { language, password: passwords.get(ref.id), ...range };
      const { pageCount, requestsNeeded } = await new Promise<DocumentResult>((resolve, reject) => {
        // The first save that fails ends the job, or the rest would be paid for with nowhere to go.
        const save = (change: Change<"capture">) =>
          saves.push(core.library.update(ref, change).catch(reject));
        const onEvent = (event: StreamEvent) => {
          const change = changeFor(core, event, language);
          // The first page cannot be read out until the list of pages is saved, so that waits for nothing.
          if (change && event.event === "document") save(change);
          else if (change && waiting.push(change) % PAGES_A_SAVE === 1) save(takeWaiting);
        };
        call("readDocument", request, { file: pathOf(ref, source.file), onEvent })
          .finally(() => Promise.all(saves))
          .then(resolve, reject);
      });
      return (capture) => {
        // A job for one page has failed if its page has.
        const failure = pageOf(capture, subject)?.failure;
        if (failure) throw new AppError(failure);
        capture.body.source = {
          ...source,
          pageCount,
          requestsNeeded: requestsNeeded ?? source.requestsNeeded,
        };
      };
    },
  });

function changeFor(core: Core, { event, data }: StreamEvent, language: string): Change<"capture"> | null {
  if (event === "document") {
    return (capture) => {
      if (capture.body.source) capture.body.source.pageCount = data.pageCount;
      expectPages(core, capture, data.pages);
    };
  }
  if (event !== "page") return null;
  return async ({ body }, folder) => {
    const { number, error, image } = data;
    const page = body.pages.find((candidate) => candidate.number === number);
    if (!page) return;
    page.failure = error;
    if (error) return;
    page.description = await folder.write(savedTextOf(data, language));
    page.check = null;
    if (image)
      page.image = await folder.add("jpg", (path) => core.device.files.write(path, toByteArray(image)));
  };
}
