import fc from "fast-check";
import { block, EVERY_BLOCK, handout, SQUARE, withFormula } from "@/test/support/handouts";
import { fileName } from "@/utils/export/fileName";
import { nestHeadings } from "@/utils/export/handout";
import { htmlOf } from "@/utils/export/html";
import { trustedMathml } from "@/utils/export/mathml";
import { textOf } from "@/utils/export/text";

test("plain text writes out bullets, indents and tables", () => {
  expect(textOf(handout(EVERY_BLOCK)).split("\n\n")).toEqual([
    "\uFEFF<b>Lab 1/2</b>\nDate: May 3",
    "Method",
    "Solve x squared now.",
    "3. Weigh it.\n  - Twice.\n4. Heat it.",
    "Samples\nMetal | Mass\nIron | 56",
    "A bar chart.",
    " | Rain\nMay | 9",
    "if a < b:\n  stop()",
    "مرحبا بالعالم.\n",
  ]);
});

test.each([
  [[1, 3, 2, 1], 2, [3, 4, 4, 3]],
  [[4, 2, 6], 1, [2, 2, 3]],
  [[1, 2, 3, 4, 5, 6], 2, [3, 4, 5, 6, 6, 6]],
])("headings %j under level %d become %j", (levels, parent, nested) => {
  const blocks = levels.map((level) => block("heading", "Cells", { level }));
  expect(nestHeadings(blocks, parent).map(({ level }) => level)).toEqual(nested);
});

test("a formula that is misplaced or has no MathML keeps its sentence whole", () => {
  expect(htmlOf(handout([withFormula({ at: 2 })]))).toContain("<p>Solve x squared now.</p>");
  expect(htmlOf(handout([withFormula({ mathml: undefined, language: "fr" })]))).toContain(
    '<p>Solve <span lang="fr">x squared</span> now.</p>',
  );
});

test("the relay's MathML is trusted", () => {
  expect(trustedMathml(SQUARE.mathml)).toBe("<msup><mi>x</mi><mn>2</mn></msup>");
  const inside = '<mo stretchy="false">&#60;</mo><mspace width="1em"></mspace>';
  expect(trustedMathml(`<math>${inside}</math>`)).toBe(inside);
});

test.each([
  "<script>1</script>",
  '<mi onclick="go()">x</mi>',
  '<mi href="page.html">x</mi>',
  "<mi width=1>x</mi>",
  "<mtext><mrow></mrow></mtext>",
  "</math><h1>x</h1><math>",
  "<mrow><mi>x</mi>",
  "<mi>x</mo>",
  "<!-- ",
  "",
])("MathML that holds %j is not", (inside) => expect(trustedMathml(`<math>${inside}</math>`)).toBeNull());

test.each([
  ["Biology 101", "Biology 101-transcript.pdf"],
  ["<b>Lab 1/2</b>", "_b_Lab 1_2__b_-transcript.pdf"],
  ["May 3, 9:12\n[2]", "May 3, 9_12_[2]-transcript.pdf"],
  ["光合 & الضوء 100% #1 👩‍🔬", "光合 & الضوء 100% #1 👩‍🔬-transcript.pdf"],
  ["../..\ud83d", ".._.._-transcript.pdf"],
  ["👩‍🔬".repeat(80), `${"👩‍🔬".repeat(21)}-transcript.pdf`],
])("the title %j names the file %j", (title, name) => expect(fileName(title, "-transcript.pdf")).toBe(name));

test("any title gives one name of at most 255 bytes", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", size: "large" }), (title) => {
      const name = fileName(title, ".pdf");
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(Buffer.from(name).toString()).toBe(name);
      expect(name).toMatch(/^[^/\0]+\.pdf$/);
    }),
    { seed: 7 },
  );
});
