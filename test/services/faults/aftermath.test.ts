import { requestJob } from "@/services/jobs/request";
import { importRecording } from "@/services/lectures/importRecording";
import { pathOf } from "@/services/library/folder";
import { openServices } from "@/services/services";
import { importDocument } from "@/services/vision/documents";
import { fakeDevice } from "@/test/fakes/device";
import { numberedFrames } from "@/test/fakes/microphone";
import { ask, capture, offerFile } from "@/test/support/actions";
import { answerAll, answerInPart } from "@/test/support/answers";
import { itemsOf } from "@/test/support/audit";
import { launch, relaunch, settled } from "@/test/support/launch";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function reading() {
  const app = await launch();
  offerFile(app, "Reader.pdf", "%PDF");
  const item = await importDocument(app);
  await settled();
  return { app, item };
}

test("a job that brings the app down is tried three times, and then waits for Retry", async () => {
  let { app, item } = await reading();
  const requests = [];
  while (requests.length < 5) {
    requests.push(app.relay.calls.length);
    app = await relaunch(app);
    if (requests.length === 3) expect(app.failures).toEqual([expect.stringContaining("went wrong")]);
  }
  expect(requests).toEqual([1, 1, 1, 0, 0]);
  item = await requestJob(app, item, "readDocument");
  await answerAll(app);
  expect((await app.library.load(item)).status).toBe("described");
});

test("a job outlives any number of kills in the background, or while it waits", async () => {
  let { app } = await reading();
  for (const online of [true, true, true, true, false, false, false, true]) {
    if (online) app.device.conditions.setState({ foreground: false });
    app = await relaunch(app, { conditions: { online } });
    expect(app.relay.calls).toHaveLength(Number(online));
  }
});

test("a document stops at the first page that cannot be saved, so that no more are paid for", async () => {
  const { app } = await reading();
  answerInPart(app, app.relay.last);
  await settled();
  void app.storage.sabotage(1, "full");
  answerInPart(app, app.relay.last);
  await settled();
  expect(app.relay.last.aborted).toBe(true);
  expect(app.failures).toEqual([expect.stringContaining("storage may be full")]);
});

test.each([0, 3, 10, 30, 100, 300])(
  "a page is not asked for again, if Retry comes %i ticks after it",
  async (ticks) => {
    const { app, item } = await reading();
    answerInPart(app, app.relay.last);
    app.relay.last.drop();
    for (let tick = 0; tick < ticks; tick += 1) await null;
    await requestJob(app, item, "readDocument").then(settled);
    await requestJob(app, item, "readDocument").then(settled);
    expect(app.relay.calls.map(({ request }) => request.pages)).toEqual([undefined, "2-3"]);
  },
);

test("leaving the screen, as for Android's picker, earns a failing request only one more try", async () => {
  const { app } = await reading();
  for (const foreground of [false, true]) app.device.conditions.setState({ foreground });
  for (let drops = 0; drops < 4; drops += 1) {
    app.relay.last.drop();
    await settled();
  }
  expect(app.relay.calls).toHaveLength(2);
  expect(app.failures).toHaveLength(1);
});

test("a question in a damaged chat fails once, and not at every launch", async () => {
  const app = await launch();
  const chat = await ask(app, "Why?");
  app.storage.files.set(pathOf(chat, chat.body.sheets[0]), Buffer.from("{oops"));
  const next = await relaunch(app);
  expect(next.failures).toEqual([expect.stringContaining("damaged")]);
  expect((await relaunch(next)).failures).toEqual([]);
});

test("a lecture whose upload was killed is not called transcribing while it waits for a connection", async () => {
  const app = await launch();
  offerFile(app, "Talk.mp3", "sound");
  await importRecording(app).then(settled);
  expect(await itemsOf(await relaunch(app, { conditions: { online: false } }))).toMatchObject([
    { status: "saved" },
  ]);
});

test("a launch recovers a lecture even if the steps before that fail", async () => {
  const device = fakeDevice();
  device.storage.files.set("ExpoAudio/recording-1.aac", numberedFrames(0, 500));
  device.audio.prepare = () => Promise.reject(new Error("The audio session is in use"));
  const app = await openServices(device);
  jest.spyOn(device.keyValue, "getAllKeys").mockRejectedValue(new Error("database is locked"));
  await app.resume();
  expect(await itemsOf(app)).toMatchObject([{ kind: "recording", audioPath: "audio.m4a" }]);
});

test("a launch clears what the camera and the pickers left, and nothing that it cannot account for", async () => {
  const app = await launch();
  const kept = ["cache/ExponentAsset-1f.ttf", `library/capture/${crypto.randomUUID()}/photo.jpg`];
  for (const path of [...kept, "cache/Camera/1.jpg", "cache/DocumentPicker/1.pdf"])
    await app.device.files.write(path, "x");
  expect([...(await relaunch(app)).storage.files.keys()]).toEqual(kept);
});

test("a screen that throws as it hears of a save costs the item nothing", async () => {
  const app = await launch();
  const item = await capture(app);
  app.library.catalog.watch(() => JSON.parse("{oops"));
  await expect(app.library.update(item, (draft) => void (draft.title = "New"))).rejects.toThrow();
  expect(await itemsOf(await relaunch(app))).toMatchObject([{ title: "New" }]);
});

test("Delete All Data on a full disk ends in the first run, at once and after a restart", async () => {
  const app = await launch();
  await capture(app);
  const { installId } = app.settings.state.getState();
  void app.storage.sabotage(1, "full");
  await app.deleteAllData();
  expect([...app.storage.files.keys(), ...app.storage.keys.keys()]).toEqual([]);
  for (const { settings } of [app, await relaunch(app, { settings: null })]) {
    expect(settings.state.getState().tutorialSeen).toBe(false);
    expect(settings.state.getState().installId).not.toBe(installId);
  }
});
