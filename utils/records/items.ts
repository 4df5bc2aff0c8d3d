import { z } from "zod";
import { captureFiles, captureRecordSchema, captureSchema, settleCapture } from "./capture";
import { conversationRecordSchema, conversationSchema } from "./conversation";
import { recordingFiles, recordingRecordSchema, recordingSchema, settleRecording } from "./recording";
import { recordShape } from "./shared";

const courseRecordSchema = z.object({ ...recordShape, kind: z.literal("course") });

/** What a list needs of an item. It is small, and stays small however the item grows. */
export const recordSchema = z.discriminatedUnion("kind", [
  captureRecordSchema,
  recordingRecordSchema,
  conversationRecordSchema,
  courseRecordSchema,
]);

/** A record with its body, which names the item's child records and files. */
export const itemSchema = z.discriminatedUnion("kind", [
  captureSchema,
  recordingSchema,
  conversationSchema,
  courseRecordSchema.extend({ body: z.object({}) }),
]);

export const KINDS = ["course", "capture", "recording", "conversation"] as const;
export type Kind = (typeof KINDS)[number];
/** The kinds that have a tab and a screen. */
export type ListedKind = Exclude<Kind, "course">;

export type ItemRecord<K extends Kind = Kind> = Extract<z.infer<typeof recordSchema>, { kind: K }>;
export type Item<K extends Kind = Kind> = Extract<z.infer<typeof itemSchema>, { kind: K }>;

export interface ItemRef<K extends Kind = Kind> {
  kind: K;
  id: string;
}

/** The files that an item names. One that a save leaves unnamed is removed. */
export function filesOf(item: Item): string[] {
  return [...ownFiles(item), item.deck?.file].filter((name) => typeof name === "string");
}

function ownFiles(item: Item) {
  if (item.kind === "capture") return captureFiles(item);
  if (item.kind === "recording") return recordingFiles(item);
  return item.kind === "conversation" ? item.body.sheets : [];
}

/** Brings statuses and counts into line with the body and the jobs. It runs before every save. */
export function settle(item: Item): void {
  if (item.kind === "capture") settleCapture(item);
  if (item.kind === "recording") settleRecording(item);
}
