import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, afterEach, before } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { ownDatabase } from "@/dev/relay/ownDatabase";
import { loopbackEnv, startServerProcess } from "@/dev/relay/relayProcess";
import { createLog } from "@/server/config/log";
import { type Env, productionSchema, readSettings } from "@/server/config/settings";
import { openPostgresCounter } from "@/server/models/postgresCounter";
import { type RelayParts, startRelay } from "@/server/relay";
import { createProvider } from "@/server/services/provider/createProvider";
import { stopWorkers } from "@/server/services/workers";
import { startAiServer } from "./aiServer";
import { post } from "./relayClient";

/** Waits for what the relay does after a connection has gone. */
export async function until(holds: () => unknown) {
  for (let tries = 0; !(await holds()); tries += 1) {
    if (tries === 2000) throw new Error(`This never held: ${holds}`);
    await sleep(10);
  }
}

/** Gives a suite its own database, scratch folder and scripted AI server, all clean for each test. */
export function relayRig() {
  const stops: (() => Promise<unknown>)[] = [];
  const rig = {
    ai: undefined as Awaited<ReturnType<typeof startAiServer>>,
    database: undefined as Awaited<ReturnType<typeof ownDatabase>>,
    scratch: mkdtempSync(path.join(tmpdir(), "desk-robin-test-")),
    scratchFiles: () => readdirSync(rig.scratch, { recursive: true }),
    scratchIsEmpty: () => readdirSync(rig.scratch).length === 0,
    env: (env?: Env) => ({
      ...loopbackEnv(rig.ai.url, rig.database.url),
      SCRATCH_DIR: rig.scratch,
      AI_RETRY_MS: "1",
      SHUTDOWN_GRACE_MS: "20000",
      ...env,
    }),

    /** A relay in this process, made of the production parts. */
    async start(env?: Env, parts?: Partial<RelayParts>) {
      const settings = readSettings(productionSchema, rig.env(env));
      const logged = [];
      const log = createLog("debug", { write: (line) => logged.push(JSON.parse(line)) });
      const counter = await openPostgresCounter(settings.DATABASE_URL, log);
      const provider = createProvider(settings);
      const { port, close } = await startRelay({
        settings,
        provider,
        counter,
        log,
        addressSecret: "s",
        ...parts,
      });
      stops.push(close);
      const url = `http://127.0.0.1:${port}`;
      return { url, logged, close, post: post.bind(null, url) };
    },

    async startProcess(env?: Env) {
      const relay = await startServerProcess(rig.env(env));
      stops.push(relay.stop);
      return { ...relay, post: post.bind(null, relay.url) };
    },

    /** As if every install that has been seen today had made this many requests. */
    setUsed: (used: number) =>
      rig.database.query(`UPDATE daily_counts SET used = ${used} WHERE key LIKE 'install:%'`),
    async used(key: string) {
      const [{ sum }] = await rig.database.query(
        `SELECT sum(used) FROM daily_counts WHERE key LIKE '${key}%'`,
      );
      return Number(sum);
    },
  };

  before(async () => {
    rig.database = await ownDatabase();
    rig.ai = await startAiServer();
  });
  afterEach(async () => {
    await Promise.all(stops.splice(0).map((stop) => stop()));
    await rig.database.query("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
    rig.ai.reset();
  });
  after(async () => {
    rig.ai.close();
    rmSync(rig.scratch, { recursive: true });
    await Promise.all([rig.database.drop(), stopWorkers()]);
  });
  return rig;
}
