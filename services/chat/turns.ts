import type { Folder } from "@/services/library/folder";
import { AppError } from "@/utils/failure";
import { SHEET_LENGTH, sheetSchema, type ChatMessage, type Conversation } from "@/utils/records/conversation";

export const conversationRef = (id: string) => ({ kind: "conversation", id }) as const;

/** Messages come in turns: a question, then its answer. Both are always on the same sheet. */
export const turnCount = ({ messageCount }: Pick<Conversation, "messageCount">) => messageCount / 2;

export const placeOfTurn = (turn: number) => ({
  sheet: Math.floor((turn * 2) / SHEET_LENGTH),
  at: (turn * 2) % SHEET_LENGTH,
});

export async function appendTurn(
  chat: Conversation,
  folder: Folder,
  turn: [ChatMessage, ChatMessage],
): Promise<void> {
  const { sheets } = chat.body;
  const name = sheets[placeOfTurn(turnCount(chat)).sheet];
  const earlier = name ? await folder.read(name, sheetSchema).catch(() => null) : null;
  // A damaged sheet is left as it is, and the chat goes on with a new one.
  const sheet = earlier ? sheets.length - 1 : sheets.length;
  const messages = [...(earlier ?? []), ...turn];
  sheets[sheet] = await folder.write(messages);
  chat.messageCount = sheet * SHEET_LENGTH + messages.length;
}

export async function changeAnswer(
  chat: Conversation,
  folder: Folder,
  turn: number,
  change: (answer: ChatMessage) => Partial<ChatMessage>,
): Promise<void> {
  const { sheet, at } = placeOfTurn(turn);
  const name = chat.body.sheets[sheet];
  if (!name) throw new AppError("gone");
  const messages = await folder.read(name, sheetSchema);
  chat.body.sheets[sheet] = await folder.write(
    messages.map((message, index) => (index === at + 1 ? { ...message, ...change(message) } : message)),
  );
}

/** The last `count` messages that have any text, up to and including the question of `turn`. */
export async function messagesUpTo(chat: Conversation, folder: Folder, turn: number, count: number) {
  const { sheet, at } = placeOfTurn(turn);
  const own = await folder.read(chat.body.sheets[sheet] ?? "", sheetSchema);
  let messages = own.slice(0, at + 1).filter((message) => message.text);
  for (const name of chat.body.sheets.slice(0, sheet).reverse()) {
    if (messages.length >= count) break;
    const earlier = await folder.read(name, sheetSchema).catch(() => []);
    messages = [...earlier.filter((message) => message.text), ...messages];
  }
  return messages.slice(-count);
}
