import type { StreamEvent } from "@/contract/events";
import type { Tuning } from "@/server/config/settings";
import type { Provider } from "./provider/provider";
import type { Cost } from "./relayError";

/** What one admitted request may use. A service takes this, and knows nothing of HTTP or the database. */
export interface Work {
  provider: Provider;
  tuning: Tuning;
  /** Aborts when the client leaves or the deadline passes. */
  signal: AbortSignal;
  /** Sends an event if the client streams. Either way, it puts off the deadline for a quiet request. */
  emit(event: StreamEvent): void;
  /** A folder that is removed when the request ends. */
  scratchFolder(): Promise<string>;
  meter: Meter;
}

/** Admission charges one request. If the service then fails, whatever is still charged is given back. */
export interface Meter {
  /** Charges one more, unless that would leave the install fewer than `keep`. */
  charge(keep: number): Promise<boolean>;
  /** Gives one back to the student. Unless told otherwise, it has cost the relay's own work. */
  refund(cost?: Cost): Promise<void>;
  /** Makes one charge final, for a page that has been delivered. */
  keep(): void;
  /** Counts audio against the relay's daily ceiling, and rejects with `busy` past it. */
  chargeAudio(seconds: number): Promise<void>;
}
