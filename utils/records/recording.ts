import { z } from "zod";
import { summaryStyleSchema } from "@/contract/requests";
import { findJob, isPending } from "./jobs";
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

/** The microphone was taken away `at` seconds into the audio, as by a call, and `seconds` of the lecture were missed. */
const interruptionSchema = z.object({ at: z.number(), seconds: z.number() });
export type Interruption = z.infer<typeof interruptionSchema>;

export const recordingSchema = recordingRecordSchema.extend({
  body: z.object({
    summaries: z.array(summarySchema),
    /** In seconds. */
    bookmarks: z.array(z.number()),
    interruptions: z.array(interruptionSchema).optional(),
    /** The language that the student says the lecture is in. */
    namedLanguage: z.string().optional(),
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

/** Only the recorder ends `recording`, and only an upload begins `transcribing`. The rest follows from the item. */
export function settleRecording(recording: Recording): void {
  const job = findJob(recording, "transcribe");
  if (isPending(job)) recording.status = recording.status === "transcribing" ? "transcribing" : "saved";
  else if (recording.transcript) recording.status = "transcribed";
  else if (job) recording.status = "failed";
  else if (recording.status !== "recording") recording.status = "saved";
}

export const summaryOf = ({ body }: Recording, style: string) =>
  body.summaries.find((summary) => summary.style === style);
