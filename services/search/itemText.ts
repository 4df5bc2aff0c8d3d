import type { Content } from "@/services/library/contents";
import { foldLines } from "@/utils/fold";
import { startOf, type Place } from "@/utils/sections";

/** A sentence that search can find. */
export interface Line {
  text: string;
  /** What holds it. A title has no place, and a question has its answer's. */
  role: Content["role"] | "title" | "question" | "card";
  place?: Place;
  language?: string;
  page?: number;
  /** Seconds into the lecture. */
  time?: number;
}

/** All of an item's lines, and their folded text as one string with a line break after each. */
export interface ItemText {
  title: string;
  lines: Line[];
  folded: string;
  /** Where each line starts in `folded`. */
  starts: Uint32Array;
}

export function linesOf(content: Content): Line[] {
  const { role, section, text } = content;
  const page = content.role === "page" ? content.number : undefined;
  const question: Line[] =
    content.role === "answer" ? [{ role: "question", text: content.question, place: startOf(section) }] : [];
  return question.concat(
    text?.blocks.flatMap(({ sentences, language = text.language }, block) =>
      sentences.map((phrase, sentence) => ({
        role,
        text: phrase.text,
        place: { section, block, sentence },
        language,
        page,
        time: text.times?.[block]?.[sentence],
      })),
    ) ?? [],
  );
}

export function itemTextOf(title: string, body: Line[]): ItemText {
  const lines = [{ role: "title", text: title } as const, ...body];
  const folded = foldLines([...lines.map(({ text }) => text), ""]);
  const starts = new Uint32Array(lines.length);
  for (let line = 1; line < lines.length; line += 1)
    starts[line] = folded.indexOf("\n", starts[line - 1]) + 1;
  return { title, lines, folded, starts };
}

/** How many lines of a folded text hold every term. */
export function countLines(folded: string, first: string, others: readonly string[]): number {
  let count = 0;
  for (let at = folded.indexOf(first); at >= 0;) {
    const end = folded.indexOf("\n", at);
    if (others.length === 0 || holdsAll(folded.slice(folded.lastIndexOf("\n", at) + 1, end), others))
      count += 1;
    at = folded.indexOf(first, end);
  }
  return count;
}

export const holdsAll = (line: string, terms: readonly string[]) =>
  terms.every((term) => line.includes(term));

/** The indexes of the lines that hold `folded`. */
export function linesHolding({ folded: all, starts }: ItemText, folded: string): number[] {
  const found: number[] = [];
  let line = 0;
  for (let at = all.indexOf(folded); at >= 0; at = all.indexOf(folded, starts[line + 1] ?? all.length)) {
    while ((starts[line + 1] ?? Infinity) <= at) line += 1;
    found.push(line);
  }
  return found;
}

export const foldedLine = ({ folded, starts }: ItemText, line: number) =>
  folded.slice(starts[line], starts[line + 1]);
