import { z } from "zod";
import { placeSchema } from "@/utils/sections";
import { idSchema } from "./shared";

/** The material that a chat draws on. */
export const materialRefSchema = z.object({ kind: z.enum(["capture", "recording", "course"]), id: idSchema });
export type MaterialRef = z.infer<typeof materialRefSchema>;

/** An item that can be quoted, and can hold cards. */
const sourceRefSchema = z.object({ kind: z.enum(["capture", "recording"]), id: idSchema });
export type SourceRef = z.infer<typeof sourceRefSchema>;

/** Where a checked quote stands. It holds none of the words, so a source that is deleted takes its quotes with it. */
export const citationSchema = z.object({
  source: sourceRefSchema,
  /** The first sentence that the quote touches, and how many it does. */
  place: placeSchema,
  sentences: z.int().positive(),
  /** Offsets in the text of those sentences. */
  from: z.int().nonnegative(),
  to: z.int().positive(),
  /** Tells whether the words there are still the ones that were checked. */
  fingerprint: z.int(),
});
export type Citation = z.infer<typeof citationSchema>;

/** How an answer rests on the student's material. */
export const groundingSchema = z.object({ partial: z.boolean(), citations: z.array(citationSchema) });
export type Grounding = z.infer<typeof groundingSchema>;
