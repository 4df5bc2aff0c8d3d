import type { Phrase } from "@/contract/blocks";
import { languageTagSchema } from "@/contract/languages";
import { quantityIn, type Quantity } from "./quantity";

/** Null is a blank cell. */
export type Values = (number | null)[];

/** The whole part, in groups of three or in India's groups of two, and then the decimals. */
const DECIMAL_POINT = /^(\d*|[1-9]\d{0,2}(?:[,٬'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:[.٫](\d+))?$/;
const DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(?:[.٬'’ ]\d{3})+)(?:[,٫](\d+))?$/;
/** A cell may leave these off without changing its size, unlike "k" or "million". */
const OPTIONAL_UNIT = /^(?:[%٪％]|\p{Sc}|° ?[CF]?)$/u;

function readAs(convention: RegExp, quantities: readonly (Quantity | "blank")[]): Values | null {
  const values = quantities.map((quantity) => {
    if (quantity === "blank") return null;
    const [, whole, decimals = 0] = convention.exec(quantity.digits) ?? [];
    return whole === undefined ? NaN : Number(`${whole.replace(/\D/g, "")}.${decimals}`) * quantity.factor;
  });
  return values.every((value) => value === null || Number.isFinite(value)) ? values : null;
}

function shareOneUnit(quantities: readonly (Quantity | "blank")[]): boolean {
  const units = new Set(quantities.flatMap((one) => (one === "blank" || one.digits === "0" ? [] : one.unit)));
  if (units.size === 2 && units.delete("")) return [...units].every((unit) => OPTIONAL_UNIT.test(unit));
  return units.size <= 1;
}

export function rangeOf(values: Values): { low: number; high: number } {
  const numbers = values.filter((value) => value !== null);
  return {
    low: numbers.reduce((least, value) => Math.min(least, value), Infinity),
    high: numbers.reduce((most, value) => Math.max(most, value), -Infinity),
  };
}

/** How many times the largest value holds the smallest. */
function spreadOf(values: Values): number {
  const { low, high } = rangeOf(values.map((value) => (value ? Math.abs(value) : null)));
  return Math.fround(high / low);
}

const writesDecimalComma = (language: string) =>
  new Intl.NumberFormat(languageTagSchema.catch("en").parse(language)).format(0.5).includes(",");

/** A column's numbers, or null if any is in doubt: a wrong tone is worse than none. */
export function columnValues(cells: readonly Phrase[], language: string): Values | null {
  const quantities = cells.map(quantityIn).filter((quantity) => quantity !== null);
  if (quantities.length < cells.length || !shareOneUnit(quantities)) return null;
  const byPoint = readAs(DECIMAL_POINT, quantities);
  const byComma = readAs(DECIMAL_COMMA, quantities);
  if (!byPoint || !byComma) return byPoint ?? byComma;
  if (byPoint.every((value, row) => value === byComma[row]) || !writesDecimalComma(language)) return byPoint;
  // Models often write English numbers in other languages. So 1,200 beside 950 is not taken for a German 1.2.
  return spreadOf(byComma) <= spreadOf(byPoint) ? byComma : null;
}
