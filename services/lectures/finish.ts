import { RECORDED_BYTES_PER_SEC } from "@/constants/recording";
import type { Core } from "@/services/core";
import { pathOf } from "@/services/library/folder";
import type { ItemRef } from "@/utils/records/items";
import { addJob } from "@/utils/records/jobs";
import type { Recording } from "@/utils/records/recording";
import { newRecording } from "./newRecording";
import { joinParts, keepTake } from "./parts";
import { seekableCopy } from "./seekable";

/** Less than a tenth of a second. */
const LEAST_BYTES = 512;

/** Moves in the takes that are still where the microphone wrote them. Of two, the short one had only just begun. */
export async function gatherTakes({ device: { audio, files } }: Core, ref: ItemRef): Promise<void> {
  const paths = await audio.microphone.leftTakes();
  const takes = await Promise.all(paths.map(async (path) => ({ path, size: (await files.size(path)) ?? 0 })));
  for (const { path } of takes.sort((a, b) => b.size - a.size)) await keepTake(files, ref, path);
}

/**
 * Turns a recording's parts into its audio file, and asks for its transcript. It can be run again after a kill or a
 * failure at any point. A recording that has no audio is removed, and gives null.
 */
export async function finishRecording(
  core: Core,
  ref: ItemRef<"recording">,
  clockedSec?: number,
): Promise<Recording | null> {
  const { library, device } = core;
  const recording = await library.load(ref);
  await joinParts(device, recording);
  const size = (await device.files.size(pathOf(ref, recording.audioPath))) ?? 0;
  if (size < LEAST_BYTES) return library.remove(ref).then(() => null);
  const seekable = await seekableCopy(core, recording);
  return library.update(ref, (draft) => {
    Object.assign(draft, { durationSec: clockedSec ?? size / RECORDED_BYTES_PER_SEC }, seekable);
    addJob(draft, "transcribe");
  });
}

/** Finishes every recording that was never stopped or could not be saved, and says so. */
export async function recoverRecordings(core: Core, underWay?: ItemRef): Promise<void> {
  const { library, device, notices, t } = core;
  const entries = library.catalog.shelves.recording;
  const records = await library.records(
    entries.filter(({ id, unfinished }) => unfinished && id !== underWay?.id),
  );
  const cutShort = records.flatMap((record) => (record?.status === "recording" ? record : []));

  const [left] = underWay ? [] : await device.audio.microphone.leftTakes();
  if (left) {
    cutShort[0] ??= await library.put(newRecording(core, left));
    await gatherTakes(core, cutShort[0]);
  }
  for (const record of cutShort) {
    await finishRecording(core, record).then(
      (saved) =>
        notices.warn(saved ? t("recorder.recovered", { title: saved.title }) : t("recorder.nothing")),
      () => notices.warn(t("recorder.unsaved"), "danger"),
    );
  }
}
