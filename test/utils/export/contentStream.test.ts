import fc from "fast-check";
import { colorOf, inkOf } from "@/utils/export/pdf/inks";
import { readOperations } from "@/utils/export/pdf/operations";
import { findStretches, markContent } from "@/utils/export/pdf/stretches";

const RUNS = { seed: 7, numRuns: 500 };
const drawn = (content) =>
  findStretches(content).map(({ ink, start, end }) => [ink, content.slice(start, end).trim()]);
const unmarked = (marked) => marked.replace(/\n(\/Span <<\/MCID \d+>> BDC|\/Artifact BMC|EMC)\n/g, "");
const components = (ink) =>
  colorOf(ink)
    .match(/\d+/g)
    .map((level) => (level / 255).toFixed(3));

test("an ink survives being written to three decimals", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 64 ** 3 - 1 }),
      (ink) => inkOf(components(ink).map(Number)) === ink,
    ),
    RUNS,
  );
  expect([[1], [0.46, 0.46, 0.46], [0, 0, 0, 1], [NaN], []].map(inkOf)).toEqual([0, 0, 0, 0, 0]);
});

test.each([
  ["Chromium's colour", "0 0 .0039 rg BT <0B> Tj ET", [[1, "BT <0B> Tj ET"]]],
  ["Quartz's colour", "/Cs1 cs 0 0\n0.007843137 sc BT [(a)-2(b)]TJ ET", [[8, "BT [(a)-2(b)]TJ ET"]]],
  ["scn", "/Cs1 cs 0 0 .0039 scn 0 0 m 1 1 l f*", [[1, "0 0 m 1 1 l f*"]]],
  ["a grey", ".0039 g BT (a)' ET", [[7, "BT (a)' ET"]]],
  ["a pattern", "0 0 .0039 rg /P1 scn 0 0 1 1 re f", [[0, "0 0 1 1 re f"]]],
  ["a new colour space", "0 0 .0039 rg /Cs2 cs BT (a)Tj ET", [[0, "BT (a)Tj ET"]]],
  ["a stroke", "0 0 .0039 rg 0 0 .0078 SC 0 0 m 1 1 l S", [[8, "0 0 m 1 1 l S"]]],
  ["a restored colour", "0 0 .0039 rg q 1 g 0 0 1 1 re W n Q BT (a)Tj ET", [[1, "BT (a)Tj ET"]]],
  [
    "two colours in one text",
    "BT 0 0 .0039 sc (a)Tj 0 0 .0078 sc (b)Tj ET",
    [
      [1, "(a)Tj"],
      [8, "(b)Tj"],
    ],
  ],
  ["an inline image", "BI /IM true ID (Q f\xff EI", [[0, "BI /IM true ID (Q f\xff EI"]]],
])("%s is read", (_name, content, expected) => expect(drawn(content)).toEqual(expected));

test("whatever strings and comments hold, each text is tagged with its own ink, and tags nest", () => {
  const decoy = fc
    .array(fc.constantFrom(" ET ", " Q ", "\\)", "\\(", "\\\\", "(f)", "%", "<", " 1 g "))
    .map((bits) => bits.join(""));
  const setColor = fc.record({ ink: fc.nat(3), by: fc.constantFrom("rg", "sc", "scn") });
  const bracket = (open, close, inside) =>
    fc.array(inside, { maxLength: 4 }).map((steps) => [open, ...steps.flat(), close]);
  const show = decoy.map((text) => `(${text})Tj`);
  const inText = fc.oneof(
    setColor,
    show,
    fc.constant("<B f>Tj"),
    bracket("/Span<</ActualText<FEFF>>>BDC", " EMC", show),
  );
  const { step } = fc.letrec((tie) => ({
    step: fc.oneof(
      { maxDepth: 3 },
      setColor,
      decoy.map((text) => `%${text}\n`),
      bracket("BT", "ET", inText),
      bracket("q", "Q", tie("step")),
    ),
  }));

  fc.assert(
    fc.property(fc.array(step), fc.constantFrom(" ", "\n", "\r\n", "\t"), (program, space) => {
      const steps = program.flat();
      const inks = [0];
      const expected = [];
      for (const one of steps) {
        if (one.by) inks[inks.length - 1] = one.ink;
        else if (one === "q") inks.push(inks.at(-1));
        else if (one === "Q") inks.pop();
        else if (one.endsWith("Tj")) expected.push(inks.at(-1));
      }
      const content = steps
        .map((one) => (one.by ? [...components(one.ink), one.by].join(space) : one))
        .join(space);
      const result = markContent(content, (ink) => ink > 0);

      const open = [];
      const found = [];
      for (const { operator, start, end } of readOperations(result.marked)) {
        const id = /MCID (\d+)/.exec(result.marked.slice(start, end))?.[1];
        const closer = { q: "Q", BT: "ET", BMC: "EMC", BDC: "EMC" }[operator];
        if (closer) open.push({ closer, ink: operator === "BMC" ? 0 : result.inks[id] });
        if (["Q", "ET", "EMC"].includes(operator)) expect(open.pop().closer).toBe(operator);
        if (operator === "Tj") found.push(...open.flatMap(({ ink }) => ink ?? []));
      }
      expect({ open, found, content: unmarked(result.marked) }).toEqual({
        open: [],
        found: expected,
        content,
      });
    }),
    RUNS,
  );
});

test("a broken stream is refused, or keeps every byte", () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ..."q Q BT ET Tj re f n BI ID EI rg .0039".split(" ").map((word) => ` ${word} `),
      ..."()<>[]/%\\",
    ),
    fc.nat(255).map((byte) => String.fromCharCode(byte)),
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, size: "medium" }), (content) => {
      try {
        return unmarked(markContent(content, () => true).marked) === content;
      } catch (error) {
        return error instanceof SyntaxError;
      }
    }),
    { ...RUNS, numRuns: 3000 },
  );
});
