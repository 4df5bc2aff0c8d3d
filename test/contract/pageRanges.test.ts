import fc from "fast-check";
import { pagesIn, rangesOf } from "@/contract/pageRanges";

test("pages are written as the shortest ranges", () => {
  expect(rangesOf([7, 2, 5, 6])).toBe("2,5-7");
});

test("any set of pages comes back from its ranges", () => {
  const sets = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 1 });
  fc.assert(
    fc.property(sets, (pages) => {
      expect(pagesIn(rangesOf(pages), 60)).toEqual([...pages].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
