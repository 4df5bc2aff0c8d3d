import { z } from "zod";

/** What a part is to the part that holds it. The app names each role in its own language. */
export const partRoleSchema = z.enum([
  "leftSide",
  "rightSide",
  "side",
  "term",
  "factor",
  "numerator",
  "denominator",
  "base",
  "exponent",
  "subscript",
  "radicand",
  "rootIndex",
  "lowerLimit",
  "upperLimit",
  "function",
  "argument",
  "operator",
  "contents",
  "line",
  "row",
  "cell",
  "part",
]);
export type PartRole = z.infer<typeof partRoleSchema>;

export const formulaPartSchema = z.object({
  role: partRoleSchema,
  words: z.string(),
  nemeth: z.string().optional(),
  get parts() {
    return z.array(formulaPartSchema).optional();
  },
});
export type FormulaPart = z.infer<typeof formulaPartSchema>;

/** A streamed chunk has the first four fields. The result adds the rest, unless the formula is broken or huge. */
export const formulaSchema = z.object({
  latex: z.string(),
  words: z.string(),
  /** Where `words` start in the text that holds them. */
  at: z.int().nonnegative(),
  /** The language of `words`, where it is not that of the text round them. */
  language: z.string().optional(),
  /** Drawn in `currentColor`. Sizes are in ems of the surrounding text. */
  picture: z.object({ svg: z.string(), width: z.number(), height: z.number() }).optional(),
  mathml: z.string().optional(),
  /** Unicode braille. */
  nemeth: z.string().optional(),
  /** Empty for a lone letter or number. */
  parts: z.array(formulaPartSchema).optional(),
  /** The language of the parts' words, where it is not that of `words`. */
  partsLanguage: z.string().optional(),
});
export type Formula = z.infer<typeof formulaSchema>;
