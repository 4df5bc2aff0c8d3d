import { z } from "zod";
import { idSchema } from "./shared";

/** The material that a chat draws on. */
export const materialRefSchema = z.object({ kind: z.enum(["capture", "recording", "course"]), id: idSchema });
export type MaterialRef = z.infer<typeof materialRefSchema>;

/** How an answer rests on the student's material. */
export const groundingSchema = z.object({ partial: z.boolean() });
export type Grounding = z.infer<typeof groundingSchema>;
