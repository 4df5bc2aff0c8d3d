import type { RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { ERROR_STATUS } from "@/contract/errors";
import type { RelayError } from "@/server/services/relayError";

const failures = new WeakMap<Response, RelayError & { fault?: string; providerStatus?: number }>();

export function noteFailure(res: Response, failure: RelayError): void {
  failures.set(res, failure);
}

/** One line a request. Every value is the relay's own: nothing that a client or the provider wrote is logged. */
export function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const started = performance.now();
    res.once("close", () => {
      const failure = failures.get(res);
      const line = {
        route: req.route?.path ?? "unknown",
        status: res.headersSent ? res.statusCode : undefined,
        durationMs: Math.round(performance.now() - started),
        error: failure?.body.error ?? (res.writableEnded ? undefined : "client_left"),
        fault: failure?.fault ?? failure?.body.reason,
        providerStatus: failure?.providerStatus,
      };
      if (failure && ERROR_STATUS[failure.body.error] >= 500) log.warn(line, "request");
      else if (line.route === "/health") log.debug(line, "request");
      else log.info(line, "request");
    });
    next();
  };
}
