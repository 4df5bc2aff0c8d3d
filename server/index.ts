import { loadEnvFile } from "./config/envFile";
import { exitAtStart, exitOnCrash } from "./config/fatal";
import { createLog } from "./config/log";
import { productionSchema, readSettings, SetupError } from "./config/settings";
import { openPostgresCounter } from "./models/postgresCounter";
import { startRelay } from "./relay";
import { hasFfmpeg } from "./services/audio/ffmpeg";
import { createProvider } from "./services/provider/createProvider";
import { stopWorkers, warmWorkers } from "./services/workers";

async function main(): Promise<void> {
  loadEnvFile();
  const settings = readSettings(productionSchema, process.env);
  if (!(await hasFfmpeg())) throw new SetupError("ffmpeg is not on the PATH. Transcription needs it.");
  const log = createLog(settings.LOG_LEVEL);
  const counter = await openPostgresCounter(settings.DATABASE_URL, log);
  await warmWorkers();
  const relay = await startRelay({
    settings,
    provider: createProvider(settings),
    counter,
    log,
    addressSecret: settings.ADDRESS_SECRET ?? settings.AI_API_KEY,
  });

  async function stop() {
    log.info("finishing open requests");
    await relay.close();
    await stopWorkers();
    process.exit(0);
  }
  // Not `once`: npm passes a signal on, so it can arrive twice, and the second must not kill the process.
  process.on("SIGTERM", stop).on("SIGINT", stop).on("uncaughtException", exitOnCrash);
  log.info({ port: relay.port }, "listening");
}

main().catch(exitAtStart);
