import { decode } from "jpeg-js";

/** The longest side of the thumbnail. The thresholds below hold at this size only. */
export const THUMBNAIL_SIDE = 400;

/** Brightness is in levels out of 255. */
const DARK_MEAN = 70;
/** Even one word on a dark slide has this many bright pixels. An unlit page has none. */
const LIGHT_INK = { level: 120, pixels: 10 };
/** Set so that crisp pages pass whether the platform's scaler is a sharp one or a smooth one. */
const SOFT = { sharpness: 1.75, withSteepness: 2.33 };
/** With fewer steps in brightness than this, as on an empty sheet, there are no edges to judge. */
const EDGES = { step: 4, share: 0.002 };

interface Grey {
  levels: Uint8Array;
  width: number;
  height: number;
}

function greyOf(jpeg: Uint8Array): Grey {
  const { data, width, height } = decode(jpeg, { useTArray: true, formatAsRGBA: false });
  const levels = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < levels.length; pixel += 1, at += 3) {
    levels[pixel] = (77 * (data[at] ?? 0) + 150 * (data[at + 1] ?? 0) + 29 * (data[at + 2] ?? 0) + 128) >> 8;
  }
  return { levels, width, height };
}

function isDark({ levels }: Grey): boolean {
  let sum = 0;
  let lit = 0;
  for (let at = 0; at < levels.length; at += 1) {
    const level = levels[at] ?? 0;
    sum += level;
    if (level >= LIGHT_INK.level) lit += 1;
  }
  return sum < DARK_MEAN * levels.length && lit < LIGHT_INK.pixels;
}

/**
 * Sharpness is the energy of the second difference over that of the first. Being a ratio, it depends on how wide
 * the edges are, and not on the contrast or on how much is written. Large letters score low on it even when
 * crisp, so the steepest step, as a share of the whole range of brightness, counts too.
 */
function isSoft({ levels, width, height }: Grey, along: "rows" | "columns"): boolean {
  const [lines, lineStride, length, stride] =
    along === "rows" ? [height, width, width, 1] : [width, 1, height, width];
  let slopes = 0;
  let bends = 0;
  let edges = 0;
  let steepest = 0;
  let darkest = 255;
  let lightest = 0;
  for (let line = 0; line < lines; line += 1) {
    let at = line * lineStride + stride;
    let level = levels[at] ?? 0;
    let slope = level - (levels[at - stride] ?? 0);
    for (let left = length - 2; left > 0; left -= 1) {
      at += stride;
      const next = (levels[at] ?? 0) - level;
      slopes += next * next;
      bends += (next - slope) * (next - slope);
      const step = next < 0 ? -next : next;
      if (step >= EDGES.step) edges += 1;
      if (step > steepest) steepest = step;
      level += next;
      if (level < darkest) darkest = level;
      if (level > lightest) lightest = level;
      slope = next;
    }
  }
  if (edges < EDGES.share * levels.length) return false;
  const sharpness = bends / slopes;
  const steepness = steepest / (lightest - darkest);
  return sharpness < SOFT.sharpness && sharpness + 2 * steepness < SOFT.withSteepness;
}

/** What is probably wrong with a photo. It can err, so it is for a warning and never for a refusal. */
export function photoFault(thumbnailJpeg: Uint8Array): "dark" | "blurred" | null {
  const grey = greyOf(thumbnailJpeg);
  if (isDark(grey)) return "dark";
  // A shaken phone smears in one direction only.
  return isSoft(grey, "rows") || isSoft(grey, "columns") ? "blurred" : null;
}
