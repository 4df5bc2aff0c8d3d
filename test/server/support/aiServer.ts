import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { completionChunk, completionEnd } from "@/dev/relay/completionChunk";
import { listenOnLoopback } from "@/dev/relay/loopback";

export type Script = (res: Response, req: Request) => unknown;

export const ANSWER = "Plants make sugar from light. They give off oxygen.";

/** Streams these deltas, and leaves the stream open. A string is content. */
export function write(res: Response, ...deltas: (string | object)[]) {
  if (!res.headersSent) res.type("text/event-stream").flushHeaders();
  for (const delta of deltas)
    res.write(completionChunk(typeof delta === "string" ? { content: delta } : delta));
  return res;
}

export const says =
  (...deltas: (string | object)[]): Script =>
  (res) =>
    write(res, ...deltas).end(completionEnd());

export const fails =
  (status: number, error: object, headers = {}): Script =>
  (res) =>
    res.status(status).set(headers).json({ error });

export const hears =
  (text: string): Script =>
  (res) =>
    res.json({ text, language: "english", segments: [{ id: 0, start: 0, end: 2, text }] });

/** A loopback server that speaks the OpenAI protocol, as `writer` and `listener` script it. */
export async function startAiServer() {
  const arrivals = new EventEmitter();
  const app = express();
  const server = createServer(app);
  const usual = () => ({ writer: says(ANSWER), listener: hears("Good morning."), calls: [] as Request[] });
  const ai = {
    ...usual(),
    url: `http://127.0.0.1:${await listenOnLoopback(server)}/v1`,
    reset: () => void Object.assign(ai, usual()),
    /** Leaves the next call unanswered, and hands it to the test. */
    async holdNextCall(): Promise<{ res: Response; closed: Promise<unknown> }> {
      return (await once(arrivals, "call"))[0];
    },
    close: () => server.close().closeAllConnections(),
  };
  const follow = (script: "writer" | "listener") => (req: Request, res: Response) => {
    ai.calls.push(req);
    if (!arrivals.emit("call", { res, closed: once(res, "close") })) ai[script](res, req);
  };
  app.post("/v1/chat/completions", express.json({ limit: "20mb" }), follow("writer"));
  app.post("/v1/audio/transcriptions", multer().single("file"), follow("listener"));
  return ai;
}
