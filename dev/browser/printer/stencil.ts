const DOTS_PER_PIXEL = 3;

/** PDF operators that fill the unit square with whatever `draw` paints, in the current colour. */
export function stencil(
  width: number,
  height: number,
  draw: (pen: OffscreenCanvasRenderingContext2D) => void,
): string {
  // Whole bytes across, at a bit a dot.
  const across = Math.ceil((width * DOTS_PER_PIXEL) / 8) * 8;
  const down = Math.ceil(height * DOTS_PER_PIXEL);
  const pen = new OffscreenCanvas(across, down).getContext("2d", { willReadFrequently: true });
  if (!pen || across * down === 0) return "";
  pen.scale(across / width, down / height);
  draw(pen);
  const { data } = pen.getImageData(0, 0, across, down);
  let hex = "";
  for (let dot = 0; dot < across * down; dot += 4) {
    let digit = 0;
    for (let next = dot; next < dot + 4; next += 1)
      digit = digit * 2 + Number((data[next * 4 + 3] ?? 0) < 128);
    hex += digit.toString(16);
  }
  return `BI /W ${across} /H ${down} /IM true /F /AHx ID ${hex}> EI`;
}
