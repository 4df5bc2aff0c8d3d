import workerpool, { type Pool, type WorkerPoolOptions } from "workerpool";

/**
 * Workers for a TypeScript file. They are processes, since a thread's memory limit covers neither buffers nor
 * canvases, and a crash in native code would take the relay with it. They get none of the relay's secrets, and
 * their output, which can quote a student's file, is dropped.
 */
export function startProcessPool(script: string, options: WorkerPoolOptions, nodeFlags: string[] = []): Pool {
  const { env } = process;
  return workerpool.pool(script, {
    ...options,
    workerType: "process",
    forkOpts: {
      execArgv: ["--require", require.resolve("tsx/cjs"), ...nodeFlags],
      env: { PATH: env.PATH, HOME: env.HOME, TMPDIR: env.TMPDIR, NODE_ENV: env.NODE_ENV },
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    },
  });
}
