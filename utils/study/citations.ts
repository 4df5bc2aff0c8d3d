import { comparable, findQuote, type Comparable } from "@/contract/findQuote";
import type { Citation } from "@/utils/records/grounding";
import type { Place } from "@/utils/sections";
import { piecesOf, type Excerpt, type Sentence } from "./excerpts";
import { fingerprintOf } from "./fingerprint";

function citationAt({ source, sentences, text }: Excerpt, from: number, to: number): Citation | null {
  let end = 0;
  const touched = piecesOf(sentences)
    .map(({ length }, index) => ({ place: sentences[index]?.place, start: end, end: (end += length) }))
    .filter((piece) => piece.end > from && piece.start < to);
  const [first] = touched;
  if (!first?.place) return null;
  return {
    source,
    place: first.place,
    sentences: touched.length,
    from: from - first.start,
    to: to - first.start,
    fingerprint: fingerprintOf(text.slice(from, to)),
  };
}

/** Makes a function that cites a quote in the first of some excerpts that truly holds it, or returns null. */
export function quoteChecker(): (quote: string, excerpts: readonly Excerpt[]) => Citation | null {
  const prepared = new Map<Excerpt, Comparable>();
  return (quote, excerpts) => {
    const wanted = comparable(quote);
    for (const excerpt of excerpts) {
      const text = prepared.get(excerpt) ?? comparable(excerpt.text);
      prepared.set(excerpt, text);
      const found = findQuote(text, wanted);
      if (found) return citationAt(excerpt, found.from, found.to);
    }
    return null;
  };
}

const placeKey = ({ section, block, sentence }: Place) => `${section}/${block}/${sentence}`;

/** The same for two citations of the same words in the same place. */
export const citationKey = ({ source, place, fingerprint }: Citation) =>
  `${source.id}/${placeKey(place)}/${fingerprint}`;

const indexIn = (sentences: readonly Sentence[], { place: cited }: Citation) =>
  sentences.findIndex(({ place }) => place.block === cited.block && placeKey(place) === placeKey(cited));

export const isCitedBy = (excerpt: Excerpt, citation: Citation) =>
  excerpt.source.id === citation.source.id && indexIn(excerpt.sentences, citation) >= 0;

/** The source's own words at a citation, and where they stand. Null if the source no longer has them. */
export function quoteIn(sentences: readonly Sentence[], citation: Citation): Sentence | null {
  // Sentences move when a gap before them is filled.
  for (const index of [indexIn(sentences, citation), ...sentences.keys()]) {
    const first = sentences[index];
    const text = piecesOf(sentences.slice(index, index + citation.sentences))
      .join("")
      .slice(citation.from, citation.to);
    if (first && fingerprintOf(text) === citation.fingerprint) return { ...first, text };
  }
  return null;
}
