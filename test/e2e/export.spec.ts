import { readFile } from "node:fs/promises";
import { block, handout } from "@/test/support/handouts";
import { readTags } from "@/test/support/pdfTags";
import { printoutOf } from "@/utils/export/pdf/printout";
import { tagPdf } from "@/utils/export/pdf/tagPdf";
import { expect, test } from "./support/student";

const QUESTION = "Explain photosynthesis <b>1/2</b> 光合";
const NAME = "Explain photosynthesis _b_1_2__b_ 光合";

test("a chat exports as a PDF, a web page and plain text, offline", async ({ student, page }) => {
  await student.open({ settings: { autoRead: false }, query: { screenReader: "1" } });
  await student.chat(QUESTION);
  await expect(student.button("Copy")).toBeVisible();
  await expect(student.button("Stop answering")).toBeHidden();
  await student.setOffline(true);

  async function exported(format, extension) {
    await student.more(/^Export/);
    await expect(student.button(format)).toBeVisible();
    if (format === "PDF") await student.expectAccessible();
    const [download] = await Promise.all([page.waitForEvent("download"), student.press(format)]);
    expect(download.suggestedFilename()).toBe(`${NAME}.${extension}`);
    return readFile(await download.path());
  }

  const pdf = await readTags(await exported("PDF", "pdf"));
  expect(pdf).toMatchObject({ title: QUESTION, language: "en" });
  expect(pdf.texts("H2")).toEqual([QUESTION]);
  await student.hears("The file is ready to share.", "screenReader");
  const [date, answer] = pdf.texts("P");
  await expect(student.sees(answer)).toBeVisible();

  const text = String(await exported("Plain text", "txt"));
  expect(text).toContain(`${QUESTION}\n${date}\n\n${QUESTION}\n\n`);
  expect(text).toContain(answer);

  const html = String(await exported("Web page", "html"));
  expect(html).toContain("<h2>Explain photosynthesis &lt;b&gt;1/2&lt;/b&gt; 光合</h2>");
  expect(html).toContain(answer);
});

test("the browser's printer breaks right-to-left text into pages", async ({ student, page }) => {
  await student.open();
  const lines = Array.from({ length: 50 }, (_, line) =>
    block("paragraph", `السطر ${line}`, { language: "ar" }),
  );
  const printout = printoutOf(handout(lines, { language: "ar" }));
  const plain = await page.evaluate(
    async (html) => (await fetch(await window.deskRobin.device.documents.print(html))).bytes(),
    printout.html,
  );
  const pdf = await readTags(await tagPdf(plain, printout));
  expect(pdf.all("P").at(-1)).toMatchObject({ text: "السطر 49", pages: [3] });
});
