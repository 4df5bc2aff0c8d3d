import { CHAT_TITLE_LENGTH } from "@/constants/titles";
import type { Core } from "@/services/core";
import { turnSection } from "@/services/library/contents";
import type { Change } from "@/services/library/library";
import { newRecord } from "@/services/library/newRecord";
import type { ChatMessage, Conversation } from "@/utils/records/conversation";
import type { MaterialRef } from "@/utils/records/grounding";
import { addJob } from "@/utils/records/jobs";
import { trimTitle } from "@/utils/titles";
import { appendTurn, conversationRef, turnCount } from "./turns";

export function emptyChat(core: Core, id: string, about: MaterialRef | null): Conversation {
  const record = newRecord(core, "");
  return {
    ...record,
    ...conversationRef(id),
    updatedAt: record.createdAt,
    messageCount: 0,
    about,
    body: { sheets: [] },
  };
}

/** Saves a question and asks for its answer. The first question makes the conversation. */
export function sendMessage(core: Core, { id, about }: Pick<Conversation, "id" | "about">, question: string) {
  const createdAt = new Date().toISOString();
  const message = (fields: Pick<ChatMessage, "role" | "text" | "status">): ChatMessage => ({
    id: core.device.system.newId(),
    conversationId: id,
    createdAt,
    ...fields,
  });
  const ask: Change<"conversation"> = async (chat, folder) => {
    await appendTurn(chat, folder, [
      message({ role: "user", text: question, status: "done" }),
      message({ role: "assistant", text: "", status: "sending" }),
    ]);
    chat.updatedAt = createdAt;
    addJob(chat, "chat", turnSection(turnCount(chat) - 1));
  };
  if (core.library.catalog.get(id)) return core.library.update(conversationRef(id), ask);
  return core.library.put(
    { ...emptyChat(core, id, about), title: trimTitle(question, CHAT_TITLE_LENGTH) },
    ask,
  );
}
