import { pagesIn } from "@/contract/pageRanges";
import type { ReadDocumentRequest } from "@/contract/requests";
import type { DocumentResult } from "@/contract/results";
import type { Work } from "@/server/services/work";
import { documentError } from "./errors";
import { prepareParts, preparePdfPage } from "./pages";
import { inWorker } from "./pool";
import { readPages } from "./readPages";

export async function readDocument(
  work: Work,
  filePath: string,
  request: ReadDocumentRequest,
): Promise<DocumentResult> {
  const { language, password, maxRequests = Infinity } = request;
  const source = { path: filePath, password, language, scratchFolder: await work.scratchFolder() };
  const document = await inWorker("open", [source], work.signal);
  const { pageCount } = document;
  const numbers = pagesIn(request.pages ?? `1-${pageCount}`, pageCount);
  if (numbers.length === 0) throw documentError("no_such_pages");

  // Admission's charge took no account of the reserve, so the first page is charged afresh, like any other.
  await work.meter.refund();

  const partsOf = (page: number) => (document.format === "parts" ? document.pages[page - 1] : undefined);
  const mayUseModel = (page: number) => partsOf(page)?.some(({ kind }) => kind === "picture") ?? true;
  const requestsNeeded = numbers.filter(mayUseModel).length;
  if (requestsNeeded > maxRequests) return { text: "", pageCount, pages: [], requestsNeeded };

  work.emit({ event: "document", data: { pageCount, pages: numbers } });
  const { pages, paused } = await readPages(work, numbers, (page, signal) => {
    const parts = partsOf(page);
    return parts ? prepareParts(parts, page, language) : preparePdfPage(source, page, signal);
  });
  return {
    text: pages.flatMap(({ text }) => text || []).join("\n\n"),
    pageCount,
    pages,
    ...(paused && { paused }),
    ...(pages.some((page) => page.truncated) && { truncated: true }),
  };
}
