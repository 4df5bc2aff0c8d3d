import { PAGE_RANGES, pagesIn } from "@/contract/pageRanges";
import { plainDigits } from "./digits";

/** The pages meant by a range as a student types it, such as "3 – 12, 15". Null if it is unclear or past the end. */
export function typedPages(typed: string, pageCount: number): number[] | null {
  const ranges = plainDigits(typed.normalize("NFKC"))
    .replace(/[\u200b-\u200f\u061c]/g, "")
    .replace(/\s*(?:[-‐–—−~〜ー]|\.\.)\s*/g, "-")
    .split(/[\s,;،、]+/)
    .filter(Boolean);
  const inOrder = ranges.every((range) => {
    const [first = 0, last = first] = range.split("-").map(Number);
    return first <= last && last <= pageCount;
  });
  return inOrder && PAGE_RANGES.test(ranges.join(",")) ? pagesIn(ranges.join(","), pageCount) : null;
}
