import { LIMITS } from "@/contract/limits";
import { plainText } from "@/contract/plainText";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { improvesOn, savedTextOf } from "@/services/jobs/live";
import { changeAnswer, messagesUpTo } from "./turns";

export const chatJob = ({ library }: Core) =>
  defineJob<"conversation">({
    atOnce: 2,
    async run({ ref, subject, language, call }) {
      const turn = Number(subject);
      const earlier = await library.view(ref, (chat, folder) =>
        messagesUpTo(chat, folder, turn, LIMITS.chatMessages),
      );
      const messages = earlier.map(({ role, text }) => ({ role, text: text.slice(0, LIMITS.contextChars) }));
      const reading = await call("chat", { messages, language });
      const answer = savedTextOf(reading, language);
      return (chat, folder) =>
        changeAnswer(chat, folder, turn, () => ({ status: "done", text: reading.text, answer }));
    },
    keep: (subject, partial) => (chat, folder) =>
      changeAnswer(chat, folder, Number(subject), ({ answer }) => ({
        status: "failed",
        ...(partial && improvesOn(partial, answer) && { text: plainText(partial.blocks), answer: partial }),
      })),
  });
