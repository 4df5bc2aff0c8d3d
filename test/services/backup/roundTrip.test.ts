import fc from "fast-check";
import { zipSync } from "fflate";
import { createHash } from "node:crypto";
import { clearLeftovers } from "@/services/cache";
import { CHUNK_BYTES } from "@/services/backup/transfer";
import { itemFileName, pathOf } from "@/services/library/folder";
import { launch, relaunch } from "@/test/support/launch";
import {
  backupOf,
  holdings,
  launchSample,
  rename,
  restoreInto,
  shelf,
  unzipped,
} from "@/test/support/library";

const noise = (outputLength) => createHash("shake128", { outputLength }).digest();
const mediaPaths = ({ storage }) => [...storage.files.keys()].filter((path) => !path.endsWith(".json"));

test("any library, backed up, wiped and restored, is the same, and restoring again adds nothing", async () => {
  const sizes = fc.record({ captures: fc.nat(4), lectures: fc.nat(2), chats: fc.nat(2), seed: fc.nat() });
  const media = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom("PK\x07\x08", zipSync({ "word/document.xml": noise(9) })),
    fc.integer({ min: -1, max: 1 }).map((extra) => noise(CHUNK_BYTES + extra)),
  );
  const words = fc.string({ unit: "binary", minLength: 1 });
  await fc.assert(
    fc.asyncProperty(sizes, fc.array(media, { minLength: 1 }), words, async (size, contents, text) => {
      const app = await launchSample(size);
      mediaPaths(app).forEach((path, at) => app.storage.files.set(path, Buffer.from(contents[at] ?? text)));
      const last = app.library.catalog.all().at(-1);
      await rename(app, last, text);
      await app.library.memos.set(last.id, { draft: text });
      const before = holdings(app);
      const { zip } = await backupOf(app);
      expect(zip.includes(app.settings.state.getState().installId)).toBe(false);

      await app.deleteAllData();
      expect(await restoreInto(app, zip)).toBe(4 + size.captures + size.lectures + size.chats);
      expect((await app.library.load(last)).title).toBe(text);
      expect(await restoreInto(app, zip)).toBe(0);
      expect(holdings(await relaunch(app))).toEqual(before);
      expect(await app.device.storage.connect().files.list("cache")).toEqual([]);
    }),
    { seed: 3, numRuns: 25 },
  );
});

test.each([
  ["in Finder", (path) => `Sauvegarde é/${path}`, ["Sauvegarde é/", "__MACOSX/._desk-robin-backup.json"]],
  ["on Windows", (path) => path.replaceAll("/", "\\"), ["library\\Thumbs.db"]],
])("a backup that was unzipped and zipped again %s restores the same", async (_where, renamed, extras) => {
  const app = await launchSample();
  app.storage.files.set(mediaPaths(app)[0], noise(300_000));
  const files = Object.entries(unzipped((await backupOf(app)).zip)).reverse();
  const again = zipSync(
    Object.fromEntries([
      ...extras.map((name) => [name, new Uint8Array()]),
      ...files.map(([path, bytes]) => [renamed(path), bytes]),
    ]),
  );
  const other = await launch();
  await restoreInto(other, again);
  expect(holdings(other)).toEqual(holdings(app));
});

test("a backup leaves out the recording that is being made, and counts what is damaged", async () => {
  const app = await launchSample();
  const [unreadable, lacking] = shelf(app, "capture");
  const [live] = shelf(app, "recording");
  await app.library.update(
    live,
    (item) => void Object.assign(item, { status: "recording", transcript: null }),
  );
  app.storage.files.set(pathOf(unreadable, itemFileName(1)), Buffer.from("{"));
  app.storage.files.delete(pathOf(lacking, (await app.library.load(lacking)).imagePath));

  const backup = await backupOf(app);
  expect([backup.damaged, backup.recordingNow]).toEqual([2, true]);
  const other = await launch();
  await restoreInto(other, backup.zip);
  expect([live, unreadable, lacking].filter(({ id }) => other.library.catalog.get(id))).toEqual([lacking]);
});

test("a backup stays for the app that it was shared with, and is cleared two days later", async () => {
  const app = await launchSample();
  const { path } = await backupOf(app);
  await clearLeftovers(app.device.files);
  expect(app.storage.files.has(path)).toBe(true);
  jest.useFakeTimers({ now: Date.now() + 50 * 3_600_000 });
  await clearLeftovers(app.device.files).finally(jest.useRealTimers);
  expect(app.storage.files.has(path)).toBe(false);
});
