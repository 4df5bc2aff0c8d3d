import sharp from "sharp";
import { LIMITS } from "@/contract/limits";
import { RelayError } from "@/server/services/relayError";
import { backdropFor } from "./backdrop";

/** Room for a phone's 50-megapixel photo that was sent without resizing. */
const MAX_PIXELS = 52_000_000;

/** JPEG, PNG, GIF, WebP, TIFF and AVIF. sharp would also take SVG, and parses it just to tell its size. */
const RASTER_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftypavif)/s;

/** Opaque sRGB, three bytes a pixel. */
export interface Pixels {
  data: Buffer;
  width: number;
  height: number;
}

export const imageOf = ({ data, width, height }: Pixels) =>
  sharp(data, { raw: { width, height, channels: 3 } });

function refuseAsDamaged(): never {
  throw new RelayError("unsupported_media", { reason: "damaged_file", message: "The picture is damaged." });
}

/** Any raster picture as it is meant to be seen: upright, opaque, and no larger than the model needs. */
export async function decodePicture(file: Buffer): Promise<Pixels> {
  if (!RASTER_SIGNATURE.test(file.toString("latin1", 0, 12))) {
    throw new RelayError("unsupported_media", {
      reason: "not_picture",
      message: "The file is not a JPEG, PNG, GIF, WebP, TIFF or AVIF picture.",
    });
  }
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  if (header.width * header.height > MAX_PIXELS) {
    throw new RelayError("too_large", { message: `The picture has more than ${MAX_PIXELS} pixels.` });
  }
  // Cameras write harmless flaws that the default, "warning", would refuse.
  const { data, info } = await sharp(file, { autoOrient: true, failOn: "error" })
    .resize(LIMITS.imageSide, LIMITS.imageSide, { fit: "inside", withoutEnlargement: true })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const { width, height, channels } = info;
  if (channels === 3) return { data, width, height };
  const opaque = sharp(data, { raw: { width, height, channels } }).flatten({ background: backdropFor(data) });
  return { data: await opaque.raw().toBuffer(), width, height };
}

/** Made from pixels alone, so that no metadata can reach the provider. */
export function encodeJpeg(pixels: Pixels, quality = 85): Promise<Buffer> {
  return imageOf(pixels).jpeg({ quality }).toBuffer();
}
