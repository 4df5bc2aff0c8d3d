import { PAGE_RANGES, pagesIn } from "@/contract/pageRanges";

/** The zero of each script whose keyboards have digits of their own. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50];

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero ? String(code - zero) : character;
}

/** The pages meant by a range as a student types it, such as "3 – 12, 15". Null if it is unclear or past the end. */
export function typedPages(typed: string, pageCount: number): number[] | null {
  const ranges = typed
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u061c]/g, "")
    .replace(/./g, plainDigit)
    .replace(/\s*(?:[-‐–—−~〜ー]|\.\.)\s*/g, "-")
    .split(/[\s,;،、]+/)
    .filter(Boolean);
  const inOrder = ranges.every((range) => {
    const [first = 0, last = first] = range.split("-").map(Number);
    return first <= last && last <= pageCount;
  });
  return inOrder && PAGE_RANGES.test(ranges.join(",")) ? pagesIn(ranges.join(","), pageCount) : null;
}
