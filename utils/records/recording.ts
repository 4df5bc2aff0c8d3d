import { z } from "zod";
import { summaryStyleSchema } from "@/contract/requests";
import { fileSchema, idSchema, momentSchema, recordShape } from "./shared";

export const recordingRecordSchema = z.object({
  ...recordShape,
  kind: z.literal("recording"),
  audioPath: fileSchema,
  durationSec: z.number(),
  status: z.enum(["recording", "saved", "transcribing", "transcribed", "failed"]),
  /** A SavedText, with times. */
  transcript: fileSchema.nullable(),
  language: z.string().nullable(),
});

const summarySchema = z.object({
  id: idSchema,
  recordingId: idSchema,
  style: summaryStyleSchema,
  /** A SavedText. */
  text: fileSchema,
  createdAt: momentSchema,
});
export type Summary = z.infer<typeof summarySchema>;

export const recordingSchema = recordingRecordSchema.extend({
  body: z.object({
    summaries: z.array(summarySchema),
    /** In seconds. */
    bookmarks: z.array(z.number()),
    /** The student removed the audio to free space, or restored a backup made without it. */
    audioRemoved: z.boolean(),
  }),
});
export type Recording = z.infer<typeof recordingSchema>;

export const recordingFiles = (recording: Recording) => [
  recording.body.audioRemoved ? null : recording.audioPath,
  recording.transcript,
  ...recording.body.summaries.map((summary) => summary.text),
];

export function settleRecording(recording: Recording): void {
  if (recording.transcript) recording.status = "transcribed";
}
