import { traceOf } from "@/server/config/log";
import { SetupError } from "@/server/config/settings";
import type { RelayParts } from "@/server/relay";
import { DAY_MS, utcDay } from "./quotas";
import { SWEEP_EVERY_MS, sweepScratch } from "./scratch";

/** Removes abandoned media and old counts, now and every minute. Returns the function that stops it. */
export async function startHousekeeping({ settings, counter, log }: RelayParts): Promise<() => void> {
  const sweep = () => sweepScratch(settings.SCRATCH_DIR);
  // Yesterday stays, for requests that were open at midnight.
  const forget = () => counter.forgetBefore(utcDay(Date.now() - DAY_MS));
  const note = (error: unknown) => log.warn({ code: traceOf(error).code }, "housekeeping failed");

  await sweep().catch((error: unknown) => {
    throw new SetupError(`SCRATCH_DIR cannot be used: ${traceOf(error).code}`);
  });
  await forget().catch(note);
  const timer = setInterval(() => Promise.all([sweep(), forget()]).catch(note), SWEEP_EVERY_MS).unref();
  return () => clearInterval(timer);
}
