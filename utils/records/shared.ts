import { z } from "zod";
import { blockSchema } from "@/contract/blocks";
import { timeSpanSchema, warningSchema } from "@/contract/results";
import { failureSchema } from "@/utils/failure";

export const idSchema = z.guid();
export const momentSchema = z.iso.datetime();

/** The name of a file in the item's own folder. It cannot lead out of it. */
export const fileSchema = z.string().regex(/^[\w-]+\.\w+$/);

/**
 * AI work that an item is owed. It lives in the item's record, so one write saves both, and it is backed up and
 * deleted with it. A job that failed stays, with its failure, until it is asked for again.
 */
const jobSchema = z.object({
  type: z.enum(["describe", "doubleCheck", "ask", "readDocument", "transcribe", "summarize", "chat", "quiz"]),
  /** Which page, question, style or message. */
  subject: z.string(),
  /** The item's revision when the job was asked for, which tells one attempt from the next. */
  since: z.int(),
  failure: failureSchema.optional(),
});
export type Job = z.infer<typeof jobSchema>;

export const recordShape = {
  id: idSchema,
  /** Empty until a capture has a heading. */
  title: z.string(),
  createdAt: momentSchema,
  /** The library sets these two at every save. */
  changedAt: momentSchema,
  revision: z.int().nonnegative(),
  /** A course that no longer exists counts as none. */
  courseId: idSchema.nullable(),
  jobs: z.array(jobSchema),
  /** Quiz cards made from this item. */
  deck: z.object({ file: fileSchema, count: z.int(), nextDue: momentSchema }).nullable(),
};

/** A description, answer, summary or transcript, as it is kept in a file. */
export const savedTextSchema = z.object({
  blocks: z.array(blockSchema),
  language: z.string(),
  truncated: z.boolean().optional(),
  warnings: z.array(warningSchema).optional(),
  /** For a transcript: when each sentence of each block starts, in seconds, and what was not transcribed. */
  times: z.array(z.array(z.number())).optional(),
  gaps: z.array(timeSpanSchema).optional(),
});
export type SavedText = z.infer<typeof savedTextSchema>;
