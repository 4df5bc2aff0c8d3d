// A phone's web view prints a PDF with no tags, but it keeps colours. So each run of text is printed in a near-black
// of its own, its ink, by which it is found again in the PDF. Inks count from 1.

/** Levels a channel. The palest ink, #3f3f3f, has a contrast of 10:1 on white. */
const LEVELS = 64;

/** Black, and every colour that is too pale to be an ink. */
export const NO_INK = 0;

/** Past the last ink it gives black, so such a run is printed but not found. */
export function colorOf(ink: number): string {
  const channels = [LEVELS ** 2, LEVELS, 1].map((unit) =>
    ink < LEVELS ** 3 ? Math.floor(ink / unit) % LEVELS : 0,
  );
  return `rgb(${channels.join(",")})`;
}

/** From a PDF colour: one grey or red, green and blue, each from 0 to 1. */
export function inkOf(components: readonly number[]): number {
  const rgb = components.length === 1 ? [...components, ...components, ...components] : components;
  const channels = rgb.map((value) => Math.round(value * 255));
  if (channels.length !== 3 || !channels.every((level) => level >= 0 && level < LEVELS)) return NO_INK;
  return channels.reduce((ink, level) => ink * LEVELS + level, 0);
}
