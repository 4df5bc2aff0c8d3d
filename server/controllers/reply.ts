import type { Response } from "express";
import type { Progress, StreamEvent, Usage } from "@/contract/events";
import { HEADERS } from "@/contract/routes";
import { sendFailure } from "@/server/middleware/failures";
import { noteFailure } from "@/server/middleware/requestLog";
import type { RelayError } from "@/server/services/relayError";

/** A client this far behind is not reading, and what waits for it is held in memory. */
const MAX_UNSENT_BYTES = 128 * 1024 * 1024;

export const usageHeaders = ({ left, resetsAt }: Usage) => ({
  [HEADERS.requestsLeft]: String(left),
  [HEADERS.resetsAt]: resetsAt,
});

/** The answer to one request: JSON, unless `stream` is called. */
export class Reply {
  private keepAlive: NodeJS.Timeout | undefined;
  private progress: Progress = { done: 0, total: 1 };
  private unreportedWork = false;

  constructor(
    private readonly res: Response,
    private readonly meter: { readonly usage: Usage | undefined },
  ) {}

  /** The headers wait for the first event or keep-alive, so that an early failure has its own HTTP status. */
  stream(keepAliveMs: number): void {
    this.keepAlive = setInterval(() => {
      if (this.unreportedWork) this.emit({ event: "progress", data: this.progress });
      else this.write(": keep-alive\n\n");
    }, keepAliveMs);
  }

  stopKeepAlive(): void {
    clearInterval(this.keepAlive);
  }

  emit({ event, data }: StreamEvent): void {
    if (!this.keepAlive) return;
    if (event === "progress") this.progress = data;
    this.unreportedWork = false;
    this.send(event, data);
  }

  /** The model is writing, though no sentence may come of it yet. The next keep-alive is then a `progress`. */
  noteWork(): void {
    this.unreportedWork = true;
  }

  succeed(result: unknown): void {
    if (this.keepAlive) return this.endStream("done", result);
    this.setUsageHeaders();
    this.res.json(result);
  }

  fail(failure: RelayError): void {
    if (this.res.headersSent) {
      noteFailure(this.res, failure);
      return this.endStream("error", failure.body);
    }
    this.setUsageHeaders();
    sendFailure(this.res, failure);
  }

  private endStream(event: "done" | "error", data: unknown): void {
    if (this.meter.usage) this.send("usage", this.meter.usage);
    this.send(event, data);
    this.res.end();
  }

  private send(event: string, data: unknown): void {
    this.write(`${event === "message" ? "" : `event: ${event}\n`}data: ${JSON.stringify(data)}\n\n`);
  }

  private write(text: string): void {
    const { res } = this;
    if (res.writableLength > MAX_UNSENT_BYTES) res.destroy();
    if (res.writableEnded || res.destroyed) return;
    if (!res.headersSent) {
      this.setUsageHeaders();
      res.set({ "Content-Type": "text/event-stream; charset=utf-8", "X-Accel-Buffering": "no" });
    }
    res.write(text);
    this.keepAlive?.refresh();
  }

  private setUsageHeaders(): void {
    if (this.meter.usage) this.res.set(usageHeaders(this.meter.usage));
  }
}
