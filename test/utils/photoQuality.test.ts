import sharp from "sharp";
import { fullPage, photoOf, words } from "@/test/server/vision/pictures";
import { photoFault, THUMBNAIL_SIDE } from "@/utils/photoQuality";

const page = photoOf(fullPage());
const spoiled = async (spoil) => spoil(sharp(await page)).toBuffer();
const slide = (size) =>
  photoOf(words("Questions?", { size, colour: "white" }), { paper: "#14182a", grain: 2 });
const sideways = {
  width: 21,
  height: 3,
  kernel: Array.from({ length: 63 }, (_, at) => Number(at >= 21 && at < 42)),
};

test.each([
  ["a clear page", null, () => page],
  ["one short line", null, () => photoOf(words("Due Friday"))],
  ["an empty sheet", null, () => photoOf("")],
  ["a dark slide with small letters", null, () => slide(32)],
  ["a dark slide with huge letters", null, () => slide(180)],
  ["an unlit page", "dark", () => spoiled((photo) => photo.linear(0.3, 0))],
  ["a page out of focus", "blurred", () => spoiled((photo) => photo.blur(4))],
  ["a shaken page", "blurred", () => spoiled((photo) => photo.convolve(sideways))],
])("%s gives %s, whichever scaler made the thumbnail", async (_, fault, make) => {
  const photo = await make();
  for (const kernel of ["linear", "lanczos3"] as const) {
    const thumbnail = sharp(photo).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside", kernel });
    expect(photoFault(new Uint8Array(await thumbnail.jpeg({ quality: 80 }).toBuffer()))).toBe(fault);
  }
});
