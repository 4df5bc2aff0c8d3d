import { createEmptyCard, fsrs, Rating } from "ts-fsrs";
import type { QuizCard } from "@/utils/records/cards";

// With one short step, a missed card stays due until it is known, and a known one is not due again the same day.
const scheduler = fsrs({ learning_steps: ["1m"], relearning_steps: ["1m"] });

/** The card after the student has said whether they knew it. */
export function reviewed(card: QuizCard, known: boolean, now: Date): QuizCard {
  const { memory } = card;
  const before = {
    ...createEmptyCard(card.due),
    ...(memory && {
      stability: memory.stability,
      difficulty: memory.difficulty,
      state: memory.state,
      learning_steps: memory.step,
      scheduled_days: memory.intervalDays,
      reps: memory.reviews,
      lapses: memory.lapses,
      // The phone's clock may have been put back, and the scheduler refuses a review that comes before the last.
      last_review: new Date(Math.min(Date.parse(memory.reviewedAt), now.getTime())),
    }),
  };
  const after = scheduler.next(before, now, known ? Rating.Good : Rating.Again).card;
  return {
    ...card,
    due: after.due.toISOString(),
    memory: {
      stability: after.stability,
      difficulty: after.difficulty,
      state: after.state,
      step: after.learning_steps,
      intervalDays: after.scheduled_days,
      reviews: after.reps,
      lapses: after.lapses,
      reviewedAt: now.toISOString(),
    },
  };
}
