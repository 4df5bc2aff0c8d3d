// A phone's web view prints a PDF with no tags, but it keeps colours. So each run of text is printed in a near-black
// of its own, its ink, by which it is found again in the PDF. Inks count from 1.

/** The bits of a channel that an ink may use. The palest ink, #3f3f3f, has a contrast of 10:1 on white. */
const BITS = [0, 1, 2, 3, 4, 5];
const LEVELS = 2 ** BITS.length;

/** Black, and every colour that is too pale to be an ink. */
export const NO_INK = 0;

/** An ink's bits are dealt to blue, green and red in turn, so that the first thousands all look black. */
const placeOf = (channel: number, bit: number) => 3 * bit + 2 - channel;

/** Past the last ink the colours start again, so such a run is printed but not found. */
export function colorOf(ink: number): string {
  const level = (channel: number) =>
    BITS.reduce((sum, bit) => sum | (((ink >> placeOf(channel, bit)) & 1) << bit), 0);
  return `rgb(${[0, 1, 2].map(level).join(",")})`;
}

/** From a PDF colour: one grey or red, green and blue, each from 0 to 1. */
export function inkOf(components: readonly number[]): number {
  const rgb = components.length === 1 ? [...components, ...components, ...components] : components;
  const levels = rgb.map((value) => Math.round(value * 255));
  if (levels.length !== 3 || !levels.every((level) => level >= 0 && level < LEVELS)) return NO_INK;
  let ink = 0;
  for (const [channel, level] of levels.entries()) {
    for (const bit of BITS) ink |= ((level >> bit) & 1) << placeOf(channel, bit);
  }
  return ink;
}
