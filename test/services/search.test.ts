import fc from "fast-check";
import { pathOf } from "@/services/library/folder";
import { countLines, foldedLine, itemTextOf } from "@/services/search/itemText";
import { launchSample, rename, shelf } from "@/test/support/library";
import { fold } from "@/utils/fold";
import { markTerms, termsOf } from "@/utils/searchTerms";

const find = (app, query, soFar = () => undefined, { signal } = new AbortController()) =>
  app.search.find(termsOf(query), soFar, signal);

async function hits(app, query) {
  const { matches, total } = await find(app, query);
  const all = (await Promise.all(matches.map((entry) => app.search.hitsIn(entry, termsOf(query))))).flat();
  expect(all).toHaveLength(total);
  return all;
}

const marked = (text, query) =>
  markTerms(text, termsOf(query)).flatMap((run) => (run.marked ? run.text : []));

test.each([
  ["La CÉLULA vive", "celula", "CÉLULA"],
  ["La célula vive", " ce\u0301lula\u00a0", "célula"],
  ["La célula vive", "¿Célula?", "célula"],
  ["Die Straße", "STRASSE", "Straße"],
  ["IŞIK İçin", "ışık", "IŞIK"],
  ["Đường đi", "duong", "Đường"],
  ["Ο ΚΟΣΜΟΣ", "κόσμος", "ΚΟΣΜΟΣ"],
  ["Newton’s ﬁrst law", '"newton\'s  first"', "Newton’s ﬁrst"],
  ["photo\u00adsynthesis", "photosynthesis", "photo\u00adsynthesis"],
  ["植物通过光合作用生长", "光合作用。", "光合作用"],
  ["พืชสังเคราะห์แสงได้", "แสง", "แสง"],
  ["ｴﾈﾙｷﾞｰの話", "エネルギー", "ｴﾈﾙｷﾞｰ"],
  ["광합성은", "광합성", "광합성"],
  ["هذا كِتَاب", "کتاب", "كِتَاب"],
  ["صفحة ١٢", "12", "١٢"],
  ["שָׁלוֹם", "שלום", "שָׁלוֹם"],
  ["Use C++ or (a*b)", "(a*b)", "(a*b)"],
])("%s is found by %s", (text, query, word) => {
  const [first, ...others] = termsOf(query);
  expect(countLines(itemTextOf(text, []).folded, first, others)).toBe(1);
  expect(marked(text, query)).toEqual([word]);
});

test("marks that make another letter are not ignored", () => {
  for (const [a, b] of ["कल काल", "ปา ป่า", "かき かぎ"].map((pair) => pair.split(" "))) {
    expect(fold(a)).not.toBe(fold(b));
  }
});

test("a very long sentence is cut to the part that was found", () => {
  const text = markTerms(`${"a ".repeat(900)}needle${" b".repeat(900)}`, ["needle"])
    .map((run) => run.text)
    .join("");
  expect(text).toMatch(/^…[a ]{100}needle[b ]{194}…$/);
});

test("any lines are folded and counted as they would be one by one", () => {
  const text = fc.string({
    unit: fc.oneof(fc.constantFrom(...'aB \n\r\u0301ßΣ"'), fc.string({ unit: "binary", maxLength: 1 })),
  });
  fc.assert(
    fc.property(fc.array(text), text, (texts, query) => {
      const item = itemTextOf(
        "",
        texts.map((line) => ({ role: "page", text: line })),
      );
      const lines = item.lines.map((line) => `${fold(line.text)}\n`);
      expect(lines.map((_, index) => foldedLine(item, index))).toEqual(lines);
      const terms = [...termsOf(query.slice(0, 2)), "a"];
      const holding = lines.filter((line) => terms.every((term) => line.includes(term)));
      expect(countLines(item.folded, terms[0], terms.slice(1))).toBe(holding.length);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test("a search covers titles, pages, transcripts, summaries and chats, and knows where each sentence is", async () => {
  const app = await launchSample();
  const all = await hits(app, "e");
  expect([...new Set(all.map(({ entry, line }) => `${entry.kind} ${line.role}`))].sort()).toEqual([
    ...["capture answer", "capture page", "capture question", "capture title"],
    ...["conversation answer", "conversation question", "conversation title"],
    ...["recording summary", "recording title", "recording transcript"],
  ]);
  expect(await hits(app, "3 STEP")).toMatchObject([{ line: { place: { section: "2" } } }]);
  expect(all.findLast(({ line }) => line.role === "transcript").line.time).toBeGreaterThan(100);
});

test("a warm search reads only what has changed", async () => {
  const app = await launchSample();
  const [renamed, removed] = shelf(app, "capture");
  expect(await hits(app, "worksheet")).toHaveLength(2);
  await app.library.remove(removed);
  await rename(app, renamed, "Osmosis");
  app.storage.reads = [];
  expect(await hits(app, "worksheet")).toEqual([]);
  expect(await hits(app, "osmosis")).toHaveLength(1);
  expect(app.storage.reads.filter((path) => !path.includes(renamed.id))).toEqual([]);
});

test("a damaged item is counted, and all that can be read is searched", async () => {
  const app = await launchSample();
  const [lecture] = shelf(app, "recording");
  app.storage.files.delete(pathOf(lecture, (await app.library.load(lecture)).transcript));
  expect(await find(app, "lecture")).toMatchObject({ total: 2, unreadable: 1 });
});

test("a slow search tells what it has found so far, and can be called off", async () => {
  const app = await launchSample({ captures: 9, lectures: 0, chats: 0 });
  const clock = jest.spyOn(Date, "now").mockImplementation(() => app.storage.reads.length * 1000);
  const controller = new AbortController();
  const totals = [];
  const soFar = ({ total }) => totals.push(total) === 3 && controller.abort();
  expect(await find(app, "worksheet", soFar, controller).finally(() => clock.mockRestore())).toBeNull();
  expect(totals).toEqual([1, 2, 3]);
});
