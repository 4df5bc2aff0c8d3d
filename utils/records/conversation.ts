import { z } from "zod";
import { groundingSchema, materialRefSchema } from "./grounding";
import { fileSchema, idSchema, momentSchema, recordShape, savedTextSchema } from "./shared";

export const conversationRecordSchema = z.object({
  ...recordShape,
  kind: z.literal("conversation"),
  /** When the last question was asked. */
  updatedAt: momentSchema,
  messageCount: z.int(),
  about: materialRefSchema.nullable(),
});

const chatMessageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  status: z.enum(["sending", "streaming", "done", "failed"]),
  createdAt: momentSchema,
  /** An assistant's `text`, as blocks. */
  answer: savedTextSchema.optional(),
  grounding: groundingSchema.optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Messages are kept this many to a file, so that a long chat opens and saves as quickly as a short one. */
export const SHEET_LENGTH = 10;
export const sheetSchema = z.array(chatMessageSchema);

export const conversationSchema = conversationRecordSchema.extend({
  body: z.object({ sheets: z.array(fileSchema) }),
});
export type Conversation = z.infer<typeof conversationSchema>;
