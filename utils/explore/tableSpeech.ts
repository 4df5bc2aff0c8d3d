import type { TFunction } from "i18next";
import type { Phrase, Table } from "@/contract/blocks";
import { speechOf, type Speech } from "@/utils/speech";
import { joinSpeech } from "./joinSpeech";

/** The header counts as the row before the first. */
export const HEADER_ROW = -1;

/** A table's sentences are its caption, if it has one, then its header, then its rows. */
export const sentenceOfRow = ({ caption }: Table, row: number) => row + (caption ? 2 : 1);

/** How a table is said: every cell with its headers, and an empty one as "blank". */
export function tableSpeech(t: TFunction, { header, rows }: Table, language: string) {
  const written = (cell?: Phrase) => (cell?.text.trim() ? speechOf(cell, language) : undefined);
  const value = (cell?: Phrase): Speech[] => written(cell) ?? [{ text: t("explore.table.blank") }];
  const under = (name?: Phrase, cell?: Phrase) => joinSpeech([written(name) ?? [], value(cell)], ": ");

  return {
    cell(row: number, column: number): Speech[] {
      const rowName = column > 0 && written(rows[row]?.[0]);
      return joinSpeech([rowName || [], under(header[column], rows[row]?.[column])], ", ");
    },
    row(row: number): Speech[] {
      const cells = rows[row]?.map((cell, column) =>
        column > 0 ? under(header[column], cell) : value(cell),
      );
      return joinSpeech(cells ?? header.map(value), ", ");
    },
    column(column: number): Speech[] {
      const cells = rows.map((row) => (column > 0 ? under(row[0], row[column]) : value(row[0])));
      return joinSpeech([written(header[column]) ?? [], joinSpeech(cells, "; ")], ". ");
    },
  };
}
