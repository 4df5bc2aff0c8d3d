import type { Device } from "@/services/device/device";

export type Storage = Pick<Device, "files" | "keyValue" | "system">;

/** Files go first: on a full disk, even removing a key needs the room that they leave. */
export async function discard(
  { files, keyValue }: Storage,
  { keys, paths }: { keys: string[]; paths: string[] },
): Promise<void> {
  for (const path of paths) await files.remove(path);
  if (keys.length > 0) await keyValue.multiRemove(keys);
}
