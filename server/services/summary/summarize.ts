import { LIMITS } from "@/contract/limits";
import type { SummarizeRequest } from "@/contract/requests";
import type { Reading } from "@/contract/results";
import { writeReading } from "@/server/services/reading/writeReading";
import { RelayError } from "@/server/services/relayError";
import { gatherReplies } from "@/server/services/gatherReplies";
import type { Work } from "@/server/services/work";
import { splitIntoChunks } from "./chunks";
import { notesPrompt, type Source, summaryPrompt } from "./prompts";

async function summarizeFrom(source: Source, work: Work, request: SummarizeRequest): Promise<Reading> {
  const { text, style, language } = request;
  if (text.length <= work.tuning.SUMMARY_CHUNK_CHARS) {
    const maxBullets = style === "short" ? LIMITS.shortSummaryBullets : undefined;
    return writeReading(work, summaryPrompt(request, source), { maxBullets });
  }
  const chunks = splitIntoChunks(text, work.tuning.SUMMARY_CHUNK_CHARS, language);
  const replies = await gatherReplies(work, chunks, async (chunk, ask, index) => {
    const reply = await ask(notesPrompt(chunk, language, index + 1, chunks.length));
    // A summary that quietly skips a part of the lecture is worse than none.
    if (!reply.text.trim()) throw new RelayError("provider_failed");
    return reply;
  });
  const notes = replies.map((reply) => reply.text.trim()).join("\n\n");
  // Notes that are still too long are condensed in turn, which ends soon only if each round shrinks them.
  if (notes.length > Math.max(work.tuning.SUMMARY_CHUNK_CHARS, text.length * 0.75)) {
    throw new RelayError("provider_failed", { reason: "malformed_reply" });
  }
  const summary = await summarizeFrom("notes", work, { ...request, text: notes });
  return replies.some((reply) => reply.truncated) ? { ...summary, truncated: true } : summary;
}

export function summarize(work: Work, request: SummarizeRequest): Promise<Reading> {
  return summarizeFrom("transcript", work, request);
}
