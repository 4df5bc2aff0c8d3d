// prettier-ignore
const ROMAN = [
  [1000, "m"], [900, "cm"], [500, "d"], [400, "cd"], [100, "c"], [90, "xc"], [50, "l"], [40, "xl"],
  [10, "x"], [9, "ix"], [5, "v"], [4, "iv"], [1, "i"],
] as const;

function roman(count: number): string {
  const [value, letters] = ROMAN.find(([value]) => value <= count) ?? [];
  return value ? letters + roman(count - value) : "";
}

/** After z, Office goes on with aa and bb. */
const letter = (count: number) => String.fromCharCode(97 + ((count - 1) % 26)).repeat(Math.ceil(count / 26));

/** An item's number as printed. `format` is Word's, such as `lowerLetter`, or PowerPoint's, such as `romanUcPeriod`. */
export function listNumber(count: number, format: string): string {
  const write = /roman/i.test(format) ? roman : /Letter|^alpha/.test(format) ? letter : String;
  const written = count >= 1 && count < 4000 ? write(count) : String(count);
  return /^upper|Uc/.test(format) ? written.toUpperCase() : written;
}

export const DEEPEST_LEVEL = 8;
export const listDepth = (level = "") => Math.min(DEEPEST_LEVEL, Math.max(0, parseInt(level) || 0));
