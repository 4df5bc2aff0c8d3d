const POLYNOMIAL = 0xedb88320;

const BY_BYTE = new Int32Array(256).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
  return crc;
});
const pastByte = (crc: number) => (crc >>> 8) ^ BY_BYTE[crc & 0xff]!;

const BY_HIGH_HALF = new Int32Array(0x10000).map((_, half) => pastByte(pastByte(half)));
const BY_LOW_HALF = BY_HIGH_HALF.map((crc) => pastByte(pastByte(crc)));

/**
 * The CRC-32 of a zip entry, carried on from that of its `earlier` bytes. Without a JIT, the time goes on the steps
 * of the loop, so this takes four bytes a step, which is about four times as fast as fflate's one. It reads them in
 * little-endian order, as every phone does.
 */
export function crc32(bytes: Uint8Array, earlier = 0): number {
  const aligned = bytes.byteOffset % 4 ? new Uint8Array(bytes) : bytes;
  const count = bytes.length >>> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, count);
  const [low, high] = [BY_LOW_HALF, BY_HIGH_HALF];
  let crc = ~earlier;
  for (let at = 0; at < count; at += 1) {
    crc ^= words[at]!;
    crc = low[crc & 0xffff]! ^ high[crc >>> 16]!;
  }
  for (const byte of bytes.subarray(count * 4)) crc = pastByte(crc ^ byte);
  return ~crc >>> 0;
}
