import type { ErrorBody, ErrorCode } from "@/contract/errors";

/** A failure that the client is told about. Its body is sent as it stands, so it never holds a raw provider error. */
export class RelayError extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Omit<ErrorBody, "error"> = {}) {
    super(code);
    this.body = { error: code, ...details };
  }
}
