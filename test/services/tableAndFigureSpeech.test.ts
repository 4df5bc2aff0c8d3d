import { scriptAt } from "@/services/reader/script";
import { figureBlock, SQUARE, tableBlock, tableOf } from "@/test/fakes/subjectMatter";
import { launch } from "@/test/support/launch";
import { extremesSpeech, seriesIn } from "@/utils/explore/series";

/** The app's own words are in brackets. */
const written = (speech) =>
  speech.map(({ text, language }) => (language ? `${language}:${text}` : `[${text}]`)).join(" ");

async function read(block) {
  const { t } = await launch();
  const section = { id: "page", blocks: [block], language: "fr", warnings: [], notes: [] };
  return block.sentences.map((_, sentence) =>
    written(scriptAt(t, section, { section: "page", block: 0, sentence })),
  );
}

test("a table is read with its size, its headers and its blanks, each in the right voice", async () => {
  const lines = [
    ["", "Aire", "Prix"],
    ["Carré", { ...SQUARE, language: "en" }, ""],
    ["", "", "3"],
  ];
  expect(await read(tableBlock(tableOf(lines, { caption: "Formes" })))).toEqual([
    "[Table, 2 rows, 3 columns.] fr:Formes",
    "[blank,] fr:Aire, Prix",
    "fr:Carré, Aire: en:y squared, fr:Prix: [blank]",
    "[blank,] fr:Aire: [blank,] fr:Prix: 3",
  ]);
});

test("a table without a caption starts at its header, and says if its values are estimated", async () => {
  expect(
    await read(
      tableBlock(
        tableOf(
          [
            ["An", ""],
            [2020, 5],
          ],
          { estimated: true },
        ),
      ),
    ),
  ).toEqual([
    "[Table, 1 row, 2 columns.] [These values are estimated from the chart.] fr:An, [blank]",
    "fr:2020, 5",
  ]);
});

test("a figure is read in full, and its data is only offered", async () => {
  expect(
    await read(
      figureBlock(
        tableOf([
          ["x", "y"],
          [1, 2],
        ]),
      ),
    ),
  ).toEqual([
    "[Figure.] fr:A line graph.",
    "fr:It rises.",
    "fr:Then it falls. [Its data is in a table that you can explore.]",
  ]);
  expect((await read(figureBlock(undefined))).at(-1)).toBe("fr:Then it falls.");
});

test("a graph's lowest and highest points are said as written, with their ties", async () => {
  const { t } = await launch();
  const table = tableOf([
    ["Jour", "a", "b"],
    ...["~1,5", 9, 9, 9, 9, 9].map((value, row) => [row + 1, value, 4]),
  ]);
  expect(
    seriesIn(table, "fr").series.map((series) => written(extremesSpeech(t, table, "fr", series))),
  ).toEqual([
    "[Lowest:] fr:~1,5, Jour: 1. [Highest:] fr:9, Jour: 2, 3, 4, [and 2 others]",
    "[Every value:] fr:4",
  ]);
});
