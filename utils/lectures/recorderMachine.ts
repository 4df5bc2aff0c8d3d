import { LAST_CALL_SEC, LONGEST_RECORDING_SEC, SILENCE_DB, SILENCE_SEC } from "@/constants/recording";
import type { Interruption } from "@/utils/records/recording";

const REOPEN_EVERY_MS = 2000;
/** The phone's own stop at the limit comes a little before or after the app's clock gets there. */
const LIMIT_SLACK_SEC = 5;

export interface TakeStatus {
  /**
   * iOS halts a take for a call. It may go on by itself afterwards, and may then write over its file.
   * A take is `finished` at its limit, or by the Stop button in Android's notification.
   */
  phase: "recording" | "halted" | "finished" | "failed";
  /** These two count only while it is recording. */
  seconds: number;
  levelDb: number;
}

/** A recording under way. Moments are in milliseconds on the wall clock, and seconds are those of the audio. */
export interface Progress {
  phase: "recording" | "paused" | "interrupted";
  phaseSince: number;
  tickedAt: number;
  elapsedSec: number;
  /** The length of the takes before this one. */
  earlierSec: number;
  /** When the microphone last gave a sound, and whether that was long ago. */
  heardSec: number | null;
  silent: boolean;
}

export type RecorderEvent = { now: number } & (
  { type: "tick"; take?: TakeStatus; foreground: boolean } | { type: "paused" } | { type: "takeOpened" }
);

export type Ending = "stopped" | "limit" | "failed" | "full";

export type Effect =
  | {
      type:
        "minute" | "stillPaused" | "lastCall" | "neverHeard" | "fellSilent" | "halted" | "reopen" | "resumed";
    }
  | { type: "gap"; gap: Interruption }
  | { type: "end"; why: Ending };

type Step = [Progress, Effect[]];

export const begun = (now: number): Progress => ({
  phase: "recording",
  phaseSince: now,
  tickedAt: now,
  elapsedSec: 0,
  earlierSec: 0,
  heardSec: null,
  silent: false,
});

/** The recorder's rules: what an event makes of a recording, and what must then be done. */
export function advance(before: Progress, event: RecorderEvent): Step {
  const [after, effects] = respond(before, event);
  const phaseSince = after.phase === before.phase ? before.phaseSince : event.now;
  return [{ ...after, phaseSince, tickedAt: event.now }, effects];
}

function respond(state: Progress, event: RecorderEvent): Step {
  const { now } = event;
  if (event.type === "paused") return [{ ...state, phase: "paused" }, []];
  if (event.type === "takeOpened") return goOn({ ...state, earlierSec: state.elapsedSec }, now);

  const { take, foreground } = event;
  const every = (ms: number) => passes(state.tickedAt - state.phaseSince, now - state.phaseSince, ms);
  if (state.phase === "paused") return [state, every(60_000) ? [{ type: "stillPaused" }] : []];
  switch (take?.phase) {
    case "failed":
      return [state, [{ type: "end", why: "failed" }]];
    case "finished": {
      const unseenSec = state.phase === "recording" ? (now - state.tickedAt) / 1000 : 0;
      const elapsedSec = Math.min(state.elapsedSec + unseenSec, LONGEST_RECORDING_SEC);
      const why = elapsedSec > LONGEST_RECORDING_SEC - LIMIT_SLACK_SEC ? "limit" : "stopped";
      return [{ ...state, elapsedSec }, [{ type: "end", why }]];
    }
    case "recording":
      return state.phase === "interrupted" ? goOn(state, now) : listen(state, take);
    default:
      if (state.phase === "recording") return [{ ...state, phase: "interrupted" }, [{ type: "halted" }]];
      if (foreground && every(60_000)) return [state, [{ type: "stillPaused" }]];
      return [state, foreground && every(REOPEN_EVERY_MS) ? [{ type: "reopen" }] : []];
  }
}

const passes = (from: number, to: number, period: number) =>
  Math.floor(to / period) > Math.floor(from / period);

function goOn(state: Progress, now: number): Step {
  const effects: Effect[] = [{ type: "resumed" }];
  if (state.phase === "interrupted") {
    effects.push({ type: "gap", gap: { at: state.elapsedSec, seconds: (now - state.phaseSince) / 1000 } });
  }
  return [{ ...state, phase: "recording" }, effects];
}

function listen(state: Progress, { seconds, levelDb }: TakeStatus): Step {
  const elapsedSec = Math.max(state.elapsedSec, state.earlierSec + seconds);
  const heardSec = levelDb > SILENCE_DB ? elapsedSec : state.heardSec;
  const silent = elapsedSec - (heardSec ?? 0) >= SILENCE_SEC;
  const next = { ...state, elapsedSec, heardSec, silent };
  if (elapsedSec >= LONGEST_RECORDING_SEC) return [next, [{ type: "end", why: "limit" }]];

  const effects: Effect[] = [];
  if (state.elapsedSec < LAST_CALL_SEC && elapsedSec >= LAST_CALL_SEC) effects.push({ type: "lastCall" });
  else if (passes(state.elapsedSec, elapsedSec, 60)) effects.push({ type: "minute" });
  if (silent && !state.silent) effects.push({ type: heardSec === null ? "neverHeard" : "fellSilent" });
  if (state.silent && !silent) {
    // Android does not halt for a call. It records silence, and the take must go on, as no other could start.
    const at = state.heardSec ?? 0;
    effects.push({ type: "resumed" }, { type: "gap", gap: { at, seconds: elapsedSec - at } });
  }
  return [next, effects];
}
