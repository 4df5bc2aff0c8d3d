import type { Core } from "@/services/core";
import { pathOf } from "@/services/library/folder";
import { formatOf, FrameFinder, tagLength } from "@/utils/lectures/adts";
import { m4aAround } from "@/utils/lectures/m4a";
import type { Recording } from "@/utils/records/recording";
import { eachSlice, type Disk } from "./slices";

/** Frames that were cut short leave a few bytes. Any more may be audio of another kind, which must not be dropped. */
const MOST_STRAY_BYTES = 4096;
const SEEKABLE_FILE = "audio.m4a";

/** Copies ADTS frames, as they are, into an m4a file. Resolves with its length, and rejects unless it is whole. */
export async function rewrap(disk: Disk, from: string, to: string): Promise<number> {
  const { files } = disk;
  const firstFrame = tagLength(await files.read(from, { offset: 0, length: 10 }));
  const survey = new FrameFinder();
  const sizes: number[] = [];
  const measure = (start: number, end: number) => sizes.push(end - start);
  await eachSlice(disk, from, (slice, last) => survey.walk(slice, last, measure), firstFrame);
  const format = formatOf(survey.signature);
  if (!format || survey.strayBytes > MOST_STRAY_BYTES) throw new Error("This is not one ADTS stream");

  const { head, tail, durationSec, fileBytes } = m4aAround(format, sizes);
  const finder = new FrameFinder();
  const copyFrames = async (slice: Uint8Array, last: boolean) => {
    let packed = 0;
    const used = finder.walk(slice, last, (start, end) => {
      slice.copyWithin(packed, start, end);
      packed += end - start;
    });
    await files.append(to, slice.slice(0, packed));
    return used;
  };
  await files.write(to, head);
  await eachSlice(disk, from, copyFrames, firstFrame);
  await files.append(to, tail);
  if ((await files.size(to)) !== fileBytes) throw new Error("The copy is not whole");
  return durationSec;
}

/**
 * Android cannot seek in ADTS, and other players only guess at its times. This makes an m4a beside such a file, and
 * resolves with the fields that name it. The ADTS goes only when those are saved. If the copy cannot be made, as on
 * a full disk, it resolves with null, and the ADTS still plays.
 */
export async function seekableCopy({ device }: Pick<Core, "device">, recording: Recording) {
  if (!recording.audioPath.endsWith(".aac")) return null;
  const to = pathOf(recording, SEEKABLE_FILE);
  try {
    const durationSec = await rewrap(device, pathOf(recording, recording.audioPath), to);
    return { audioPath: SEEKABLE_FILE, durationSec };
  } catch {
    await device.files.remove(to);
    return null;
  }
}
