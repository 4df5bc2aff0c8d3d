import { execFile } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

export const ROOT = path.join(__dirname, "../..");
export const WORK_FOLDER = path.join(ROOT, ".expo/release-test");
export const ADDRESSES = {
  EXPO_PUBLIC_RELAY_URL: "https://relay.test",
  EXPO_PUBLIC_SUPPORT_EMAIL: "help@school.test",
};

/** Runs Expo with these settings and no others, and resolves with what it printed. */
export async function expo(args, settings = {}) {
  mkdirSync(WORK_FOLDER, { recursive: true });
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: ROOT,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      // Metro's cache goes here. It holds the addresses built in, so a real build must not share it.
      TMPDIR: WORK_FOLDER,
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...settings,
    },
  });
  return stdout;
}
