import type { TimeSpan } from "@/contract/results";
import { LEVELS_PER_SECOND } from "./levels";

/** Indexes into the levels. */
interface Range {
  from: number;
  to: number;
}

const count = (seconds: number) => Math.round(seconds * LEVELS_PER_SECOND);

/** A steady sound this loud could hide a voice. */
const LOUD_DB = -35;
const AUDIBLE_DB = -85;
/** Steady noise wavers by less than this, and even a voice that is weaker than the noise adds more. */
const RISE_DB = 3;
const NEARBY = count(3);
/** A word stands out three times within this span. A click or a tap does not. */
const WORD = count(1.5);
/** Models take shorter pauses in their stride, and every cut costs a call and some context. */
const LONG_SILENCE = count(20);
/** Kept round speech, for soft first and last syllables. */
const MARGIN = count(3);
const PAUSE = count(0.4);
/** As shares of a piece: how far a cut may move to find a pause, and how much one may run over to save a call. */
const LEEWAY = 0.05;
const OVERRUN = 0.2;

/** Speech is told by how it rises and falls, because no fixed level parts a distant voice from a noisy room. */
function standsOut(levels: Float32Array, at: number): boolean {
  const level = levels[at] ?? -Infinity;
  const fallsOff = (direction: 1 | -1) => {
    for (let step = 1; step <= NEARBY; step += 1) {
      if ((levels[at + step * direction] ?? level) <= level - RISE_DB) return true;
    }
    return false;
  };
  return level >= LOUD_DB || (level >= AUDIBLE_DB && fallsOff(-1) && fallsOff(1));
}

function findSound(levels: Float32Array): Range[] {
  const peaks = Array.from(levels.keys()).filter((at) => standsOut(levels, at));
  const ranges: Range[] = [];
  peaks.forEach((from, index) => {
    const to = peaks[index + 2] ?? Infinity;
    if (to - from > WORD) return;
    const open = ranges.at(-1);
    if (open && from - open.to < LONG_SILENCE) open.to = to;
    else ranges.push({ from, to });
  });
  return ranges.map(({ from, to }) => ({
    from: Math.max(0, from - MARGIN),
    to: Math.min(levels.length, to + MARGIN),
  }));
}

function quietestMoment(levels: Float32Array, { from, to }: Range): number {
  let best = { at: from, power: Infinity };
  for (let at = from; at <= to; at += 1) {
    const power = levels
      .subarray(at - PAUSE / 2, at + PAUSE / 2)
      .reduce((sum, level) => sum + 10 ** (level / 10), 0);
    if (power < best.power) best = { at, power };
  }
  return best.at;
}

/** Pieces of even length, since the longest one decides when the transcript is ready. */
function cutAtPauses(levels: Float32Array, { from, to }: Range, piece: number): Range[] {
  const pieces = Math.max(1, Math.ceil((to - from) / piece - OVERRUN));
  const leeway = Math.round(piece * LEEWAY);
  const cuts = Array.from({ length: pieces - 1 }, (_, index) => {
    const even = from + Math.round(((to - from) * (index + 1)) / pieces);
    return quietestMoment(levels, { from: even - leeway, to: even + leeway });
  });
  return [from, ...cuts].map((start, index) => ({ from: start, to: cuts[index] ?? to }));
}

/** The spans to transcribe, in order. Long silences are left out, because a model would invent words for them. */
export function planPieces(levels: Float32Array, pieceSeconds: number): TimeSpan[] {
  return findSound(levels)
    .flatMap((range) => cutAtPauses(levels, range, count(pieceSeconds)))
    .map(({ from, to }) => ({ start: from / LEVELS_PER_SECOND, end: to / LEVELS_PER_SECOND }));
}
