import { LIMITS } from "@/contract/limits";
import type { Device } from "@/services/device/device";
import { CACHE } from "@/services/device/storage";
import { AppError, failAs } from "@/utils/failure";
import { HEADER_BYTES, mayBeTransparent } from "@/utils/transparency";

const JPEG_QUALITY = 0.8;

/** A picture that is ready to send, in the cache. */
export interface Photo {
  path: string;
  fault: "dark" | "blurred" | null;
}

/**
 * Turns what the camera or the gallery gave into an upright picture of at most 1600 px, with no location data.
 * One that may be transparent stays a PNG for the relay to flatten, because here its ground would turn black.
 */
export async function preparePhoto({ files, pictures, system }: Device, uri: string): Promise<Photo> {
  const scratch = `${CACHE}/${system.newId()}`;
  const original = `${scratch}/original`;
  try {
    await files.bringIn(uri, original).catch(failAs("save_failed"));
    const transparent = mayBeTransparent(await files.read(original, { offset: 0, length: HEADER_BYTES }));
    const picture = await pictures
      .open(await files.uri(original))
      .catch(failAs({ error: "unsupported_media", reason: "not_picture" }));
    const save = async (path: string, side: number) => {
      const format = path.endsWith(".png") ? "png" : "jpeg";
      await picture
        .save({ side, format, quality: JPEG_QUALITY })
        .then((saved) => files.bringIn(saved, path))
        .catch(failAs("save_failed"));
      if (((await files.size(path)) ?? 0) <= LIMITS.imageBytes) return path;
      return files.remove(path).then(() => null);
    };
    try {
      const png = transparent && (await save(`${scratch}.png`, LIMITS.imageSide));
      if (png) return { path: png, fault: null };
      const path = await save(`${scratch}.jpg`, LIMITS.imageSide);
      if (!path) throw new AppError("picture_too_large");
      const { photoFault, THUMBNAIL_SIDE } = await import("@/utils/photoQuality");
      // The check only advises, so a photo that cannot be checked goes through.
      const fault = await save(`${scratch}/thumbnail.jpg`, THUMBNAIL_SIDE)
        .then(async (thumbnail) => (thumbnail ? photoFault(await files.read(thumbnail)) : null))
        .catch(() => null);
      return { path, fault };
    } finally {
      picture.release();
    }
  } finally {
    await files.remove(scratch);
  }
}
