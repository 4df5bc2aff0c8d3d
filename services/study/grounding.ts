import type { TFunction } from "i18next";
import type { Quote } from "@/contract/results";
import type { ChatMessage } from "@/utils/records/conversation";
import type { Grounding, MaterialRef } from "@/utils/records/grounding";
import { citationKey, quoteChecker } from "@/utils/study/citations";
import { pickExcerpts } from "@/utils/study/pickExcerpts";
import { labelOf } from "@/utils/study/sourceName";
import type { Material } from "./material";

/** What a question sends of the student's material, and the check of its answer's quotes against just that. */
export async function ground(t: TFunction, material: Material, about: MaterialRef, messages: ChatMessage[]) {
  const { excerpts, whole } = await material.read(about);
  const picked = pickExcerpts(excerpts, messages);
  const partial = !whole || picked.length < excerpts.length;
  const passages = picked.map((excerpt, id) => ({ id, label: labelOf(t, excerpt), text: excerpt.text }));
  return {
    material: { passages, partial },
    check(quotes: readonly Quote[] = []): Grounding {
      const cite = quoteChecker();
      // A model often copies the words rightly and their passage's number wrongly.
      const found = quotes.flatMap(
        ({ passage, text }) => cite(text, picked.slice(passage, passage + 1).concat(picked)) ?? [],
      );
      return { partial, citations: [...new Map(found.map((one) => [citationKey(one), one])).values()] };
    },
  };
}
