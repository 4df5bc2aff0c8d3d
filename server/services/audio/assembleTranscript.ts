import { gapAfter } from "@/contract/plainText";
import type { Segment, TimeSpan, Transcript } from "@/contract/results";
import type { Heard } from "@/server/services/provider/provider";
import { timedSentences } from "./timedSentences";

/** A span of the recording. It has no `heard` if it could not be transcribed. */
export interface Piece extends TimeSpan {
  heard?: Heard;
}

/** The language in which most was said. A model's guess for one short or noisy piece is often wrong. */
function mainLanguage(pieces: readonly Piece[]): string | null {
  const said = new Map<string, number>();
  for (const { heard } of pieces) {
    if (heard?.language && heard.text.trim())
      said.set(heard.language, (said.get(heard.language) ?? 0) + heard.text.length);
  }
  return [...said].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

/** In the whole recording's time. A model's times can run backwards or past the end, so they are reined in. */
function segmentsOf({ start, end, heard }: Piece): Segment[] {
  if (!heard) return [];
  if (!heard.segments?.length) return [{ start, end, text: heard.text }];
  let clock = start;
  const advanceTo = (seconds: number) => (clock = Math.min(end, Math.max(clock, start + seconds)));
  return heard.segments.map((segment, index, all) => ({
    start: advanceTo(segment.start),
    end: advanceTo(Math.min(segment.end, all[index + 1]?.start ?? Infinity)),
    text: segment.text,
  }));
}

function gapsIn(pieces: readonly Piece[]): TimeSpan[] {
  const gaps: TimeSpan[] = [];
  for (const { start, end } of pieces.filter(({ heard }) => !heard)) {
    const open = gaps.at(-1);
    if (open?.end === start) open.end = end;
    else gaps.push({ start, end });
  }
  return gaps;
}

export function assembleTranscript(
  pieces: readonly Piece[],
  durationSec: number,
  namedLanguage?: string,
): Transcript {
  const inOrder = pieces.toSorted((a, b) => a.start - b.start);
  const language = namedLanguage ?? mainLanguage(inOrder);
  const segments = timedSentences(inOrder.flatMap(segmentsOf), language ?? "en");
  const gaps = gapsIn(inOrder);
  return {
    text: segments
      .map(({ text }) => text + gapAfter(text))
      .join("")
      .trimEnd(),
    language,
    segments,
    durationSec,
    ...(gaps.length > 0 && { gaps, truncated: true }),
  };
}
