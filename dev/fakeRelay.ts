import { randomUUID } from "node:crypto";
import cors from "cors";
import express from "express";
import { HEADERS, ROUTES } from "@/contract/routes";
import { loadEnvFile } from "@/server/config/envFile";
import { exitAtStart } from "@/server/config/fatal";
import { createLog } from "@/server/config/log";
import { type Env, providerSchema, readSettings, relaySchema } from "@/server/config/settings";
import { sendFailure } from "@/server/middleware/failures";
import { openPostgresCounter } from "@/server/models/postgresCounter";
import { startRelay } from "@/server/relay";
import { hasFfmpeg } from "@/server/services/audio/ffmpeg";
import { createProvider } from "@/server/services/provider/createProvider";
import type { Provider } from "@/server/services/provider/provider";
import { RelayError } from "@/server/services/relayError";
import { stopWorkers, warmWorkers } from "@/server/services/workers";
import { cannedProvider } from "./relay/cannedProvider";
import { faults } from "./relay/faults";
import { createMemoryCounter } from "./relay/memoryCounter";
import { stopOcr } from "./relay/ocr";

const NO_FFMPEG = "Transcribing needs ffmpeg. Install it, and start the relay again.";
const DEV_SETTINGS = { LOG_LEVEL: "warn", SHUTDOWN_GRACE_MS: "500" };

export interface FakeRelayOptions {
  /** A free one, unless given. */
  port?: number;
  host?: string;
  provider?: Provider;
  /** Relay settings. AI_BASE_URL brings in the real provider, and DATABASE_URL PostgreSQL. */
  env?: Env;
  /** A folder of static files to serve too. */
  site?: string;
}

/** The workers belong to the process, so the last relay to close stops them. */
let running = 0;

/** The real relay, with stand-ins for what `env` does not name. It misbehaves on `POST /dev/fault`. */
export async function startFakeRelay(
  options: FakeRelayOptions = {},
): Promise<{ url: string; close(): Promise<void> }> {
  const { port = 0, host = "127.0.0.1", env = {}, site } = options;
  const settings = readSettings(relaySchema, { ...DEV_SETTINGS, ...env, PORT: String(port), HOST: host });
  const log = createLog(settings.LOG_LEVEL);
  const provider =
    options.provider ??
    (env.AI_BASE_URL ? createProvider(readSettings(providerSchema, env)) : cannedProvider);
  const counter = env.DATABASE_URL ? await openPostgresCounter(env.DATABASE_URL, log) : createMemoryCounter();

  const front = express();
  front.use(cors({ exposedHeaders: [HEADERS.requestsLeft, HEADERS.resetsAt, "Retry-After"], maxAge: 600 }));
  front.use(faults());
  // Ahead of the relay's app, whose content policy would block the site's styles and pictures.
  if (site) front.use(express.static(site));
  const [canTranscribe] = await Promise.all([hasFfmpeg(), warmWorkers()]);
  if (!canTranscribe) {
    console.warn(NO_FFMPEG);
    // A refusal is the one error whose message the app shows as it stands.
    const failure = new RelayError("refused", { message: NO_FFMPEG });
    front.post(ROUTES.transcribe.path, (_req, res) => sendFailure(res, failure));
  }

  const addressSecret = settings.ADDRESS_SECRET ?? randomUUID();
  const relay = await startRelay({ settings, provider, counter, log, addressSecret }, (app) =>
    front.use(app),
  );
  running += 1;
  return {
    url: `http://${host === "0.0.0.0" || host.includes(":") ? "localhost" : host}:${relay.port}`,
    async close() {
      await relay.close();
      if (--running === 0) await Promise.all([stopWorkers(), stopOcr()]);
    },
  };
}

if (require.main === module) {
  loadEnvFile();
  const { PORT, HOST } = readSettings(relaySchema, process.env);
  startFakeRelay({ port: PORT, host: HOST, env: process.env }).then(
    ({ url }) => console.log(`The dev relay is at ${url}`),
    exitAtStart,
  );
}
