import { once, setMaxListeners } from "node:events";
import type { Request, Response } from "express";
import type { RequestOf, RouteName } from "@/contract/routes";
import { traceOf } from "@/server/config/log";
import { checkHeaders } from "@/server/middleware/admission";
import { failureOf } from "@/server/middleware/failures";
import { readBody } from "@/server/middleware/requestBody";
import { noteFailure } from "@/server/middleware/requestLog";
import { watchUpload } from "@/server/middleware/uploadPace";
import type { Relay } from "@/server/relay";
import type { Place } from "@/server/services/capacity";
import { watched } from "@/server/services/provider/watched";
import { RelayError } from "@/server/services/relayError";
import { RequestMeter } from "@/server/services/requestMeter";
import { Scratch } from "@/server/services/scratch";
import type { Work } from "@/server/services/work";
import { HANDLERS } from "./handlers";
import { Reply } from "./reply";

const CLIENT_LEFT = new DOMException("The connection closed", "AbortError");
const EVENT_STREAM = "text/event-stream";

/** A response that waits behind another on its connection never closes if that breaks, so both are watched. */
function closeOf({ socket }: Request, res: Response): Promise<void> {
  return new Promise((resolve) => {
    socket.once("close", resolve);
    res.once("close", () => {
      socket.off("close", resolve);
      resolve();
    });
  });
}

/** One request to any route, from admission until its media is gone and its answer is sent. */
export class Exchange<Name extends RouteName> {
  readonly ending = new AbortController();
  private readonly meter: RequestMeter;
  private readonly reply: Reply;
  private readonly scratch: Scratch;
  private readonly network: string;
  private place: Place | undefined;

  constructor(
    private readonly relay: Relay,
    private readonly route: Name,
    private readonly req: Request,
    private readonly res: Response,
  ) {
    const caller = checkHeaders(route, req);
    this.network = caller.network;
    this.meter = new RequestMeter(relay, caller);
    this.reply = new Reply(res, this.meter);
    this.scratch = new Scratch(relay.settings.SCRATCH_DIR);
    // Every page or piece in flight listens to this one signal.
    setMaxListeners(0, this.ending.signal);
  }

  async serve(): Promise<void> {
    const { log, settings } = this.relay;
    const { signal } = this.ending;
    const closed = closeOf(this.req, this.res).then(() => this.ending.abort(CLIENT_LEFT));

    let answer: (() => void) | undefined;
    try {
      await this.admit();
      const { request, file } = await this.receive();
      const result = await this.run(request, file);
      answer = () => this.reply.succeed(result);
    } catch (error) {
      // Stops whatever else the service began. If the signal has already aborted, its reason is the true cause.
      this.ending.abort(error);
      if (signal.reason !== CLIENT_LEFT) {
        const failure = failureOf(signal.reason, log);
        await this.meter.refundFailure(failure);
        answer = () => this.reply.fail(failure);
      }
    }
    void closed.then(() => {
      this.reply.stopKeepAlive();
      this.place?.leave();
    });

    await this.scratch
      .remove()
      .catch((error: unknown) => log.error(traceOf(error), "media was left for the sweep"));
    if (!this.res.destroyed) {
      this.res.setTimeout(settings.STALLED_CLIENT_MS);
      this.place?.setInTransfer(true);
      answer?.();
    }
    await closed;
  }

  /** A place is taken only after the charge, so that installs past their limit cannot crowd others out. */
  private async admit(): Promise<void> {
    this.relay.capacity.requireRoom(this.route, this.network);
    if (!(await this.meter.charge(0))) throw new RelayError("rate_limit");
    this.place = this.relay.capacity.take(this.route, this.network);
  }

  private async receive() {
    const { req, res } = this;
    if (req.get("Expect")) res.writeContinue();
    const stopWatching = watchUpload(req, this.relay.settings.STALLED_CLIENT_MS, () => {
      const stalled = new RelayError("timeout", {}, "work");
      noteFailure(res, stalled);
      this.ending.abort(stalled);
      req.destroy();
    });
    try {
      return await this.untilEnded(() => readBody(this.route, req, res, this.scratch));
    } finally {
      stopWatching();
      this.place?.setInTransfer(false);
    }
  }

  private async run(request: RequestOf<Name>, file: string | null) {
    const { settings } = this.relay;
    const fixed = this.route === "transcribe";
    const deadline = setTimeout(
      () => this.ending.abort(new RelayError("timeout")),
      fixed ? settings.TRANSCRIBE_TIMEOUT_MS : settings.QUIET_TIMEOUT_MS,
    );
    const work = this.work(() => fixed || deadline.refresh());
    try {
      return await this.untilEnded(() => {
        const streams = this.route === "chat" || this.req.accepts().includes(EVENT_STREAM);
        if (streams) this.reply.stream(settings.KEEP_ALIVE_MS);
        return HANDLERS[this.route](work, request, file);
      });
    } finally {
      clearTimeout(deadline);
    }
  }

  private work(onProgress: () => void): Work {
    const { provider, settings } = this.relay;
    return {
      provider: watched(provider, () => {
        onProgress();
        this.reply.noteWork();
      }),
      tuning: settings,
      signal: this.ending.signal,
      emit: (event) => {
        onProgress();
        this.reply.emit(event);
      },
      scratchFolder: () => this.scratch.folder(),
      meter: this.meter,
    };
  }

  /** A deadline holds even for a step that cannot be interrupted. */
  private untilEnded<Result>(step: () => Promise<Result>): Promise<Result> {
    const { signal } = this.ending;
    signal.throwIfAborted();
    return Promise.race([step(), once(signal, "abort").then(() => Promise.reject(signal.reason))]);
  }
}
