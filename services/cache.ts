import { backupNameOn } from "./backup/layout";
import type { Device } from "./device/device";
import { CACHE, type FileStore } from "./device/storage";

export const EXPORTS_FOLDER = `${CACHE}/exports`;

/** Holds the last backup, which another app may still be reading, or the files of a restore until they are checked. */
export const BACKUP_FOLDER = `${CACHE}/backup`;

/** For a file that is needed only until the app closes. */
export const scratchPath = ({ system }: Pick<Device, "system">, extension: string) =>
  `${CACHE}/${system.newId()}.${extension}`;

/**
 * What the app names with an id, and the folders in which Expo's modules leave the student's photos and files. The
 * rest of the cache is the system's, and some of it, such as the fonts, is in use.
 */
const SCRATCH =
  /^(?:[\da-f]{8}-[\da-f-]{27}(?:\.\w+)?|Camera|ImagePicker|ImageManipulator|DocumentPicker|Print)$/;

const DAY_MS = 86_400_000;

/** Removes what earlier launches left half done, and a backup that is too old for another app to be reading it. */
export async function clearLeftovers(files: FileStore): Promise<void> {
  const [cached, backups] = await Promise.all([files.list(CACHE), files.list(BACKUP_FOLDER)]);
  const recent = [0, DAY_MS].map((ago) => backupNameOn(new Date(Date.now() - ago)));
  const paths = cached.filter((name) => SCRATCH.test(name)).map((name) => `${CACHE}/${name}`);
  if (backups.some((name) => !recent.some((start) => name.startsWith(start)))) paths.push(BACKUP_FOLDER);
  await Promise.allSettled(paths.map((path) => files.remove(path)));
}
