// A phone has all its code on board, but a page would have to fetch this at the first export, perhaps offline.
import "@/utils/export/pdf/tagPdf";
import type { Device } from "@/services/device/device";
import type { Documents } from "@/services/device/system";
import { printInPage } from "./printer/printInPage";

/** Printing is done in the page, and sharing a file downloads it. */
export const browserDocuments = ({ documents, files }: Device): Documents => ({
  ...documents,
  print: async (html) => URL.createObjectURL(new Blob([(await printInPage(html)).slice()])),
  async share(path) {
    Object.assign(document.createElement("a"), {
      href: await files.uri(path),
      download: path.split("/").pop(),
    }).click();
  },
});
