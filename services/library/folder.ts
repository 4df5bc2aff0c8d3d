import type QuickLRU from "quick-lru";
import type { z } from "zod";
import type { Device } from "@/services/device/device";
import { failAs } from "@/utils/failure";
import type { ItemRef } from "@/utils/records/items";
import { savedTextSchema, type SavedText } from "@/utils/records/shared";

export const LIBRARY_FOLDER = "library";

export const folderOf = ({ kind, id }: ItemRef) => `${LIBRARY_FOLDER}/${kind}/${id}`;
export const pathOf = (ref: ItemRef, name: string) => `${folderOf(ref)}/${name}`;

/** The file that holds the whole item, so that its folder is enough to bring it back. */
export const itemFileName = (revision: number) => `item-${revision}.json`;
export const UNFINISHED_FILE = "item.part";
export const revisionOfFile = (name: string) => Number(/^item-(\d+)\.json$/.exec(name)?.[1] ?? 0);

/** An item's files. Each is written once, under a new name, so a kill never leaves a named file half written. */
export class Folder {
  /** The names written through this object, so that a save can remove those that its item does not keep. */
  readonly added: string[] = [];

  constructor(
    private readonly device: Pick<Device, "files" | "system">,
    private readonly recent: QuickLRU<string, unknown>,
    private readonly ref: ItemRef,
  ) {}

  /** A file's value if it was lately read or written, so that a screen shows a save without a blank moment. */
  peek<Value>(name: string, _schema: z.ZodType<Value>): Value | undefined {
    return this.recent.get(pathOf(this.ref, name)) as Value | undefined;
  }

  /** The value is shared with other readers, so copy it to change it. */
  async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value> {
    const path = pathOf(this.ref, name);
    const value =
      this.peek(name, schema) ??
      (await this.device.files
        .readText(path)
        .then((text) => schema.parse(JSON.parse(text)))
        .catch(failAs("damaged")));
    this.recent.set(path, value);
    return value;
  }

  /** Null for none, and for one that is damaged, so that it can be asked for again. */
  async text(name: string | null | undefined): Promise<SavedText | null> {
    return name ? this.read(name, savedTextSchema).catch(() => null) : null;
  }

  write(value: object): Promise<string> {
    return this.add("json", async (path) => {
      await this.device.files.write(path, JSON.stringify(value));
      this.recent.set(path, value);
    });
  }

  /** Moves a file in, keeping its extension. */
  take(from: string): Promise<string> {
    return this.add(/\.(\w+)$/.exec(from)?.[1] ?? "bin", (path) => this.device.files.move(from, path));
  }

  /** Has `make` put a file at a new path, and resolves with its name. */
  async add(extension: string, make: (path: string) => Promise<void>): Promise<string> {
    const name = `${this.device.system.newId()}.${extension}`;
    this.added.push(name);
    await make(pathOf(this.ref, name)).catch(failAs("save_failed"));
    return name;
  }
}
