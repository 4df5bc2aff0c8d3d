import { spawn } from "node:child_process";
import { availableParallelism } from "node:os";
import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import pLimit from "p-limit";
import { BusyError } from "@/server/services/busy";
import { RelayError } from "@/server/services/relayError";

type Program = "ffmpeg" | "ffprobe";

/** Containers that hold their own sound. Playlists are left out, because ffmpeg would open the files they name. */
const FORMATS = "aac,ac3,aiff,amr,asf,avi,caf,flac,flv,matroska,mov,mp3,mpeg,mpegts,nut,ogg,w64,wav";
const COMPLAINT_CHARS = 2000;
/** Many times what three hours take. A file that is mostly padding would otherwise keep other lectures waiting. */
const TIME_LIMIT_MS: Record<Program, number> = { ffprobe: 20_000, ffmpeg: 180_000 };

/** Shared by all requests, so that many uploads at once queue instead of starving the streams. */
export const PROCESSES = availableParallelism();
const processes = pLimit(PROCESSES);

/** ffmpeg ran, and could not make sense of its input. */
export class UnreadableAudio extends RelayError {
  constructor(reason: "not_audio" | "damaged_file") {
    super("unsupported_media", { reason });
  }
}

/** For `catch`, where there is another way to go on. */
export function nullIfUnreadable(error: unknown): null {
  if (error instanceof UnreadableAudio) return null;
  throw error;
}

/** The arguments that open an untrusted file. */
export const input = (path: string) => [
  "-protocol_whitelist",
  "file",
  "-format_whitelist",
  FORMATS,
  "-i",
  `file:${path}`,
];

function failureOf(program: Program, exitCode: number | null, complaint: string): RelayError {
  // A process that was killed, or a full disk, says nothing about the student's file.
  if (complaint.includes("No space left")) return new BusyError("disk", 60);
  if (exitCode === null || exitCode === 255) return new BusyError("full", 30);
  if (exitCode < 0)
    return new RelayError("provider_failed", { message: "Transcribing needs ffmpeg on the relay." });
  const recognised = program === "ffmpeg" || complaint.includes("moov atom not found");
  return new UnreadableAudio(recognised ? "damaged_file" : "not_audio");
}

/** Hands the program's output to `read`. It settles only when the process is gone, so nothing is written later. */
export function pipeFrom<Result>(
  program: Program,
  args: string[],
  signal: AbortSignal | undefined,
  read: (output: Readable) => Promise<Result>,
): Promise<{ result: Result; complained: boolean }> {
  return processes(async () => {
    signal?.throwIfAborted();
    const child = spawn(program, ["-v", "error", ...args], {
      stdio: ["ignore", "pipe", "pipe"],
      signal,
      killSignal: "SIGKILL",
    });
    const limit = setTimeout(() => child.kill("SIGKILL"), TIME_LIMIT_MS[program]);
    let complaint = "";
    const complain = (words: unknown) => (complaint = `${complaint}${words}`.slice(-COMPLAINT_CHARS));
    child.on("error", complain).stderr.on("data", complain);
    const [result, exitCode] = await Promise.all([
      read(child.stdout),
      new Promise<number | null>((resolve) => child.on("close", resolve)),
    ]).finally(() => clearTimeout(limit));
    signal?.throwIfAborted();
    if (child.killed) throw new RelayError("too_large", { reason: "too_complex" });
    if (exitCode !== 0) throw failureOf(program, exitCode, complaint);
    return { result, complained: complaint !== "" };
  });
}

export async function run(program: Program, args: string[], signal?: AbortSignal): Promise<string> {
  return (await pipeFrom(program, args, signal, text)).result;
}

export async function hasFfmpeg(): Promise<boolean> {
  const tries = await Promise.allSettled([run("ffmpeg", ["-version"]), run("ffprobe", ["-version"])]);
  return tries.every(({ status }) => status === "fulfilled");
}
