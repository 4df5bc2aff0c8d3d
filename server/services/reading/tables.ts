import type { Phrase, Table } from "@/contract/blocks";
import type { Draft, TableDraft } from "./drafts";
import { joinPhrases } from "./phrases";

/** Every row is padded to the widest, so cells past this many share the last column. */
const MAX_COLUMNS = 64;
/** A longer header is not repeated before each of its cells. */
const MAX_REPEATED_CHARS = 60;
const BLANK_ROW = { text: "—" };

export async function speakTable(
  draft: TableDraft,
  speak: (draft: Draft) => Promise<Phrase>,
): Promise<Table> {
  const widest = draft.rows.reduce((most, row) => Math.max(most, row.length), 0);
  const last = Math.min(widest, MAX_COLUMNS) - 1;
  const caption = (await speak(draft.caption ?? [])).text;
  const spoken: Phrase[][] = [];
  for (const row of draft.rows.filter((cells) => cells.length)) {
    const cells: Phrase[] = [];
    for (let column = 0; column < last; column += 1) cells.push(await speak(row[column] ?? []));
    spoken.push([...cells, joinPhrases(await Promise.all(row.slice(last).map(speak)), ", ")]);
  }
  const [header = [], ...rows] = spoken;
  return { ...(caption && { caption }), header, rows };
}

/** A table read straight through. Each cell follows its column's header, or it would be a stream of numbers. */
export function sentencesOf({ caption, header, rows }: Table): Phrase[] {
  const named = (cell: Phrase, column: number) => {
    const name = header[column];
    const isNamed = column > 0 && cell.text && name && name.text.length <= MAX_REPEATED_CHARS;
    return isNamed ? joinPhrases([name, cell], ": ") : cell;
  };
  const lines = [header, ...rows.map((row) => row.map(named))].map((cells) => joinPhrases(cells, ", "));
  return [...(caption ? [{ text: caption }] : []), ...lines.map((line) => (line.text ? line : BLANK_ROW))];
}
