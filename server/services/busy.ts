import { RelayError } from "./relayError";

const MESSAGES = {
  full: "The relay is doing all the work that it can take.",
  address_full: "This network is sending all that the relay can take from it at once.",
  stopping: "The relay is restarting.",
  database: "The relay cannot count requests at the moment.",
  disk: "The relay has no room for the file at the moment.",
  address_limit: "This network has used its requests for today.",
  request_ceiling: "The relay has used its requests for today.",
  audio_ceiling: "The relay has used its audio minutes for today.",
};

/** The relay cannot take the request now. The log names the `fault`, so that the operator knows what to raise. */
export class BusyError extends RelayError {
  constructor(
    readonly fault: keyof typeof MESSAGES,
    retryAfter = 5,
  ) {
    // A recording's minutes are known only once it has been taken in and opened.
    super("busy", { message: MESSAGES[fault], retryAfter }, fault === "audio_ceiling" ? "work" : "nothing");
  }
}
