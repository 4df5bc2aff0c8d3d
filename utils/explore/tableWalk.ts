import type { TFunction } from "i18next";
import type { Phrase, Table } from "@/contract/blocks";
import type { Speech } from "@/utils/speech";
import type { Move } from "./moves";
import { tableSpeech } from "./tableSpeech";

export const TABLE_UNITS = ["cell", "row", "column"] as const;
export type TableUnit = (typeof TABLE_UNITS)[number];

/** A cell, and whether it is read alone or with all of its row or column. */
export interface Cursor {
  row: number;
  column: number;
  reach: TableUnit;
}

/** On a row's first value, which comes after its name. */
export const cursorAt = ({ header }: Table, row: number): Cursor => ({
  row,
  column: header.length > 1 ? 1 : 0,
  reach: "cell",
});

/** Null at an edge. A step along the row or column that has just been read reads only its cell. */
export function cursorAfter(table: Table, cursor: Cursor, move: Move, unit: TableUnit): Cursor | null {
  const axis = move === "up" || move === "down" ? "row" : "column";
  const next: Cursor = { ...cursor, reach: unit === axis ? unit : "cell" };
  next[axis] += move === "down" || move === "forward" ? 1 : -1;
  return table.rows[next.row]?.[next.column] ? next : null;
}

interface Reached {
  position: string;
  speech: Speech[];
  /** The cells whose formulas are drawn. A column may have hundreds, so of that only the header. */
  cells: (Phrase | undefined)[];
}

export function reachedBy(
  t: TFunction,
  table: Table,
  language: string,
  { row, column, reach }: Cursor,
): Reached {
  const { header, rows } = table;
  const say = tableSpeech(t, table, language);
  const numbered = (index: number, total: number) =>
    t("explore.numbered", { name: t(`explore.table.units.${reach}.label`), number: index + 1, total });
  switch (reach) {
    case "row":
      return {
        position: numbered(row, rows.length),
        speech: say.row(row),
        cells: [...(rows[row] ?? []), ...header],
      };
    case "column":
      return {
        position: numbered(column, header.length),
        speech: say.column(column),
        cells: [header[column]],
      };
    case "cell":
      return {
        position: t("explore.table.position", {
          row: row + 1,
          rows: rows.length,
          column: column + 1,
          columns: header.length,
        }),
        speech: say.cell(row, column),
        cells: [rows[row]?.[column], rows[row]?.[0], header[column]],
      };
  }
}
