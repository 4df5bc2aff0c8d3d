import { Inflate, strFromU8 } from "fflate";
import type { FileStore } from "@/services/device/storage";
import { crc32 } from "@/utils/crc32";
import { Refusal } from "./refusal";
import { CHUNK_BYTES } from "./transfer";
import { readDirectory, startOfData, type ReadBytes, type ZipEntry } from "./zipDirectory";

/** Deflated bytes can swell a thousandfold, so fewer are taken at once. */
const DEFLATED_CHUNK_BYTES = 32 * 1024;
/** A stored block of 64 kB yields nothing until it is whole. Far more than that lies past the stream's end. */
const MOST_IDLE_BYTES = 256 * 1024;
const LARGEST_TEXT = 64 * 1024 * 1024;

/** Reads a zip a piece at a time. Whatever is wrong with the file is a Refusal. */
export class ZipReader {
  private constructor(
    private readonly read: ReadBytes,
    readonly entries: ReadonlyMap<string, ZipEntry>,
  ) {}

  static async open(files: Pick<FileStore, "read" | "size">, path: string): Promise<ZipReader> {
    const size = (await files.size(path)) ?? 0;
    const read: ReadBytes = async (offset, length) => {
      if (offset + length > size) throw new Refusal("altered");
      return length > 0 ? files.read(path, { offset, length }) : new Uint8Array();
    };
    return new ZipReader(read, await readDirectory(read, size));
  }

  /** Hands over at least one piece. They are known to be right only once this resolves. */
  async unpack(entry: ZipEntry, take: (piece: Uint8Array, offset: number) => unknown): Promise<void> {
    if (entry.packing === "other") throw new Refusal("packing");
    const decode = entry.packing === "deflated" ? inflater() : null;
    const step = decode ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
    const start = await startOfData(this.read, entry);
    let [at, size, crc] = [0, 0, 0];
    do {
      const packed = await this.read(start + at, Math.min(step, entry.packedSize - at));
      at += step;
      for (const piece of decode?.(packed, at >= entry.packedSize) ?? [packed]) {
        if (size + piece.length > entry.size) throw new Refusal("altered");
        crc = crc32(piece, crc);
        await take(piece, size);
        size += piece.length;
      }
    } while (at < entry.packedSize);
    if (size !== entry.size || crc !== entry.crc) throw new Refusal("altered");
  }

  async text(entry: ZipEntry): Promise<string> {
    if (entry.size > LARGEST_TEXT) throw new Refusal("altered");
    const bytes = new Uint8Array(entry.size);
    await this.unpack(entry, (piece, offset) => bytes.set(piece, offset));
    return strFromU8(bytes);
  }
}

function inflater(): (packed: Uint8Array, last: boolean) => Uint8Array[] {
  const pieces: Uint8Array[] = [];
  const inflate = new Inflate((piece) => pieces.push(piece));
  let idleBytes = 0;
  return (packed, last) => {
    try {
      inflate.push(packed, last);
    } catch {
      throw new Refusal("altered");
    }
    idleBytes = pieces.some((piece) => piece.length > 0) ? 0 : idleBytes + packed.length;
    if (idleBytes > MOST_IDLE_BYTES) throw new Refusal("altered");
    return pieces.splice(0);
  };
}
