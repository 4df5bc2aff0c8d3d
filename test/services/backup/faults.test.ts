import { zipSync } from "fflate";
import { MANIFEST_FILE } from "@/services/backup/layout";
import { Transfer } from "@/services/backup/transfer";
import { atEveryWrite, FAULTS } from "@/test/support/faults";
import { launch, relaunch } from "@/test/support/launch";
import {
  backupOf,
  holdings,
  launchSample,
  rename,
  restoreInto,
  shelf,
  storageOf,
  unzipped,
} from "@/test/support/library";
import { crc32 } from "@/utils/crc32";

/** A backup that adds a chat with a draft, and replaces a capture, on the phone that `newPhone` launches. */
let zip, files, newPhone, before;
beforeAll(async () => {
  const [old, phone] = [await launchSample({ chats: 2 }), await launchSample()];
  await old.library.memos.set(shelf(old, "conversation")[0].id, { draft: "Why" });
  await old.library.update(shelf(old, "capture")[0], async ({ body }, folder) => {
    body.pages[0].description = await folder.write({ blocks: [], language: "en" });
  });
  zip = (await backupOf(old)).zip;
  files = unzipped(zip);
  newPhone = () => launch({ storage: storageOf(phone.storage) });
  before = holdings(phone);
});

const pathEnding = (end) => Object.keys(files).findLast((path) => path.endsWith(end));
const edited = (path, change) =>
  Buffer.from(JSON.stringify({ ...JSON.parse(Buffer.from(files[path])), ...change }));
const rezipped = (changes) =>
  zipSync(Object.fromEntries(Object.entries({ ...files, ...changes }).filter(([, bytes]) => bytes)));
const withManifest = (change) => rezipped({ [MANIFEST_FILE]: edited(MANIFEST_FILE, change) });

/** Changes an item, and the manifest to match. */
function withItem(change) {
  const path = pathEnding("/item.json");
  const bytes = edited(path, change);
  return rezipped({
    [path]: bytes,
    [MANIFEST_FILE]: edited(MANIFEST_FILE, { files: { [path]: crc32(bytes) } }),
  });
}

function cancellingAt(limit) {
  const controller = new AbortController();
  return new Transfer(controller.signal, (percent) => percent >= limit && controller.abort());
}

function flipped(at) {
  const bytes = Buffer.from(zip);
  bytes[at] ^= 1;
  return bytes;
}

test.each([
  ["an empty file", "cutOff", () => ""],
  ["half a backup", "cutOff", () => zip.subarray(0, zip.length / 2)],
  ["a backup less its last byte", "cutOff", () => zip.subarray(0, -1)],
  ["a backup cut off after a Word file", "cutOff", () => Buffer.concat([zip.subarray(0, 99), rezipped({})])],
  ["a PDF", "foreign", () => "%PDF-1.7"],
  ["another zip", "foreign", () => rezipped({ [MANIFEST_FILE]: null })],
  ["one wrong bit in a file that the phone has", "altered", () => flipped(zip.indexOf("WAVE"))],
  ["an edited file", "altered", () => rezipped({ [pathEnding(".wav")]: Buffer.from("other") })],
  ["a missing file", "altered", () => rezipped({ [pathEnding(".png")]: null })],
  ["a later version", "newer", () => withManifest({ version: 2, files: "elsewhere" })],
  ["a later stored format", "newer", () => withManifest({ format: 99 })],
  ["a path that climbs", "unsafe", () => rezipped({ "library/../../x": Buffer.from("x") })],
  ["a Windows path that climbs", "unsafe", () => rezipped({ "..\\x": Buffer.from("x") })],
  ["an absolute path", "unsafe", () => rezipped({ "/x": Buffer.from("x") })],
  ["an item that names an outside file", "altered", () => withItem({ body: { sheets: ["../x.json"] } })],
  ["an item that names its own file", "altered", () => withItem({ body: { sheets: ["item-1.json"] } })],
  ["an item in another's folder", "altered", () => withItem({ id: crypto.randomUUID() })],
  ["a record too long for Android", "altered", () => withItem({ title: "x".repeat(600_000) })],
  ["a password", "packing", () => flipped(zip.lastIndexOf("PK\x01\x02") + 8)],
  ["two backups in one zip", "several", () => rezipped({ [`b/${MANIFEST_FILE}`]: files[MANIFEST_FILE] })],
])("%s is refused as %s, and changes nothing", async (_what, reason, make) => {
  const app = await newPhone();
  await expect(restoreInto(app, make())).rejects.toMatchObject({ reason });
  expect(holdings(app)).toEqual(before);
  expect(await app.device.files.list("cache")).toEqual([]);
});

test("too little space is refused before anything is written", async () => {
  const app = await newPhone();
  app.storage.freeBytes = 1000;
  await expect(restoreInto(app, zip)).rejects.toMatchObject({ reason: "noSpace" });
  await expect(backupOf(app)).rejects.toMatchObject({ reason: "noSpace" });
});

test.each(FAULTS)("a restore is all or nothing, byte for byte, with a %s at any write", async (how) => {
  const whole = await newPhone();
  await restoreInto(whole, zip);
  const outcomes = new Set();
  await atEveryWrite(how, {
    arrange: newPhone,
    act: (app) => restoreInto(app, zip),
    async check(app, ended) {
      if (ended === "failed") expect(holdings(app)).toEqual(before);
      const next = await relaunch(app);
      const outcome = shelf(next, "conversation").length === 2 ? "done" : "failed";
      expect([outcome, "killed"]).toContain(ended);
      expect(holdings(next)).toEqual(outcome === "done" ? holdings(whole) : before);
      outcomes.add(outcome);
    },
  });
  expect(outcomes).toEqual(new Set(["failed", "done"]));
});

test("a restore that could not be undone at once is undone at the next launch, and later work stays", async () => {
  const app = await newPhone();
  const [entry] = shelf(app, "capture");
  const removing = jest.spyOn(app.device.keyValue, "multiRemove").mockRejectedValue(new Error("SQLITE_FULL"));
  await expect(restoreInto(app, zip, cancellingAt(100))).rejects.toThrow("SQLITE_FULL");
  removing.mockRestore();
  await rename(app, entry, "Afterwards");

  const next = await relaunch(app);
  expect(shelf(next, "conversation")).toHaveLength(1);
  expect((await next.library.load(entry)).title).toBe("Afterwards");
});

test.each([1, 50, 100])("cancelling at %i percent leaves nothing behind", async (limit) => {
  const app = await newPhone();
  await expect(restoreInto(app, zip, cancellingAt(limit))).rejects.toThrow("stopped");
  await expect(backupOf(app, { transfer: cancellingAt(limit) })).rejects.toThrow("stopped");
  expect(holdings(app)).toEqual(before);
  expect(await app.device.files.list("cache")).toEqual([]);
});

test("a backup fails if the system empties the cache under it", async () => {
  const app = await launchSample({ lectures: 12, lectureMinutes: 60 });
  const purge = (percent) => percent > 60 && void app.device.files.remove("cache");
  const transfer = new Transfer(new AbortController().signal, purge);
  await expect(backupOf(app, { transfer })).rejects.toThrow("save_failed");
});
