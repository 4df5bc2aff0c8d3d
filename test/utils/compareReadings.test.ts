import fc from "fast-check";
import { compareReadings } from "@/utils/compareReadings";

const phrases = (texts) => texts.map((text) => ({ text }));
const paragraph = (...texts) => ({ type: "paragraph", sentences: phrases(texts) });
const heading = (text) => ({ type: "heading", level: 1, sentences: [{ text }] });
const data = (value) => ({ header: phrases(["City", "Rain"]), rows: [phrases(["Oslo", value])] });
const figure = (text, table?) => ({ type: "figure", sentences: [{ text }], table });
const pairs = (first, second) => compareReadings(first, second).map((found) => [found.first, found.second]);

test.each([
  ["The Cell, in short.", "the cell — in  short"],
  ["It's a well-known e-mail.", "It’s a well known email"],
  ["x=−3", "x = -3"],
  ["1 000 ﬁsh", "1000 fish"],
  ["caf\u00e9 (closed)", "cafe\u0301, closed"],
  ["水は１００度で沸く。", "水は 100 度で沸く"],
])("%s agrees with %s", (one, other) => {
  expect(pairs([paragraph(one)], [paragraph(other)])).toEqual([]);
});

test.each([
  ["Add 3.5 g.", "Add 35 g.", "3.5", "35"],
  ["Add .5 g.", "Add 5 g.", ".5", "5"],
  ["It is -4 today.", "It is 4 today.", "-", ""],
  ["x < 2", "x ≤ 2", "<", "≤"],
  ["10² m", "102 m", "10²", "102"],
  ["Rows 1 2", "Rows 12", "1 2", "12"],
  ["It is 5%.", "It is 5.", "%", ""],
  ["It is hypotonic.", "It is hypertonic.", "hypotonic", "hypertonic"],
  ["我有三本书。", "我有五本书。", "三", "五"],
  ["แมวกินปลา", "แมวบินปลา", "กิ", "บิ"],
  ["الجواب ٣ فقط", "الجواب ٨ فقط", "٣", "٨"],
])("%s differs from %s", (one, other, first, second) => {
  expect(compareReadings([paragraph(one)], [paragraph(other)])).toEqual([{ first, second, sentence: one }]);
});

test("brackets count in a sum", () => {
  expect(pairs([paragraph("(3 + 4) × 2")], [paragraph("3 + 4 × 2")])).toEqual([
    ["(", ""],
    [")", ""],
  ]);
});

test("what only the second reading has comes in that reading's sentence", () => {
  expect(compareReadings([paragraph("Do mix.")], [paragraph("Do not mix.")])).toEqual([
    { first: "", second: "not", sentence: "Do not mix." },
  ]);
});

test("numbers, and the words of a formula, come before other words", () => {
  const page = (word, power, number) => [
    heading(`${word} laws`),
    {
      type: "formula",
      sentences: [{ text: `x ${power}`, formulas: [{ latex: "", words: `x ${power}`, at: 0 }] }],
    },
    paragraph(`See page ${number}.`),
  ];
  expect(pairs(page("Gas", "squared", 3), page("Gag", "cubed", 8))).toEqual([
    ["squared", "cubed"],
    ["3", "8"],
    ["Gas", "Gag"],
  ]);
});

test("the opening sentence, on the kind of material, may be worded freely", () => {
  const page = (opening) => [paragraph(opening), heading("Cells"), paragraph("They divide.")];
  expect(pairs(page("A page about cells."), page("This is from a textbook."))).toEqual([]);
});

test("a table is compared by its cells, and a difference comes in its row", () => {
  const table = (value) => ({
    type: "table",
    table: data(value),
    sentences: phrases(["City, Rain", `Oslo: Rain ${value}`]),
  });
  expect(pairs([table("63")], [paragraph("City Rain", "Oslo 63")])).toEqual([]);
  expect(compareReadings([table("63")], [table("68")])).toEqual([
    { first: "63", second: "68", sentence: "Oslo: Rain 63" },
  ]);
});

test("a figure's wording and place are left out, but not its data or labels", () => {
  const title = heading("Rain");
  expect(
    pairs([title, figure("A bar chart.", data("63"))], [figure("1 tall bar.", data("63")), title]),
  ).toEqual([]);
  expect(pairs([figure("A chart.", data("63"))], [figure("Bars.", data("68"))])).toEqual([["63", "68"]]);
  expect(pairs([figure("Sides of 4 and 5.")], [figure("Of 3 sides, two are 5 and 4.")])).toEqual([]);
  expect(pairs([figure("Sides of 4 and 3.")], [figure("A triangle, 8 by 4.")])).toEqual([["3", "8"]]);
});

test("readings with little in common are compared a sentence at a time", () => {
  const page = (word) => [
    paragraph("Same.", ...Array.from({ length: 300 }, (_, at) => `${word} ${word} ${at}.`)),
  ];
  const found = pairs(page("left"), page("right"));
  expect(found).toHaveLength(300);
  expect(found[7]).toEqual(["left left 7", "right right 7"]);
});

test("how the words are cut into blocks never matters", () => {
  const word = fc.constantFrom("cell", "Wall", "12", "3.5", "+", "水", "=");
  const cut = (words, at) => [paragraph(words.slice(0, at).join(" ")), heading(words.slice(at).join(" "))];
  fc.assert(
    fc.property(fc.array(word), fc.nat(10), fc.nat(10), (words, one, other) => {
      expect(pairs(cut(words, one), cut(words, other))).toEqual([]);
    }),
    { seed: 1 },
  );
});
