import { traceOf } from "./log";
import { SetupError } from "./settings";

/** Says why a command could not start, and ends it. No request has been seen yet, so any message may be shown. */
export function exitAtStart(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

/** Takes the place of Node's crash report, which would print the error's message. */
export function exitOnCrash(error: unknown): never {
  console.error(JSON.stringify({ msg: "crashed", ...traceOf(error) }));
  process.exit(1);
}
