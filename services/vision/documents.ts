import { TITLE_LENGTH } from "@/constants/titles";
import { LIMITS } from "@/contract/limits";
import type { Core } from "@/services/core";
import { pickFile } from "@/services/library/pickFile";
import { newPage, type Capture } from "@/utils/records/capture";
import { addJob, dropJob } from "@/utils/records/jobs";
import { trimTitle } from "@/utils/titles";
import { captureRef, emptyCapture } from "./captures";

const DOCUMENT_TYPES = [
  "application/pdf",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  "text/plain",
];

/** Passwords of locked PDFs, by capture. They are never stored, so they last until the app closes. */
export type Passwords = Map<string, string>;

/** Resolves with null if the student backed out of the picker. */
export const importDocument = (core: Core) =>
  pickFile(core.device, { types: DOCUMENT_TYPES, maxBytes: LIMITS.documentBytes }, ({ path, name }) =>
    core.library.put(emptyCapture(core, trimTitle(name, TITLE_LENGTH)), async (capture, folder) => {
      capture.body.source = { file: await folder.take(path), pageCount: null };
      addJob(capture, "readDocument");
    }),
  );

/** Gives the capture an unread page for each of these that it lacks, in its place by number. */
export function expectPages(
  { device }: Core,
  { body: { pages } }: Capture,
  numbers: readonly number[],
): void {
  const known = new Set(pages.map((page) => page.number));
  for (const number of numbers.filter((candidate) => !known.has(candidate))) {
    const at = pages.findIndex((page) => (page.number ?? Infinity) > number);
    pages.splice(at < 0 ? pages.length : at, 0, newPage(device.system.newId(), { number }));
  }
}

export const readPages = (core: Core, id: string, numbers: readonly number[]) =>
  core.library.update(captureRef(id), (capture) => {
    const wanted = new Set<number | null>([null, ...numbers]);
    // Pages that an earlier range never reached give way, or they would be read and paid for first.
    capture.body.pages = capture.body.pages.filter((page) => !isUnread(page) || wanted.has(page.number));
    for (const page of capture.body.pages.filter(({ failure, number }) => failure && wanted.has(number))) {
      page.failure = undefined;
      dropJob(capture, "readDocument", page.id);
    }
    expectPages(core, capture, numbers);
    addJob(capture, "readDocument");
  });

/** A page of the imported file that has been neither read nor tried. */
export const isUnread = ({ number, description, image, failure }: Capture["body"]["pages"][number]) =>
  number !== null && !description && !image && !failure;
