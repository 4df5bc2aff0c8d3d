import { LIMITS } from "@/contract/limits";
import { documentError } from "@/server/services/documents/errors";

/** About one printed page. */
export const PAGE_CHARS = 3000;

/** Refuses, before any more work is done, more text than the most pages could hold. */
export function requireReadableLength(chars: number): void {
  if (chars > LIMITS.documentPages * PAGE_CHARS * 1.5) throw documentError("too_many_pages");
}

/** A paragraph also takes up the unused end of its last line. */
export const paragraphSize = (text: string) => text.length + 30;

export interface Placed {
  /** In characters. */
  size: number;
  heading?: boolean;
  startsPage?: boolean;
}

/** Cuts a run of content into pages. It depends on the file alone, so page numbers hold from one request to the next. */
export function paginate<Item extends Placed>(items: Item[], pageChars = PAGE_CHARS): Item[][] {
  const pages: Item[][] = [];
  let filled = 0;
  for (const item of items) {
    const page = pages.at(-1);
    const full = item.heading ? filled > pageChars * 0.6 : filled + item.size > pageChars;
    const underHeading = page?.at(-1)?.heading && filled <= pageChars;
    if (!page || item.startsPage || (full && !underHeading)) {
      pages.push([item]);
      filled = item.size;
    } else {
      page.push(item);
      filled += item.size;
    }
  }
  if (pages.length > LIMITS.documentPages) throw documentError("too_many_pages");
  return pages;
}
