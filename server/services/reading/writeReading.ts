import type { Reading } from "@/contract/results";
import type { Prompt } from "@/server/services/provider/provider";
import { RelayError } from "@/server/services/relayError";
import type { Work } from "@/server/services/work";
import { readMarkdown } from "./readMarkdown";

export async function writeReading(
  work: Work,
  prompt: Prompt,
  { page }: { page?: number; maxBullets?: number } = {},
): Promise<Reading> {
  let written = "";
  const { truncated } = await work.provider.complete(prompt, (text) => (written += text), work.signal);
  const reading = await readMarkdown(written, prompt.language, (chunk) =>
    work.emit({ event: "message", data: { ...chunk, ...(page && { page }) } }),
  );
  if (!reading.blocks.length) throw new RelayError("provider_failed");
  return { ...reading, ...(truncated && { truncated }) };
}
