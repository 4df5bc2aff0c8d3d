import { tmpdir } from "node:os";
import { loadEnvFile } from "./config/envFile";
import { exitAtStart } from "./config/fatal";
import { providerSchema, readSettings } from "./config/settings";
import { tryProvider } from "./services/provider/trials";
import { Scratch } from "./services/scratch";

async function main(): Promise<void> {
  loadEnvFile();
  const settings = readSettings(providerSchema, process.env);
  const scratch = new Scratch(tmpdir());
  try {
    for await (const { trial, change } of tryProvider(settings, await scratch.folder())) {
      console.log(`${trial}: ${change ? `FAILED. ${change}` : "works."}`);
      if (change) process.exitCode = 1;
    }
  } finally {
    await scratch.remove();
  }
}

main().catch(exitAtStart);
