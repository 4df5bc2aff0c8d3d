import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

// A made-up language that a test can hear: word n is a tone whose pitch gives n. A word cut in two is heard twice.

export const WORD_SECONDS = 2;
const TONE_SECONDS = 1.4;
const RATE = 8000;
const pitchOf = (word) => 500 + 20 * word;

export const AS_PHONE = "-ar 44100 -c:a aac -aac_coder fast -b:a 48k -f adts";

const folder = mkdtempSync(path.join(tmpdir(), "desk-robin-audio-"));
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));

export function fileOf(bytes) {
  const file = path.join(folder, randomUUID());
  writeFileSync(file, bytes);
  return file;
}

export const ffmpeg = (...args) =>
  promisify(execFile)("ffmpeg", ["-v", "error", "-y", ...args], { encoding: "buffer", maxBuffer: 2 ** 28 });

export const range = (count, first = 0) => Array.from({ length: count }, (_, index) => first + index);

/** Samples for the words in turn. A null is a word's length of silence. */
export function say(words, { volume = 0.3, noise = 0 } = {}) {
  let seed = 1;
  return new Float32Array(words.length * WORD_SECONDS * RATE).map((_, index) => {
    const time = index / RATE;
    const word = words[Math.floor(time / WORD_SECONDS)];
    const sounds = word !== null && time % WORD_SECONDS < TONE_SECONDS;
    seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
    return (sounds ? volume * Math.sin(2 * Math.PI * pitchOf(word) * time) : 0) + (noise * seed) / 2 ** 31;
  });
}

export const silence = (seconds) => Array(seconds / WORD_SECONDS).fill(null);

/** A file with no extension, as an upload is. */
export async function encode(samples, options = AS_PHONE) {
  const file = fileOf("");
  await ffmpeg("-f", "f32le", "-ar", `${RATE}`, "-i", fileOf(samples), ...options.split(" "), file);
  return file;
}

/** What a transcriber would make of a file. Like some real ones, it gives up on a bad frame. */
export async function listen(file) {
  const { stdout, stderr } = await ffmpeg(
    "-i",
    file,
    "-af",
    `aresample=${RATE}:filter_size=8`,
    ..."-ac 1 -flush_packets 0 -f s16le -".split(" "),
  );
  if (stderr.length) throw new Error(`${stderr}`);
  const samples = new Int16Array(new Uint8Array(stdout).buffer);
  const threshold = samples.reduce((peak, sample) => Math.max(peak, sample), 30) / 3;
  const tones = [];
  for (let at = 0; at < samples.length; at += 1) {
    if (samples[at] < threshold) continue;
    const open = tones[tones.length - 1];
    if (open && at - open.to < RATE / 5) open.to = at;
    else tones.push({ from: at, to: at });
  }
  const segments = tones
    .filter(({ from, to }) => to - from > RATE / 10)
    .map(({ from, to }) => {
      const middle = (from + to) >> 1;
      const tenth = samples.subarray(middle - RATE / 20, middle + RATE / 20);
      const pitch = 5 * tenth.filter((sample, at) => at > 0 && sample < 0 !== tenth[at - 1] < 0).length;
      const word = Math.round((pitch - pitchOf(0)) / (pitchOf(1) - pitchOf(0)));
      return { start: from / RATE, end: to / RATE, text: ` Word ${word} here.` };
    });
  return {
    text: segments.map(({ text }) => text).join(""),
    language: "en",
    segments,
    duration: samples.length / RATE,
  };
}

export const wordsIn = ({ text }) => (text.match(/\d+/g) ?? []).map(Number);
