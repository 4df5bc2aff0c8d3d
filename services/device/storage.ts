export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Paths under this folder are in the app's cache, which the system may empty. The rest are in its documents. */
export const CACHE = "cache";

/** A file as a multipart form takes it, without its bytes passing through JavaScript. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/** Paths are relative, because iOS moves an app's folders. Writing makes the folders that a path needs. */
export interface FileStore {
  readText(path: string): Promise<string>;
  /** Gives fewer bytes than asked for only at the file's end. */
  read(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Of a file, or of everything in a folder. Null if it does not exist. */
  size(path: string): Promise<number | null>;
  /** The names in a folder, and none if it does not exist. "" is the documents folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** One step, if nothing is at `to` yet. */
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Moves in a file that a camera, picker, recorder or printer made for the app. */
  bringIn(uri: string, to: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** For an image view, a player or the share sheet. */
  uri(path: string): Promise<string>;
  formFile(path: string, type: string): Promise<FormFile>;
}
