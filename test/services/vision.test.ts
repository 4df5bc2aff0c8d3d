import { requestJob } from "@/services/jobs/request";
import { pathOf } from "@/services/library/folder";
import { askQuestion, movePage, removePage, retakePage } from "@/services/vision/captures";
import { importDocument } from "@/services/vision/documents";
import { heading, paragraph } from "@/test/fakes/relay";
import { answer, capture, offerFile, photo, textsOf } from "@/test/support/actions";
import { launch, settled } from "@/test/support/launch";
import { rename } from "@/test/support/library";

const MB = 1024 * 1024;

async function described(text = "Old words.") {
  const app = await launch();
  const item = await capture(app);
  await answer(app, [paragraph(text)]);
  return { app, item, pageId: item.body.pages[0].id };
}

test("a photo is sent at 1600 px and JPEG 0.8, and only that copy is kept", async () => {
  const app = await launch();
  const { path } = await photo(app);
  expect(app.device.pictures.saves[0]).toEqual({ side: 1600, format: "jpeg", quality: 0.8 });
  expect([...app.storage.files.keys(), ...app.storage.outside.keys()]).toEqual([path]);
});

test("a picture that may be transparent stays a PNG", async () => {
  const app = await launch();
  expect((await photo(app, "GIF89a picture")).path).toMatch(/\.png$/);
});

test("5 MB passes, and a byte more is refused with nothing left behind", async () => {
  const app = await launch();
  await expect(photo(app, "picture".padEnd(5 * MB + 1))).rejects.toThrow("picture_too_large");
  expect(app.storage.files.size).toBe(0);
  await expect(photo(app, "picture".padEnd(5 * MB))).resolves.toMatchObject({ fault: null });
});

test("a file that is not a picture is named as such", async () => {
  await expect(photo(await launch(), "%PDF")).rejects.toMatchObject({ failure: { reason: "not_picture" } });
});

test("a question goes with the photo, the description and the last 6 pairs", async () => {
  const { app, item, pageId } = await described();
  for (let number = 1; number <= 8; number += 1) {
    await askQuestion(app, item.id, pageId, `Q${number}`);
    await settled();
    await answer(app, [paragraph(`A${number}`)]);
  }
  expect(app.relay.last.file).toEqual({
    field: "image",
    path: pathOf(item, item.imagePath),
    type: "image/jpeg",
  });
  expect(app.relay.last.request).toEqual({
    description: "Old words.",
    history: [2, 3, 4, 5, 6, 7].map((number) => ({ question: `Q${number}`, answer: `A${number}` })),
    question: "Q8",
    language: "en",
  });
});

test("a retake keeps the old photo and description until the new one is described, and keeps the questions", async () => {
  const { app, item, pageId } = await described();
  const shownPhoto = async () =>
    app.device.files.readText(pathOf(item, (await app.library.load(item)).imagePath));
  await askQuestion(app, item.id, pageId, "Why?");
  await settled();
  await answer(app, [paragraph("Because.")]);

  await retakePage(app, item.id, pageId, await photo(app, "new picture"));
  await settled();
  app.relay.last.stream([paragraph("Half.")]);
  app.relay.last.drop();
  await settled();
  expect([await shownPhoto(), ...(await textsOf(app, item))]).toEqual(["picture", "Old words.", "Because."]);

  await requestJob(app, item, "describe", pageId);
  await settled();
  await answer(app, [paragraph("New words.")]);
  expect([await shownPhoto(), ...(await textsOf(app, item))]).toEqual([
    "new picture",
    "New words.",
    "Because.",
  ]);
  expect(app.storage.files.size).toBe(4);
});

test("pages are read three at once, and can be moved and removed with their work", async () => {
  const app = await launch();
  const item = await capture(app, 4);
  const ids = item.body.pages.map(({ id }) => id);
  expect(app.relay.open).toHaveLength(3);
  app.relay.calls.forEach((call, index) => call.answer([heading(`Page ${index + 1}`)]));
  await settled();
  await movePage(app, item.id, ids[2], -1);
  await removePage(app, item.id, ids[3]);
  expect(app.relay.calls[3].aborted).toBe(true);
  expect(await textsOf(app, item)).toEqual(["Page 1", "Page 3", "Page 2"]);
  expect(await app.library.load(item)).toMatchObject({ title: "Page 1", status: "described", pageCount: 3 });
});

async function retaken({ app, item, pageId }, blocks, more?) {
  await retakePage(app, item.id, pageId, await photo(app)).then(settled);
  await answer(app, blocks, more);
  return app.library.load(item);
}

test("a blank retake leaves the old photo and its description", async () => {
  const scene = await described();
  expect((await retaken(scene, [], { warnings: ["blank"] })).imagePath).toBe(scene.item.imagePath);
  expect(await textsOf(scene.app, scene.item)).toEqual(["Old words."]);
});

test("a retake brings its own title, unless the student has given one", async () => {
  const scene = await described("A wooden desk.");
  expect((await retaken(scene, [heading("Fractions")])).title).toBe("Fractions");
  await rename(scene.app, scene.item, "Homework");
  expect((await retaken(scene, [heading("Decimals")])).title).toBe("Homework");
});

test("a book whose 300 pages arrive at once is saved a few times, and not once a page", async () => {
  const app = await launch();
  offerFile(app, "Book.txt", "words");
  const book = await importDocument(app);
  await settled();
  const pages = Array.from({ length: 300 }, (_, index) => index + 1);
  app.relay.last.send("document", { pageCount: 300, pages });
  for (const number of pages)
    app.relay.last.send("page", { number, text: "", blocks: [paragraph(`${number}`)] });
  app.relay.last.done({ text: "", pages: [], pageCount: 300 });
  await settled();
  expect(await textsOf(app, book)).toEqual(pages.map(String));
  expect(await app.library.load(book)).toMatchObject({ status: "described", revision: 6 });
});
