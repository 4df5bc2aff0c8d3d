import { setTimeout as sleep } from "node:timers/promises";
import type OpenAI from "openai";
import type { ProviderSettings } from "@/server/config/settings";
import { RelayError } from "@/server/services/relayError";
import type { Prompt, Provider } from "./provider";
import { explainFailure, ProviderError, type ProviderFault } from "./providerError";
import { readCompletion } from "./readCompletion";

const PASSING_FAULTS: ProviderFault[] = ["unreachable", "overloaded", "server_error", "cut_short", "empty"];
/** A longer wait is the app's to make, where the student is told about it. */
const LONGEST_WAIT_SECONDS = 2;

function messageOf({ role, text, jpeg }: Prompt["messages"][number]): OpenAI.ChatCompletionMessageParam {
  if (!jpeg || role === "assistant") return { role, content: text };
  const url = `data:image/jpeg;base64,${jpeg.toString("base64")}`;
  return {
    role,
    content: [
      { type: "image_url", image_url: { url, detail: "high" } },
      { type: "text", text },
    ],
  };
}

export function createCompleter(client: OpenAI, settings: ProviderSettings): Provider["complete"] {
  /** Each call has a deadline of its own, so that a stalled page does not wait on the others' progress. */
  const callOnce: Provider["complete"] = async (prompt, onText, signal) => {
    signal.throwIfAborted();
    const call = new AbortController();
    const cancel = () => call.abort(signal.reason);
    signal.addEventListener("abort", cancel);
    const stall = setTimeout(() => call.abort(new RelayError("timeout")), settings.QUIET_TIMEOUT_MS);
    try {
      const body: OpenAI.ChatCompletionCreateParamsStreaming = {
        model: settings.AI_MODEL,
        messages: [{ role: "system", content: prompt.system }, ...prompt.messages.map(messageOf)],
        [settings.AI_MAX_TOKENS_FIELD]: settings.AI_MAX_TOKENS,
        stream: true,
        store: false,
      };
      const response = await client.chat.completions.create(body, { signal: call.signal }).asResponse();
      return await readCompletion(response, (text) => {
        stall.refresh();
        try {
          onText(text);
        } catch (error) {
          // The caller's own error goes back to it, and is not blamed on the provider.
          call.abort(error);
        }
        call.signal.throwIfAborted();
      });
    } catch (error) {
      // Aborting closes the connection, and keeps an earlier reason if there is one.
      call.abort(explainFailure(error));
      throw call.signal.reason;
    } finally {
      clearTimeout(stall);
      signal.removeEventListener("abort", cancel);
    }
  };

  // A passing fault gets one more try, unless the student has already heard part of the answer.
  return async (prompt, onText, signal) => {
    let begun = false;
    const pass = (text: string) => {
      begun ||= text !== "";
      onText(text);
    };
    try {
      return await callOnce(prompt, pass, signal);
    } catch (error) {
      if (begun || !(error instanceof ProviderError) || !PASSING_FAULTS.includes(error.fault)) throw error;
      const { waitSeconds = 0 } = error;
      if (waitSeconds > LONGEST_WAIT_SECONDS) throw error;
      await sleep(waitSeconds * 1000 || settings.AI_RETRY_MS, undefined, { signal }).catch(() =>
        signal.throwIfAborted(),
      );
      return callOnce(prompt, onText, signal);
    }
  };
}
