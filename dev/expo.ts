import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import path from "node:path";

export const SITE_FOLDER = path.join(__dirname, "dist");

/** Runs an Expo command on the dev entry. Nothing here needs Expo's servers. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  // Metro's default spares a core, which on two is half of them.
  const workers = ["--max-workers", String(availableParallelism())];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args, ...workers, __dirname], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_METRO_LAZY: "1", ...env },
  });
}

/** Builds the web app as one file, as a phone's bundle is, so that what loads on first use also loads offline. */
export async function exportSite(...flags: string[]): Promise<void> {
  const expo = runExpo(["export", "--platform", "web", "--output-dir", SITE_FOLDER, ...flags], {
    EXPO_NO_BUNDLE_SPLITTING: "1",
  });
  const [code] = await once(expo, "exit");
  if (code !== 0) throw new Error("The web app could not be built.");
}
