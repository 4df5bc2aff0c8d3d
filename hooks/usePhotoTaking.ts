import { useState } from "react";
import { useServices } from "@/context/services";
import type { Shutter } from "@/services/device/camera";
import { preparePhoto, type Photo } from "@/services/vision/photos";
import { AppError, failAs } from "@/utils/failure";
import { useAction } from "./useAction";
import { useCameraAccess } from "./useCameraAccess";
import { useSheet } from "./useSheet";

export type PhotoTaking = ReturnType<typeof usePhotoTaking>;

/** Takes photos from the camera or the gallery, asks about any that look dark or blurred, and hands them to `keep`. */
export function usePhotoTaking({
  multiple,
  keep,
}: {
  multiple: boolean;
  keep(photos: Photo[]): Promise<unknown>;
}) {
  const { device, narrator, notices, t } = useServices();
  const camera = useCameraAccess();
  const [shutter] = useState<{ current: Shutter | null }>({ current: null });
  const [torch, setTorch] = useState(false);
  const [doubted, setDoubted] = useState<Photo[]>([]);
  const doubt = useSheet();
  const { busy, run } = useAction();

  const take = async (uris: string[]) => {
    // Photos that the student chose to retake are in the cache still.
    await Promise.all(doubted.map(({ path }) => device.files.remove(path)));
    const photos: Photo[] = [];
    for (const uri of uris) {
      const photo = await notices.attempt(preparePhoto(device, uri));
      if (photo) photos.push(photo);
    }
    if (photos.some(({ fault }) => fault)) {
      setDoubted(photos);
      doubt.open();
    } else if (photos.length > 0) {
      await keep(photos);
    }
  };

  return {
    ...camera,
    ...{ shutter, torch, setTorch, busy, doubt, doubted },
    capture: () =>
      run(async () => {
        if (!shutter.current) throw new AppError("camera_failed");
        const uri = await shutter.current.shoot().catch(failAs("camera_failed"));
        device.system.vibrate();
        narrator.say(t("vision.taken"));
        await take([uri]);
      }),
    pick: () => run(async () => take(await device.pictures.pick({ multiple }))),
    keepDoubted: () => doubt.close(() => run(() => keep(doubted))),
  };
}
