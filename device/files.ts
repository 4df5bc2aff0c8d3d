import { Directory, File, FileMode, Paths } from "expo-file-system";
import { CACHE, type FileStore } from "@/services/device/storage";

function partsOf(path: string): [Directory, ...string[]] {
  const names = path.split("/").filter(Boolean);
  return names[0] === CACHE ? [Paths.cache, ...names.slice(1)] : [Paths.document, ...names];
}

const fileAt = (path: string) => new File(...partsOf(path));
const folderAt = (path: string) => new Directory(...partsOf(path));
const existingAt = (path: string) => [fileAt(path), folderAt(path)].find((entry) => entry.exists);

function targetAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStore = {
  readText: async (path) => fileAt(path).text(),
  async read(path, range) {
    if (!range) return fileAt(path).bytes();
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(Math.max(0, Math.min(range.length, (handle.size ?? 0) - range.offset)));
    } finally {
      handle.close();
    }
  },
  write: async (path, content) => targetAt(path).write(content),
  append: async (path, bytes) => targetAt(path).write(bytes, { append: true }),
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
