import type { ErrorBody, ErrorCode } from "@/contract/errors";

/**
 * What a request has cost, though the student is not charged for it: nothing, the relay's own work, or also a call
 * that the provider may bill. Only what no client can bring about costs nothing.
 */
export type Cost = "nothing" | "work" | "bill";

const USUAL_COST: Partial<Record<ErrorCode, Cost>> = {
  busy: "nothing",
  refused: "bill",
  provider_failed: "bill",
  timeout: "bill",
};

/** A failure that the client is told about. Its body is sent as it stands, so it never holds a raw provider error. */
export class RelayError extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    details: Omit<ErrorBody, "error"> = {},
    readonly cost: Cost = USUAL_COST[code] ?? "work",
  ) {
    super(code);
    this.body = { error: code, ...details };
  }
}
