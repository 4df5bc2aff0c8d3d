import { setImmediate } from "node:timers/promises";
import type { Reading } from "@/contract/results";
import { ReadingStream } from "./readingStream";

/** Other requests get a turn after each slice of a long text. */
const SLICE_CHARS = 8000;

/** Reads text that is at hand as if a model had written it. */
export async function readMarkdown(
  markdown: string,
  language: string,
  signal?: AbortSignal,
): Promise<Reading> {
  const stream = new ReadingStream({ language, signal });
  for (let at = 0; at < markdown.length; at += SLICE_CHARS) {
    if (at > 0) await setImmediate();
    stream.push(markdown.slice(at, at + SLICE_CHARS));
  }
  return stream.end();
}
