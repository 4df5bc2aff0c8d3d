import { type ClientOptions, OpenAI } from "openai";
import { Agent, fetch } from "undici";
import type { ProviderSettings } from "@/server/config/settings";
import { createCompleter } from "./completer";
import type { Provider } from "./provider";
import { createTranscriber } from "./transcriber";

/** Any server that speaks the OpenAI protocol, at the operator's address. */
export function createProvider(settings: ProviderSettings): Provider {
  const fetchOptions = {
    // Node's own fetch would end every call after five minutes.
    dispatcher: new Agent({ headersTimeout: 0, bodyTimeout: 0 }),
    // A student's content goes to the operator's address only, and fetch need keep no copy of it to send on.
    redirect: "error",
    window: null,
  };
  const options = {
    // The client's types describe the older undici inside Node.
    ...({ fetch, fetchOptions } as unknown as Pick<ClientOptions, "fetch" | "fetchOptions">),
    // The relay keeps its own deadlines and retries.
    timeout: 24 * 3600_000,
    maxRetries: 0,
    // The client's log can quote a request.
    logLevel: "off",
    // Otherwise read from OPENAI_ variables, and sent to whichever server is set.
    organization: null,
    project: null,
  } satisfies ClientOptions;
  const writer = new OpenAI({ ...options, baseURL: settings.AI_BASE_URL, apiKey: settings.AI_API_KEY });
  const listener = new OpenAI({
    ...options,
    baseURL: settings.TRANSCRIBE_BASE_URL ?? settings.AI_BASE_URL,
    apiKey: settings.TRANSCRIBE_API_KEY ?? settings.AI_API_KEY,
  });
  return {
    complete: createCompleter(writer, settings),
    transcribe: createTranscriber(listener, settings.TRANSCRIBE_MODEL),
  };
}
