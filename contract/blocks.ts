import { z } from "zod";
import { formulaSchema } from "./formulas";

/** A sentence, a line or a table cell: plain text that can be spoken as it stands, with its math in words. */
export const phraseSchema = z.object({ text: z.string(), formulas: z.array(formulaSchema).optional() });
export type Phrase = z.infer<typeof phraseSchema>;

/** Every row is as long as the header, and its first cell is the row's header. */
export const tableSchema = z.object({
  caption: z.string().optional(),
  header: z.array(phraseSchema),
  rows: z.array(z.array(phraseSchema)),
  /** The values were read off a chart's axis. */
  estimated: z.boolean().optional(),
});
export type Table = z.infer<typeof tableSchema>;

const typed = <Shared extends z.ZodRawShape>(shared: Shared) =>
  z.discriminatedUnion("type", [
    z.object({ type: z.literal("heading"), level: z.int().min(1).max(6) }).extend(shared),
    z.object({ type: z.literal("paragraph") }).extend(shared),
    // One item. An ordered item's first sentence starts with its number; a bullet is drawn, not written.
    z.object({ type: z.literal("list"), ordered: z.boolean(), depth: z.int().nonnegative() }).extend(shared),
    // A sentence for the caption, if there is one, then for the header and for each row.
    // Of a table's chunks, only the first carries `table`.
    z.object({ type: z.literal("table"), table: tableSchema.optional() }).extend(shared),
    // The first sentence is the figure in one line, and the rest describe it. `table` is a chart's data.
    z.object({ type: z.literal("figure"), table: tableSchema.optional() }).extend(shared),
    // One sentence, which holds one formula.
    z.object({ type: z.literal("formula") }).extend(shared),
    // A sentence a line, with its indentation.
    z.object({ type: z.literal("code") }).extend(shared),
  ]);

/** Set where a block is not in the language that was asked for. */
const language = z.string().optional();

export const blockSchema = typed({ language, sentences: z.array(phraseSchema) });
export type Block = z.infer<typeof blockSchema>;

/**
 * One streamed sentence, with its place. Its `text` starts with `lead` characters of white space that join it to
 * the text so far. Formulas count their offsets from after those.
 */
export const chunkSchema = typed({
  ...phraseSchema.shape,
  language,
  lead: z.int().nonnegative(),
  block: z.int().nonnegative(),
  sentence: z.int().nonnegative(),
  /** In a document, the page that the block belongs to. */
  page: z.int().positive().optional(),
});
export type Chunk = z.infer<typeof chunkSchema>;
