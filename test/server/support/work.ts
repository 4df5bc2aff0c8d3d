import { mkdtempSync, rmSync } from "node:fs";
import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { StreamEvent } from "@/contract/events";
import { relaySchema } from "@/server/config/settings";
import type { Prompt, Provider } from "@/server/services/provider/provider";
import type { Work } from "@/server/services/work";

const TOKEN_CHARS = 4;

const scratchRoot = mkdtempSync(path.join(tmpdir(), "desk-robin-test-"));
process.on("exit", () => rmSync(scratchRoot, { recursive: true, force: true }));

/** A request's work without HTTP or a database. `events` holds what it emitted. */
export function fakeWork(overrides: Partial<Work> = {}): Work & { events: StreamEvent[] } {
  const events: StreamEvent[] = [];
  let folder: Promise<string> | undefined;
  return {
    provider: scriptedProvider("An answer."),
    tuning: relaySchema.parse({ MODEL_CONCURRENCY: 8 }),
    signal: new AbortController().signal,
    scratchFolder: () => (folder ??= mkdtemp(path.join(scratchRoot, "work-"))),
    meter: { charge: async () => true, keep() {}, refund: async () => {}, chargeAudio: async () => {} },
    ...overrides,
    emit(event) {
      events.push(event);
      overrides.emit?.(event);
    },
    events,
  };
}

/** Streams `reply` a token at a time. `prompts` holds what it was asked. */
export function scriptedProvider(
  reply: string | ((prompt: Prompt) => string | Promise<string>),
): Provider & { prompts: Prompt[] } {
  const prompts: Prompt[] = [];
  return {
    prompts,
    async complete(prompt, onText, signal) {
      signal.throwIfAborted();
      prompts.push(prompt);
      const text = typeof reply === "string" ? reply : await reply(prompt);
      for (let at = 0; at < text.length; at += TOKEN_CHARS) {
        signal.throwIfAborted();
        onText(text.slice(at, at + TOKEN_CHARS));
      }
      return { truncated: false };
    },
    transcribe: () => Promise.reject(new Error("A scripted provider only writes")),
  };
}
