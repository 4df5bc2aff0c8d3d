import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { type Env, productionSchema } from "@/server/config/settings";

const ROOT = path.join(__dirname, "..", "..");

/** A blank setting hides the one in .env, so a developer's real provider is never called. */
const BLANKS = Object.fromEntries(Object.keys(productionSchema.shape).map((name) => [name, ""]));

/** The settings for a relay on a free loopback port, with a stand-in AI server at `aiUrl`. */
export const loopbackEnv = (aiUrl: string, databaseUrl?: string): Env => ({
  HOST: "127.0.0.1",
  PORT: "0",
  DATABASE_URL: databaseUrl ?? "",
  AI_BASE_URL: aiUrl,
  AI_API_KEY: "stand-in-key",
  AI_MODEL: "stand-in-writer",
  TRANSCRIBE_MODEL: "stand-in-listener",
});

/** Runs one of the repository's scripts in a process of its own, with only these relay settings. */
export function runScript(script: string, env: Env, nodeFlags: string[] = []) {
  const child = fork(path.join(ROOT, script), {
    cwd: ROOT,
    env: { ...process.env, ...BLANKS, ...env },
    execArgv: ["--import", "tsx", ...nodeFlags],
    silent: true,
  });
  let output = "";
  child.stdout?.on("data", (text) => (output += text));
  child.stderr?.on("data", (text) => (output += text));
  const exited = once(child, "exit").then(() => child.exitCode);
  return {
    child,
    output: () => output,
    /** The exit code, once all output is in. */
    ended: once(child, "close").then(() => exited),
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

/** The production relay, or another script that logs its port as JSON, once it is listening. */
export async function startServerProcess(env: Env, script = "server/index.ts", nodeFlags: string[] = []) {
  const relay = runScript(script, env, nodeFlags);
  const port = await new Promise<string>((resolve, reject) => {
    relay.child.stdout?.on("data", function look() {
      const found = /"port":(\d+)/.exec(relay.output())?.[1];
      if (!found) return;
      relay.child.stdout?.off("data", look);
      resolve(found);
    });
    void relay.ended.then(() => reject(new Error(`${script} did not start:\n${relay.output()}`)));
  });
  return { ...relay, url: `http://127.0.0.1:${port}` };
}
