/** Text whose longest line is in this range of columns was probably wrapped by an editor or a mail program. */
const WRAP_COLUMNS = { least: 38, most: 132 };
/** A line was wrapped if the next word would have taken it past this share of the longest. */
const FULL = { usually: 0.85, inMidSentence: 0.6 };

export const LIST_NUMBER = /^\s*(\(?(?:\d{1,3}(?:\.\d{1,3})*|[a-z]|[ivx]{2,4})[.)]|\(?[A-Z]\))\s+(?=\S)/;
const OWN_LINE = /^\s*(?:[-*+•◦▪–>#]+\s|[^\p{L}\p{N}]+$)/u;
const IN_COLUMNS = /\S(?:\t| {3})/;
const WIDE = /[\u2e80-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
/** A word broken at its hyphen, and Chinese or Japanese, carry on with no space. */
const RUNS_ON = /\p{L}-\n|[\u2e80-\u9fff\uff00-\uff60]\n[\u2e80-\u9fff\uff00-\uff60\d]/u;

const columns = (line: string) => line.length + (line.match(WIDE)?.length ?? 0);

function continues(above: string, line: string, longest: number): boolean {
  if (LIST_NUMBER.test(line) || OWN_LINE.test(line) || IN_COLUMNS.test(above) || !/\p{L}/u.test(above))
    return false;
  const [word = ""] = line.split(" ", 1);
  const needed = columns(above) + 1 + (columns(word) > word.length ? 2 : word.length);
  const midSentence = /^\p{Ll}/u.test(line) && !/[.!?:]$/.test(above);
  return needed > longest * (midSentence ? FULL.inMidSentence : FULL.usually);
}

/** Joins the lines of one paragraph that were broken only for width. Verse, lists and rows stay apart. */
export function unwrap(lines: string[]): string[] {
  const longest = lines.reduce((most, line) => Math.max(most, columns(line)), 0);
  const isVerse = lines.length > 2 && lines.every((line) => /^\P{L}*(?:\p{Lu}.*\p{Ll}|$)/u.test(line));
  if (isVerse || longest < WRAP_COLUMNS.least || longest > WRAP_COLUMNS.most) return lines;
  const joined: string[] = [];
  for (const [index, line] of lines.entries()) {
    const [above, words] = [lines[index - 1] ?? "", line.trimStart()];
    if (!continues(above, words, longest)) joined.push(line);
    else joined.push(`${joined.pop()}${RUNS_ON.test(`${above}\n${words}`) ? "" : " "}${words}`);
  }
  return joined;
}
