import { APIConnectionError, APIError } from "openai";
import { RelayError } from "@/server/services/relayError";

const FAULTS = {
  unreachable: ["nothing", "The AI server cannot be reached."],
  bad_key: ["nothing", "The AI server did not accept the relay's key."],
  no_quota: ["nothing", "The relay's account at the AI server is out of credit."],
  not_found: ["nothing", "The AI server does not have this route or model."],
  overloaded: ["nothing", "The AI server is busy."],
  server_error: ["nothing", "The AI server failed."],
  rejected: ["work", "The AI server did not accept the request."],
  cut_short: ["bill", "The AI server's answer broke off."],
  empty: ["bill", "The AI server's answer was empty."],
  malformed: ["bill", "The AI server's answer could not be understood."],
} as const;
export type ProviderFault = keyof typeof FAULTS;

const USUAL_WAIT_SECONDS = 10;
const LONGEST_WAIT_SECONDS = 300;
const REFUSAL_CHARS = 500;
const REFUSAL_CODES = new Set<unknown>(["content_filter", "content_policy_violation", "invalid_prompt"]);

/** A provider's failure in the relay's own words, since the provider's can quote the request or the key. */
export class ProviderError extends RelayError {
  constructor(
    readonly fault: ProviderFault,
    readonly providerStatus?: number,
    /** The wait that the provider asked for. */
    readonly waitSeconds?: number,
  ) {
    const [cost, message] = FAULTS[fault];
    const retryAfter = Math.ceil(Math.min(waitSeconds ?? USUAL_WAIT_SECONDS, LONGEST_WAIT_SECONDS));
    const busy = fault === "overloaded";
    super(busy ? "busy" : "provider_failed", busy ? { message, retryAfter } : { message }, cost);
  }
}

/** `words` are what the model wrote for the student. A filter gives none. */
export function refusal(words = ""): RelayError {
  const message = [...words.trim()].slice(0, REFUSAL_CHARS).join("");
  return new RelayError("refused", { message: message || "The AI service declined this request." });
}

function faultOf(status: number | undefined): ProviderFault {
  if (status === 401 || status === 403) return "bad_key";
  if (status === 402) return "no_quota";
  if (status === 404) return "not_found";
  if (status === 429) return "overloaded";
  return status === undefined || status === 408 || status >= 500 ? "server_error" : "rejected";
}

/** Names anything that a call to the provider threw. */
export function explainFailure(error: unknown): RelayError {
  if (error instanceof RelayError) return error;
  if (error instanceof APIConnectionError) return new ProviderError("unreachable");
  if (!(error instanceof APIError))
    return new ProviderError(error instanceof SyntaxError ? "malformed" : "cut_short");

  const labels = [error.code, error.type];
  if (labels.some((label) => REFUSAL_CODES.has(label))) return refusal();
  if (labels.includes("insufficient_quota")) return new ProviderError("no_quota", error.status);
  const wait = Number(error.headers?.get("retry-after"));
  return new ProviderError(faultOf(error.status), error.status, wait > 0 ? wait : undefined);
}

/** Some servers answer 200 and put the error in the body. */
export function rejectErrorBody(body: unknown): void {
  if (typeof body !== "object" || body === null) throw new ProviderError("malformed");
  if ("error" in body && body.error) throw new APIError(undefined, body.error, undefined, undefined);
}
