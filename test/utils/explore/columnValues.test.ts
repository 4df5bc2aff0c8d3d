import fc from "fast-check";
import { LANGUAGES } from "@/contract/languages";
import { phrase } from "@/test/fakes/subjectMatter";
import { columnValues } from "@/utils/explore/columnValues";

const read = (cells, language = "en") =>
  columnValues(
    cells.map((cell) => phrase(...[cell].flat())),
    language,
  );
const math = (latex) => ({ latex, words: "some words" });

test.each([
  ["en", ["1,200", "950", "3"], [1200, 950, 3]],
  ["en", ["3,5", "1,200"], [3.5, 1.2]],
  ["en", ["0,125", "2"], [0.125, 2]],
  ["de", ["1.200", "950"], [1200, 950]],
  ["de", ["1,125", "2"], [1.125, 2]],
  ["de", ["1.200,5", "3,5"], [1200.5, 3.5]],
  ["de", ["1,200.5", "3.5"], [1200.5, 3.5]],
  ["fr", ["1\u202f200,5 €", "950 €"], [1200.5, 950]],
  ["hi", ["1,20,000", "९५०"], [120000, 950]],
  ["ar", ["٣٫٥", "١٬٢٠٠", "\u061c-٤", "۴۵٪"], [3.5, 1200, -4, 45]],
  ["en", ["−4", "–4", "minus 4", "Negative 4", "+4", ".5"], [-4, -4, -4, -4, 4, 0.5]],
  ["en", ["45%", "50 %", "55"], [45, 50, 55]],
  ["en", ["$3", "-$2", "$-1"], [3, -2, -1]],
  ["en", ["~20", "≈ 21", "about 22", "ca. 23"], [20, 21, 22, 23]],
  ["en", ["0", "5 m²", "7 m²"], [0, 5, 7]],
  ["en", ["1", "", "—", "n/a", "2"], [1, null, null, null, 2]],
  ["en", ["2 × 10³", "5e-1", "5×10⁻¹"], [2000, 0.5, 0.5]],
  ["ja", [math("-4"), math("≈ 20"), math("-1{,}200.5"), [math("-1"), " 200"]], [-4, 20, -1200.5, -1200]],
  [
    "ja",
    [math("\\frac{1}{2}"), math("2 \\times 10^{3}"), math("45\\%"), [math("-"), " ٤"]],
    [0.5, 2000, 45, -4],
  ],
])("in %s, %j are %j", (language, cells, values) => {
  expect(read(cells, language)).toEqual(values);
});

test.each([
  ["de", ["1,200", "950"]],
  ["de", ["1.125", "2"]],
  ["en", ["3,5", "4.5"]],
  ["en", ["900", "1.2k"]],
  ["en", ["900 m", "2 km"]],
  ["en", ["10–20", "20–30"]],
  ["en", ["<5", "6"]],
  ["en", ["(4)", "6"]],
  ["en", ["4-", "6-"]],
  ["en", ["10²", "10³"]],
  ["en", ["1½", "2½"]],
  ["en", ["1/2", "1/3"]],
  ["en", ["9:30", "10:15"]],
  ["en", ["none", "4"]],
  ["en", ["down 3", "down 4"]],
  ["en", ["1e999", "4"]],
  ["en", [math("2\\pi"), math("3\\sqrt{2}")]],
])("in %s, %j get no tone", (language, cells) => {
  expect(read(cells, language)).toBeNull();
});

test("numbers as any of the app's languages writes them are read rightly or not at all", () => {
  const numbers = fc.array(fc.tuple(fc.integer({ min: -5e6, max: 5e6 }), fc.constantFrom(1, 10, 1000)), {
    minLength: 2,
  });
  let refused = 0;
  fc.assert(
    fc.property(fc.constantFrom(...LANGUAGES), numbers, (language, pairs) => {
      const values = pairs.map(([whole, by]) => whole / by);
      const found = read(values.map(new Intl.NumberFormat(language).format), language);
      if (!found) refused += 1;
      expect(found ?? values).toEqual(values);
    }),
    { seed: 7, numRuns: 500 },
  );
  expect(refused).toBeLessThan(10);
});
