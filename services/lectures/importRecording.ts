import { LIMITS } from "@/contract/limits";
import type { Core } from "@/services/core";
import { pathOf } from "@/services/library/folder";
import { pickFile } from "@/services/library/pickFile";
import { AppError } from "@/utils/failure";
import { addJob } from "@/utils/records/jobs";
import type { Recording } from "@/utils/records/recording";
import { newRecording } from "./newRecording";
import { seekableCopy } from "./seekable";

/** A phone gives the last two types to sound files that it does not know. */
const TYPES = ["audio/*", "video/*", "application/ogg", "application/octet-stream"];

/** 0 if this phone cannot play the file. The relay reads more formats than any phone, so that is no refusal. */
async function lengthOf({ device }: Core, path: string): Promise<number> {
  const sound = await device.audio.openSound(path, { onStatus: () => undefined }).catch(() => null);
  sound?.release();
  return sound?.durationSec ?? 0;
}

/** Takes in a copy of an audio or video file, and asks for its transcript. Null if the student backed out. */
export const importRecording = (core: Core): Promise<Recording | null> =>
  pickFile(core.device, { types: TYPES, maxBytes: LIMITS.audioBytes }, async ({ path, name }) => {
    if (!(await core.device.files.size(path)))
      throw new AppError({ error: "unsupported_media", reason: "not_audio" });
    return core.library.put(newRecording(core, path, name), async (recording, folder) => {
      recording.audioPath = await folder.take(path);
      const seekable = await seekableCopy(core, recording);
      if (seekable) recording.audioPath = await folder.take(pathOf(recording, seekable.audioPath));
      recording.durationSec =
        seekable?.durationSec ?? (await lengthOf(core, pathOf(recording, recording.audioPath)));
      if (recording.durationSec > LIMITS.audioSeconds) {
        throw new AppError({ error: "too_large", reason: "audio_too_long" });
      }
      addJob(recording, "transcribe");
    });
  });
