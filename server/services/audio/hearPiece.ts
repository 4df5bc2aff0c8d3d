import { setTimeout as sleep } from "node:timers/promises";
import type { ErrorCode } from "@/contract/errors";
import type { Heard, Provider } from "@/server/services/provider/provider";
import { RelayError } from "@/server/services/relayError";

const WAITS_MS = [300, 1500];
const LONGEST_WAIT_MS = 60_000;
const PASSING: ErrorCode[] = ["provider_failed", "busy", "timeout"];

/** Transcribes one piece, and tries again after a failure that may pass. */
export async function hearPiece(
  provider: Provider,
  piece: Parameters<Provider["transcribe"]>[0],
  signal: AbortSignal,
): Promise<Heard> {
  for (const wait of WAITS_MS) {
    try {
      return await provider.transcribe(piece, signal);
    } catch (error) {
      if (!(error instanceof RelayError && PASSING.includes(error.body.error))) throw error;
      const asked = Math.min((error.body.retryAfter ?? 0) * 1000, LONGEST_WAIT_MS);
      // Pieces that failed together should not all come back together.
      await sleep(asked + wait * (1 + Math.random() / 2), undefined, { signal });
    }
  }
  return provider.transcribe(piece, signal);
}
