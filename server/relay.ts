import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import type { Express } from "express";
import type { Logger } from "pino";
import { createApp } from "./app";
import { traceOf } from "./config/log";
import { type Settings, SetupError } from "./config/settings";
import type { Counter } from "./models/counter";
import { BusyError } from "./services/busy";
import { Capacity } from "./services/capacity";
import { startHousekeeping } from "./services/housekeeping";
import type { Provider } from "./services/provider/provider";

/** What an entry point hands in. */
export interface RelayParts {
  settings: Settings;
  provider: Provider;
  counter: Counter;
  log: Logger;
  /** The same in every process. It is kept out of the database, where it would let addresses be guessed. */
  addressSecret: string;
}

export interface Relay extends RelayParts {
  capacity: Capacity;
  /** The requests that a shutdown waits for, each with the way to end it early. */
  open: Map<Promise<void>, AbortController>;
}

interface RunningRelay {
  port: number;
  /** Takes no more requests, finishes the open ones, and closes the counter. */
  close(): Promise<void>;
}

const SERVER_OPTIONS = {
  // Node's five minutes would cut off a long lecture on a slow line. Stalled uploads are dropped much sooner.
  requestTimeout: 2 * 3600_000,
  // Longer than a load balancer's usual minute, so that it never reuses a connection that is being closed.
  keepAliveTimeout: 75_000,
};

/** Time for requests that a shutdown cuts short to be refunded and told. */
const LAST_WORDS_MS = 5000;

/** `mount` may put the relay's app inside another. */
export async function startRelay(parts: RelayParts, mount = (app: Express) => app): Promise<RunningRelay> {
  const { settings, counter } = parts;
  const relay: Relay = { ...parts, capacity: new Capacity(settings), open: new Map() };
  const stopHousekeeping = await startHousekeeping(parts);
  const app = mount(createApp(relay));
  // With this listener, a client that asks before it uploads is told to go on only once it is admitted.
  const server = createServer(SERVER_OPTIONS, app).on("checkContinue", app);

  async function close() {
    relay.capacity.stopping = true;
    server.close();
    const finished = Promise.allSettled(relay.open.keys());
    const atMost = (ms: number) => Promise.race([finished, sleep(ms, undefined, { ref: false })]);
    await atMost(settings.SHUTDOWN_GRACE_MS);
    for (const ending of relay.open.values()) ending.abort(new BusyError("stopping"));
    await atMost(LAST_WORDS_MS);
    server.closeAllConnections();
    await finished;
    stopHousekeeping();
    await counter.close();
  }

  try {
    await once(server.listen({ port: settings.PORT, host: settings.HOST, backlog: 2048 }), "listening");
  } catch (error) {
    await close();
    throw new SetupError(`PORT ${settings.PORT} cannot be listened on: ${traceOf(error).code}`);
  }
  let closing: Promise<void> | undefined;
  return { port: (server.address() as AddressInfo).port, close: () => (closing ??= close()) };
}
