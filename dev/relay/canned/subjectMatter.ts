// The parts of the canned answers that are the same in every language.

export const QUADRATIC = String.raw`\[x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}\]`;
export const DISCRIMINANT = String.raw`\(b^2 - 4ac\)`;

/** Width in kilometres, million kilometres from the Sun, hours in a day, days in a year, and moons. */
const PLANETS = [
  [4879, 58, 4223, 88, 0],
  [12104, 108, 2802, 225, 0],
  [12756, 150, 24, String.raw`\(365 + \frac{1}{4}\)`, 1],
  [6792, 228, 25, 687, 2],
  [940, 413, 9, 1682, 0],
  [142984, 779, 10, 4331, 95],
  [120536, 1432, 11, 10747, ""],
  [51118, 2867, 17, 30589, 28],
  [49528, 4515, 16, 59800, 16],
  [2376, 5906, 153, 90560, 5],
];

export const planetRows = (names: string[]) => PLANETS.map((facts, index) => [names[index] ?? "", ...facts]);

/** The week, and the heights of two seedlings. */
export const chartRows = [
  [1, 2, 2],
  [2, 5, 3],
  [3, 9, 5],
  [4, 14, 6],
  [5, 18, 7],
  [6, 20, 7],
];

export function markdownTable([header = [], ...rows]: (string | number)[][]): string {
  return [header, header.map(() => "---"), ...rows].map((cells) => `| ${cells.join(" | ")} |`).join("\n");
}
