import { LIMITS } from "@/contract/limits";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { cutText } from "@/utils/cutText";
import { AppError } from "@/utils/failure";
import type { QuizCard } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import { newAmong, questionPrint } from "@/utils/study/cards";
import { quoteChecker } from "@/utils/study/citations";
import { planQuiz, stretchText } from "@/utils/study/quizPlan";
import { labelOf } from "@/utils/study/sourceName";
import { TimeSlices } from "@/utils/timeSlices";
import { newCard } from "./cardEdits";
import { changeCards } from "./deck";
import type { Material } from "./material";

/** Adds cards to an item's deck, all in one write. The cards that it already has are never touched. */
export const quizJob = (core: Core, material: Material) =>
  defineJob<SourceRef["kind"]>({
    atOnce: 1,
    async run({ ref, language, call }) {
      const { library, t } = core;
      const item = await library.load(ref);
      const { excerpts } = await material.read(ref);
      const plan = planQuiz(excerpts, item.kind === "recording" ? item.body.bookmarks : []);
      const passages = plan.map((stretch, id) => ({
        id,
        label: stretch.excerpts[0] ? labelOf(t, stretch.excerpts[0]) : "",
        text: cutText(stretchText(stretch), LIMITS.materialChars),
        cards: stretch.cards,
      }));
      const quiz = await call("quiz", { passages, language });

      const made: QuizCard[] = [];
      const slices = new TimeSlices(core.device.conditions);
      for (const [id, stretch] of plan.entries()) {
        const cite = quoteChecker();
        for (const { question, answer, quote } of quiz.cards) {
          const citation = quote.passage === id && cite(quote.text, stretch.excerpts);
          if (!citation) continue;
          const origin = { citation, asked: questionPrint(question) };
          made.push(newCard(core, { question, answer, language, origin }));
        }
        if (slices.spent()) await slices.rest();
      }
      if (2 * made.length < quiz.cards.length) {
        throw new AppError({ error: "provider_failed", reason: "malformed_reply" });
      }
      return changeCards((deck) => {
        const added = newAmong(made, deck);
        if (added.length === 0) throw new AppError("no_new_cards");
        return [...deck, ...added];
      });
    },
  });
