export const PAGE_RANGES = /^[1-9]\d{0,4}(-[1-9]\d{0,4})?(,[1-9]\d{0,4}(-[1-9]\d{0,4})?)*$/;

/** The pages that `2,5-7` names in a document of `pageCount` pages, in order and once each. */
export function pagesIn(ranges: string, pageCount: number): number[] {
  const spans = ranges.split(",").map((span) => span.split("-").map(Number));
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter((page) =>
    spans.some(([first = 0, last = first]) => page >= first && page <= last),
  );
}

/** `2,5-7` for pages 2, 5, 6 and 7. */
export function rangesOf(pages: readonly number[]): string {
  const spans: { first: number; last: number }[] = [];
  for (const page of [...pages].sort((a, b) => a - b)) {
    const open = spans[spans.length - 1];
    if (open && page <= open.last + 1) open.last = page;
    else spans.push({ first: page, last: page });
  }
  return spans.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(",");
}
