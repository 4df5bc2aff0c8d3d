// ADTS is AAC as a run of frames, each behind a header that gives its length and the stream's format.

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const LONGEST_FRAME = 0x1fff;
// prettier-ignore
const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];

/** The bits of a header's first four bytes that are the same in every frame: sync word, profile, rate and channels. */
const SIGNATURE = 0xfffffdc0;

export const SAMPLES_PER_FRAME = 1024;

export interface AacFormat {
  objectType: number;
  rateIndex: number;
  sampleRate: number;
  channels: number;
}

export function formatOf(signature: number): AacFormat | null {
  const rateIndex = (signature >> 10) & 0xf;
  const sampleRate = SAMPLE_RATES[rateIndex];
  const channels = (signature >> 6) & 7;
  if (((signature >>> 16) & 0xfff6) !== 0xfff0 || !sampleRate || !channels) return null;
  return { objectType: ((signature >> 14) & 3) + 1, rateIndex, sampleRate, channels };
}

/** The length of the ID3 tag that a file starts with, from its first ten bytes. */
export function tagLength(head: Uint8Array): number {
  if (String.fromCharCode(...head.subarray(0, 3)) !== "ID3") return 0;
  return 10 + head.subarray(6, 10).reduce((length, byte) => length * 128 + byte, 0);
}

/** Walks a stream slice by slice. A frame counts only if another follows it, so one that was cut short is passed over. */
export class FrameFinder {
  /** That of the first frame, or 0. */
  signature = 0;
  /** Bytes that belonged to no frame, less the zeros with which a file system pads a file after losing power. */
  strayBytes = 0;

  /** Hands over where each frame's audio lies, and returns where the next slice must start. */
  walk(slice: Uint8Array, last: boolean, onFrame: (start: number, end: number) => void): number {
    const view = new DataView(slice.buffer, slice.byteOffset, slice.length);
    const lastHeader = slice.length - HEADER_BYTES;
    const stop = last ? lastHeader : lastHeader - LONGEST_FRAME;
    let at = 0;
    while (at <= stop) {
      const signature = view.getInt32(at) & SIGNATURE;
      const rest = view.getInt32(at + 3);
      const start = at + HEADER_BYTES + (signature & 0x10000 ? 0 : CHECKSUM_BYTES);
      const end = at + ((rest >> 13) & LONGEST_FRAME);
      const known = this.signature ? signature === this.signature : formatOf(signature) !== null;
      const whole = end > lastHeader ? end <= slice.length : (view.getInt32(end) & SIGNATURE) === signature;
      const oneBlock = (rest & 3) === 0;
      if (known && whole && oneBlock && end > start) {
        this.signature = signature;
        onFrame(start, end);
        at = end;
      } else {
        if (slice[at] !== 0) this.strayBytes += 1;
        at += 1;
      }
    }
    return at;
  }
}
