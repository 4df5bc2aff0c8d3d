import { Zip, type ZipInputFile } from "fflate";
import type { FileStore } from "@/services/device/storage";
import { crc32 } from "@/utils/crc32";
import { CHUNK_BYTES } from "./transfer";

/** Writes a zip as it goes. Nothing is compressed: photos and audio already are, and they are nearly all of it. */
export class ZipWriter {
  private readonly waiting: Uint8Array[] = [];
  private waitingBytes = 0;
  private size = 0;
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.waiting.push(bytes);
    this.waitingBytes += bytes.length;
    this.size += bytes.length;
  });

  constructor(
    private readonly files: Pick<FileStore, "append">,
    private readonly path: string,
  ) {}

  /** Adds a file of `size` bytes, which `readFrom` gives a piece at a time. Resolves with its CRC-32. */
  async add(name: string, size: number, readFrom: (offset: number) => Promise<Uint8Array>): Promise<number> {
    const file: ZipInputFile = { filename: name, size: 0, crc: 0, compression: 0 };
    this.zip.add(file);
    do {
      const piece = await readFrom(file.size);
      if (piece.length === 0 && size > 0) throw new RangeError(`${name} ended early`);
      file.crc = crc32(piece, file.crc);
      file.size += piece.length;
      file.ondata?.(null, piece as Uint8Array<ArrayBuffer>, file.size >= size);
      if (this.waitingBytes >= CHUNK_BYTES) await this.flush();
    } while (file.size < size);
    return file.crc;
  }

  addText(name: string, text: string): Promise<number> {
    const bytes = new TextEncoder().encode(text);
    return this.add(name, bytes.length, async () => bytes);
  }

  /** Resolves with the zip's size. */
  async end(): Promise<number> {
    this.zip.end();
    await this.flush();
    return this.size;
  }

  private flush(): Promise<void> {
    const joined = new Uint8Array(this.waitingBytes);
    for (const piece of this.waiting.splice(0)) {
      joined.set(piece, joined.length - this.waitingBytes);
      this.waitingBytes -= piece.length;
    }
    return this.files.append(this.path, joined);
  }
}
