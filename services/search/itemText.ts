import type { Content } from "@/services/library/contents";
import { fold } from "@/utils/fold";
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
  const starts = new Uint32Array(lines.length);
  let length = 0;
  const pieces = lines.map(({ text }, index) => {
    const piece = `${fold(text)}\n`;
    starts[index] = length;
    length += piece.length;
    return piece;
  });
  return { title, lines, folded: pieces.join(""), starts };
}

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
