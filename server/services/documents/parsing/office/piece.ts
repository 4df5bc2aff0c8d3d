import { paginate, paragraphSize, type Placed } from "@/server/services/documents/parsing/paginate";
import { escapeMarkup } from "@/server/services/reading/escapeText";

/** The same content as Markdown, and as the plain words that size it and tell its language. */
export interface Written {
  markdown: string;
  text: string;
}

/** One block of an office file. */
export interface Piece extends Written, Placed {
  /** A list item, whose indentation depends on the items before it on its page. */
  item?: { marker: string; depth: number };
  /** How it is written inside a table. A figure or another table cannot be, and follows the table instead. */
  inCell?: Written;
  /** The part that holds a picture without alt text. Such a piece has no words. */
  picture?: string;
}

export function plain(words: string): Written {
  const text = words.replace(/\s+/g, " ");
  return { text, markdown: text.replace(/\S(?:.*\S)?/, escapeMarkup) };
}

export function joined(all: Written[], gap = ""): Written {
  const join = (key: keyof Written) =>
    all
      .map((written) => written[key])
      .filter(Boolean)
      .join(gap)
      .trim();
  return { markdown: join("markdown"), text: join("text") };
}

export const pieceOf = ({ markdown, text }: Written): Piece => ({
  markdown,
  text,
  size: paragraphSize(text),
});

/** The first row is the header. A table longer than a page becomes several, each with that header. */
export function tablePieces(cells: Written[][]): Piece[] {
  const [header, ...body] = cells.filter((row) => row.some(({ markdown }) => markdown));
  if (!header) return [];
  const length = cells.reduce((most, row) => Math.max(most, row.length), 0);
  const line = (cell: (column: number) => string) =>
    `| ${Array.from({ length }, (_, column) => cell(column)).join(" | ")} |`;
  const row = (row: Written[]) =>
    pieceOf({ markdown: line((column) => row[column]?.markdown ?? ""), text: joined(row, " ").text });
  const head = [row(header), { markdown: line(() => "---"), text: "" }];
  const stretches = body.length > 0 ? paginate(body.map(row)) : [[]];
  return stretches.map((rows) => pieceOf(joined([...head, ...rows], "\n")));
}
