import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { transcriptHandout } from "@/dev/bench/transcriptHandout";
import { printUntagged } from "@/dev/printUntagged";
import { block, EVERY_BLOCK, grid, handout, SQUARE, withFormula } from "@/test/support/handouts";
import { readTags } from "@/test/support/pdfTags";
import { htmlOf } from "@/utils/export/html";
import { printoutOf } from "@/utils/export/pdf/printout";
import { tagPdf } from "@/utils/export/pdf/tagPdf";

async function tagged(page, source) {
  const printout = printoutOf(source);
  const plain = await printUntagged(page, printout.html);
  expect(Buffer.from(plain).includes("StructTreeRoot")).toBe(false);
  return readTags(await tagPdf(plain, printout));
}

test("a PDF has a tag for every kind of block, and its title and language", async ({ page }) => {
  const pdf = await tagged(page, handout(EVERY_BLOCK));
  const rows = "THead(TR(TH TH)) TBody(TR(TH TD))";
  expect(pdf).toMatchObject({ title: "<b>Lab 1/2</b>", language: "en", marked: true, showsTitle: true });
  expect(pdf.shape).toBe(
    `Document(H1 P H2 P(Formula) L(LI(LBody(L(LI(LBody)))) LI(LBody)) Table(Caption ${rows}) Div(P Table(${rows})) P(Code) P)`,
  );
  expect(pdf.texts("H1")).toEqual(["<b>Lab 1/2</b>"]);
  expect(pdf.texts("Formula")).toEqual(["x squared"]);
  expect(pdf.texts("P")).toContain("Solve x squared now.");
  expect(pdf.all("TH").slice(0, 3)).toMatchObject([
    { scope: "Column" },
    { scope: "Column" },
    { text: "Iron", scope: "Row" },
  ]);
});

test("a PDF gives back Arabic, Hindi, Thai and Chinese exactly, each in its language", async ({ page }) => {
  const texts = [
    { language: "ar", text: "التمثيل الضوئي لا يحدث إلا في الضوء (CO2)." },
    { language: "hi", text: "प्रकाश संश्लेषण की क्रिया पत्तियों में होती है।" },
    { language: "th", text: "น้ำและแสงจำเป็นต่อการสังเคราะห์ด้วยแสง" },
    { language: "zh-Hans", text: "光合作用需要水和阳光。" },
    { language: "en", text: "🌱" },
  ];
  const blocks = texts.map(({ text, language }) => block("paragraph", text, { language }));
  const pdf = await tagged(page, handout(blocks, { title: "علم الأحياء", language: "ar" }));
  expect(pdf).toMatchObject({ title: "علم الأحياء", language: "ar" });
  expect(pdf.all("P").slice(1)).toMatchObject(texts);
});

test("a table across pages is one table, whose head is read once", async ({ page }) => {
  const rows = Array.from({ length: 70 }, (_, row) => [`Day ${row}`, `${row} mm`]);
  const pdf = await tagged(page, handout([block("table", "", { table: grid([["Day", "Rain"], ...rows]) })]));
  expect(pdf.all("Table")).toHaveLength(1);
  expect(pdf.all("Table")[0].pages.length).toBeGreaterThan(2);
  expect(pdf.all("THead")[0].pages).toEqual([1]);
  expect(pdf.texts("TD")).toEqual(rows.map((row) => row[1]));
});

test("nothing wide shrinks a PDF's text below 14 pt", async ({ page }) => {
  const wide = Array.from({ length: 40 }, (_, column) => `Column${column}`);
  const pdf = await tagged(
    page,
    handout([
      ...EVERY_BLOCK,
      block("heading", "Least", { level: 6 }),
      block("code", "x".repeat(400)),
      block("table", "", { table: grid([wide, wide]) }),
      withFormula({ picture: { ...SQUARE.picture, width: 200 } }),
      ...wide.map((text, depth) => block("list", text, { ordered: false, depth })),
    ]),
  );
  const sizes = pdf.contents.flatMap((content) => {
    const scales = [1];
    return content.split("\n").flatMap((line) => {
      const words = line.split(" ");
      if (line === "q") scales.push(scales.at(-1));
      if (line === "Q") scales.pop();
      if (words.at(-1) === "cm") scales.push(scales.pop() * Math.abs(words[0]));
      return words.at(-1) === "Tf" ? [words.at(-2) * scales.at(-1)] : [];
    });
  });
  expect(Math.min(...sizes)).toBeCloseTo(15);
  expect(pdf.texts("TD")).toEqual(expect.arrayContaining(wide.slice(1)));
});

test("every paragraph of a 100-page transcript is tagged, in order", async ({ page }) => {
  const source = transcriptHandout(250);
  const pdf = await tagged(page, source);
  expect(pdf.contents.length).toBeGreaterThanOrEqual(100);
  expect(pdf.texts("P").slice(1)).toEqual(source.blocks.slice(1).map(({ sentences }) => sentences[0].text));
  const pages = pdf.all("P").flatMap((tag) => tag.pages);
  expect(pages).toEqual([...pages].sort((a, b) => a - b));
  expect(new Set(pages).size).toBe(pdf.contents.length);
});

test("a web page has real headings, lists, table headers and math", async ({ page }) => {
  await page.setContent(htmlOf(handout(EVERY_BLOCK)));
  await expect(page).toHaveTitle("<b>Lab 1/2</b>");
  await expect(page.getByRole("heading")).toHaveText(["<b>Lab 1/2</b>", "Method"]);
  await expect(page.locator("ol > li > ul > li")).toHaveText("Twice.");
  await expect(page.getByRole("table", { name: "Samples" }).getByRole("columnheader")).toHaveText([
    "Metal",
    "Mass",
  ]);
  await expect(page.getByRole("rowheader")).toHaveText(["Iron", "May"]);
  await expect(page.locator('math[alttext="x squared"] > msup')).toBeVisible();
  await expect(page.locator("p:lang(ar):dir(rtl)")).toHaveText("مرحبا بالعالم.");
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(["wcag2a", "wcag2aa"]);
  expect((await axe.analyze()).violations).toEqual([]);
});

test("stored markup adds nothing to a page, and the page would run no script anyway", async ({ page }) => {
  const extra = '"><script>document.title = "ran"</script><h2>Extra</h2>';
  const source = handout([
    withFormula({
      mathml: `<math><mi>x</mi>${extra}</math>`,
      picture: { ...SQUARE.picture, svg: extra },
      language: extra,
    }),
    block("paragraph", extra, { language: extra }),
  ]);
  for (const html of [htmlOf(source), printoutOf(source).html]) {
    await page.goto("about:blank");
    await page.setContent(html + extra);
    await expect(page.locator("main :is(script, h2)")).toHaveCount(0);
    await expect(page.locator("main")).toContainText("x squared");
    await expect(page).toHaveTitle(source.title);
  }
});
