import { stat } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { LIMITS } from "@/contract/limits";
import type { TimeSpan } from "@/contract/results";
import { RelayError } from "@/server/services/relayError";
import { input, nullIfUnreadable, run, UnreadableAudio } from "./ffmpeg";

/** An upload's sound alone, in a file with an index and an exact length. ADTS and a browser's WebM have neither. */
export interface Track {
  path: string;
  codec: string;
  seconds: number;
}

/** Codecs that transcribers take as they are, each with the file type that they take it in. */
const FILE_TYPES: Record<string, string> = { aac: "m4a", mp3: "mp3", opus: "ogg", vorbis: "ogg" };
const COPY = ["-c:a", "copy"];
/** Speech models listen at 16 kHz, and FLAC is the quickest encoder that every ffmpeg has. */
const ENCODE = ["-c:a", "flac", "-ar", "16000", "-ac", "1", "-sample_fmt", "s16"];
/** Transcribers take 25 MB, the form round the file included. */
const PIECE_BYTES = 24_000_000;

const probeSchema = z.object({
  streams: z.array(z.object({ codec_name: z.string().optional() })),
  format: z.object({ duration: z.coerce.number().default(0) }),
});

async function probe(file: string, signal: AbortSignal): Promise<Track> {
  const asked = [
    "-select_streams",
    "a:0",
    "-show_entries",
    "stream=codec_name:format=duration",
    "-of",
    "json",
  ];
  const { streams, format } = probeSchema.parse(
    JSON.parse(await run("ffprobe", [...input(file), ...asked], signal)),
  );
  const codec = streams[0]?.codec_name;
  if (!codec) throw new UnreadableAudio("not_audio");
  return { path: file, codec, seconds: format.duration };
}

function refuseIfTooLong({ seconds }: Track) {
  if (seconds > LIMITS.audioSeconds) throw new RelayError("too_large", { reason: "audio_too_long" });
}

export async function extractTrack(uploadPath: string, folder: string, signal: AbortSignal): Promise<Track> {
  const upload = await probe(uploadPath, signal);
  const copies = upload.codec in FILE_TYPES;
  // The length of bare AAC or MP3 is a guess from its first frames, but copying soon tells the true one.
  if (!copies) refuseIfTooLong(upload);
  // Unlike MP4 and Matroska, NUT also takes the torn frames between two takes.
  const file = path.join(folder, "track.nut");
  const sound = [
    "-map",
    "0:a:0",
    "-map_metadata",
    "-1",
    "-map_chapters",
    "-1",
    "-t",
    `${LIMITS.audioSeconds + 5}`,
  ];
  await run("ffmpeg", [...input(uploadPath), ...sound, ...(copies ? COPY : ENCODE), file], signal);
  const track = await probe(file, signal);
  refuseIfTooLong(track);
  return track;
}

/** The arguments that read a span. The first seek lands on an index point, and the second trims to the frame. */
export function spanOf(track: Track, { start, end }: TimeSpan): string[] {
  const length = ["-t", (end - start).toFixed(3)];
  return ["-ss", start.toFixed(3), ...length, ...input(track.path), "-ss", "0", ...length];
}

/**
 * Writes a span as a file that a transcriber takes. It is a plain copy, unless that would be too large or
 * `damaged`: some transcribers stop at the first bad frame, and don't say so.
 */
export async function cutPiece(
  track: Track,
  span: TimeSpan,
  damaged: readonly TimeSpan[],
  signal: AbortSignal,
): Promise<string> {
  const write = async (type: string, codec: string[]) => {
    const file = path.join(path.dirname(track.path), `piece-${Math.round(span.start * 1000)}.${type}`);
    await run("ffmpeg", [...spanOf(track, span), ...codec, file], signal);
    return file;
  };
  const type = FILE_TYPES[track.codec];
  const intact = damaged.every(({ start, end }) => end <= span.start || start >= span.end);
  const copy = type && intact && (await write(type, COPY).catch(nullIfUnreadable));
  return copy && (await stat(copy)).size <= PIECE_BYTES ? copy : write("flac", ENCODE);
}
