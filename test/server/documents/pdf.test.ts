import assert from "node:assert/strict";
import { test } from "node:test";
import { constants, deflateRawSync } from "node:zlib";
import { drawObject, PDFDocument, PDFName } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { readDocument } from "@/server/services/documents/readDocument";
import { RelayError } from "@/server/services/relayError";
import { refusal, upload } from "@/test/server/vision/upload";
import { read } from "./read";

async function pdfOf(texts, finish = (pdf): unknown => pdf) {
  const pdf = await PDFDocument.create();
  for (const text of texts) pdf.addPage().drawText(text, { x: 60, y: 700 });
  await finish(pdf);
  return pdf.save();
}

const echo = ({ messages }) => `It says ${/Sheet \d/.exec(messages[0].text)}. That is all.`;
const sheets = (count) => pdfOf(Array.from({ length: count }, (_, at) => `Sheet ${at + 1}`));
const numbers = (pages) => pages.map(({ number }) => number);

test("each page goes to the model as a picture with its text layer, and only the first is streamed", async () => {
  const { result, work, events, prompts, meter } = await read(sheets(4), { pages: "2-9" }, { reply: echo });
  assert.deepEqual(work.events[0], { event: "document", data: { pageCount: 4, pages: [2, 3, 4] } });
  assert.deepEqual(
    result.pages.map(({ text }) => text),
    [2, 3, 4].map((page) => `It says Sheet ${page}. That is all.`),
  );
  assert.deepEqual(
    events("message").map(({ page, text }) => [page, text]),
    [
      [2, "It says Sheet 2."],
      [2, " That is all."],
    ],
  );
  assert.deepEqual(numbers(events("page")).sort(), [2, 3, 4]);
  assert.deepEqual(events("progress").at(-1), { done: 3, total: 3 });
  assert.equal(meter.charged, 3);
  for (const jpeg of [prompts[0].messages[0].jpeg, Buffer.from(events("page")[0].image, "base64")]) {
    const [{ min, mean }] = (await sharp(jpeg).stats()).channels;
    assert.ok(min < 40 && mean > 250, "black print on white");
  }
});

test("blank and failed pages are named and free, and the rest go on", async () => {
  const reply = (prompt) =>
    echo(prompt).includes("Sheet 1") ? Promise.reject(new RelayError("provider_failed")) : "Read.";
  const { result, prompts, meter } = await read(pdfOf(["Sheet 1", "", "Sheet 3"]), {}, { reply });
  assert.deepEqual(
    result.pages.map(({ error, warnings, text }) => error?.error ?? warnings?.[0] ?? text),
    ["provider_failed", "blank", "Read."],
  );
  assert.deepEqual([prompts.length, meter.charged], [2, 1]);
});

for (const [left, pages, paused] of [
  [23, [1, 2, 3], undefined],
  [22, [1, 2], true],
  [20, [], true],
  [5, [], true],
] as const) {
  test(`with ${left} requests left, ${pages.length} of 3 pages are read`, async () => {
    const { result, meter } = await read(sheets(3), {}, { left });
    assert.deepEqual([numbers(result.pages), result.paused, meter.charged], [pages, paused, pages.length]);
  });
}

test("a file that needs more than maxRequests is only counted", async () => {
  const { result, work, meter } = await read(sheets(3), { maxRequests: 2 });
  assert.deepEqual(result, { text: "", pageCount: 3, pages: [], requestsNeeded: 3 });
  assert.deepEqual([work.events, meter.charged], [[], 0]);
  assert.equal((await read(sheets(3), { maxRequests: 1, pages: "3" })).result.pages.length, 1);
});

test("when the relay can count no more requests, finished pages stand and the others are named", async () => {
  const { work, file, meter } = await upload(await sheets(3));
  const { charge } = meter;
  meter.charge = (keep) => (meter.charged < 1 ? charge(keep) : Promise.reject(new RelayError("busy")));
  const { pages } = await readDocument(work, file, { language: "en" });
  assert.deepEqual(
    pages.map(({ error }) => error?.error),
    [undefined, "busy", "busy"],
  );
  assert.equal(meter.charged, 1);
});

test("when the client leaves, no further page is read or charged", async () => {
  const leaving = new AbortController();
  const reply = () => {
    leaving.abort();
    return "Too late.";
  };
  const { work, file, prompts, meter } = await upload(await sheets(9), { reply, signal: leaving.signal });
  await assert.rejects(readDocument(work, file, { language: "en" }), { name: "AbortError" });
  assert.deepEqual([prompts.length, meter.charged], [1, 1]);
});

test("a locked PDF asks for its password", async () => {
  const locked = await pdfOf(["Sheet 1"], (pdf) =>
    pdf.encrypt({ userPassword: "sesame", ownerPassword: "own" }),
  );
  await assert.rejects(read(locked), refusal("password_required"));
  await assert.rejects(read(locked, { password: "barley" }), refusal("password_required", "wrong_password"));
  assert.match((await read(locked, { password: "sesame" }, { reply: echo })).result.text, /Sheet 1/);
});

test("a page of any size is drawn at a photo's", async () => {
  const { events } = await read(pdfOf(["Sheet 1"], (pdf) => pdf.getPage(0).setSize(500_000, 1_000_000)));
  const { width, height } = await sharp(Buffer.from(events("page")[0].image, "base64")).metadata();
  assert.deepEqual([width, height], [800, 1600]);
});

test("a scan that cannot be decoded is damaged, not blank", async () => {
  const file = pdfOf([""], (pdf) => {
    const image = {
      Subtype: "Image",
      Width: 64,
      Height: 64,
      BitsPerComponent: 8,
      ColorSpace: "DeviceRGB",
      Filter: "DCTDecode",
    };
    const page = pdf.getPage(0);
    page.pushOperators(
      drawObject(page.node.newXObject("Scan", pdf.context.register(pdf.context.stream("lost", image)))),
    );
  });
  assert.equal((await read(file)).result.pages[0].error?.reason, "damaged_file");
});

test("a page that unpacks to gigabytes fails alone", async () => {
  const spaces = deflateRawSync(Buffer.alloc(2 ** 24, " "), { finishFlush: constants.Z_FULL_FLUSH });
  const bomb = Buffer.concat([Buffer.from([0x78, 0x9c]), ...Array(200).fill(spaces), deflateRawSync("")]);
  const file = pdfOf(["Sheet 1", "Sheet 2"], (pdf) => {
    const contents = pdf.context.register(pdf.context.stream(bomb, { Filter: "FlateDecode" }));
    pdf.getPage(0).node.set(PDFName.Contents, contents);
  });
  const { result, meter } = await read(file);
  assert.deepEqual(
    result.pages.map(({ error, text }) => error?.reason ?? text),
    ["too_complex", "A page."],
  );
  assert.equal(meter.charged, 1);
});

test("a PDF that cannot be read is refused by its cause", async () => {
  await assert.rejects(
    read((await sheets(2)).subarray(0, 300)),
    refusal("unsupported_media", "damaged_file"),
  );
  await assert.rejects(read(sheets(2), { pages: "3-4" }), refusal("invalid_request", "no_such_pages"));
  const book = pdfOf([], (pdf) => Array.from({ length: 2001 }, () => pdf.addPage()));
  await assert.rejects(read(book), refusal("too_large", "too_many_pages"));
});
