import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";
import { CACHE, type FileStore } from "@/services/device/storage";

/** The library leaves signs such as [ and | in a uri as they are, and Android then refuses it. */
function uriOf(path: string): string {
  const names = path.split("/").filter(Boolean).map(encodeURIComponent);
  return names[0] === CACHE
    ? Paths.cache.uri + names.slice(1).join("/")
    : Paths.document.uri + names.join("/");
}

const fileAt = (path: string) => new File(uriOf(path));
const folderAt = (path: string) => new Directory(uriOf(path));
const existingAt = (path: string) => [fileAt(path), folderAt(path)].find((entry) => entry.exists);

function targetAt(path: string): File {
  folderAt(path.slice(0, path.lastIndexOf("/") + 1)).create({ intermediates: true, idempotent: true });
  return fileAt(path);
}

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** On a full disk a handle throws, whereas `File.write` can stop short on Android and crash on iOS. */
function writeBytes(path: string, bytes: Uint8Array, mode: FileMode): void {
  const file = targetAt(path);
  if (!file.exists) file.create();
  withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

export const files: FileStore = {
  readText: async (path) => fileAt(path).text(),
  async read(path, range) {
    if (!range) return fileAt(path).bytes();
    return withHandle(fileAt(path), FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(Math.max(0, Math.min(range.length, (handle.size ?? 0) - range.offset)));
    });
  },
  write: async (path, content) =>
    typeof content === "string"
      ? targetAt(path).write(content)
      : writeBytes(path, content, FileMode.Truncate),
  append: async (path, bytes) => writeBytes(path, bytes, FileMode.Append),
  size: async (path) => existingAt(path)?.size ?? null,
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => existingAt(path)?.delete(),
  move: async (from, to) => fileAt(from).move(targetAt(to), { overwrite: true }),
  copy: async (from, to) => fileAt(from).copy(targetAt(to), { overwrite: true }),
  bringIn: async (uri, to) => new File(uri).move(targetAt(to), { overwrite: true }),
  freeBytes: async () => Paths.availableDiskSpace,
  uri: async (path) => fileAt(path).uri,
  formFile: async (path, type) => ({ uri: fileAt(path).uri, name: fileAt(path).name, type }),
};
