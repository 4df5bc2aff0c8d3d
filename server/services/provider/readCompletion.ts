import { createParser } from "eventsource-parser";
import { ProviderError, refusal, rejectErrorBody } from "./providerError";
import { ThinkingFilter } from "./thinking";

type Written = Partial<Record<"content" | "refusal" | "reasoning" | "reasoning_content", unknown>>;

/** A streamed chunk has `delta`. A server that does not stream sends one body, with `message`. */
interface Completion {
  choices?: { delta?: Written; message?: Written; finish_reason?: string | null }[];
}

const textOf = (value: unknown) => (typeof value === "string" ? value : "");

/** The client's own stream reader takes much more CPU a token, and tokens are most of the relay's work. */
async function readBodies(response: Response, onBody: (json: string) => void): Promise<void> {
  if (!response.body || response.headers.get("content-type")?.includes("json")) {
    return onBody(await response.text());
  }
  const parser = createParser({ onEvent: ({ data }) => data && data !== "[DONE]" && onBody(data) });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    parser.feed(decoder.decode(read.value, { stream: true }));
  }
}

/** Passes on the answer's text, and rejects unless the model both wrote something and said that it had finished. */
export async function readCompletion(
  response: Response,
  onText: (text: string) => void,
): Promise<{ truncated: boolean }> {
  const thinking = new ThinkingFilter();
  const seen = { refusal: "", finish: "", answer: false };
  const pass = (text: string) => {
    seen.answer ||= text !== "";
    onText(text);
  };

  await readBodies(response, (json) => {
    const body: Completion = JSON.parse(json);
    rejectErrorBody(body);
    const choice = body.choices?.[0];
    const written = choice?.delta ?? choice?.message ?? {};
    seen.finish = choice?.finish_reason || seen.finish;
    seen.refusal += textOf(written.refusal);
    if (written.content || written.refusal || written.reasoning || written.reasoning_content) {
      pass(thinking.push(textOf(written.content)));
    }
  });

  if (seen.refusal || seen.finish === "content_filter") throw refusal(seen.refusal);
  if (["", "error", "abort"].includes(seen.finish)) throw new ProviderError("cut_short");
  pass(thinking.end());
  if (!seen.answer) throw new ProviderError("empty");
  return { truncated: seen.finish === "length" || seen.finish === "model_length" };
}
