import type { ErrorRequestHandler, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { ERROR_STATUS } from "@/contract/errors";
import { traceOf } from "@/server/config/log";
import { BusyError } from "@/server/services/busy";
import { RelayError } from "@/server/services/relayError";
import { noteFailure } from "./requestLog";

/** What the client is told of anything that was thrown. */
export function failureOf(error: unknown, log: Logger): RelayError {
  if (error instanceof RelayError) return error;
  const trace = traceOf(error);
  log.error(trace, "unexpected error");
  if (trace.code === "ENOSPC") return new BusyError("disk", 60);
  return new RelayError("provider_failed", { message: "The relay could not finish this request." });
}

export function sendFailure(
  res: Response,
  failure: RelayError,
  status = ERROR_STATUS[failure.body.error],
): void {
  noteFailure(res, failure);
  if (failure.body.retryAfter !== undefined)
    res.set("Retry-After", String(Math.ceil(failure.body.retryAfter)));
  res.status(status).json(failure.body);
}

export const unknownRoute: RequestHandler = (_req, res) => {
  sendFailure(res, new RelayError("invalid_request", { message: "There is no such route." }), 404);
};

/** Takes the place of Express's own handler, which would print the error's message. */
export function lastResort(log: Logger): ErrorRequestHandler {
  return (error, _req, res, _next) => {
    const failure = failureOf(error, log);
    if (res.headersSent) res.destroy();
    else sendFailure(res, failure);
  };
}
