import sharp from "sharp";
import { mayBeTransparent } from "@/utils/transparency";

const picture = (channels) =>
  sharp({ create: { width: 8, height: 8, channels, background: { r: 9, g: 9, b: 9, alpha: 0.5 } } });

test.each([
  ["a PNG with alpha", true, () => picture(4).png()],
  ["a palette PNG with a see-through colour", true, () => picture(4).png({ palette: true })],
  ["a WebP with alpha", true, () => picture(4).webp()],
  ["a lossless WebP with alpha", true, () => picture(4).webp({ lossless: true })],
  ["an AVIF with alpha", true, () => picture(4).avif()],
  ["a plain PNG", false, () => picture(3).png()],
  ["a plain WebP", false, () => picture(3).webp()],
  ["a JPEG", false, () => picture(3).jpeg()],
])("%s may be transparent: %s", async (_name, expected, make) => {
  expect(mayBeTransparent(await make().toBuffer())).toBe(expected);
});
