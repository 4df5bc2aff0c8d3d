import { z } from "zod";
import { chunkSchema } from "./blocks";
import { documentPageSchema, warningSchema } from "./results";

export const progressSchema = z.object({ done: z.number(), total: z.number() });
export type Progress = z.infer<typeof progressSchema>;

/** The install's requests left today, and when the UTC day ends. */
export const usageSchema = z.object({ left: z.int().nonnegative(), resetsAt: z.iso.datetime() });
export type Usage = z.infer<typeof usageSchema>;

const event = <Name extends string, Data extends z.ZodType>(name: Name, data: Data) =>
  z.object({ event: z.literal(name), data });

/** What a stream may send before its last event, which is `done` with the result or `error`. */
export const streamEventSchema = z.discriminatedUnion("event", [
  // Sent with no name.
  event("message", chunkSchema),
  event("progress", progressSchema),
  event("warning", z.object({ warning: warningSchema, page: z.int().optional() })),
  // A document was opened, and these pages are about to be read.
  event("document", z.object({ pageCount: z.int(), pages: z.array(z.int()) })),
  // A finished page. A PDF's has its picture, as a base64 JPEG, which the result does not repeat.
  event("page", documentPageSchema.extend({ image: z.string().optional() })),
  // Sent just before the last event, when the request's cost is known.
  event("usage", usageSchema),
]);
export type StreamEvent = z.infer<typeof streamEventSchema>;
