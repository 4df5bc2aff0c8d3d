import { itemSchema, settle, type Item } from "@/utils/records/items";
import { dropJob } from "@/utils/records/jobs";
import type { Recording } from "@/utils/records/recording";
import type { Job } from "@/utils/records/shared";

const hasAudio = (item: Item | undefined): item is Recording & { body: { audioRemoved: false } } =>
  item?.kind === "recording" && !item.body.audioRemoved;

/** Restored work waits for Retry, so that a restore sends nothing and costs no requests. */
function stop(job: Job): void {
  job.failure ??= { error: "stopped" };
}

function edited<Original extends Item>(item: Original, change: (copy: Original) => void): Original {
  const copy = itemSchema.parse(item) as Original;
  change(copy);
  settle(copy);
  return copy;
}

/** An item as a backup without audio holds it. A lecture with no transcript has nothing but its audio, so keeps it. */
export function withoutAudio(item: Item): Item {
  if (!hasAudio(item) || !item.transcript) return item;
  return edited<Recording>(item, (recording) => {
    recording.body.audioRemoved = true;
    dropJob(recording, "transcribe");
  });
}

/**
 * What the library should hold, given a backup's copy of an item and its own: the newer one, with the audio of
 * either. It is `own` itself if nothing is to change.
 */
export function mergeCopies(backedUp: Item, own: Item | undefined): Item {
  const keepOwn = own && Date.parse(own.changedAt) >= Date.parse(backedUp.changedAt);
  const [newer, older] = keepOwn
    ? [own, backedUp]
    : [edited(backedUp, ({ jobs }) => jobs.forEach(stop)), own];
  if (newer.kind !== "recording" || !newer.body.audioRemoved || !hasAudio(older)) return newer;
  return edited(newer, (recording) => {
    recording.audioPath = older.audioPath;
    recording.body.audioRemoved = false;
  });
}
