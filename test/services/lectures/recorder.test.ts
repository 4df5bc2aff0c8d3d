import { frameRuns } from "@/test/fakes/microphone";
import { launch, settled } from "@/test/support/launch";
import { audioOf, launchRecording, recordingsOf } from "@/test/support/lectures";

const MB = 1024 * 1024;
const SILENCE = "The microphone is giving only silence. It may be muted, or in use by a call.";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function expectWhole(app) {
  const [recording] = await recordingsOf(app);
  expect(frameRuns(audioOf(app, recording))).toEqual([[0, app.microphone.frames]]);
  expect(recording.durationSec).toBeCloseTo(app.microphone.seconds, 1);
  expect([...app.storage.files.keys()].filter((path) => !path.endsWith(".json"))).toHaveLength(1);
  expect(app.microphone.open).toEqual([]);
  expect(app.narrator.recording).toBe(false);
  return recording;
}

test("pauses leave one file, and bookmarks count the audio's time", async () => {
  const app = await launchRecording();
  await app.hear(61);
  await app.recorder.pause();
  expect(app.microphone.open).toEqual([]);
  await app.wait(61_000);
  await app.recorder.resume();
  await app.hear(9);
  await app.recorder.bookmark();
  await app.hear(50);
  expect(app.speaker.texts()).toEqual([]);
  await Promise.all([app.recorder.stop(), app.recorder.stop()]);

  expect((await expectWhole(app)).body).toEqual({ bookmarks: [70], summaries: [], audioRemoved: false });
  expect(app.announced).toEqual([
    "Recording",
    "1 minute",
    "Paused",
    "Still paused",
    "Recording",
    "Bookmark at 1 minute 10 seconds",
    "2 minutes",
  ]);
  expect(app.speaker.texts()).toEqual(["Recording stopped"]);
});

test("a setting turns the minute announcement off", async () => {
  const app = await launchRecording({ settings: { minuteAnnouncement: false } });
  await app.hear(61);
  expect(app.announced).toEqual(["Recording"]);
});

test("with no timer running, it warns at 2:55 and stops at 3 hours, also after a pause", async () => {
  const app = await launchRecording({ conditions: { screenReader: true } });
  await app.hear(100);
  await app.recorder.pause();
  await app.recorder.resume();
  app.device.conditions.setState({ foreground: false });
  await app.hear(10_399);
  expect(app.speaker.texts()).toEqual([]);
  await app.hear(1);
  await app.hear(1);
  await app.hear(900);
  expect(app.speaker.texts()).toEqual(["5 minutes left", "Recording stopped at the limit of 3 hours."]);
  expect((await expectWhole(app)).durationSec).toBeCloseTo(10_800, 1);
  expect(app.relay.last.route).toBe("transcribe");
});

test.each(["waits", "resumes", "erases"])(
  "a call loses no audio and is marked when iOS then %s",
  async (then) => {
    const app = await launchRecording();
    await app.hear(20);
    app.device.conditions.setState({ foreground: false });
    app.microphone.ring();
    await app.wait(30_000);
    expect(app.recorder.state.getState().progress.phase).toBe("interrupted");
    app.microphone.hangUp(then);
    await app.wait(2000);
    expect(app.microphone.takes).toHaveLength(1);
    app.device.conditions.setState({ foreground: true });
    await app.wait(2000);
    await app.hear(25);
    await app.recorder.stop();
    expect((await expectWhole(app)).body.interruptions).toEqual([
      { at: 20, seconds: then === "waits" ? 32 : 30 },
    ]);
  },
);

test("the limit holds after iOS has resumed by itself and dropped its own", async () => {
  const app = await launchRecording({ conditions: { foreground: false } });
  app.microphone.ring();
  await app.wait(1000);
  app.microphone.hangUp("resumes");
  await app.wait(1000);
  await app.hear(10_801);
  await expectWhole(app);
});

test("Resume during a call says why it cannot", async () => {
  const app = await launchRecording();
  await app.recorder.pause();
  app.microphone.ring();
  await app.recorder.resume();
  expect(app.announced.at(-1)).toBe("The microphone could not start. End any call and try again.");
  expect(app.recorder.state.getState().progress.phase).toBe("paused");
});

test("the silence of a call on Android is told and marked, and a quiet room is not", async () => {
  const app = await launchRecording();
  await app.hear(10, -75);
  await app.hear(10, -75);
  await app.hear(30, -160);
  await app.hear(1);
  expect(app.announced).toEqual(["Recording", SILENCE, "Recording"]);
  expect(app.speaker.texts()).toEqual([]);
  await app.recorder.stop();
  expect((await expectWhole(app)).body.interruptions).toEqual([{ at: 20, seconds: 31 }]);
});

test("a microphone that never gives a sound is spoken of, once", async () => {
  const app = await launchRecording();
  await app.hear(10, -160);
  await app.hear(10, -160);
  expect(app.speaker.texts()).toEqual([SILENCE]);
});

test.each([
  ["finished", "Recording stopped"],
  ["failed", "Recording stopped because of a fault. Record again to go on."],
])("a take that the phone has %s is saved", async (phase, news) => {
  const app = await launchRecording();
  await app.hear(30);
  app.microphone.become(phase);
  await settled();
  await expectWhole(app);
  expect(app.speaker.texts()).toEqual([news]);
});

test("it says before starting that there is little room or none", async () => {
  const app = await launch();
  app.storage.freeBytes = 21 * MB;
  expect(await app.lectures.recorder.start()).toBe("noRoom");
  expect(app.storage.files.size).toBe(0);
  app.storage.freeBytes = 30 * MB;
  expect(await app.lectures.recorder.start()).toBeNull();
  expect(app.speaker.texts()).toEqual(["The phone is nearly full. Recording time left: 27 minutes."]);
});

test("it stops while there is still room to save", async () => {
  const app = await launchRecording();
  app.storage.freeBytes = 19 * MB;
  await app.hear(60);
  await expectWhole(app);
  expect(app.speaker.texts()).toEqual(["Recording stopped because the phone is full."]);
});

test("a recording that cannot be saved at its start lets go of the microphone", async () => {
  const app = await launch();
  app.storage.sabotage(1, "full");
  await expect(app.lectures.recorder.start()).rejects.toThrow("save_failed");
  expect(app.device.audio.microphone.open).toEqual([]);
  expect(app.storage.files.size).toBe(0);
});

test.each([
  ["Delete", (app, recording) => app.library.remove(recording)],
  [
    "Delete during the save",
    (app, recording) => Promise.all([app.recorder.stop(), app.library.remove(recording)]),
  ],
  ["Delete All Data", (app) => app.deleteAllData()],
])("%s stops the microphone and leaves no file", async (_, remove) => {
  const app = await launchRecording();
  await app.hear(10);
  await app.recorder.pause();
  await app.recorder.resume();
  await app.hear(10);
  await remove(app, (await recordingsOf(app))[0]);
  await settled();
  expect(app.microphone.open).toEqual([]);
  expect([...app.storage.files.keys()]).toEqual([]);
  expect(app.recorder.state.getState()).toEqual({});
  expect(app.narrator.recording).toBe(false);
});
