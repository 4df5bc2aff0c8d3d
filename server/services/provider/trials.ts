import path from "node:path";
import sharp from "sharp";
import type { ProviderSettings } from "@/server/config/settings";
import { hasFfmpeg, run } from "@/server/services/audio/ffmpeg";
import { RelayError } from "@/server/services/relayError";
import { createProvider } from "./createProvider";
import type { Prompt } from "./provider";
import { ProviderError, type ProviderFault } from "./providerError";

/** `change` says what to do about a trial that failed. */
interface Finding {
  trial: string;
  change?: string;
}

type Trial = (settings: ProviderSettings, folder: string) => Promise<string | undefined>;
type Prefix = "AI" | "TRANSCRIBE";

const SOUND_SECONDS = 2;
const TINY_CAP = 16;

const adviceFor = (prefix: Prefix): Record<ProviderFault, string> => ({
  unreachable: `Check ${prefix}_BASE_URL, and that the server is running.`,
  bad_key: `Check ${prefix}_API_KEY.`,
  no_quota: "Add credit, or raise the account's limit.",
  not_found: `Check ${prefix}_MODEL and ${prefix}_BASE_URL, which usually ends in /v1.`,
  rejected:
    prefix === "AI"
      ? "Check that AI_MODEL takes pictures, and AI_MAX_TOKENS and AI_MAX_TOKENS_FIELD."
      : "Check TRANSCRIBE_MODEL, and that the server takes m4a files.",
  overloaded: "Try again later, or raise the account's rate limit.",
  server_error: "Its own log should say why.",
  cut_short: `Check ${prefix}_BASE_URL, and any proxy in front of the server.`,
  empty: "If the model thinks before it answers, raise AI_MAX_TOKENS.",
  malformed: `Check that ${prefix}_BASE_URL is an OpenAI-compatible API.`,
});

function advise(error: unknown, prefix: Prefix): string {
  if (error instanceof ProviderError) {
    const status = error.providerStatus ? ` (HTTP ${error.providerStatus})` : "";
    return `${error.body.message}${status} ${adviceFor(prefix)[error.fault]}`;
  }
  if (error instanceof RelayError && error.body.error === "refused") {
    return "A harmless request was refused. Check the provider's content filter.";
  }
  if (error instanceof RelayError || (error instanceof Error && error.name === "TimeoutError")) {
    return `No answer came in time. Choose a faster ${prefix}_MODEL, or keep it loaded.`;
  }
  throw error;
}

async function ask(settings: ProviderSettings, text: string, jpeg?: Buffer) {
  const prompt: Prompt = {
    task: jpeg ? "ask" : "chat",
    language: "en",
    system: "Answer in English.",
    messages: [{ role: "user", text, jpeg }],
  };
  let answer = "";
  const { signal } = new AbortController();
  const { truncated } = await createProvider(settings).complete(prompt, (more) => (answer += more), signal);
  return { answer, truncated };
}

const question: Trial = async (settings) => {
  const { answer, truncated } = await ask(settings, "What is two plus three? Answer in one sentence.");
  // The chat template opened the tag, so the thinking cannot be told from an answer until it has been spoken.
  if (answer.includes("</think>"))
    return "The model's thinking would be read aloud. Turn on the server's reasoning parser.";
  return truncated ? "A one-sentence answer was cut off. Raise AI_MAX_TOKENS." : undefined;
};

const tokenCap: Trial = async (settings) => {
  const capped = await ask({ ...settings, AI_MAX_TOKENS: TINY_CAP }, "Count from 1 to 40.").then(
    ({ truncated, answer }) => truncated || answer.split(/\s+/).length <= TINY_CAP,
    // A thinking model spends so small a cap before it writes anything.
    (error: unknown) => (error instanceof ProviderError && error.fault === "empty") || Promise.reject(error),
  );
  return capped
    ? undefined
    : `The server ignores ${settings.AI_MAX_TOKENS_FIELD}. Change AI_MAX_TOKENS_FIELD.`;
};

const picture: Trial = async (settings) => {
  const square = sharp({ create: { width: 224, height: 224, channels: 3, background: "green" } });
  const { answer } = await ask(settings, "What colour is this picture?", await square.jpeg().toBuffer());
  return /green/i.test(answer)
    ? undefined
    : "The model did not see the picture. Set AI_MODEL to one with vision.";
};

const sound: Trial = async (settings, folder) => {
  if (!(await hasFfmpeg())) return "ffmpeg is not on the PATH. Install it.";
  const piece = { path: path.join(folder, "tone.m4a"), seconds: SOUND_SECONDS };
  await run("ffmpeg", ["-f", "lavfi", "-i", `sine=duration=${SOUND_SECONDS}`, piece.path]);
  await createProvider(settings).transcribe(piece, AbortSignal.timeout(settings.QUIET_TIMEOUT_MS));
  return undefined;
};

const TRIALS: [name: string, Trial, Prefix][] = [
  ["Questions", question, "AI"],
  ["Token limit", tokenCap, "AI"],
  ["Pictures", picture, "AI"],
  ["Transcription", sound, "TRANSCRIBE"],
];

/** Sends the provider a tiny made-up request of each kind. The sound is written in `folder`. */
export async function* tryProvider(settings: ProviderSettings, folder: string): AsyncGenerator<Finding> {
  for (const [trial, attempt, prefix] of TRIALS) {
    yield { trial, change: await attempt(settings, folder).catch((error: unknown) => advise(error, prefix)) };
  }
}
