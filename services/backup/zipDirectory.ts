import { strFromU8 } from "fflate";
import { Refusal } from "./refusal";

/** Gives exactly the bytes asked for, or rejects. */
export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export interface ZipEntry {
  crc: number;
  size: number;
  packedSize: number;
  packing: "stored" | "deflated" | "other";
  /** Of its local header. */
  offset: number;
}

// The zip format's records: how each starts, and the length of its fixed part.
const LOCAL = { mark: 0x04034b50, length: 30 };
const CENTRAL = { mark: 0x02014b50, length: 46 };
const END = { mark: 0x06054b50, length: 22 };
const LOCATOR_64 = { mark: 0x07064b50, length: 20 };
const END_64 = { mark: 0x06064b50, length: 56 };

const LONGEST_COMMENT = 0xffff;
/** In a 32-bit field: the value is in the entry's zip64 block. */
const SEE_ZIP64 = 0xffffffff;
/** Room for some 400,000 files. */
const LARGEST_DIRECTORY = 64 * 1024 * 1024;

/** A little-endian number. Bytes past the end count as zero. */
function numberAt(bytes: Uint8Array, at: number, width: 2 | 4 | 8): number {
  let value = 0;
  for (let index = at + width - 1; index >= at; index -= 1) value = value * 256 + (bytes[index] ?? 0);
  return value;
}

/** A zip's files by name, from its central directory. Only that tells where a stored entry ends. */
export async function readDirectory(read: ReadBytes, size: number): Promise<Map<string, ZipEntry>> {
  const { offset, length } = await findDirectory(read, size);
  if (length > LARGEST_DIRECTORY) throw new Refusal("foreign");
  const bytes = await read(offset, length);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < length;) {
    if (numberAt(bytes, at, 4) !== CENTRAL.mark) throw new Refusal("altered");
    const nameEnd = at + CENTRAL.length + numberAt(bytes, at + 28, 2);
    const extraEnd = nameEnd + numberAt(bytes, at + 30, 2);
    // Our own names are ASCII, so others need no decoding. Some Windows tools write backslashes.
    const name = strFromU8(bytes.subarray(at + CENTRAL.length, nameEnd), true).replaceAll("\\", "/");
    if (/^(\/|[a-z]:)|(^|\/)\.\.(\/|$)/i.test(name)) throw new Refusal("unsafe");
    if (entries.has(name)) throw new Refusal("altered");
    if (!name.endsWith("/"))
      entries.set(name, entryOf(bytes.subarray(at), bytes.subarray(nameEnd, extraEnd)));
    at = extraEnd + numberAt(bytes, at + 32, 2);
  }
  return entries;
}

/** Where an entry's own bytes begin. */
export async function startOfData(read: ReadBytes, { offset }: ZipEntry): Promise<number> {
  const header = await read(offset, LOCAL.length);
  if (numberAt(header, 0, 4) !== LOCAL.mark) throw new Refusal("altered");
  return offset + LOCAL.length + numberAt(header, 26, 2) + numberAt(header, 28, 2);
}

function entryOf(header: Uint8Array, extra: Uint8Array): ZipEntry {
  let block = 0;
  while (block < extra.length && numberAt(extra, block, 2) !== 1) block += 4 + numberAt(extra, block + 2, 2);
  // The zip64 block holds only the values that overflowed, in this order.
  const wide = [4, 12, 20].map((at) => numberAt(extra, block + at, 8));
  const [size = 0, packedSize = 0, offset = 0] = [24, 20, 42].map((at) => {
    const value = numberAt(header, at, 4);
    return value === SEE_ZIP64 ? wide.shift() : value;
  });
  const locked = numberAt(header, 8, 2) & 1;
  const method = locked ? null : numberAt(header, 10, 2);
  const packing = method === 0 ? "stored" : method === 8 ? "deflated" : "other";
  return { crc: numberAt(header, 16, 4), size, packedSize, packing, offset };
}

async function findDirectory(read: ReadBytes, size: number): Promise<{ offset: number; length: number }> {
  const tailStart = Math.max(0, size - LOCATOR_64.length - END.length - LONGEST_COMMENT);
  const tail = await read(tailStart, size - tailStart);
  for (let at = tail.length - END.length; at >= 0; at -= 1) {
    if (numberAt(tail, at, 4) !== END.mark) continue;
    let [length, offset, end] = [numberAt(tail, at + 12, 4), numberAt(tail, at + 16, 4), tailStart + at];
    if (numberAt(tail, at - LOCATOR_64.length, 4) === LOCATOR_64.mark) {
      end = numberAt(tail, at - LOCATOR_64.length + 8, 8);
      const record = await read(end, END_64.length);
      if (numberAt(record, 0, 4) !== END_64.mark) continue;
      [length, offset] = [numberAt(record, 40, 8), numberAt(record, 48, 8)];
    }
    // An imported Word file is a zip too. Its end record does not add up to where it lies in ours.
    if (offset + length === end) return { offset, length };
  }
  const begunAsZip = size < 4 || numberAt(await read(0, 4), 0, 4) === LOCAL.mark;
  throw new Refusal(begunAsZip ? "cutOff" : "foreign");
}
