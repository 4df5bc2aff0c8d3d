import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readPages } from "@/server/services/documents/readPages";
import { fakeWork } from "@/test/server/support/work";
import { refusal } from "@/test/server/vision/upload";
import { outline, read } from "./read";

const firstPage = async (text, request?) => (await read(text, request)).result.pages[0];

const NOTES = `Week 3

The membrane lets some molecules through and keeps others out, so
that the inside of the cell stays steady. Biologists call it semi-
permeable.

3. Weigh the sample before and after it has soaked overnight in the
   salt water.
b) Dry it.
• Wear gloves.

Roses are red
Violets are blue, and so is the sea in June
Sugar is sweet
`;

test("wrapped lines are joined, while verse and list numbers are kept, all for free", async () => {
  const { result, events, meter, prompts } = await read(NOTES, { maxRequests: 0 }, { left: 1 });
  assert.deepEqual(outline(result.pages[0]), [
    "paragraph: Week 3",
    "paragraph: The membrane lets some molecules through and keeps others out, so that the inside of the cell stays steady. Biologists call it semi-permeable.",
    "list 0: 3. Weigh the sample before and after it has soaked overnight in the salt water.",
    "list 0: b) Dry it.",
    "list 0: Wear gloves.",
    "paragraph: Roses are red",
    "paragraph: Violets are blue, and so is the sea in June",
    "paragraph: Sugar is sweet",
  ]);
  assert.equal(
    events("message")
      .map(({ text }) => text)
      .join(""),
    result.text,
  );
  assert.deepEqual([meter.charged, prompts.length], [0, 0]);
});

test("line endings, odd spaces and a byte order mark change nothing", async () => {
  const saved = [
    `\ufeff${NOTES}`,
    NOTES.replaceAll(" ", "\u00a0"),
    ...["\r\n", "\r", " \t\n"].map((end) => NOTES.replaceAll("\n", end)),
  ];
  for (const text of saved) assert.deepEqual(await firstPage(text), await firstPage(NOTES));
});

test("nothing is taken for Markdown, and no sign is lost", async () => {
  const bit = fc.constantFrom(
    "# ",
    "2*3*4",
    "__init__",
    "$x$",
    "<figure>",
    "- ",
    "1. ",
    "|",
    "%PDF-1.4 ",
    "\\",
    "Dr. ",
    "\n",
    "\n\n",
    "a long run of words ",
    "水。",
  );
  const squeezed = (text) => text.replace(/\s/g, "");
  const keeps = fc.asyncProperty(fc.array(bit, { size: "medium" }), async (bits) => {
    const text = `Notes ${bits.join("")}`;
    assert.equal(squeezed((await read(text)).result.text), squeezed(text));
  });
  await fc.assert(keeps, { seed: 1, numRuns: 40 });
});

test("a program keeps its lines and indentation", async () => {
  const { blocks } = await firstPage("def twice(x):\n    return 2*x\n");
  assert.deepEqual(blocks, [
    { type: "code", sentences: [{ text: "def twice(x):" }, { text: "    return 2*x" }] },
  ]);
});

test("pages end at a form feed or after a pageful of whole sentences, and keep their numbers", async () => {
  const text = `Cover\f${Array.from({ length: 300 }, (_, at) => `This is sentence number ${at}.`).join(" ")}`;
  const { pages, pageCount } = (await read(text)).result;
  assert.deepEqual([pageCount, pages[0].text], [4, "Cover"]);
  assert.match(pages[2].text, /^This is .*\d\.$/);
  assert.deepEqual(await firstPage(text, { pages: "3" }), pages[2]);
});

test("text in another language is marked for that language's voice", async () => {
  assert.equal((await firstPage(NOTES, { language: "es" })).blocks[0].language, "en");
  assert.equal((await firstPage(NOTES, { language: "en-GB" })).blocks[0].language, undefined);
  assert.equal((await firstPage("住户通知")).blocks[0].language, "zh-Hans");
});

test("an empty file is one blank page", async () => {
  assert.deepEqual(await firstPage(""), { number: 1, text: "", blocks: [], warnings: ["blank"] });
});

test("other files are refused by their cause", async () => {
  for (const bytes of [Buffer.from("café", "latin1"), Buffer.from("\ufeffcafé", "utf16le")]) {
    await assert.rejects(read(bytes), refusal("unsupported_media", "not_utf8"));
  }
  for (const bytes of ["ID3\x03\0\0", "{\\rtf1 Hello}"]) {
    await assert.rejects(read(bytes), refusal("unsupported_media", "not_document"));
  }
});

test("signs that voices skip are put into words", async () => {
  assert.deepEqual(outline(await firstPage("7. If x < 3, stop.\n\nIf x > 3, pay $5.")), [
    "list 0: 7. If x is less than 3, stop.",
    "paragraph: If x is greater than 3, pay $5.",
  ]);
});

test("pages that would make the result too large to hold are named, to be asked for again", async () => {
  const prepare = async () => ({ read: async () => ({ text: "x".repeat(25e6), blocks: [] }) });
  const { pages } = await readPages(fakeWork({ tuning: { MODEL_CONCURRENCY: 1 } }), [1, 2, 3], prepare);
  assert.deepEqual(
    pages.map(({ error }) => error?.reason),
    [undefined, undefined, "too_complex"],
  );
});
