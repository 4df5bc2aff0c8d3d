import type { StreamEvent } from "@/contract/events";
import type { Reading } from "@/contract/results";
import type { Prompt } from "@/server/services/provider/provider";
import { RelayError } from "@/server/services/relayError";
import type { Work } from "@/server/services/work";
import { ReadingStream } from "./readingStream";

/** Has the model answer `prompt`, and emits each sentence as soon as it is certain. */
export async function writeReading(
  work: Work,
  prompt: Prompt,
  { page, maxBullets }: { page?: number; maxBullets?: number } = {},
): Promise<Reading> {
  const { signal } = work;
  const place = page === undefined ? {} : { page };
  const emit = (event: StreamEvent) => {
    if (!signal.aborted) work.emit(event);
  };
  const stream = new ReadingStream({
    language: prompt.language,
    maxBullets,
    signal,
    onChunk: (chunk) => emit({ event: "message", data: { ...chunk, ...place } }),
    onWarning: (warning) => emit({ event: "warning", data: { warning, ...place } }),
  });
  const { truncated } = await work.provider
    .complete(prompt, (text) => stream.push(text), signal)
    .catch(async (error: unknown) => {
      await stream.abandon();
      throw error;
    });
  const reading = await stream.end();
  signal.throwIfAborted();
  if (!reading.blocks.length && !reading.warnings) throw new RelayError("provider_failed");
  return { ...reading, ...(truncated && { truncated }) };
}
