export const block = (type, text, more = {}) => ({ type, language: "en", sentences: [{ text }], ...more });

export const handout = (blocks, more = {}) => ({
  title: "<b>Lab 1/2</b>",
  language: "en",
  facts: { lines: ["Date: May 3"], language: "en" },
  blocks,
  ...more,
});

export function grid([header, ...rows], more = {}) {
  const cells = (texts) => texts.map((text) => ({ text }));
  return { header: cells(header), rows: rows.map(cells), ...more };
}

export const SQUARE = {
  latex: "x^2",
  words: "x squared",
  mathml: '<math xmlns="http://www.w3.org/1998/Math/MathML"><msup><mi>x</mi><mn>2</mn></msup></math>',
  picture: {
    svg: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><path fill="currentColor" d="M0 0H9V9Z"></path></svg>',
    width: 1,
    height: 1,
  },
};

/** "Solve x squared now." */
export const withFormula = (changes = {}) => ({
  type: "paragraph",
  language: "en",
  sentences: [{ text: "Solve x squared now.", formulas: [{ ...SQUARE, at: 6, ...changes }] }],
});

export const EVERY_BLOCK = [
  block("heading", "Method", { level: 2 }),
  withFormula(),
  block("list", "3. Weigh it.", { ordered: true, depth: 0 }),
  block("list", "Twice.", { ordered: false, depth: 1 }),
  block("list", "4. Heat it.", { ordered: true, depth: 0 }),
  block("table", "", {
    table: grid(
      [
        ["Metal", "Mass"],
        ["Iron", "56"],
      ],
      { caption: "Samples" },
    ),
  }),
  block("figure", "A bar chart.", {
    table: grid([
      ["", "Rain"],
      ["May", "9"],
    ]),
  }),
  { type: "code", language: "en", sentences: [{ text: "if a < b:" }, { text: "  stop()" }] },
  block("paragraph", "مرحبا بالعالم.", { language: "ar" }),
];
