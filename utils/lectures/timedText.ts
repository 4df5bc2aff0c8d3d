import type { Segment, TimeSpan, Transcript } from "@/contract/results";
import type { SavedText } from "@/utils/records/shared";

/** A paragraph ends at a breath once it has some length, and in any case at a long pause or when it is long. */
const BREATH = { seconds: 1, chars: 250 };
const LONG = { seconds: 5, chars: 500 };

function paragraphsOf(segments: readonly Segment[], gaps: readonly TimeSpan[]): Segment[][] {
  const paragraphs: Segment[][] = [];
  let chars = 0;
  let previous: Segment | undefined;
  for (const segment of segments) {
    const { start = -Infinity, end = -Infinity } = previous ?? {};
    const pause = segment.start - end;
    if (
      pause >= LONG.seconds ||
      chars >= (pause >= BREATH.seconds ? BREATH.chars : LONG.chars) ||
      gaps.some((gap) => gap.start >= start && gap.start < segment.start)
    ) {
      paragraphs.push([]);
      chars = 0;
    }
    paragraphs.at(-1)?.push(segment);
    chars += segment.text.length;
    previous = segment;
  }
  return paragraphs;
}

/** A transcript in timed paragraphs. One whose language is not known is read in `usualLanguage`. */
export function timedText(
  { segments, language, gaps = [], truncated }: Transcript,
  usualLanguage: string,
): SavedText {
  const paragraphs = paragraphsOf(segments, gaps);
  return {
    language: language ?? usualLanguage,
    blocks: paragraphs.map((sentences) => ({
      type: "paragraph",
      sentences: sentences.map(({ text }) => ({ text })),
    })),
    times: paragraphs.map((sentences) => sentences.map(({ start }) => start)),
    // Gaps say exactly what is missing, so they need no general warning beside them.
    ...(gaps.length > 0 ? { gaps } : truncated && { truncated }),
  };
}

/** The stretch of the recording that belongs to a paragraph. Together they cover all of it. */
export const spanOf = (times: readonly (readonly number[])[], block: number): TimeSpan => ({
  start: block === 0 ? 0 : (times[block]?.[0] ?? 0),
  end: times[block + 1]?.[0] ?? Infinity,
});
