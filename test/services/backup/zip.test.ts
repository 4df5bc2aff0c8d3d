import fc from "fast-check";
import { gzipSync, Zip, ZipPassThrough, zipSync } from "fflate";
import { Refusal } from "@/services/backup/refusal";
import { ZipReader } from "@/services/backup/zipReader";
import { ZipWriter } from "@/services/backup/zipWriter";
import { crc32 } from "@/utils/crc32";

/** A file kept as the pieces that were appended. Gigabytes of untouched zeros take no memory. */
function sparseFile(...first) {
  const pieces = [];
  let size = 0;
  const add = (bytes) => {
    pieces.push({ start: size, bytes });
    size += bytes.length;
  };
  first.forEach((bytes) => add(bytes));
  return {
    add,
    append: async (_path, bytes) => add(bytes),
    size: async () => size,
    async read(_path, { offset, length }) {
      const out = new Uint8Array(length);
      for (const { start, bytes } of pieces) {
        if (start >= offset + length || start + bytes.length <= offset) continue;
        out.set(
          bytes.subarray(Math.max(0, offset - start), offset + length - start),
          Math.max(0, start - offset),
        );
      }
      return out;
    },
  };
}

async function contentsOf(bytes) {
  const reader = await ZipReader.open(sparseFile(bytes), "");
  const contents = [];
  for (const entry of reader.entries.values()) contents.push(await reader.text(entry));
  return contents;
}

test("the checksum is gzip's, wherever the bytes are split", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 99, size: "max" }), fc.nat(99), (bytes, cut) => {
      const gzip = Buffer.from(gzipSync(bytes));
      expect(crc32(bytes.subarray(cut), crc32(bytes.subarray(0, cut)))).toBe(
        gzip.readUInt32LE(gzip.length - 8),
      );
    }),
    { seed: 1 },
  );
});

test("a zip of more than 65,535 files is written and read", async () => {
  const file = sparseFile();
  const writer = new ZipWriter(file, "");
  for (let number = 0; number < 65_600; number += 1) await writer.addText(`${number}`, `file ${number}`);
  await writer.end();
  const reader = await ZipReader.open(file, "");
  expect(reader.entries.size).toBe(65_600);
  expect(await reader.text(reader.entries.get("65599"))).toBe("file 65599");
});

test("a file of more than 4 GB, and one that lies beyond it, are found", async () => {
  const file = sparseFile();
  const gigabyte = new Uint8Array(2 ** 30);
  const zip = new Zip((_error, bytes) => file.add(bytes));
  const long = { filename: "long", size: 5 * 2 ** 30, crc: 0, compression: 0 };
  zip.add(long);
  for (let count = 1; count <= 5; count += 1) long.ondata(null, gigabyte, count === 5);
  const last = new ZipPassThrough("last");
  zip.add(last);
  last.push(Buffer.from("the end"), true);
  zip.end();

  const reader = await ZipReader.open(file, "");
  expect(reader.entries.get("long")).toMatchObject({ size: long.size, packedSize: long.size });
  expect(await reader.text(reader.entries.get("last"))).toBe("the end");
});

test("deflate's longest stored blocks, which some tools write for photos, are read", async () => {
  const text = "x".repeat(0xffff);
  const block = (last) => Buffer.concat([Buffer.from([last, 0xff, 0xff, 0, 0]), Buffer.from(text)]);
  const pieces = [];
  const zip = new Zip((_error, bytes) => pieces.push(bytes));
  const photo = {
    filename: "a",
    size: 2 * text.length,
    crc: crc32(Buffer.from(text + text)),
    compression: 8,
  };
  zip.add(photo);
  photo.ondata(null, Buffer.concat([block(0), block(1)]), true);
  zip.end();
  expect(await contentsOf(Buffer.concat(pieces))).toEqual([text + text]);
});

test("a file that swells past its stated size is refused before it is handed over", async () => {
  const reader = await ZipReader.open(sparseFile(zipSync({ a: new Uint8Array(1e6) })), "");
  const take = jest.fn();
  await expect(reader.unpack({ ...reader.entries.get("a"), size: 10 }, take)).rejects.toThrow("altered");
  expect(take).not.toHaveBeenCalled();
});

test("a zip with any bytes changed or cut gives true contents or a refusal", async () => {
  const texts = ["stored PK\x07\x08 text", "deflated ".repeat(40), ""];
  const zip = zipSync(
    { a: [Buffer.from(texts[0]), { level: 0 }], "b/c": Buffer.from(texts[1]), d: new Uint8Array() },
    { mtime: "2026-01-01" },
  );
  expect(await contentsOf(zip)).toEqual(texts);
  const change = fc.tuple(
    fc.nat(zip.length - 1),
    fc.oneof(fc.nat(255), fc.constant(255)),
    fc.constantFrom(1, 4),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 3 }), fc.nat(zip.length * 5), async (changes, length) => {
      const bytes = zip.slice(0, length);
      for (const [at, value, width] of changes) bytes.fill(value, at, at + width);
      const outcome = await contentsOf(bytes).catch((error) => error);
      if (Array.isArray(outcome)) expect(texts).toEqual(expect.arrayContaining(outcome));
      else expect(outcome).toBeInstanceOf(Refusal);
    }),
    { seed: 2, numRuns: 3000 },
  );
});
