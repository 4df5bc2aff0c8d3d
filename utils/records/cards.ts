import { z } from "zod";
import { blockSchema } from "@/contract/blocks";
import { citationSchema } from "./grounding";
import { idSchema, momentSchema } from "./shared";

export const SIDES = ["question", "answer"] as const;
export type Side = (typeof SIDES)[number];

/** What the FSRS scheduler knows of a card. */
const memorySchema = z.object({
  stability: z.number(),
  difficulty: z.number(),
  state: z.int().min(0).max(3),
  step: z.int(),
  intervalDays: z.number(),
  reviews: z.int(),
  lapses: z.int(),
  reviewedAt: momentSchema,
});

const quizCardSchema = z.object({
  id: idSchema,
  question: z.array(blockSchema),
  answer: z.array(blockSchema),
  language: z.string(),
  /** Null for a card that the student added. `asked` is a fingerprint of the question before any edit. */
  origin: z.object({ citation: citationSchema, asked: z.int() }).nullable(),
  due: momentSchema,
  /** Null until its first review. */
  memory: memorySchema.nullable(),
});
export type QuizCard = z.infer<typeof quizCardSchema>;

/** The file that an item's `deck` names. */
export const deckSchema = z.array(quizCardSchema);

export const isDue = (card: QuizCard, now: number) => Date.parse(card.due) <= now;
