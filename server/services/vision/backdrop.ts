/** Ink that is rarer than this, beside ink of the other shade, is taken for stray pixels. */
const STRAY_SHARE = 0.03;

/**
 * The colour to put behind a transparent picture so that none of its ink vanishes. Only pixels that will meet
 * the backdrop count: dark labels beside a large white box still need a light ground.
 */
export function backdropFor(rgba: Uint8Array): "white" | "black" | "grey" {
  let dark = 0;
  let light = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    const alpha = rgba[at + 3] ?? 0;
    const enclosed = alpha === 255 && rgba[at - 1] !== 0 && rgba[at + 7] !== 0;
    if (alpha === 0 || enclosed) continue;
    const luma = 0.3 * (rgba[at] ?? 0) + 0.59 * (rgba[at + 1] ?? 0) + 0.11 * (rgba[at + 2] ?? 0);
    if (luma < 96) dark += alpha;
    else if (luma > 192) light += alpha;
  }
  if (light <= dark * STRAY_SHARE) return "white";
  return dark <= light * STRAY_SHARE ? "black" : "grey";
}
