import type { Core } from "@/services/core";
import { CACHE } from "@/services/device/storage";

const EXPORTS = `${CACHE}/exports`;

/**
 * A folder for the next export. Only the one before is kept: on Android, the app that it was shared with may read it
 * after the share sheet has closed.
 */
export async function nextExportFolder({ files, system }: Core["device"]): Promise<string> {
  const [last = "0", ...older] = (await files.list(EXPORTS)).sort((a, b) => parseInt(b) - parseInt(a));
  for (const name of older) await files.remove(`${EXPORTS}/${name}`);
  return `${EXPORTS}/${parseInt(last) + 1}-${system.newId()}`;
}

/** Leaves no exported copy of what the student deletes. If that fails, later exports remove it. */
export function clearExportsOnDelete({ library, device }: Pick<Core, "library" | "device">): void {
  let clearing: Promise<unknown> | undefined;
  library.events.on("removed", () => {
    clearing ??= Promise.allSettled([device.files.remove(EXPORTS)]).then(() => (clearing = undefined));
  });
}
