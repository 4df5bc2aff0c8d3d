import { unzipSync } from "fflate";
import { sampleLibrary } from "@/dev/sample/library";
import { backUp } from "@/services/backup/backUp";
import { restore } from "@/services/backup/restore";
import { Transfer } from "@/services/backup/transfer";
import { FakeStorage } from "@/test/fakes/storage";
import { launch } from "./launch";

export function storageOf({ keys, files }) {
  const storage = new FakeStorage();
  storage.keys = new Map(keys);
  storage.files = new Map([...files].map(([path, content]) => [path, Buffer.from(content)]));
  return storage;
}

const SMALL = { captures: 2, lectures: 2, chats: 1, lectureMinutes: 2, seed: 1 };

export const sampleStorage = (sizes = {}) => storageOf(sampleLibrary({ ...SMALL, ...sizes }));
export const launchSample = (sizes = {}) => launch({ storage: sampleStorage(sizes) });

export const shelf = ({ library }, kind) => library.catalog.shelves[kind];

export const rename = ({ library }, ref, title) => library.update(ref, (item) => void (item.title = title));

/** Every key and file, less the settings and the cache. */
export const holdings = ({ storage: { keys, files } }) =>
  Object.fromEntries(
    [...keys, ...files]
      .filter(([name]) => !/^(settings$|usage$|cache\/)/.test(name))
      .map(([name, content]) => [name, content.toString("latin1")]),
  );

export async function backupOf(app, { audio = true, transfer = new Transfer() } = {}) {
  const backup = await backUp(app, { audio }, transfer);
  return { ...backup, zip: app.storage.files.get(backup.path) };
}

export function restoreInto(app, zip, transfer = new Transfer()) {
  app.storage.files.set("cache/picked.zip", Buffer.from(zip));
  return restore(app, "cache/picked.zip", transfer);
}

export const unzipped = (zip) => unzipSync(new Uint8Array(zip));
