import { BACKUP_FOLDER } from "@/services/cache";
import type { FileStore } from "@/services/device/storage";
import { pathOf } from "@/services/library/folder";
import { failureOf } from "@/utils/failure";
import { FORMAT, serialize } from "@/utils/records/format";
import { filesOf, type Item } from "@/utils/records/items";
import { totalSize } from "@/utils/sizes";
import { tidy } from "@/utils/tidy";
import { withoutAudio } from "./copies";
import { BACKUP_VERSION, backupNameOn, ITEM_FILE, MANIFEST_FILE, MEMO_FILE, type Manifest } from "./layout";
import { CHUNK_BYTES, requireSpace, requireWhole, type Keeper, type Transfer } from "./transfer";
import { ZipWriter } from "./zipWriter";

/** A zip gets its name once it is whole, so that the next launch can tell one that was killed, and remove it. */
const UNFINISHED = `${BACKUP_FOLDER}/unfinished.zip`;

/** What a backup does not hold. */
interface LeftOut {
  /** Items that could not be read, or that lack a file. What is left of the latter is backed up. */
  damaged: number;
  recordingNow: boolean;
}

interface Backup extends LeftOut {
  path: string;
  bytes: number;
}

/** Writes the library as one zip in the cache. */
export async function backUp(
  keeper: Keeper,
  options: { audio: boolean },
  transfer: Transfer,
): Promise<Backup> {
  const { files } = keeper.device;
  const path = `${BACKUP_FOLDER}/${backupNameOn(new Date())}${options.audio ? "" : "-no-audio"}.zip`;
  try {
    await files.remove(BACKUP_FOLDER);
    let total = 0;
    await eachItem(keeper, options, transfer, async (item, parts) => {
      total += serialize(item).length + totalSize(parts);
    });
    await requireSpace(files, total);
    transfer.expect(total);

    const zip = new ZipWriter(files, UNFINISHED);
    const manifest: Manifest = { version: BACKUP_VERSION, format: FORMAT, files: {} };
    const addValue = async (name: string, value: object) => {
      const text = serialize(value);
      manifest.files[name] = await zip.addText(name, text);
      await transfer.advance(text.length);
    };
    const leftOut = await eachItem(keeper, options, transfer, async (item, parts) => {
      await addValue(pathOf(item, ITEM_FILE), item);
      const memo = await keeper.library.memos.get(item.id);
      if (Object.keys(memo).length > 0) await addValue(pathOf(item, MEMO_FILE), memo);
      for (const part of parts) {
        manifest.files[part.path] = await zip.add(part.path, part.size, async (offset) => {
          const piece = await files.read(part.path, { offset, length: CHUNK_BYTES });
          await transfer.advance(piece.length);
          return piece;
        });
      }
    });
    await zip.addText(MANIFEST_FILE, JSON.stringify(manifest));
    const bytes = await zip.end();
    await requireWhole(files, UNFINISHED, bytes);
    await files.move(UNFINISHED, path);
    return { ...leftOut, path, bytes };
  } catch (error) {
    await tidy(files.remove(BACKUP_FOLDER));
    throw error;
  }
}

interface Part {
  path: string;
  size: number;
}

/** Visits each item with no save in between, so that its files stay as it names them. */
async function eachItem(
  { device, library }: Keeper,
  { audio }: { audio: boolean },
  transfer: Transfer,
  visit: (item: Item, parts: Part[]) => Promise<void>,
): Promise<LeftOut> {
  const leftOut = { damaged: 0, recordingNow: false };
  const look = async (stored: Item) => {
    if (stored.kind === "recording" && stored.status === "recording") {
      leftOut.recordingNow = true;
      return;
    }
    const item = audio ? stored : withoutAudio(stored);
    const paths = new Set(filesOf(item).map((name) => pathOf(item, name)));
    const parts = await existing(device.files, paths);
    if (parts.length < paths.size) leftOut.damaged += 1;
    await visit(item, parts);
  };
  for (const entry of library.catalog.all()) {
    await library.view(entry, look).catch((cause: unknown) => {
      const { error } = failureOf(cause);
      if (error === "damaged") leftOut.damaged += 1;
      else if (error !== "gone") throw cause;
    });
    await transfer.advance();
  }
  return leftOut;
}

async function existing(files: FileStore, paths: Iterable<string>): Promise<Part[]> {
  const parts: Part[] = [];
  for (const path of paths) {
    const size = await files.size(path);
    if (size !== null) parts.push({ path, size });
  }
  return parts;
}
