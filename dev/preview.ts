import { loadEnvFile } from "@/server/config/envFile";
import { exitAtStart } from "@/server/config/fatal";
import { readSettings, relaySchema } from "@/server/config/settings";
import { exportSite, SITE_FOLDER } from "./expo";
import { startFakeRelay } from "./fakeRelay";

/** With REUSE_BUILD set, the last export is served as it is. */
async function main() {
  loadEnvFile();
  const { PORT } = readSettings(relaySchema, process.env);
  if (!process.env.REUSE_BUILD) await exportSite("--no-minify");
  const { url } = await startFakeRelay({ port: PORT, site: SITE_FOLDER, env: process.env });
  console.log(`Desk Robin is at ${url}`);
}

main().catch(exitAtStart);
