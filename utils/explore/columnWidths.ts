import type { Phrase, Table } from "@/contract/blocks";
import { MATH_SCALE } from "@/theme/math";
import { explorableIn } from "./formulaWalk";

/** In ems. Longer text wraps, and a word longer than the widest column breaks. */
const WRAP_HEADER_AT = 6;
const WRAP_CELL_AT = 11;
const WIDEST_TEXT = 14;

/** The formula that is all of a cell, which is then drawn. Any other cell shows its words. */
export const formulaFilling = (cell: Phrase) =>
  cell.formulas && explorableIn([cell]).find(({ words }) => words === cell.text);

/** A generous guess. Capitals, m and w are wide, and so are the letters of Asian scripts. */
const emsOf = (text: string) =>
  text.length * 0.62 + (text.match(/[A-Zmw%\u0900-\uffff]/g)?.length ?? 0) * 0.38;

const pictureWidth = (cell: Phrase) => (formulaFilling(cell)?.picture?.width ?? 0) * MATH_SCALE;

/** In ems. Text wraps, so only a picture can make a stacked row wider than the page. */
export const widestPicture = ({ header, rows }: Table) =>
  [header, ...rows].flat().reduce((most, cell) => Math.max(most, pictureWidth(cell)), 0);

function widthOf(cell: Phrase | undefined, wrapAt: number): number {
  if (!cell) return 0;
  const drawn = pictureWidth(cell);
  if (drawn > 0) return drawn;
  const whole = emsOf(cell.text);
  if (whole <= wrapAt) return whole;
  return Math.min(
    WIDEST_TEXT,
    cell.text.split(" ").reduce((most, word) => Math.max(most, emsOf(word)), wrapAt),
  );
}

/** Each column's width in ems. They are worked out, not measured, so that rows line up without all being drawn. */
export const columnWidths = ({ header, rows }: Table): number[] =>
  header.map((name, column) =>
    rows.reduce(
      (most, row) => Math.max(most, widthOf(row[column], WRAP_CELL_AT)),
      widthOf(name, WRAP_HEADER_AT),
    ),
  );
