const MB = 1024 * 1024;

/**
 * AsyncStorage with Android's limits, and a file system, in memory.
 *
 * `connect()` gives one launch's view of them. `sabotage(n, how)` spoils that launch's nth write from now: "fail"
 * rejects it alone, "full" rejects it and every later write that needs space, and "kill" ends the launch there, so
 * that none of its calls ever returns. The spoiled write is left half done: half of a file is written, half of a
 * folder or of a list of keys is removed, and a move has only deleted what was in its way.
 */
export class FakeStorage {
  keys = new Map();
  files = new Map();
  /** Files outside the app, such as a picker's, by uri. */
  outside = new Map();
  freeBytes = 10_000 * MB;
  writes = 0;
  reads = [];
  trap = null;

  sabotage(nth, how) {
    return new Promise((sprung) => (this.trap = { at: this.writes + nth, how, sprung }));
  }

  /** The same phone at this moment, with no trap set. */
  clone() {
    return Object.assign(new FakeStorage(), { keys: new Map(this.keys), files: new Map(this.files) });
  }

  connect() {
    const launch = { dead: false };
    const never = () => new Promise(() => undefined);
    const reading =
      (read) =>
      async (...args) =>
        launch.dead ? never() : read(...args);
    const writing = (write, { tear = undefined, fits = () => false } = {}) =>
      reading((...args) => {
        const { at, how, sprung } = this.trap ?? {};
        this.writes += 1;
        if (how === "full" ? this.writes < at || fits() : this.writes !== at) return void write(...args);
        tear?.(...args);
        sprung();
        launch.dead = how === "kill";
        if (launch.dead) return never();
        throw new Error("ENOSPC: no space left on device");
      });
    const stored = (path, from = this.files) => {
      if (!from.has(path)) throw new Error(`No file at ${path}`);
      this.reads.push(path);
      return from.get(path);
    };
    const under = (path) =>
      [...this.files.keys()].filter((name) => !path || name === path || name.startsWith(`${path}/`));
    const half = (content) => Buffer.from(content).subarray(0, Math.floor(content.length / 2));
    const append = (path, bytes) =>
      this.files.set(path, Buffer.concat([this.files.get(path) ?? Buffer.alloc(0), bytes]));
    const everyOther = (names) => names.filter((_, index) => names.length > 1 && index % 2 === 0);
    const removeKeys = (keys) => keys.forEach((key) => this.keys.delete(key));
    const removeFiles = (paths) => paths.forEach((path) => this.files.delete(path));
    const clearWay = (_from, to) => this.files.delete(to);
    const row = (key) => {
      if (Buffer.byteLength(this.keys.get(key) ?? "") > 2 * MB)
        throw new Error("Row too big to fit into CursorWindow");
      this.reads.push(key);
      return this.keys.get(key) ?? null;
    };

    const keyValue = {
      getAllKeys: reading(() => [...this.keys.keys()]),
      getItem: reading(row),
      multiGet: reading((keys) => keys.map((key) => [key, row(key)])),
      setItem: writing((key, value) => {
        if (this.keyBytes() + 2 * key.length + Buffer.byteLength(value) > 6 * MB)
          throw new Error("SQLITE_FULL");
        this.keys.set(key, value);
      }),
      // SQLite needs room for its journal, and iOS for a new manifest.
      multiRemove: writing(removeKeys, {
        tear: (keys) => removeKeys(everyOther(keys)),
        fits: () => this.trap.freed,
      }),
    };
    const files = {
      readText: reading((path) => stored(path).toString()),
      read: reading(
        (path, { offset = 0, length = Infinity } = {}) =>
          new Uint8Array(stored(path).subarray(offset, offset + length)),
      ),
      size: reading((path) => under(path).reduce((sum, name) => sum + this.files.get(name).length, null)),
      list: reading((folder) => {
        const depth = folder ? folder.split("/").length : 0;
        return [...new Set(under(folder).map((path) => path.split("/")[depth]))].filter(
          (name) => folder || name !== "cache",
        );
      }),
      freeBytes: reading(() => this.freeBytes),
      uri: reading((path) => `file:///${path}`),
      formFile: reading((path, type) => ({ uri: `file:///${path}`, name: path.split("/").pop(), type })),
      write: writing((path, content) => this.files.set(path, Buffer.from(content)), {
        tear: (path, content) => this.files.set(path, half(content)),
      }),
      append: writing(append, { tear: (path, bytes) => append(path, half(bytes)) }),
      remove: writing(
        (path) => {
          const paths = this.files.has(path) ? [path] : under(path);
          if (paths.length > 0 && this.writes >= this.trap?.at) this.trap.freed = true;
          removeFiles(paths);
        },
        { tear: (path) => removeFiles(everyOther(under(path))), fits: () => true },
      ),
      copy: writing((from, to) => this.files.set(to, stored(from)), {
        tear: (from, to) => this.files.set(to, half(stored(from))),
      }),
      move: writing((from, to) => this.files.set(to, stored(from)).delete(from), {
        tear: clearWay,
        fits: () => true,
      }),
      bringIn: writing(
        (uri, to) => this.files.set(to, stored(uri, this.outside)) && this.outside.delete(uri),
        { tear: clearWay },
      ),
    };
    return { keyValue, files, launch };
  }

  /** SQLite holds each key twice: in its row, and in the index. */
  keyBytes() {
    let bytes = 0;
    for (const [key, value] of this.keys) bytes += 2 * key.length + Buffer.byteLength(value);
    return bytes;
  }

  /** Puts a file where a picker would, and returns its uri. */
  offer(content) {
    const uri = `file:///picked/${crypto.randomUUID()}`;
    this.outside.set(uri, Buffer.from(content));
    return uri;
  }
}
