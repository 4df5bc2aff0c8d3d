import { imageOf, type Pixels } from "./picture";

/**
 * The coarse scale finds print, even badly out of focus, at little cost. The fine one finds thin pencil. No noise
 * passes `sureMark` at its scale, so a full page cannot be taken for a noisy one.
 */
const SCALES = [
  { side: 200, sureMark: 6 },
  { side: 800, sureMark: 24 },
];
/** How far away a pixel's surroundings are sampled: just beyond a stroke's width. */
const REACH = 3;
/** How far a mark stands out, in levels out of 255. */
const MARK = { least: 4, timesNoise: 6 };
/** Fewer marked samples than a single small digit leaves. */
const SPECKS = 18;

/** How many samples stand out from their surroundings by each level. Light that changes smoothly cancels out. */
function contrastHistogram({ data, width, height }: Pixels): Uint32Array {
  const counts = new Uint32Array(256);
  const row = width * 3;
  const across = REACH * 3;
  const down = REACH * row;
  for (let y = REACH; y < height - REACH; y += 1) {
    for (let at = y * row + across; at < (y + 1) * row - across; at += 1) {
      const twice = 2 * (data[at] ?? 0);
      const inRow = Math.abs(twice - (data[at - across] ?? 0) - (data[at + across] ?? 0));
      const inColumn = Math.abs(twice - (data[at - down] ?? 0) - (data[at + down] ?? 0));
      const level = Math.max(inRow, inColumn) >> 1;
      counts[level] = (counts[level] ?? 0) + 1;
    }
  }
  return counts;
}

function hasMarks(pixels: Pixels, sureMark: number): boolean {
  const counts = contrastHistogram(pixels);
  const above = (level: number) => counts.subarray(level + 1).reduce((sum, count) => sum + count, 0);
  const half = above(-1) / 2;
  const noise = counts.findIndex((_, level) => above(level) <= half);
  return above(Math.min(sureMark, Math.max(MARK.least, noise * MARK.timesNoise))) > SPECKS;
}

/** Whether there is nothing but paper, light and noise. In doubt it says no, which only costs a request. */
export async function isBlank(pixels: Pixels): Promise<boolean> {
  for (const { side, sureMark } of SCALES) {
    const { data, info } = await imageOf(pixels)
      .resize(side, side, { fit: "inside", kernel: "linear" })
      .raw()
      .toBuffer({ resolveWithObject: true });
    if (hasMarks({ data, width: info.width, height: info.height }, sureMark)) return false;
  }
  return true;
}
