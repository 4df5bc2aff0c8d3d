import { EXPORTS_FOLDER } from "@/services/cache";
import type { Core } from "@/services/core";
import { tidy } from "@/utils/tidy";

/**
 * A folder for the next export. Only the one before is kept: on Android, the app that it was shared with may read it
 * after the share sheet has closed.
 */
export async function nextExportFolder({ files, system }: Core["device"]): Promise<string> {
  const [last = "0", ...older] = (await files.list(EXPORTS_FOLDER)).sort((a, b) => parseInt(b) - parseInt(a));
  for (const name of older) await tidy(files.remove(`${EXPORTS_FOLDER}/${name}`));
  return `${EXPORTS_FOLDER}/${parseInt(last) + 1}-${system.newId()}`;
}
