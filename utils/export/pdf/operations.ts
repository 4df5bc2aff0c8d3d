/** One step of a page's content stream. Its operands are between `start` and the operator, which ends at `end`. */
interface Operation {
  operator: string;
  start: number;
  end: number;
}

const SPACE = "\\0\\t\\n\\f\\r ";
const REGULAR = `[^${SPACE}()<>[\\]{}/%]`;

/** An operator, or anything else in which letters may stand. Numbers and brackets are passed over. */
const TOKEN = `([A-Za-z'"]${REGULAR}*)|<[0-9A-Fa-f${SPACE}]*>|/${REGULAR}*|%[^\\r\\n]*|\\(`;
const VALUES = new Set(["true", "false", "null"]);

function endOfString(content: string, from: number): number {
  const signs = /\\[^]|[()]/g;
  signs.lastIndex = from;
  for (let depth = 1; depth > 0;) {
    const sign = signs.exec(content)?.[0];
    if (!sign) throw new SyntaxError("A string in the PDF has no end");
    if (sign === "(") depth += 1;
    if (sign === ")") depth -= 1;
  }
  return signs.lastIndex;
}

function endOfImageData(content: string, from: number): number {
  const end = new RegExp(`[${SPACE}]EI(?=[${SPACE}]|$)`, "g");
  end.lastIndex = from;
  const found = end.exec(content);
  if (!found) throw new SyntaxError("An image in the PDF has no end");
  return found.index;
}

/** `content` has one character for each byte. */
export function readOperations(content: string): Operation[] {
  const operations: Operation[] = [];
  const tokens = new RegExp(TOKEN, "g");
  let start = 0;
  for (let token = tokens.exec(content); token; token = tokens.exec(content)) {
    const operator = token[1];
    if (token[0] === "(") tokens.lastIndex = endOfString(content, tokens.lastIndex);
    if (!operator || VALUES.has(operator)) continue;
    if (operator === "ID") tokens.lastIndex = endOfImageData(content, tokens.lastIndex);
    operations.push({ operator, start, end: tokens.lastIndex });
    start = tokens.lastIndex;
  }
  return operations;
}
