import type { Readable } from "node:stream";
import type { TimeSpan } from "@/contract/results";
import { inParallel } from "@/server/services/inParallel";
import { nullIfUnreadable, pipeFrom, PROCESSES } from "./ffmpeg";
import { spanOf, type Track } from "./track";

export const LEVELS_PER_SECOND = 10;

/** With the high-pass filter this keeps 300 to 3,000 Hz: the voice, without a room's rumble and hiss. */
const SAMPLE_RATE = 6000;
const VOICE_BAND = `aresample=${SAMPLE_RATE}:async=1:filter_size=8,asetnsamples=${SAMPLE_RATE}:p=0,highpass=300`;
/** Makes a change of sample rate between takes an error, because a copied piece could not carry it. */
const ONE_FORMAT = ["-reinit_filter", "0"];
const SAMPLES_PER_LEVEL = SAMPLE_RATE / LEVELS_PER_SECOND;
const BYTES_PER_LEVEL = SAMPLES_PER_LEVEL * Float32Array.BYTES_PER_ELEMENT;
/** What one process decodes. Short runs use every core, and let other requests take their turn. */
const STRETCH = 900 * LEVELS_PER_SECOND;
const TOLERATED_DRIFT = LEVELS_PER_SECOND;
const DIGITAL_SILENCE_DB = -120;
const FULL_SCALE_DB = 0;

async function readLevels(samples: Readable): Promise<number[]> {
  const levels: number[] = [];
  let unread = Buffer.alloc(0);
  for await (const chunk of samples) {
    unread = Buffer.concat([unread, chunk]);
    const view = new DataView(unread.buffer, unread.byteOffset, unread.length);
    let at = 0;
    while (at + BYTES_PER_LEVEL <= unread.length) {
      let energy = 0;
      for (const end = at + BYTES_PER_LEVEL; at < end; at += Float32Array.BYTES_PER_ELEMENT) {
        const sample = view.getFloat32(at, true);
        energy += sample * sample;
      }
      levels.push(Math.max(DIGITAL_SILENCE_DB, 10 * Math.log10(energy / SAMPLES_PER_LEVEL)));
    }
    unread = unread.subarray(at);
  }
  return levels;
}

/** How loud each tenth of a second is, in decibels below full scale, and the stretches that did not decode cleanly. */
export async function measureLevels(
  track: Track,
  signal: AbortSignal,
): Promise<{ levels: Float32Array; damaged: TimeSpan[] }> {
  const levels = new Float32Array(Math.ceil(track.seconds * LEVELS_PER_SECOND)).fill(DIGITAL_SILENCE_DB);
  const damaged: TimeSpan[] = [];
  const starts = Array.from({ length: Math.ceil(levels.length / STRETCH) }, (_, index) => index * STRETCH);
  await inParallel(starts, { concurrency: PROCESSES, signal }, async (start, signal) => {
    const span = { start: start / LEVELS_PER_SECOND, end: (start + STRETCH) / LEVELS_PER_SECOND };
    const args = [
      ...ONE_FORMAT,
      ...spanOf(track, span),
      "-af",
      VOICE_BAND,
      "-ac",
      "1",
      "-f",
      "f32le",
      "pipe:1",
    ];
    const decoded = await pipeFrom("ffmpeg", args, signal, readLevels).catch(nullIfUnreadable);
    const stretch = levels.subarray(start, start + STRETCH);
    const inStep = decoded && Math.abs(decoded.result.length - stretch.length) <= TOLERATED_DRIFT;
    if (!inStep || decoded.complained) damaged.push(span);
    // What could not be measured must not pass for silence.
    if (inStep) stretch.set(decoded.result.slice(0, stretch.length));
    else stretch.fill(FULL_SCALE_DB);
  });
  return { levels, damaged };
}
