import { Transfer } from "@/services/backup/transfer";
import { exportItem } from "@/services/export/exportItem";
import { itemFileName, pathOf } from "@/services/library/folder";
import { launch, relaunch, settled } from "@/test/support/launch";
import {
  backupOf,
  launchSample,
  rename,
  restoreInto,
  sampleStorage,
  shelf,
  unzipped,
} from "@/test/support/library";
import { filesOf } from "@/utils/records/items";
import { addJob } from "@/utils/records/jobs";

const audioOf = async (app, ref) => {
  const { audioPath, body } = await app.library.load(ref);
  return body.audioRemoved ? null : app.storage.files.get(pathOf(ref, audioPath));
};

test("the newer copy of each item wins, and the older one's files go", async () => {
  const [old, phone] = [await launchSample(), await launchSample()];
  const [theirs, ours] = shelf(old, "capture");
  await old.library.update(theirs, (capture) => void capture.body.pages.pop());
  await rename(phone, ours, "Newer here");

  expect(await restoreInto(phone, (await backupOf(old)).zip)).toBe(1);
  const app = await relaunch(phone);
  const item = await app.library.load(theirs);
  expect(item.pageCount).toBe(3);
  expect((await app.device.files.list(`library/capture/${item.id}`)).sort()).toEqual(
    [itemFileName(item.revision), ...filesOf(item)].sort(),
  );
  expect((await app.library.load(ours)).title).toBe("Newer here");
});

test("work that is saved while a restore runs is kept", async () => {
  const [old, phone] = [await launchSample(), await launchSample()];
  const [entry] = shelf(old, "capture");
  await rename(old, entry, "From the backup");
  let saving;
  const transfer = new Transfer(
    new AbortController().signal,
    (percent) => percent > 0 && (saving ??= rename(phone, entry, "Meanwhile")),
  );
  expect(await restoreInto(phone, (await backupOf(old)).zip, transfer)).toBe(0);
  expect((await phone.library.load(entry)).title).toBe("Meanwhile");
});

test("a restore mends a damaged item and a missing file", async () => {
  const { zip } = await backupOf(await launchSample());
  const app = await launchSample();
  const [[capture], [lecture]] = [shelf(app, "capture"), shelf(app, "recording")];
  const audio = await audioOf(app, lecture);
  app.storage.files.set(pathOf(capture, itemFileName(1)), Buffer.from("{"));
  app.storage.files.delete(pathOf(lecture, (await app.library.load(lecture)).audioPath));

  expect(await restoreInto(app, zip)).toBe(2);
  expect((await app.library.load(capture)).title).toBe("Worksheet 2");
  expect(await audioOf(app, lecture)).toEqual(audio);
});

test("a newer copy without audio does not take the phone's audio away", async () => {
  const [old, phone] = [await launchSample(), await launchSample()];
  const [lecture] = shelf(old, "recording");
  await rename(old, lecture, "Renamed");
  await restoreInto(phone, (await backupOf(old, { audio: false })).zip);
  expect((await phone.library.load(lecture)).title).toBe("Renamed");
  expect(await audioOf(phone, lecture)).toEqual(await audioOf(old, lecture));
});

test("a half-written file that the phone does not use is not taken for the backup's", async () => {
  const [old, phone] = [await launchSample(), await launchSample()];
  const [lecture] = shelf(old, "recording");
  await old.device.files.write(pathOf(lecture, "audio.m4a"), "the whole lecture");
  await old.library.update(lecture, (item) => void (item.audioPath = "audio.m4a"));
  await phone.device.files.write(pathOf(lecture, "audio.m4a"), "the wh");
  await restoreInto(phone, (await backupOf(old)).zip);
  expect(String(await audioOf(phone, lecture))).toBe("the whole lecture");
});

describe("with work that was waiting for a connection", () => {
  const STOPPED = { failure: { error: "stopped" } };
  async function waiting() {
    const old = await launch({ storage: sampleStorage(), conditions: { online: false } });
    const [[capture], [lecture]] = [shelf(old, "capture"), shelf(old, "recording")];
    await old.library.update(capture, (item) => addJob(item, "describe", item.body.pages[0].id));
    await old.library.update(lecture, (item) => {
      Object.assign(item, { transcript: null, status: "saved" });
      addJob(item, "transcribe");
    });
    return { old, capture, lecture, phone: await launch() };
  }

  test("a restore sends nothing, and leaves it for Retry", async () => {
    const { old, capture, phone } = await waiting();
    await restoreInto(phone, (await backupOf(old)).zip);
    await settled();
    expect((await phone.library.load(capture)).jobs).toMatchObject([STOPPED]);
    expect([phone.relay.last, (await relaunch(phone)).relay.last]).toEqual([undefined, undefined]);
  });
});

test("audio that one backup left out comes back with another, and newer work stays", async () => {
  const [old, phone] = [await launchSample(), await launch()];
  const [lecture] = shelf(old, "recording");
  const { zip } = await backupOf(old, { audio: false });
  expect(Object.keys(unzipped(zip)).filter((path) => path.endsWith(".wav"))).toEqual([]);
  await restoreInto(phone, zip);
  expect(await audioOf(phone, lecture)).toBeNull();

  await rename(phone, lecture, "Renamed");
  expect(await restoreInto(phone, (await backupOf(old)).zip)).toBe(2);
  expect(await phone.library.load(lecture)).toMatchObject({ title: "Renamed" });
  expect(await audioOf(phone, lecture)).toEqual(await audioOf(old, lecture));
  expect(await restoreInto(phone, zip)).toBe(0);
});

test("a backup without audio keeps that of a lecture with no transcript", async () => {
  const [old, phone] = [await launchSample(), await launch()];
  const [bare, transcribed] = shelf(old, "recording");
  await old.library.update(bare, (recording) => void (recording.transcript = null));
  await restoreInto(phone, (await backupOf(old, { audio: false })).zip);
  expect([await audioOf(phone, bare), await audioOf(phone, transcribed)]).toEqual([
    await audioOf(old, bare),
    null,
  ]);
});

test("a damaged page hides no other, and a restore mends it", async () => {
  const app = await launchSample();
  const { zip } = await backupOf(app);
  const item = await app.library.load(shelf(app, "capture")[0]);
  const exported = async () =>
    app.device.files.readText((await exportItem(app, item, { format: "text" })).path);
  app.storage.files.set(pathOf(item, item.description), Buffer.from(""));
  expect(await exported()).toMatch(/This is damaged.*Page 4 of 4/s);
  expect(await restoreInto(app, zip)).toBe(1);
  expect(await exported()).not.toContain("This is damaged");
});
