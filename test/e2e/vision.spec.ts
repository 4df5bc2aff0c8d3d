import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { printedPage } from "./support/printedPage";
import { expect, test } from "./support/student";

const file = (name, mimeType, buffer) => ({ name, mimeType, buffer });
const jpeg = async (picture) => file("page.jpg", "image/jpeg", await picture.jpeg().toBuffer());

async function described(student) {
  await student.shoot();
  await student.hears("Description ready");
}

test("acceptance check 1: a photographed page is pending, then described in its own words", async ({
  student,
  page,
}) => {
  await student.open();
  await page.route("**/vision/describe", async (route) => {
    await expect(student.sees("Describing…")).toBeVisible();
    await route.continue();
  });
  await student.shoot();
  await student.hears("Describing…", "screenReader");
  await student.hears("Roots take water from the soil.", "voice");
  await student.hears("Description ready");
  await expect(page.getByRole("heading", { name: "Biology worksheet", level: 3 })).toBeVisible();
  await student.expectAccessible();

  await page.reload();
  await student.press(/^Biology worksheet, .*Described$/);
  await expect(student.sees("Roots take water from the soil.")).toBeVisible();
  await student.press("Photo");
  await student.press("Zoom in");
  await expect
    .poll(async () => (await page.getByRole("img", { name: "Photo of the page" }).boundingBox()).width)
    .toBe(780);
});

test("acceptance check 2: an answer appears under the question, and is spoken at the chosen rate", async ({
  student,
}) => {
  await student.open({ settings: { readingSpeed: "fast" } });
  await described(student);
  await student.ask("What is the answer to question 2?");
  await student.hears("Answer ready");
  const [question, answer] = await Promise.all(
    ["What is the answer to question 2?", /canned/].map((text) => student.sees(text).boundingBox()),
  );
  expect(answer.y).toBeGreaterThan(question.y);
  expect((await student.heard("voice")).find(({ text }) => /canned/.test(text))).toMatchObject({ rate: 1.3 });
});

test.describe(() => {
  test.use({ permissions: [] });

  test("acceptance check 3: with the camera denied there is Open Settings, and Gallery works", async ({
    student,
  }) => {
    await student.open();
    await expect(student.sees("needs permission to use the camera")).toBeVisible();
    await expect(student.button("Open Settings")).toBeVisible();
    await student.expectAccessible();
    await student.choose("Gallery", await jpeg(printedPage()));
    await student.hears("Plants use light to make sugar.", "voice");
  });
});

test("acceptance check 12: the daily limit is spoken and shown", async ({ student }) => {
  await student.open({ settings: { autoRead: false } });
  await described(student);
  await student.fault("rate_limit");
  await student.ask("What is the answer to question 2?");
  await expect(student.sees("Daily limit reached, try tomorrow")).toBeInViewport();
  await student.hears("Daily limit reached, try tomorrow", "voice");
  await student.expectAccessible();
});

test("a large sideways photo is stored upright at 1600 px, without its location", async ({
  student,
  page,
}) => {
  const sideways = sharp(await printedPage().rotate(270).resize(2400, 1800).toBuffer())
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
  await student.open();
  await student.choose("Gallery", await jpeg(sideways));
  await student.hears("Plants use light to make sugar.", "voice");
  const sent = await page.evaluate(async () => {
    const { files } = window.deskRobin.device;
    const folder = `library/capture/${await files.list("library/capture")}`;
    return files.read(`${folder}/${(await files.list(folder)).find((name) => name.endsWith(".jpg"))}`);
  });
  const { width, height, exif } = await sharp(sent).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test("dark text on a transparent ground is read, and a file that is not a picture is named", async ({
  student,
}) => {
  await student.open();
  await student.choose("Gallery", file("notes.jpg", "image/jpeg", Buffer.from("Only words")));
  await student.hears("This file is not a picture", "voice");
  await student.choose(
    "Gallery",
    file("page.png", "image/png", await printedPage(undefined, "none").png().toBuffer()),
  );
  await student.hears("Plants use light to make sugar.", "voice");
});

for (const [fault, spoil] of [
  ["too dark", (picture) => picture.linear(0.2, 0)],
  ["blurred", (picture) => picture.blur(7)],
]) {
  test(`a photo that is ${fault} is questioned before a request is spent, and can be used anyway`, async ({
    student,
    page,
  }) => {
    await student.open();
    await student.choose("Gallery", await jpeg(spoil(printedPage())));
    await student.hears(`The photo is ${fault}`, "voice");
    await Promise.all([page.waitForRequest(/describe/), student.press("Use anyway")]);
  });
}

test("a scanned PDF is read aloud across its pages, and a blank page is reported", async ({ student }) => {
  const pdf = await PDFDocument.create();
  for (const lines of [undefined, null, ["Second sheet", "Seeds wait for the spring rain."]]) {
    const sheet = pdf.addPage([600, 800]);
    if (lines !== null)
      sheet.drawImage(await pdf.embedPng(await printedPage(lines).png().toBuffer()), sheet.getSize());
  }
  await student.open();
  await student.choose("Import", file("Scans.pdf", "application/pdf", Buffer.from(await pdf.save())));
  await student.hears("Seeds wait for the spring rain.", "voice");
  const heard = (await student.heard("voice")).map(({ text }) => text).join(" ");
  expect(heard).toMatch(/Plants use light.*Page 2 This page is blank.*Page 3 .*Seeds wait/);
  await expect(student.button("Page 3 of 3")).toBeVisible();
  await student.expectAccessible();
});
