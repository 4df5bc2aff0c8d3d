import { folderOf } from "@/services/library/folder";
import { heading, paragraph } from "@/test/fakes/relay";
import { answer, ask, capture, listed, textsOf } from "@/test/support/actions";
import { launch, relaunch } from "@/test/support/launch";

async function withCaptures(...titles) {
  const app = await launch();
  const items = [];
  for (const title of titles) {
    items.push(await capture(app));
    await answer(app, [heading(title)]);
  }
  return { app, items };
}

const keyOf = (app, { id }) => app.library.catalog.get(id).key;
const titlesIn = async (app) => (await listed(app, "capture")).map((record) => record?.title ?? null).sort();

test("a described capture has the fields of its record, with its text in a file", async () => {
  const { app } = await withCaptures("Fractions");
  const [record] = await listed(await relaunch(app), "capture");
  expect(record).toMatchObject({ title: "Fractions", status: "described", errorCode: null, jobs: [] });
  expect(app.storage.files.get(`${folderOf(record)}/${record.imagePath}`).toString()).toBe("picture");
  expect(app.storage.files.get(`${folderOf(record)}/${record.description}`).toString()).toContain(
    "Fractions",
  );
  expect(app.storage.files.size).toBe(3);
});

test("files that come back without their records are adopted, and the student is told", async () => {
  const { app, items } = await withCaptures("One", "Two");
  app.storage.keys.clear();
  const restored = await relaunch(app);
  expect(await titlesIn(restored)).toEqual(["One", "Two"]);
  expect(await textsOf(restored, items[1])).toEqual(["Two"]);
  expect(restored.device.screenReader.announced).toEqual([
    "2 items were found and put back in your library.",
  ]);
});

test.each([
  ["is not JSON", "{oops"],
  ["is too large for Android to read", "x".repeat(3 * 1024 * 1024)],
])("a record that %s is read from its item's file", async (_how, text) => {
  const { app, items } = await withCaptures("One", "Two");
  app.storage.keys.set(keyOf(app, items[0]), text);
  expect(await titlesIn(await relaunch(app))).toEqual(["One", "Two"]);
});

test("an item that is damaged twice over is kept, listed as damaged, and hides no other", async () => {
  const { app, items } = await withCaptures("One", "Two");
  app.storage.keys.set(keyOf(app, items[0]), "{oops");
  const itemFile = [...app.storage.files.keys()].find((path) =>
    path.startsWith(`${folderOf(items[0])}/item-`),
  );
  app.storage.files.set(itemFile, Buffer.from("{oops"));
  const again = await relaunch(app);
  expect(await titlesIn(again)).toEqual(["Two", null]);
  await expect(again.library.load(items[0])).rejects.toThrow("damaged");
  expect(again.storage.files.size).toBe(6);
});

test("deleting removes the item's files, record and memo", async () => {
  const { app, items } = await withCaptures("One");
  await app.library.memos.set(items[0].id, { draft: "Why?" });
  await app.library.remove(items[0]);
  await app.library.memos.set(items[0].id, { draft: "Too late" });
  expect([...app.storage.files.keys(), ...app.storage.keys.keys()]).toEqual(["settings"]);
});

test("on a full disk a save says so and changes nothing, and deleting still works", async () => {
  const { app, items } = await withCaptures("One", "Two");
  void app.storage.sabotage(1, "full");
  await app.notices.attempt(app.library.update(items[0], (item) => void (item.title = "New")));
  expect(app.speaker.texts()).toEqual([expect.stringContaining("storage may be full")]);
  await app.library.remove(items[1]);
  expect(await titlesIn(await relaunch(app))).toEqual(["One"]);
});

test("a chat of more text than Android's store holds keeps a small record", async () => {
  const app = await launch();
  const id = crypto.randomUUID();
  for (let turn = 0; turn < 110; turn += 1) {
    await ask(app, `Question ${turn}`, id);
    await answer(app, [paragraph("word ".repeat(6000))]);
  }
  expect(await app.device.files.size("library")).toBeGreaterThan(6 * 1024 * 1024);
  expect(app.storage.keyBytes()).toBeLessThan(2000);
  expect(await textsOf(await relaunch(app), { kind: "conversation", id })).toHaveLength(110);
});

test("Delete All Data leaves only new settings, even with a request in flight", async () => {
  const { app } = await withCaptures("One");
  await ask(app, "Why?");
  const { installId } = app.settings.state.getState();
  await app.device.files.write("cache/export.pdf", "pdf");
  await app.deleteAllData();
  await answer(app, [paragraph("Late.")]);
  expect(app.relay.last.aborted).toBe(true);
  expect([...app.storage.files.keys(), ...app.storage.keys.keys()]).toEqual(["settings"]);
  expect(app.settings.state.getState().tutorialSeen).toBe(false);
  expect(app.settings.state.getState().installId).not.toBe(installId);
});
