/** In points. */
export const PAPER = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } } as const;
export const PAPER_MARGIN = 48;
