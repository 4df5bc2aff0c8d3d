import { Worker } from "node:worker_threads";
import workerpool from "workerpool";
import { documentError } from "@/server/services/documents/errors";
import type { Source } from "@/server/services/documents/parsed";
import { RelayError } from "@/server/services/relayError";
import { openDocument } from "./openDocument";
import { renderPdfPage, warmPdf } from "./pdf";

/** A parser's own message can quote the file, so it stays here. */
function refuse(error: unknown): never {
  if (error instanceof RelayError) throw error;
  throw documentError(error instanceof RangeError ? "too_complex" : "damaged_file");
}

const tasks = {
  warm: warmPdf,
  open: (source: Source) => openDocument(source).catch(refuse),
  render: (source: Source, page: number) => renderPdfPage(source, page).catch(refuse),
};
export type Tasks = typeof tasks;

new Worker(require.resolve("./memoryGuard.ts")).unref();
workerpool.worker(tasks);
