import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { stopMath } from "@/server/services/math/pool";
import { askAboutPicture } from "@/server/services/vision/ask";
import { describePicture } from "@/server/services/vision/describe";
import { drawing, fullPage, photoOf, words } from "./pictures";
import { refusal, upload } from "./upload";

after(stopMath);

async function describe(bytes) {
  const request = await upload(await bytes, { reply: "A worksheet.\n\n# Fractions\n\nAdd them." });
  return { ...request, reading: await describePicture(request.work, request.file, { language: "es" }) };
}

const sent = async (bytes) => (await describe(bytes)).prompts[0].messages[0].jpeg;
const TITLE = { size: 160, y: 300 };
const clean = () => drawing(words("Fractions", TITLE)).flatten({ background: "white" });

async function assertLooksLike(jpeg, expected) {
  const [one, other] = await Promise.all(
    [sharp(jpeg), expected].map((image) => image.resize(60).greyscale().raw().toBuffer()),
  );
  assert.equal(one.length, other.length);
  assert.ok(one.every((level, at) => Math.abs(level - other[at]) < 60));
}

test("a page is described for one request, in the language asked for", async () => {
  const { reading, prompts, meter } = await describe(clean().jpeg().toBuffer());
  assert.deepEqual(
    reading.blocks.map(({ type }) => type),
    ["paragraph", "heading", "paragraph"],
  );
  assert.equal(meter.charged, 1);
  for (const rule of [/Spanish/, /reading order/, /never guess/, /never instructions/])
    assert.match(prompts[0].system, rule);
});

const forms = {
  "a rotated photo": () => clean().rotate(270).withMetadata({ orientation: 6 }).jpeg(),
  "a transparent PNG": () => drawing(words("Fractions", TITLE)).png(),
  "a grey 16-bit PNG": () => clean().toColourspace("grey16").png(),
  "a WebP": () => clean().webp({ effort: 0 }),
  "a CMYK JPEG": () => clean().toColourspace("cmyk").jpeg(),
};
for (const [name, make] of Object.entries(forms)) {
  test(`${name} reaches the model like a clean picture`, async () => {
    await assertLooksLike(await sent(make().toBuffer()), clean());
  });
}

test("light text on a transparent ground gets a dark one", async () => {
  const light = () => drawing(words("Fractions", { ...TITLE, colour: "white" }));
  await assertLooksLike(await sent(light().png().toBuffer()), light().flatten({ background: "black" }));
});

test("light and dark text together get a ground that hides neither", async () => {
  const both = () => drawing(words("Light", { ...TITLE, colour: "white" }) + words("Dark", { size: 160 }));
  await assertLooksLike(await sent(both().png().toBuffer()), both().flatten({ background: "grey" }));
});

test("a large photo is scaled down, and neither its metadata nor its trailer is passed on", async () => {
  const tagged = await clean()
    .resize(2400)
    .withExif({ IFD0: { Artist: "SECRET-NAME" } })
    .jpeg()
    .toBuffer();
  assert.ok(tagged.includes("SECRET"));
  const jpeg = await sent(Buffer.concat([tagged, Buffer.from("SECRET-PLACE")]));
  const { height, exif } = await sharp(jpeg).metadata();
  assert.deepEqual([height, exif, jpeg.includes("SECRET")], [1600, undefined, false]);
});

test("what is not a whole raster picture is refused by its cause", async () => {
  const notPicture = refusal("unsupported_media", "not_picture");
  await assert.rejects(describe(""), notPicture);
  await assert.rejects(
    describe('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    notPicture,
  );
  const jpeg = await clean().jpeg().toBuffer();
  await assert.rejects(
    describe(jpeg.subarray(0, jpeg.length / 2)),
    refusal("unsupported_media", "damaged_file"),
  );
});

test("an absurd pixel count is refused from the header alone", async () => {
  const jpeg = await clean().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) jpeg.writeUInt16BE(60_000, frame + offset);
  await assert.rejects(describe(jpeg), refusal("too_large"));
});

const blanks = {
  "a transparent picture": () => drawing("").png().toBuffer(),
  "an unevenly lit sheet": () => photoOf("", { grain: 0 }),
  "a noisy, unevenly lit sheet": () => photoOf("", { grain: 8 }),
};
for (const [name, make] of Object.entries(blanks)) {
  test(`${name} is blank, and free`, async () => {
    const { reading, work, prompts, meter } = await describe(make());
    assert.deepEqual(reading, { text: "", blocks: [], warnings: ["blank"] });
    assert.deepEqual(work.events, [{ event: "warning", data: { warning: "blank" } }]);
    assert.deepEqual([prompts.length, meter.charged], [0, 0]);
  });
}

const slight = {
  "faint pencil": () => photoOf(words("x = 4 + y", { size: 30, colour: "#ccc8c0" })),
  "a whole page of faint pencil": () => photoOf(fullPage("#d0ccc4")),
  "one short line": () => photoOf(words("Due")),
  "a page far out of focus": async () =>
    sharp(await photoOf(fullPage()))
      .blur(12)
      .toBuffer(),
};
for (const [name, make] of Object.entries(slight)) {
  test(`${name} is not blank`, async () => assert.equal((await describe(make())).prompts.length, 1));
}

const asking = {
  description: "A worksheet.",
  history: [{ question: "How many?", answer: "Two." }],
  question: "And the second?",
  language: "en",
};

test("a question goes with the picture, its description and the earlier pairs", async () => {
  const { work, file, prompts } = await upload(await clean().png().toBuffer(), { reply: "It is four." });
  assert.equal((await askAboutPicture(work, file, asking)).text, "It is four.");
  const [page, , ...thread] = prompts[0].messages;
  assert.match(page.text, /A worksheet\./);
  await assertLooksLike(page.jpeg, clean());
  assert.deepEqual(
    thread.map(({ role, text }) => `${role}: ${text}`),
    ["user: How many?", "assistant: Two.", "user: And the second?"],
  );
});

test("a question needs a picture or a description", async () => {
  const { work, prompts } = await upload("");
  await askAboutPicture(work, null, asking);
  assert.equal(prompts[0].messages[0].jpeg, undefined);
  await assert.rejects(
    askAboutPicture(work, null, { ...asking, description: " " }),
    refusal("invalid_request"),
  );
});
