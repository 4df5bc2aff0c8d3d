import { tmpdir } from "node:os";
import { z } from "zod";
import { LIMITS } from "@/contract/limits";

export type Env = Record<string, string | undefined>;

/** Something that the operator must put right. Its message is safe to print. */
export class SetupError extends Error {}

/** Both timers and PostgreSQL's integers stop here. */
const MAX_INT32 = 2 ** 31 - 1;

const whole = z.coerce.number("must be a number").int().nonnegative().max(MAX_INT32);
const count = (usual: number) => whole.positive().default(usual);
const text = z.string("is not set");
const address = z.url({
  protocol: /^https?$/,
  error: ({ input }) => (input === undefined ? "is not set" : "must start with http:// or https://"),
});

/** The settings that shape the work itself. */
const tuningSchema = z.object({
  MODEL_CONCURRENCY: count(10),
  SUMMARY_CHUNK_CHARS: whole.min(2000).default(LIMITS.summaryChunkChars),
  TRANSCRIBE_CONCURRENCY: count(18),
  TRANSCRIBE_PIECE_SECONDS: whole.min(10).default(300),
  TRANSCRIBE_TIMEOUT_MS: count(LIMITS.transcribeTimeoutMs),
});
export type Tuning = z.infer<typeof tuningSchema>;

export const relaySchema = tuningSchema.extend({
  PORT: whole.max(65_535).default(8787),
  HOST: text.optional(),
  TRUSTED_PROXIES: whole.default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  SCRATCH_DIR: text.default(tmpdir),

  ADDRESS_DAILY_REQUESTS: count(20_000),
  RELAY_DAILY_REQUESTS: count(50_000),
  RELAY_DAILY_AUDIO_MINUTES: count(60_000),
  ADDRESS_SECRET: text.optional(),
  MAX_IN_FLIGHT: count(256),
  MAX_FILES_IN_FLIGHT: count(32),

  QUIET_TIMEOUT_MS: count(LIMITS.quietTimeoutMs),
  STALLED_CLIENT_MS: count(60_000),
  KEEP_ALIVE_MS: count(10_000),
  SHUTDOWN_GRACE_MS: count(LIMITS.transcribeTimeoutMs),
});
export type Settings = z.infer<typeof relaySchema>;

export const providerSchema = relaySchema.pick({ QUIET_TIMEOUT_MS: true }).extend({
  // Required, since the client would turn an empty address into its vendor's.
  AI_BASE_URL: address,
  AI_API_KEY: text,
  AI_MODEL: text,
  AI_MAX_TOKENS: count(8192),
  AI_MAX_TOKENS_FIELD: z.enum(["max_completion_tokens", "max_tokens"]).default("max_completion_tokens"),
  AI_RETRY_MS: count(500),
  TRANSCRIBE_BASE_URL: address.optional(),
  TRANSCRIBE_API_KEY: text.optional(),
  TRANSCRIBE_MODEL: text,
});
export type ProviderSettings = z.infer<typeof providerSchema>;

export const productionSchema = relaySchema.extend({ DATABASE_URL: text, ...providerSchema.shape });

/** A blank value counts as unset. The error names every wrong setting, and never its value. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
  throw new SetupError(["Check these settings, which docs/relay.md explains:", ...faults].join("\n"));
}
