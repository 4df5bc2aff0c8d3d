import pino, { type DestinationStream, type Logger } from "pino";
import type { Settings } from "./settings";

export function createLog(level: Settings["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, base: { pid: process.pid }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}

/** What may be logged of an unexpected error. Its message is left out, since it can quote a student's text. */
export function traceOf(error: unknown): { type: string; code?: string; frames?: string[] } {
  if (!(error instanceof Error)) return { type: typeof error };
  const lines = error.stack?.split("\n").slice(error.message.split("\n").length) ?? [];
  return {
    type: error.name,
    code: "code" in error && typeof error.code === "string" ? error.code : undefined,
    frames: lines.filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)).map((line) => line.trim()),
  };
}
