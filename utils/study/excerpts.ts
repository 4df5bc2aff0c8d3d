import { gapAfter } from "@/contract/plainText";
import type { SourceRef } from "@/utils/records/grounding";
import type { Place } from "@/utils/sections";

/** A sentence of a page or a transcript. */
export interface Sentence {
  text: string;
  place: Place;
  language?: string;
  page?: number;
  /** Seconds into the lecture. */
  time?: number;
}

/** Sentences that follow each other on one page or in one transcript: about a minute of speech. */
export interface Excerpt {
  source: SourceRef;
  title: string;
  sentences: Sentence[];
  text: string;
  /** The text as search compares it. */
  folded: string;
}

/** Each sentence with what joins it to the next. Stored citations count their offsets in these. */
export const piecesOf = (sentences: readonly Sentence[]) =>
  sentences.map(({ text, place }, index) => {
    const next = sentences[index + 1];
    if (!next) return text;
    return text + (next.place.block === place.block ? gapAfter(text) : "\n");
  });

const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** The same things in an order whose every beginning is spread evenly over the whole. */
export const spread = <Thing>(things: readonly Thing[]): Thing[] =>
  things
    .map((thing, index) => ({ thing, turn: (index * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.turn - b.turn)
    .map(({ thing }) => thing);

/** As many of `wanted` as fit, first come first served, and then put back in the order of `all`. */
export function fitting(
  all: readonly Excerpt[],
  wanted: readonly Excerpt[],
  { chars, count = Infinity }: { chars: number; count?: number },
): Excerpt[] {
  const taken = new Set<Excerpt>();
  let room = chars;
  for (const excerpt of wanted) {
    if (taken.has(excerpt) || excerpt.text.length > room || taken.size >= count) continue;
    taken.add(excerpt);
    room -= excerpt.text.length;
  }
  return all.filter((excerpt) => taken.has(excerpt));
}
