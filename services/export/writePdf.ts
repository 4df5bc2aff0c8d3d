import type { Device } from "@/services/device/device";
import type { Handout } from "@/utils/export/handout";
import { printoutOf } from "@/utils/export/pdf/printout";
import { AppError, failAs } from "@/utils/failure";
import { TimeSlices } from "@/utils/timeSlices";

export interface Watcher {
  signal?: AbortSignal;
  onPage?(done: number, total: number): void;
}

/** Resolves with whether the PDF has tags. One that cannot be given them is left as it was printed. */
export async function writePdf(
  { documents, files }: Device,
  path: string,
  handout: Handout,
  { signal, onPage }: Watcher,
): Promise<boolean> {
  const printout = printoutOf(handout);
  await files.bringIn(await documents.print(printout.html), path).catch(failAs("save_failed"));
  const slices = new TimeSlices();
  const afterPage = async (done: number, total: number) => {
    if (signal?.aborted) throw new AppError("stopped");
    onPage?.(done, total);
    if (slices.spent()) await slices.rest();
  };
  const tagged = await import("@/utils/export/pdf/tagPdf")
    .then(async ({ tagPdf }) => tagPdf(await files.read(path), printout, afterPage))
    .catch(() => null);
  if (tagged) await files.write(path, tagged).catch(failAs("save_failed"));
  return tagged !== null;
}
