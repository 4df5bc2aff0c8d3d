import type { SummaryStyle } from "@/contract/requests";
import type { Segment } from "@/contract/results";

export interface Prompt {
  /** What the answer is for. `notes` condenses one chunk of a long transcript, and `picture` is alt text. */
  task: "describe" | "ask" | "chat" | `summary-${SummaryStyle}` | "notes" | "picture" | "quiz";
  language: string;
  system: string;
  messages: { role: "user" | "assistant"; text: string; jpeg?: Buffer }[];
}

/** Times count from the start of the piece. Some providers give no segments, and some no language. */
export interface Heard {
  text: string;
  language: string | null;
  segments: Segment[] | null;
}

/** The AI server. Both calls reject with a RelayError, or with the signal's reason once it aborts. */
export interface Provider {
  /** Streams the answer, less any thinking text, to `onText`. An empty text says that the model is at work. */
  complete(
    prompt: Prompt,
    onText: (text: string) => void,
    signal: AbortSignal,
  ): Promise<{ truncated: boolean }>;
  /** Transcribes one audio file of a few minutes, in one try. */
  transcribe(
    piece: { path: string; seconds: number; language?: string },
    signal: AbortSignal,
  ): Promise<Heard>;
}
