import { fakeWork } from "@/test/server/support/work";
import { listen } from "./toneSpeech";

/** Work whose provider hears tone speech, in pieces of 20 seconds. `pieces` holds what it was sent. */
export function listeningWork({
  hear = (piece, _signal) => listen(piece.path),
  tuning = {},
  ...overrides
} = {}) {
  const pieces = [];
  const usual = fakeWork();
  const work = fakeWork({
    provider: {
      ...usual.provider,
      transcribe(piece, signal) {
        pieces.push(piece);
        return hear(piece, signal);
      },
    },
    tuning: { ...usual.tuning, TRANSCRIBE_PIECE_SECONDS: 20, ...tuning },
    ...overrides,
  });
  return { ...work, pieces };
}
