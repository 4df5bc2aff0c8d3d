import type { TFunction } from "i18next";
import type { Phrase, Table } from "@/contract/blocks";
import { speechOf, type Speech } from "@/utils/speech";
import { columnValues, rangeOf, type Values } from "./columnValues";
import { joinSpeech, named } from "./joinSpeech";

/** One column of a chart's data. */
export interface Series {
  column: number;
  values: Values;
  /** The values that get the lowest and the highest pitch. */
  scale: { low: number; high: number };
}

/** A series that fills less of the chart than this would sound level. */
const LEAST_SHARE = 1 / 8;
const NAMED_TIES = 3;
const EMPTY: Phrase = { text: "" };

/** What can be played, and whether some column has numbers that cannot. */
export function seriesIn({ header, rows }: Table, language: string): { series: Series[]; unclear: boolean } {
  const columns = header.slice(1).map((_, index) => {
    const cells = rows.map((row) => row[index + 1] ?? EMPTY);
    return { column: index + 1, cells, values: columnValues(cells, language) };
  });
  const playable = columns.flatMap(({ column, values }) =>
    values && values.filter((value) => value !== null).length > 1 ? { column, values } : [],
  );
  // Series share a scale, as they share an axis, so that the lower line is the lower tone.
  const shared = rangeOf(playable.flatMap(({ values }) => values));
  return {
    series: playable.map((one) => {
      const own = rangeOf(one.values);
      const share = (own.high - own.low) / (shared.high - shared.low);
      return { ...one, scale: share > 0 && share < LEAST_SHARE ? own : shared };
    }),
    unclear: columns.some(({ cells, values }) => !values && cells.some(({ text }) => /\p{Nd}/u.test(text))),
  };
}

/** "Lowest: 2, Week: 1. Highest: 7, Week: 5, 6". The values are said as the table has them. */
export function extremesSpeech(
  t: TFunction,
  table: Table,
  language: string,
  { column, values }: Series,
): Speech[] {
  const say = (cell?: Phrase) => (cell?.text ? speechOf(cell, language) : []);
  const point = (name: string, value: number) => {
    const ties = table.rows.filter((_, row) => values[row] === value);
    const labels = ties.slice(0, NAMED_TIES).map(([label]) => say(label));
    const count = ties.length - labels.length;
    if (count > 0) labels.push([{ text: t("explore.figure.others", { count }) }]);
    const where = joinSpeech([say(table.header[0]), joinSpeech(labels, ", ")], ": ");
    return joinSpeech([named(name, say(ties[0]?.[column])), where], ", ");
  };
  const { low, high } = rangeOf(values);
  if (low === high) return named(t("explore.figure.level"), say(table.rows[values.indexOf(low)]?.[column]));
  return joinSpeech([point(t("explore.figure.lowest"), low), point(t("explore.figure.highest"), high)], ". ");
}
