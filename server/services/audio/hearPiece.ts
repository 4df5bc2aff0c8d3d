import { setTimeout as sleep } from "node:timers/promises";
import type { Heard, Provider } from "@/server/services/provider/provider";
import { RelayError } from "@/server/services/relayError";

const RETRY_SECONDS = [0.3, 1.2];
/**
 * How long in all a piece waits for a busy provider. With other pieces, giving up would leave a gap. Alone, it
 * loses nothing, and the wait is better made by the app, which tells the student.
 */
const PATIENCE_SECONDS = { alone: 2, withOthers: 120 };

/** A call that has stalled looks like one that is slow, so a second is made beside it, and the first answer wins. */
async function hedged(
  call: (signal: AbortSignal) => Promise<Heard>,
  afterMs: number,
  cancelled: AbortSignal,
) {
  const settled = new AbortController();
  const signal = AbortSignal.any([cancelled, settled.signal]);
  const due = sleep(afterMs, undefined, { signal });
  const first = call(signal);
  const second = due.then(() => call(signal)).catch(() => first);
  return Promise.race([first, second]).finally(() => settled.abort());
}

/** Transcribes one piece, and tries again after a stall or a failure that may pass. */
export async function hearPiece(
  provider: Provider,
  piece: Parameters<Provider["transcribe"]>[0],
  { alone, stallMs, signal }: { alone: boolean; stallMs: number; signal: AbortSignal },
): Promise<Heard> {
  const retries = [...RETRY_SECONDS];
  let patience = alone ? PATIENCE_SECONDS.alone : PATIENCE_SECONDS.withOthers;
  const secondsToWait = ({ body }: RelayError) => {
    if (body.error === "provider_failed" || body.error === "timeout") return retries.shift();
    if (body.error !== "busy") return undefined;
    const asked = body.retryAfter || 1;
    patience -= asked;
    return patience >= 0 ? asked : undefined;
  };
  for (;;) {
    try {
      return await hedged((signal) => provider.transcribe(piece, signal), stallMs, signal);
    } catch (error) {
      const seconds = error instanceof RelayError && secondsToWait(error);
      if (!seconds) throw error;
      // Pieces that failed together should not all come back together.
      await sleep(seconds * 1000 * (1 + Math.random() / 4), undefined, { signal });
    }
  }
}
