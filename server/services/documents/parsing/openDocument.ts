import { readFile } from "node:fs/promises";
import { LIMITS } from "@/contract/limits";
import { documentError } from "@/server/services/documents/errors";
import type { ParsedDocument, Source } from "@/server/services/documents/parsed";
import { officePages } from "./office/officePages";
import { countPdfPages } from "./pdf";
import { textPages } from "./textPages";

function formatOf(file: Buffer): "pdf" | "office" | "text" {
  const head = file.toString("latin1", 0, 1024);
  if (head.startsWith("PK\x03\x04")) return "office";
  // A PDF may have stray bytes before its header, and a text may mention one.
  if (head.startsWith("%PDF-") || (head.includes("%PDF-") && file.includes("%%EOF", -1024))) return "pdf";
  // Text that Windows saved as "Unicode" has zero bytes too, and is owed the message about UTF-8.
  const binary = head.includes("\0") && !/^(\xff\xfe|\xfe\xff)/.test(head);
  if (binary || head.startsWith("{\\rtf")) throw documentError("not_document");
  return "text";
}

async function parse(source: Source): Promise<ParsedDocument> {
  const file = await readFile(source.path);
  const format = formatOf(file);
  if (format === "pdf") return { format, pageCount: await countPdfPages(file, source.password) };
  const found = format === "office" ? await officePages(file, source) : textPages(file, source.language);
  const pages = found.length > 0 ? found : [[]];
  return { format: "parts", pageCount: pages.length, pages };
}

export async function openDocument(source: Source): Promise<ParsedDocument> {
  const document = await parse(source);
  if (document.pageCount > LIMITS.documentPages) throw documentError("too_many_pages");
  return document;
}
