import { z } from "zod";
import { languageTagSchema } from "./languages";
import { LIMITS } from "./limits";
import { PAGE_RANGES } from "./pageRanges";

const language = languageTagSchema.default("en");
const context = z.string().max(LIMITS.contextChars);
const within = (chars: number) => (passages: { text: string }[]) =>
  passages.reduce((sum, passage) => sum + passage.text.length, 0) <= chars;

export const installIdSchema = z.guid();
const questionSchema = z.string().trim().min(1).max(LIMITS.questionChars);

export const describeRequestSchema = z.object({ language });
export type DescribeRequest = z.infer<typeof describeRequestSchema>;

/** In the multipart form, `history` is JSON. A page of an office or text file has no `image`. */
export const askRequestSchema = z.object({
  description: context.default(""),
  history: z
    .array(z.object({ question: questionSchema, answer: context }))
    .max(LIMITS.historyPairs)
    .default([]),
  question: questionSchema,
  language,
});
export type AskRequest = z.infer<typeof askRequestSchema>;

export const transcribeRequestSchema = z.object({ language: languageTagSchema.optional() });
export type TranscribeRequest = z.infer<typeof transcribeRequestSchema>;

export const summaryStyleSchema = z.enum(["short", "medium", "detailed"]);
export type SummaryStyle = z.infer<typeof summaryStyleSchema>;

export const summarizeRequestSchema = z.object({
  text: z.string().trim().min(1).max(LIMITS.summaryChars),
  style: summaryStyleSchema,
  language,
});
export type SummarizeRequest = z.infer<typeof summarizeRequestSchema>;

/** A stretch of the student's own material. Quotes name it by `id`. */
export const passageSchema = z.object({
  id: z.int().nonnegative(),
  label: z.string().max(200),
  text: z.string().min(1).max(LIMITS.materialChars),
});
export type Passage = z.infer<typeof passageSchema>;

export const chatRequestSchema = z.object({
  messages: z
    .array(z.object({ role: z.enum(["user", "assistant"]), text: context.trim().min(1) }))
    .min(1)
    .max(LIMITS.chatMessages),
  language,
  material: z
    .object({
      passages: z.array(passageSchema).max(1000).refine(within(LIMITS.materialChars), "Too much material"),
      /** The passages are a selection, not the whole. */
      partial: z.boolean(),
    })
    .optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const readDocumentRequestSchema = z.object({
  language,
  /** Such as `3-12` or `2,5-7`. */
  pages: z.string().max(10_000).regex(PAGE_RANGES).optional(),
  password: z.string().max(256).optional(),
  /** If the pages would take more requests than this, none is read or charged, and the result has `requestsNeeded`. */
  maxRequests: z.coerce.number<number | string>().int().nonnegative().optional(),
});
export type ReadDocumentRequest = z.infer<typeof readDocumentRequestSchema>;

export const quizRequestSchema = z.object({
  /** Each with the number of cards wanted from it. */
  passages: z
    .array(passageSchema.extend({ cards: z.int().positive() }))
    .min(1)
    .refine(within(LIMITS.quizChars), "Too much material")
    .refine((all) => all.reduce((sum, { cards }) => sum + cards, 0) <= LIMITS.quizCards, "Too many cards"),
  language,
});
export type QuizRequest = z.infer<typeof quizRequestSchema>;
