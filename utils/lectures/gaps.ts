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

type Paragraph = ReturnType<typeof paragraphsOf>[number];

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

/** A text's paragraphs, with each gap where it fell. In a text without times, the gaps come last. */
export const paragraphsAndGaps = (text: SavedText) =>
  inOrder<Paragraph | TimeSpan>(paragraphsOf(text), text.gaps ?? []);

/** A transcript as plain text, with each gap named in square brackets. */
export const textWithGaps = (transcript: SavedText, nameOf: (gap: TimeSpan) => string) =>
  paragraphsAndGaps(transcript)
    .map((part) => ("block" in part ? plainText([part.block]) : `[${nameOf(part)}]`))
    .join("\n\n");
