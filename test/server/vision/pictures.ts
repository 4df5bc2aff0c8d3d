import sharp from "sharp";

const [WIDTH, HEIGHT] = [1200, 1600];

export const words = (text, { size = 24, colour = "#222", y = 700 } = {}) =>
  `<text x="100" y="${y}" font-family="sans-serif" font-size="${size}" fill="${colour}">${text}</text>`;

export const fullPage = (colour = "#222") =>
  Array.from({ length: 38 }, (_, line) =>
    words(`${line ** 3} Plants turn light, water and carbon dioxide into sugar and oxygen.`, {
      colour,
      y: 120 + line * 37,
    }),
  ).join("");

/** On a transparent ground. */
export const drawing = (content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`,
    ),
  );

/** As a camera sees it: grainy, and darker towards one side and the corners. */
export async function photoOf(content, { grain = 5, paper = "#e6e2d8" } = {}) {
  const pixels = Uint8ClampedArray.from(
    await drawing(content).flatten({ background: paper }).raw().toBuffer(),
  );
  const { imul } = Math;
  let state = 1;
  const random = () => (state = (imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 31 - 1;
  for (let y = 0, at = 0; y < HEIGHT; y += 1) {
    for (let x = 0; x < WIDTH; x += 1) {
      const light = 1 - x / 4800 - ((x - 600) ** 2 + (y - 700) ** 2) / 4e6;
      const noise = grain * (random() + random() + random());
      for (const end = at + 3; at < end; at += 1) pixels[at] = pixels[at] * light + noise;
    }
  }
  return sharp(Buffer.from(pixels), { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg({ quality: 80 })
    .toBuffer();
}
