import type { TranscribeRequest } from "@/contract/requests";
import type { TimeSpan, Transcript } from "@/contract/results";
import { inParallel } from "@/server/services/inParallel";
import { RelayError } from "@/server/services/relayError";
import type { Work } from "@/server/services/work";
import { assembleTranscript, type Piece } from "./assembleTranscript";
import { hearPiece } from "./hearPiece";
import { measureLevels } from "./levels";
import { planPieces } from "./planPieces";
import { cutPiece, extractTrack } from "./track";

/** Pieces still out just before the request's deadline become gaps, so that one stall does not cost the rest. */
const GIVE_UP_SHARE = 0.97;
/** A call that has taken this share of the request's time may have stalled. */
const STALL_SHARE = 0.25;

const lengthOf = ({ start, end }: TimeSpan) => end - start;

export async function transcribeRecording(
  work: Work,
  audioPath: string,
  { language }: TranscribeRequest,
): Promise<Transcript> {
  const timeMs = work.tuning.TRANSCRIBE_TIMEOUT_MS;
  const outOfTime = new AbortController();
  const timer = setTimeout(() => outOfTime.abort(new RelayError("timeout")), timeMs * GIVE_UP_SHARE);
  try {
    const track = await extractTrack(audioPath, await work.scratchFolder(), work.signal);
    await work.meter.chargeAudio(track.seconds);
    const { levels, damaged } = await measureLevels(track, work.signal);
    const spans = planPieces(levels, work.tuning.TRANSCRIBE_PIECE_SECONDS)
      .map(({ start, end }) => ({ start, end: Math.min(end, track.seconds) }))
      // If some must wait their turn, let it be the short ones.
      .sort((a, b) => lengthOf(b) - lengthOf(a));

    let done = 0;
    const report = () => work.emit({ event: "progress", data: { done, total: spans.length } });
    if (spans.length) report();
    const failures: RelayError[] = [];
    const pace = { concurrency: work.tuning.TRANSCRIBE_CONCURRENCY, signal: work.signal };
    const pieces = await inParallel(spans, pace, async (span, cancelled) => {
      const piece: Piece = { ...span };
      const signal = AbortSignal.any([cancelled, outOfTime.signal]);
      try {
        const path = await cutPiece(track, span, damaged, signal);
        piece.heard = await hearPiece(
          work.provider,
          { path, seconds: lengthOf(span), language },
          { alone: spans.length === 1, stallMs: timeMs * STALL_SHARE, signal },
        );
      } catch (error) {
        const cause: unknown = outOfTime.signal.reason ?? error;
        if (cancelled.aborted || !(cause instanceof RelayError)) throw error;
        failures.push(cause);
      }
      done += 1;
      report();
      return piece;
    });
    if (failures.length > 0 && failures.length === pieces.length) throw failures[0];
    return assembleTranscript(pieces, track.seconds, language);
  } finally {
    clearTimeout(timer);
  }
}
