import { Worker } from "node:worker_threads";
import workerpool from "workerpool";
import type { ErrorBody } from "@/contract/errors";
import { documentError } from "@/server/services/documents/errors";
import type { Source } from "@/server/services/documents/parsed";
import { RelayError } from "@/server/services/relayError";
import { openDocument } from "./openDocument";
import { renderPdfPage, warmPdf } from "./pdf";

export interface Tasks {
  open: typeof openDocument;
  render: typeof renderPdfPage;
}

/** A thrown error would lose its class and its body on the way out of the worker. */
export type Outcome<Result> = { result: Result } | { refusal: ErrorBody };

async function outcomeOf<Result>(task: Promise<Result>): Promise<Outcome<Result>> {
  try {
    return { result: await task };
  } catch (error) {
    if (error instanceof RelayError) return { refusal: error.body };
    // A parser's own message can quote the file, so it stays here.
    return { refusal: documentError(error instanceof RangeError ? "too_complex" : "damaged_file").body };
  }
}

new Worker(require.resolve("./memoryGuard.ts")).unref();
workerpool.worker({
  warm: warmPdf,
  open: (source: Source) => outcomeOf(openDocument(source)),
  render: (source: Source, page: number) => outcomeOf(renderPdfPage(source, page)),
});
