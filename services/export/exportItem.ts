import type { TFunction } from "i18next";
import type { Core } from "@/services/core";
import { contentsOf } from "@/services/library/contents";
import { pathOf } from "@/services/library/folder";
import { fileName } from "@/utils/export/fileName";
import { htmlOf } from "@/utils/export/html";
import { textOf } from "@/utils/export/text";
import { AppError, failAs } from "@/utils/failure";
import type { ItemRef, ListedKind } from "@/utils/records/items";
import type { Recording } from "@/utils/records/recording";
import { tidy } from "@/utils/tidy";
import { titleOf } from "@/utils/wording";
import { nextExportFolder } from "./exportFolder";
import { handoutOf } from "./handoutOf";
import { writePdf, type Watcher } from "./writePdf";

export type ExportFormat = "pdf" | "html" | "text" | "audio";

export interface ExportChoice {
  format: ExportFormat;
  /** One section alone. Its id, such as "summary-short", ends the file's name. */
  section?: string;
}

interface ExportedFile {
  path: string;
  type: string;
  /** It is a PDF that could not be tagged. */
  untagged?: boolean;
}

const FILES = {
  pdf: { extension: "pdf", type: "application/pdf" },
  html: { extension: "html", type: "text/html" },
  text: { extension: "txt", type: "text/plain" },
};

export function whyNoAudio(t: TFunction, recording: Recording): string | undefined {
  if (recording.body.audioRemoved) return t("player.removed");
  return recording.status === "recording" ? t("export.stillRecording") : undefined;
}

async function copyAudio({ library, device, t }: Core, ref: ItemRef, folder: string): Promise<ExportedFile> {
  const item = await library.load(ref);
  if (item.kind !== "recording" || whyNoAudio(t, item)) throw new AppError("gone");
  const extension = item.audioPath.replace(/^.*\./, "");
  const path = `${folder}/${fileName(titleOf(t, item), `.${extension}`)}`;
  await device.files.copy(pathOf(item, item.audioPath), path).catch(failAs("save_failed"));
  return { path, type: `audio/${extension === "m4a" ? "mp4" : extension}` };
}

async function writeFile(
  core: Core,
  ref: ItemRef<ListedKind>,
  { format, section }: ExportChoice,
  folder: string,
  watcher: Watcher,
): Promise<ExportedFile> {
  if (format === "audio") return copyAudio(core, ref, folder);
  const { library, device, t, translator } = core;
  const handout = await library.view(ref, async (item, files) =>
    handoutOf({ t, language: translator.language }, item, await contentsOf(item, files), section),
  );
  const { extension, type } = FILES[format];
  const path = `${folder}/${fileName(handout.title, `${section ? `-${section}` : ""}.${extension}`)}`;
  if (format === "pdf") return { path, type, untagged: !(await writePdf(device, path, handout, watcher)) };
  await device.files
    .write(path, format === "html" ? htmlOf(handout) : textOf(handout))
    .catch(failAs("save_failed"));
  return { path, type };
}

/** Makes the file, in the cache. Resolves with null if that was cancelled, or the item was deleted meanwhile. */
export async function exportItem(
  core: Core,
  ref: ItemRef<ListedKind>,
  choice: ExportChoice,
  watcher: Watcher = {},
): Promise<ExportedFile | null> {
  const { files, system } = core.device;
  const folder = await nextExportFolder(core.device);
  const letSleep = system.keepAwake();
  let kept: ExportedFile | null = null;
  try {
    const file = await writeFile(core, ref, choice, folder, watcher);
    if (!watcher.signal?.aborted && core.library.catalog.get(ref.id)) kept = file;
    return kept;
  } finally {
    letSleep();
    if (!kept) await tidy(files.remove(folder));
  }
}

export async function shareExport({ device, notices, t }: Core, file: ExportedFile): Promise<void> {
  notices.confirm(t("export.ready"));
  await device.documents.share(file.path, file.type);
  // Any sooner, and the screen reader would drop it to read the share sheet.
  if (file.untagged) notices.warn(t("export.untagged"));
}
