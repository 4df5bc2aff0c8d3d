import { plainText } from "@/contract/plainText";
import type { TimeSpan, Transcript } from "@/contract/results";
import type { SavedText } from "@/utils/records/shared";
import { timedText } from "./timedText";

const overlapsOf = (span: TimeSpan, others: readonly TimeSpan[] = []): TimeSpan[] =>
  others
    .map(({ start, end }) => ({ start: Math.max(start, span.start), end: Math.min(end, span.end) }))
    .filter(({ start, end }) => start < end);

const paragraphsOf = ({ blocks, times }: SavedText) =>
  blocks.map((block, index) => ({ block, times: times?.[index] ?? [], start: times?.[index]?.[0] ?? 0 }));

const inOrder = <Timed extends { start: number }>(...parts: Timed[][]) =>
  parts.flat().sort((a, b) => a.start - b.start);

/** Adds to a transcript whatever another try heard in its gaps. Only what both missed is still a gap. */
export function fillGaps(stored: SavedText, again: Transcript): SavedText {
  const segments = again.segments.filter((segment) => overlapsOf(segment, stored.gaps).length > 0);
  const added = timedText({ ...again, segments }, stored.language);
  const paragraphs = inOrder(paragraphsOf(stored), paragraphsOf(added));
  const gaps = stored.gaps?.flatMap((gap) => overlapsOf(gap, again.gaps)) ?? [];
  return {
    language: stored.language,
    blocks: paragraphs.map(({ block }) => block),
    times: paragraphs.map(({ times }) => times),
    ...(gaps.length > 0 && { gaps }),
  };
}

/** A transcript as plain text, with each gap named in square brackets where it fell. */
export const textWithGaps = (transcript: SavedText, nameOf: (gap: TimeSpan) => string) =>
  inOrder(
    paragraphsOf(transcript).map(({ block, start }) => ({ start, text: plainText([block]) })),
    (transcript.gaps ?? []).map((gap) => ({ start: gap.start, text: `[${nameOf(gap)}]` })),
  )
    .map(({ text }) => text)
    .join("\n\n");
