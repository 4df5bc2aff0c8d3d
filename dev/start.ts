import { loadEnvFile } from "@/server/config/envFile";
import { exitAtStart } from "@/server/config/fatal";
import { runExpo } from "./expo";
import { startFakeRelay } from "./fakeRelay";

/** With `--lan`, a phone on the same network can reach the relay. Otherwise only this computer can. */
async function main() {
  loadEnvFile();
  const lan = process.argv.includes("--lan");
  const relay = await startFakeRelay({
    port: Number(process.env.PORT ?? 0),
    host: lan ? "0.0.0.0" : undefined,
    env: process.env,
  });
  console.log(`The dev relay is at ${relay.url}. Open the app at http://localhost:8081`);
  const expo = runExpo(["start", "--port", "8081"], { EXPO_PUBLIC_DEV_RELAY_PORT: new URL(relay.url).port });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  expo.on("exit", (code) => void relay.close().then(() => process.exit(code ?? 0)));
}

main().catch(exitAtStart);
