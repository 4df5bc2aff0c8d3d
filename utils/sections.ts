import { z } from "zod";
import type { Block } from "@/contract/blocks";

/** One text that the reader can read: a page, an answer, a summary or a transcript. */
export interface Section {
  id: string;
  blocks: readonly Block[];
  language: string;
  /** `awaited` and `failed` sections may hold the text of an earlier attempt. */
  phase: "loading" | "awaited" | "growing" | "settled" | "failed";
  /** Said before the text, and after it. */
  warnings: readonly string[];
  notes: readonly string[];
  /** Makes reading run on from the section before, and is said as it does: "Page 2". */
  laterPage?: number;
  /** It is not on the screen, so its arrival starts no reading. */
  hidden?: boolean;
}

/** A sentence. One block past a section's last is the place of its notes. */
export const placeSchema = z.object({ section: z.string(), block: z.int(), sentence: z.int() });
export type Place = z.infer<typeof placeSchema>;

export const startOf = (section: string): Place => ({ section, block: 0, sentence: 0 });

export const STEP_UNITS = ["sentence", "paragraph", "heading"] as const;
export type StepUnit = (typeof STEP_UNITS)[number];

export const sectionOf = (sections: readonly Section[], place: Place | null) =>
  sections.find((section) => section.id === place?.section);

export const phraseAt = (section: Section | undefined, place: Place) =>
  section?.blocks[place.block]?.sentences[place.sentence];

const isComing = ({ phase, blocks }: Section) =>
  phase === "growing" || phase === "loading" || (phase === "awaited" && blocks.length === 0);

/** The first thing to read at or after `from`: a place, "later" if it has yet to arrive, or null at the end. */
export function readableFrom(sections: readonly Section[], from: Place): Place | "later" | null {
  const index = sections.findIndex(({ id }) => id === from.section);
  const section = sections[index];
  if (!section) return sections.length === 0 ? "later" : null;
  if (phraseAt(section, from)) return from;
  if (from.block < section.blocks.length)
    return readableFrom(sections, { ...from, block: from.block + 1, sentence: 0 });
  if (isComing(section)) return "later";
  const atNotes = from.block === section.blocks.length && from.sentence === 0;
  if (atNotes && (section.notes.length > 0 || (from.block === 0 && section.warnings.length > 0))) return from;
  const next = sections[index + 1];
  return next?.laterPage ? readableFrom(sections, startOf(next.id)) : null;
}

function* stops(sections: readonly Section[], unit: StepUnit): Generator<[number, Place]> {
  for (const [index, { id, blocks }] of sections.entries()) {
    for (const [block, { type, sentences }] of blocks.entries()) {
      if (unit === "heading" && type !== "heading" && block > 0) continue;
      const count = unit === "sentence" ? sentences.length : 1;
      for (let sentence = 0; sentence < count; sentence += 1) yield [index, { section: id, block, sentence }];
    }
  }
}

/** The next or previous sentence, paragraph or heading. A section's start counts as a heading. */
export function stepFrom(
  sections: readonly Section[],
  from: Place,
  unit: StepUnit,
  direction: 1 | -1,
): Place | null {
  const current = sections.findIndex(({ id }) => id === from.section);
  let previous: Place | null = null;
  for (const [index, place] of stops(sections, unit)) {
    const order = index - current || place.block - from.block || place.sentence - from.sentence;
    if (order < 0) previous = place;
    else if (direction < 0) break;
    else if (order > 0) return place;
  }
  return direction < 0 ? previous : null;
}

/** "Sentence 4 of 12". */
export function positionIn({ blocks }: Section, place: Place): { number: number; total: number } {
  const count = (some: readonly Block[]) => some.reduce((sum, block) => sum + block.sentences.length, 0);
  const total = count(blocks);
  return { number: Math.min(count(blocks.slice(0, place.block)) + place.sentence + 1, total), total };
}
