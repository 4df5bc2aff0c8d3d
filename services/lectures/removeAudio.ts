import type { Core } from "@/services/core";
import { findJob, dropJob, isPending } from "@/utils/records/jobs";
import type { Recording } from "@/utils/records/recording";

/** Audio can go only once its words are kept as text, and nothing is waiting to hear it again. */
export const canRemoveAudio = (recording: Recording): boolean =>
  recording.transcript !== null &&
  !recording.body.audioRemoved &&
  !isPending(findJob(recording, "transcribe"));

/** Frees a lecture's space, and keeps its transcript and summaries. It leaves alone one whose audio is still needed. */
export const removeAudio = ({ library }: Pick<Core, "library">, id: string): Promise<unknown> =>
  library.update({ kind: "recording", id }, (recording) => {
    if (!canRemoveAudio(recording)) return;
    recording.body.audioRemoved = true;
    dropJob(recording, "transcribe");
  });
