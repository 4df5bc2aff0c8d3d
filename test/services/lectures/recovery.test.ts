import { Player } from "@/services/lectures/player";
import { frameRuns, numberedFrames } from "@/test/fakes/microphone";
import { FakeStorage } from "@/test/fakes/storage";
import { expectNothingAstray } from "@/test/support/audit";
import { atEveryWrite, FAULTS } from "@/test/support/faults";
import { launch, relaunch, settled } from "@/test/support/launch";
import { audioOf, launchRecording, recordingsOf } from "@/test/support/lectures";

const OFFLINE = { conditions: { online: false } };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test("after a kill, the audio that reached the disk is recovered, announced and sent", async () => {
  const app = await launchRecording();
  await app.hear(30);
  await app.recorder.bookmark();
  await app.recorder.pause();
  await app.recorder.resume();
  await app.hear(30);
  const { path } = app.microphone.open[0];
  app.storage.files.set(path, app.storage.files.get(path).subarray(0, -2));

  const next = await relaunch(app);
  const [recording] = await recordingsOf(next);
  expect(frameRuns(audioOf(next, recording))).toEqual([[0, app.microphone.frames - 1]]);
  expect(recording).toMatchObject({ status: "transcribing", body: { bookmarks: [30] } });
  expect(next.speaker.texts()).toEqual([`An unfinished recording was recovered: ${recording.title}`]);
  expect(next.relay.last.file.path).toContain(recording.audioPath);
});

async function sitThroughCalls(app) {
  const steps = [
    () => void app.recorder.pause(),
    () => void app.recorder.resume(),
    ...["resumes", "erases", "waits"].flatMap((then) => [
      () => app.hear(5),
      () => app.microphone.ring(),
      () => app.wait(400),
      () => app.microphone.hangUp(then),
      () => app.wait(2000),
    ]),
    () => app.hear(5),
    () => void app.recorder.stop(),
  ];
  for (const step of steps) {
    if (app.device.launch.dead) return;
    await step();
    await settled();
  }
}

test.each(FAULTS)("no audio is lost or doubled by a %s at any write", async (how) => {
  const points = await atEveryWrite(how, {
    async arrange() {
      jest.clearAllTimers();
      const app = await launchRecording(OFFLINE);
      await app.hear(5);
      return app;
    },
    act: sitThroughCalls,
    async check(app) {
      const next = await relaunch(app, OFFLINE);
      const recordings = await recordingsOf(next);
      expect(recordings.map(({ status }) => status)).toEqual(["saved"]);
      new Player(next, recordings[0].id).play();
      await settled();
      const [{ path, bytes }] = next.device.audio.sounds;
      expect(path).toMatch(/m4a$/);
      expect(frameRuns(bytes)).toEqual([[0, app.microphone.frames]]);
      await expectNothingAstray(next);
    },
  });
  expect(points).toBeGreaterThan(20);
});

test("a take that no recording names becomes one", async () => {
  const storage = new FakeStorage();
  storage.files.set("ExpoAudio/recording-1.aac", numberedFrames(0, 500));
  const app = await launch({ storage });
  expect(frameRuns(audioOf(app, (await recordingsOf(app))[0]))).toEqual([[0, 500]]);
});

test("a recording that was killed before any audio is cleared away", async () => {
  const next = await relaunch(await launchRecording());
  expect(await recordingsOf(next)).toEqual([]);
  expect(next.storage.files.size).toBe(0);
  expect(next.speaker.texts()).toEqual(["Nothing was recorded."]);
});

test("recovery leaves alone the recording that is under way", async () => {
  const app = await launchRecording();
  await app.hear(5);
  await app.lectures.recover();
  await app.hear(5);
  expect((await app.recorder.stop()).durationSec).toBeCloseTo(10, 1);
});
