import { createStore, get, promisifyRequest, set } from "idb-keyval";
import { CACHE, type FileStore } from "@/services/device/storage";

/** Files in IndexedDB, keyed by path, so that they survive a reload. */
export function createBrowserFiles(): FileStore {
  const database = createStore("desk-robin", "files");
  const under = (folder: string) =>
    IDBKeyRange.bound(folder && `${folder}/`, `${folder && `${folder}/`}\uffff`);
  const put = (path: string, content: string | Blob) => set(path, content, database);
  const stored = async (path: string) => {
    const content = await get<string | Blob>(path, database);
    if (content === undefined) throw new Error(`No file at ${path}`);
    return content;
  };
  const blobAt = async (path: string, type?: string) => new Blob([await stored(path)], { type });
  /** A phone starts an upload without reading the file, so the one that has just moved in is kept at hand. */
  let moved: { path: string; content: Blob } | undefined;

  return {
    readText: (path) =>
      stored(path).then((content) => (typeof content === "string" ? content : content.text())),
    async read(path, range) {
      const blob = await blobAt(path);
      return new Uint8Array(
        await (range ? blob.slice(range.offset, range.offset + range.length) : blob).arrayBuffer(),
      );
    },
    write: (path, content) => put(path, typeof content === "string" ? content : new Blob([content.slice()])),
    append: async (path, bytes) => put(path, new Blob([(await get(path, database)) ?? "", bytes.slice()])),
    async size(path) {
      const [file, folder] = await database("readonly", (store) =>
        Promise.all([path, under(path)].map((query) => promisifyRequest<BlobPart[]>(store.getAll(query)))),
      );
      const contents = [...(file ?? []), ...(folder ?? [])];
      return contents.length > 0 ? new Blob(contents).size : null;
    },
    async list(folder) {
      const paths = await database("readonly", (store) => promisifyRequest(store.getAllKeys(under(folder))));
      const depth = folder ? folder.split("/").length : 0;
      const names = new Set(paths.flatMap((path) => String(path).split("/")[depth] ?? []));
      return [...names].filter((name) => folder || name !== CACHE);
    },
    remove: (path) =>
      database("readwrite", (store) => {
        store.delete(path);
        store.delete(under(path));
        return promisifyRequest(store.transaction);
      }),
    async move(from, to) {
      const content = await stored(from);
      if (content instanceof Blob) moved = { path: to, content };
      await database("readwrite", (store) => {
        store.delete(from);
        store.put(content, to);
        return promisifyRequest(store.transaction);
      });
    },
    copy: async (from, to) => put(to, await stored(from)),
    bringIn: async (uri, to) => put(to, await (await fetch(uri)).blob()),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    uri: async (path) => URL.createObjectURL(await blobAt(path)),
    formFile: async (path, type) =>
      moved?.path === path ? new Blob([moved.content], { type }) : blobAt(path, type),
  };
}
