import { sentencesOf } from "@/server/services/reading/tables";

// Formulas, tables and figures in the shapes that the relay sends.

const part = (role, words, nemeth, ...parts) => ({ role, words, nemeth, ...(parts.length > 0 && { parts }) });

export const EQUATION = {
  latex: String.raw`x = \frac{b}{2a}`,
  words: "x equals b over 2 a",
  picture: {
    svg: '<svg viewBox="0 0 4 2"><path fill="currentColor" d="M0 0h4v2z"/></svg>',
    width: 4,
    height: 2,
  },
  nemeth: "⠭⠀⠨⠅⠀⠹⠃⠌⠆⠁⠼",
  parts: [
    part("leftSide", "x", "⠭"),
    part("operator", "equals", "⠨⠅"),
    part(
      "rightSide",
      "b over 2 a",
      "⠹⠃⠌⠆⠁⠼",
      part("numerator", "b", "⠃"),
      part("denominator", "2 a", "⠼⠆⠁", part("factor", "2", "⠼⠆"), part("factor", "a", "⠁")),
    ),
  ],
};
export const SQUARE = {
  ...EQUATION,
  latex: "y^2",
  words: "y squared",
  nemeth: "⠽⠘⠆",
  parts: [part("base", "y", "⠽"), part("exponent", "2", "⠼⠆")],
};
export const LETTER = { ...EQUATION, latex: "n", words: "n", nemeth: "⠝", parts: [] };

/** From texts and formulas. */
export function phrase(...pieces) {
  let text = "";
  const formulas = [];
  for (const piece of pieces) {
    if (piece.words) formulas.push({ ...piece, at: text.length });
    text += piece.words ?? piece;
  }
  return { text, ...(formulas.length > 0 && { formulas }) };
}

export function tableOf(lines, more = {}) {
  const [header, ...rows] = lines.map((cells) => cells.map((cell) => phrase(cell)));
  return { header, rows, ...more };
}

export const tableBlock = (table) => ({ type: "table", table, sentences: sentencesOf(table) });
export const formulaBlock = (formula) => ({ type: "formula", sentences: [phrase(formula)] });
export const figureBlock = (table) => ({
  type: "figure",
  table,
  sentences: [phrase("A line graph."), phrase("It rises."), phrase("Then it falls.")],
});
