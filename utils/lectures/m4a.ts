import { SAMPLES_PER_FRAME, type AacFormat } from "./adts";

// The boxes of an MP4 file with one AAC track, as ISO/IEC 14496-12 and 14496-14 lay them out.

const FRAMES_PER_CHUNK = 64;
const BOX_HEADER_BYTES = 8;
/** 1.0 in the fixed-point forms of a rate and of a volume. */
const ONE = 0x10000;
const FULL_VOLUME = 0x1000000;
const IDENTITY = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const UNKNOWN_LANGUAGE = 0x55c40000;

/** Bytes, ASCII text, or 32-bit numbers. */
type Field = Uint8Array | string | readonly number[];

function bytesOf(field: Field): Uint8Array {
  if (field instanceof Uint8Array) return field;
  if (typeof field === "string") return new TextEncoder().encode(field);
  const view = new DataView(new ArrayBuffer(4 * field.length));
  field.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}

function joined(...fields: Field[]): Uint8Array {
  const parts = fields.map(bytesOf);
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

function box(type: string, ...fields: Field[]): Uint8Array {
  const whole = joined([0], type, ...fields);
  new DataView(whole.buffer).setUint32(0, whole.length);
  return whole;
}

function sampleEntry({ objectType, rateIndex, sampleRate, channels }: AacFormat, bitRate: number) {
  const descriptor = (tag: number, ...fields: Field[]) => {
    const content = joined(...fields);
    return joined(Uint8Array.of(tag, content.length), content);
  };
  const config = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  const mpeg4Audio = Uint8Array.of(0x40, 0x15, 0, 0x18, 0);
  const decoder = descriptor(
    4,
    mpeg4Audio,
    [bitRate, bitRate],
    descriptor(5, Uint8Array.of(config >> 8, config)),
  );
  const stream = descriptor(3, Uint8Array.of(0, 1, 0), decoder, descriptor(6, Uint8Array.of(2)));
  const rate = sampleRate < ONE ? sampleRate * ONE : 0;
  return box("mp4a", [0, 1, 0, 0, channels * ONE + 16, 0, rate], box("esds", [0], stream));
}

/** What goes before and after AAC frames of these sizes, laid end to end, to make them an m4a file. */
export function m4aAround(format: AacFormat, sizes: readonly number[]) {
  const { sampleRate } = format;
  const brand = box("ftyp", "M4A ", [0], "M4A mp42isom");
  const audioStart = brand.length + BOX_HEADER_BYTES;
  const chunkStarts: number[] = [];
  let audioBytes = 0;
  sizes.forEach((size, index) => {
    if (index % FRAMES_PER_CHUNK === 0) chunkStarts.push(audioStart + audioBytes);
    audioBytes += size;
  });
  const samples = sizes.length * SAMPLES_PER_FRAME;
  const durationSec = samples / sampleRate;
  const leftOver = sizes.length % FRAMES_PER_CHUNK;
  const chunkRuns = [
    ...(sizes.length >= FRAMES_PER_CHUNK ? [[1, FRAMES_PER_CHUNK, 1]] : []),
    ...(leftOver > 0 ? [[chunkStarts.length, leftOver, 1]] : []),
  ];

  const tables = box(
    "stbl",
    box("stsd", [0, 1], sampleEntry(format, Math.round((8 * audioBytes) / durationSec))),
    box("stts", [0, 1, sizes.length, SAMPLES_PER_FRAME]),
    box("stsc", [0, chunkRuns.length], ...chunkRuns),
    box("stsz", [0, 0, sizes.length], sizes),
    box("stco", [0, chunkStarts.length], chunkStarts),
  );
  const media = box(
    "mdia",
    box("mdhd", [0, 0, 0, sampleRate, samples, UNKNOWN_LANGUAGE]),
    box("hdlr", [0, 0], "soun", [0, 0, 0], "SoundHandler\0"),
    box("minf", box("smhd", [0, 0]), box("dinf", box("dref", [0, 1], box("url ", [1]))), tables),
  );
  const track = box("tkhd", [3, 0, 0, 1, 0, samples, 0, 0, 0, FULL_VOLUME], IDENTITY, [0, 0]);
  const movie = box(
    "mvhd",
    [0, 0, 0, sampleRate, samples, ONE, FULL_VOLUME, 0, 0],
    IDENTITY,
    [0, 0, 0, 0, 0, 0, 2],
  );
  const head = joined(brand, [BOX_HEADER_BYTES + audioBytes], "mdat");
  const tail = box("moov", movie, box("trak", track, media));
  return { head, tail, durationSec, fileBytes: head.length + audioBytes + tail.length };
}
