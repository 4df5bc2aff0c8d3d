/** Text whose longest line is in this range of columns was probably wrapped by an editor or a mail program. */
const WRAP_COLUMNS = { least: 38, most: 132 };
/** A line was wrapped if the next word would have taken it past this share of the longest. */
const FULL = 0.85;

export const LIST_NUMBER = /^\s*(\(?(?:\d{1,3}(?:\.\d{1,3})*|[a-z]|[ivx]{2,4})[.)]|\(?[A-Z]\))\s+(?=\S)/;
const OWN_LINE = /^\s*(?:[-*+•◦▪–>#]+\s|[^\p{L}\p{N}]+$)/u;
const IN_COLUMNS = /\S(?:\t| {3})/;
const WIDE = /[\u2e80-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
/** A word broken at its hyphen, and Chinese or Japanese, carry on with no space. */
const RUNS_ON = /(?:\p{L}-|[\u2e80-\u9fff\uff00-\uff60])$/u;

const columns = (line: string) => line.length + (line.match(WIDE)?.length ?? 0);

/** Joins the lines of one paragraph that were broken only for width. Verse, lists and rows stay apart. */
export function unwrap(lines: string[]): string[] {
  const longest = lines.reduce((most, line) => Math.max(most, columns(line)), 0);
  if (longest < WRAP_COLUMNS.least || longest > WRAP_COLUMNS.most) return lines;
  const joined: string[] = [];
  for (const [index, line] of lines.entries()) {
    const above = lines[index - 1] ?? "";
    const [word = ""] = line.trimStart().split(" ", 1);
    const full = columns(above) + 1 + (columns(word) > word.length ? 2 : word.length) > longest * FULL;
    const apart =
      LIST_NUMBER.test(line) || OWN_LINE.test(line) || IN_COLUMNS.test(above) || !/\p{L}/u.test(above);
    if (!full || apart) joined.push(line);
    else joined.push(`${joined.pop()}${RUNS_ON.test(above) ? "" : " "}${line.trimStart()}`);
  }
  return joined;
}
