import { z } from "zod";
import { blockSchema } from "./blocks";
import { errorBodySchema } from "./errors";

/** What kept a picture from being read whole. */
export const warningSchema = z.enum([
  "cut_top",
  "cut_bottom",
  "cut_left",
  "cut_right",
  "glare",
  "blurred",
  "unreadable",
  "blank",
]);
export type Warning = z.infer<typeof warningSchema>;

/** Words that the model says stand in a passage. The phone checks them before it shows them. */
export const quoteSchema = z.object({ passage: z.int(), text: z.string() });
export type Quote = z.infer<typeof quoteSchema>;

export const readingSchema = z.object({
  text: z.string(),
  blocks: z.array(blockSchema),
  truncated: z.boolean().optional(),
  warnings: z.array(warningSchema).optional(),
  quotes: z.array(quoteSchema).optional(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Seconds from the start of the recording. */
export const timeSpanSchema = z.object({ start: z.number(), end: z.number() });
export type TimeSpan = z.infer<typeof timeSpanSchema>;

export const segmentSchema = timeSpanSchema.extend({ text: z.string() });
export type Segment = z.infer<typeof segmentSchema>;

export const transcriptSchema = z.object({
  text: z.string(),
  language: z.string().nullable(),
  /** A sentence each. */
  segments: z.array(segmentSchema),
  durationSec: z.number(),
  /** Stretches that could not be transcribed. */
  gaps: z.array(timeSpanSchema).optional(),
  truncated: z.boolean().optional(),
});
export type Transcript = z.infer<typeof transcriptSchema>;

/** A page that failed has `error`, and was not charged. */
export const documentPageSchema = readingSchema.extend({
  number: z.int().positive(),
  error: errorBodySchema.optional(),
});
export type DocumentPage = z.infer<typeof documentPageSchema>;

export const documentResultSchema = z.object({
  text: z.string(),
  pageCount: z.int().nonnegative(),
  pages: z.array(documentPageSchema),
  /** Set, with no pages, when the request's `maxRequests` is too few. */
  requestsNeeded: z.int().optional(),
  /** Reading stopped short, to leave the day's last requests for other work. */
  paused: z.boolean().optional(),
  truncated: z.boolean().optional(),
});
export type DocumentResult = z.infer<typeof documentResultSchema>;

export const quizSchema = z.object({
  cards: z.array(
    z.object({ question: z.array(blockSchema), answer: z.array(blockSchema), quote: quoteSchema }),
  ),
});
export type Quiz = z.infer<typeof quizSchema>;
