import { LIMITS } from "@/contract/limits";
import { fitting, spread, type Excerpt } from "./excerpts";

const FEWEST_CARDS = 3;
/** The rest of a quiz's limit is kept for bookmarks. */
const MOST_CARDS = 40;
const BOOKMARK_CARDS = 2;
/** A student presses Bookmark a little after hearing what mattered. */
const BOOKMARK_LAG_SEC = 20;

/** Excerpts that follow each other, and how many cards to ask of them together. */
export interface Stretch {
  excerpts: Excerpt[];
  cards: number;
}

export const stretchText = ({ excerpts }: Stretch) => excerpts.map(({ text }) => text).join("\n");

function bookmarked(excerpts: readonly Excerpt[], bookmarks: readonly number[]): Set<Excerpt> {
  const moments = bookmarks.flatMap((time) => [time - BOOKMARK_LAG_SEC, time]);
  const startOf = (index: number) => excerpts[index]?.sentences[0]?.time ?? Infinity;
  return new Set(
    excerpts.filter((_, index) =>
      moments.some((time) => time >= startOf(index) && time < startOf(index + 1)),
    ),
  );
}

/** Shares cards out over all of an item: about 5 for a page and 30 for a long lecture, and more at its bookmarks. */
export function planQuiz(all: readonly Excerpt[], bookmarks: readonly number[]): Stretch[] {
  const excerpts = fitting(all, spread(all), { chars: LIMITS.quizChars - all.length });
  const chars = excerpts.reduce((sum, { text }) => sum + text.length, 0);
  const even = Math.min(Math.max(Math.round(Math.sqrt(chars) / 9), FEWEST_CARDS), MOST_CARDS);
  const marked = bookmarked(excerpts, bookmarks);
  const extra = Math.min(BOOKMARK_CARDS * Math.min(bookmarks.length, marked.size), LIMITS.quizCards - even);

  const stretches: Stretch[] = [];
  const passed = { chars: 0, marks: 0, cards: 0 };
  for (const excerpt of excerpts) {
    passed.chars += excerpt.text.length;
    if (marked.has(excerpt)) passed.marks += 1;
    const owed =
      Math.ceil((even * passed.chars) / chars) + Math.ceil((extra * passed.marks) / Math.max(marked.size, 1));
    if (owed > passed.cards) stretches.push({ excerpts: [], cards: owed - passed.cards });
    stretches[stretches.length - 1]?.excerpts.push(excerpt);
    passed.cards = owed;
  }
  return stretches;
}
