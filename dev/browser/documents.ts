import type { Device } from "@/services/device/device";
import type { Documents } from "@/services/device/system";

/** Sharing a file downloads it. */
export const browserDocuments = ({ documents, files }: Device): Documents => ({
  ...documents,
  async share(path) {
    Object.assign(document.createElement("a"), {
      href: await files.uri(path),
      download: path.split("/").pop(),
    }).click();
  },
});
