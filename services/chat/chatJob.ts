import { LIMITS } from "@/contract/limits";
import { plainText } from "@/contract/plainText";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { improvesOn, requireNoWorse, savedTextOf } from "@/services/jobs/live";
import { ground } from "@/services/study/grounding";
import type { Material } from "@/services/study/material";
import { cutText } from "@/utils/cutText";
import { changeAnswer, messagesUpTo } from "./turns";

export const chatJob = ({ library, t }: Core, material: Material) =>
  defineJob<"conversation">({
    atOnce: 2,
    async run({ ref, subject, language, call }) {
      const turn = Number(subject);
      const { about, earlier } = await library.view(ref, async (chat, folder) => ({
        about: chat.about,
        earlier: await messagesUpTo(chat, folder, turn, LIMITS.chatMessages),
      }));
      const messages = earlier.map(({ role, text }) => ({ role, text: cutText(text, LIMITS.contextChars) }));
      const grounds = about && (await ground(t, material, about, earlier));
      const reading = await call("chat", {
        messages,
        language,
        ...(grounds && { material: grounds.material }),
      });
      const answer = savedTextOf(reading, language);
      const grounding = grounds?.check(reading.quotes);
      return (chat, folder) =>
        changeAnswer(chat, folder, turn, (old) => {
          requireNoWorse(answer, old.answer);
          return { status: "done", text: reading.text, answer, grounding };
        });
    },
    keep: (subject, partial) => (chat, folder) =>
      changeAnswer(chat, folder, Number(subject), ({ answer }) => ({
        status: "failed",
        ...(partial &&
          improvesOn(partial, answer) && {
            text: plainText(partial.blocks),
            answer: partial,
            grounding: undefined,
          }),
      })),
  });
