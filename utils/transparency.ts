import { strFromU8 } from "fflate";

/** How much of a picture's start `mayBeTransparent` needs. */
export const HEADER_BYTES = 64 * 1024;

/** Whether a picture's header allows see-through pixels, which a JPEG would turn black. */
export function mayBeTransparent(header: Uint8Array): boolean {
  const startsWith = (at: number, mark: string) =>
    strFromU8(header.subarray(at, at + mark.length), true) === mark;
  const holds = (mark: RegExp) => mark.test(strFromU8(header, true));
  if (startsWith(1, "PNG")) return ((header[25] ?? 0) & 4) !== 0 || holds(/tRNS/);
  if (startsWith(8, "WEBPVP8X")) return ((header[20] ?? 0) & 0x10) !== 0;
  if (startsWith(4, "ftyp")) return holds(/auxiliary:alpha|auxid:1/);
  return startsWith(8, "WEBPVP8L") || startsWith(0, "GIF");
}
