import { copyFile, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { backUp } from "@/services/backup/backUp";
import { BACKUP_VERSION } from "@/services/backup/layout";
import { Transfer } from "@/services/backup/transfer";
import { folderOf, pathOf } from "@/services/library/folder";
import { FORMAT } from "@/utils/records/format";
import { libraryAt, writeFiles } from "./bench/library/nodeStorage";
import { inScratchFolder } from "./bench/library/withoutJit";
import { digestOf } from "./sample/digest";
import { sampleLibrary } from "./sample/library";
import { addRarities } from "./sample/rarities";
import { storedSettings } from "./sample/settings";

const FOLDER = join(__dirname, `../test/fixtures/format-${FORMAT}-backup-${BACKUP_VERSION}`);

/** Writes what later releases must open. Once a format is released, its fixtures are never written again. */
void inScratchFolder(async (root) => {
  const sizes = { captures: 1, lectures: 2, chats: 1, lectureMinutes: 1, chatMessages: 2, seed: 1 };
  await writeFiles(root, sampleLibrary(sizes).files);
  const keeper = await libraryAt(root);
  const { keyValue, files, system } = keeper.device;
  await addRarities(keeper);
  await keyValue.setItem("settings", storedSettings({ installId: system.newId(), readingSpeed: "faster" }));

  const keys = Object.fromEntries(await keyValue.multiGet(await keyValue.getAllKeys()));
  const base64: Record<string, string> = {};
  for (const entry of keeper.library.catalog.all()) {
    for (const path of (await files.list(folderOf(entry))).map((name) => pathOf(entry, name))) {
      base64[path] = Buffer.from(await files.read(path)).toString("base64");
    }
  }
  const backup = await backUp(keeper, { audio: true }, new Transfer());
  await mkdir(FOLDER, { recursive: true });
  await writeFile(join(FOLDER, "stored.json"), JSON.stringify({ keys, files: base64 }, null, 1));
  await writeFile(join(FOLDER, "expected.json"), JSON.stringify(await digestOf(keeper)));
  await copyFile(join(root, backup.path), join(FOLDER, "backup.zip"));
});
