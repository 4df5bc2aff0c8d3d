import type { Series } from "./series";

/** Ample for these pitches, and few enough samples to make at once without a JIT. */
const SAMPLE_RATE = 11025;
const HEADER_BYTES = 44;
/** Two octaves that a phone's small speaker can sound. */
const LOWEST_HZ = 330;
const OCTAVES = 2;
const PEAK = 0.5 * 0x7fff;
const SECONDS = { note: 0.4, least: 1.5, most: 10 };
/** The share of a note in which the tone slides to its pitch. */
const SLIDE = 0.3;
/** A sudden change of loudness would click. */
const FADE_PER_SAMPLE = 1 / (0.01 * SAMPLE_RATE);

/** The header of a 16-bit mono WAV. */
function writeHeader(file: Uint8Array): void {
  const view = new DataView(file.buffer);
  const tags = { 0: "RIFF", 8: "WAVEfmt ", 36: "data" };
  for (const [at, tag] of Object.entries(tags)) file.set(new TextEncoder().encode(tag), Number(at));
  view.setUint32(4, file.length - 8, true);
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  view.setUint32(40, file.length - HEADER_BYTES, true);
}

/** A WAV with a note for each value and a rest for each blank. Each note softens, so that equal ones can be counted. */
export function toneOf({ values, scale: { low, high } }: Pick<Series, "values" | "scale">): Uint8Array {
  const seconds = Math.min(Math.max(values.length * SECONDS.note, SECONDS.least), SECONDS.most);
  const noteLength = Math.ceil((seconds * SAMPLE_RATE) / values.length);
  const length = values.length * noteLength;
  const file = new Uint8Array(HEADER_BYTES + length * 2);
  const samples = new Int16Array(file.buffer, HEADER_BYTES);
  writeHeader(file);

  const steps = values.map((value) => {
    if (value === null) return null;
    const height = high > low ? (value - low) / (high - low) : 0.5;
    return (2 * Math.PI * LOWEST_HZ * 2 ** (OCTAVES * height)) / SAMPLE_RATE;
  });
  let [phase, step, gain] = [0, 0, 0];
  for (let at = 0; at < length; at += 1) {
    const note = Math.floor(at / noteLength);
    const through = at / noteLength - note;
    const to = steps[note];
    if (to) step = to + ((steps[note - 1] ?? to) - to) * Math.max(0, 1 - through / SLIDE);
    const wanted = to ? Math.min(1 - through / 2, (length - 1 - at) * FADE_PER_SAMPLE) : 0;
    gain = Math.min(Math.max(wanted, gain - FADE_PER_SAMPLE), gain + FADE_PER_SAMPLE);
    phase += step;
    samples[at] = Math.sin(phase) * gain * PEAK;
  }
  return file;
}
