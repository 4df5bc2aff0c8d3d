import type { FileStore } from "@/services/device/storage";
import { pathOf } from "@/services/library/folder";
import { parseJson } from "@/utils/json";
import { deserialize, FORMAT } from "@/utils/records/format";
import { filesOf, itemSchema, type Item } from "@/utils/records/items";
import {
  BACKUP_VERSION,
  ITEM_FILE,
  MANIFEST_FILE,
  manifestSchema,
  MEMO_FILE,
  versionsSchema,
} from "./layout";
import { Refusal } from "./refusal";
import type { ZipEntry } from "./zipDirectory";
import { ZipReader } from "./zipReader";

/** The library keeps these names in an item's folder for the item itself. */
const RESERVED_NAME = /^item[-.]/;
/** Android can write a row of 2 MB, but not read it back. No real one comes near. */
const LONGEST_ROW = 500_000;

/** A backup file whose list of files agrees with its manifest. */
export class Archive {
  private constructor(
    readonly zip: ZipReader,
    /** By path in the library. Whatever a laptop added to the folder is not among them. */
    readonly files: ReadonlyMap<string, ZipEntry>,
  ) {}

  static async open(files: FileStore, path: string): Promise<Archive> {
    const zip = await ZipReader.open(files, path);
    const [found, another] = [...zip.entries].filter(([name]) => `/${name}`.endsWith(`/${MANIFEST_FILE}`));
    if (!found) throw new Refusal("foreign");
    if (another) throw new Refusal("several");
    const topFolder = found[0].slice(0, -MANIFEST_FILE.length);

    const value = parseJson(await zip.text(found[1]));
    const { version = 0, format = 0 } = versionsSchema.safeParse(value).data ?? {};
    if (version > BACKUP_VERSION || format > FORMAT) throw new Refusal("newer");
    const manifest = manifestSchema.safeParse(value).data;
    if (!manifest) throw new Refusal("altered");

    const listed = new Map<string, ZipEntry>();
    for (const [name, crc] of Object.entries(manifest.files)) {
      const entry = zip.entries.get(topFolder + name);
      if (entry?.crc !== crc) throw new Refusal("altered");
      listed.set(name, entry);
    }
    return new Archive(zip, listed);
  }

  itemPaths(): string[] {
    return [...this.files.keys()].filter((path) => path.endsWith(`/${ITEM_FILE}`));
  }

  async item(path: string): Promise<Item> {
    const item = parseItem((await this.text(path)) ?? "");
    const sound =
      path === pathOf(item, ITEM_FILE) &&
      !filesOf(item).some((name) => RESERVED_NAME.test(name)) &&
      JSON.stringify({ ...item, body: null }).length <= LONGEST_ROW;
    if (!sound) throw new Refusal("altered");
    return item;
  }

  async memo(item: Item): Promise<string | undefined> {
    const text = await this.text(pathOf(item, MEMO_FILE));
    return text && text.length <= LONGEST_ROW ? text : undefined;
  }

  private async text(path: string): Promise<string | undefined> {
    const entry = this.files.get(path);
    return entry && this.zip.text(entry);
  }
}

function parseItem(text: string): Item {
  try {
    return deserialize(text, itemSchema);
  } catch {
    throw new Refusal("altered");
  }
}
