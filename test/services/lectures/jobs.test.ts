import { requestJob } from "@/services/jobs/request";
import { importRecording } from "@/services/lectures/importRecording";
import { transcribeAgain } from "@/services/lectures/lectureJobs";
import { removeAudio } from "@/services/lectures/removeAudio";
import { contentsOf } from "@/services/library/contents";
import { frameRuns, numberedFrames } from "@/test/fakes/microphone";
import { paragraph } from "@/test/fakes/relay";
import { offerFile } from "@/test/support/actions";
import { launch, relaunch, settled } from "@/test/support/launch";
import { audioOf, recordingsOf, transcribed } from "@/test/support/lectures";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function imported(app, name = "Week 3.MP3", content = "sound") {
  offerFile(app, name, content);
  const recording = await importRecording(app);
  await settled();
  return recording;
}

async function withTranscript(result = transcribed()) {
  const app = await launch();
  const recording = await imported(app);
  app.relay.last.done(result);
  await settled();
  return {
    app,
    recording,
    texts: async () => (await app.library.view(recording, contentsOf)).map(({ text }) => text),
  };
}

const statusOf = async (app) => (await settled().then(() => recordingsOf(app)))[0].status;

test("the status follows the connection, a restart, a failure and Retry", async () => {
  const first = await launch();
  const recording = await imported(first);
  expect(recording).toMatchObject({ title: "Week 3", durationSec: 600, status: "saved" });
  expect(await statusOf(first)).toBe("transcribing");
  first.device.conditions.setState({ online: false });
  first.relay.last.drop();
  expect(await statusOf(first)).toBe("saved");

  const app = await relaunch(first);
  app.relay.last.close(500);
  expect(await statusOf(app)).toBe("failed");
  await removeAudio(app, recording.id);
  expect(audioOf(app, recording).toString()).toBe("sound");
  await requestJob(app, recording, "transcribe");
  expect(await statusOf(app)).toBe("transcribing");
  app.relay.last.done(transcribed());
  expect(await statusOf(app)).toBe("transcribed");
});

test("a transcript is kept in timed paragraphs, which outlast the audio", async () => {
  const { app, recording, texts } = await withTranscript();
  await removeAudio(app, recording.id);
  expect(audioOf(app, recording)).toBeUndefined();
  expect(await texts()).toEqual([
    {
      language: "en",
      blocks: [
        paragraph("Cells need energy.", "Mitochondria supply it."),
        paragraph("The report is due on Friday."),
      ],
      times: [[1, 4], [70]],
    },
  ]);
});

test("a lecturer who never pauses still gets paragraphs", async () => {
  const segments = Array.from({ length: 12 }, (_, start) => ({
    start,
    end: start + 1,
    text: "x".repeat(100),
  }));
  const { texts } = await withTranscript(transcribed({ segments }));
  expect((await texts())[0].times.map((times) => times.length)).toEqual([5, 5, 2]);
});

test("transcribing again names the language, and a failure keeps the old transcript", async () => {
  const { app, recording, texts } = await withTranscript();
  await transcribeAgain(app, recording, "es");
  await settled();
  expect(app.relay.last.request).toEqual({ language: "es" });
  app.relay.last.close(500);
  expect(await statusOf(app)).toBe("transcribed");
  expect((await texts())[0].blocks).toHaveLength(2);
});

test("a Retry fills what it can of the gaps, and never opens a new one", async () => {
  const said = (start, text) => ({ start, end: start + 5, text });
  const { app, recording, texts } = await withTranscript(
    transcribed({ segments: [said(90, "Three.")], gaps: [{ start: 0, end: 80 }] }),
  );
  await requestJob(app, recording, "transcribe").then(settled);
  app.relay.last.done(transcribed({ segments: [said(2, "One.")], gaps: [{ start: 40, end: 120 }] }));
  await settled();
  expect(await texts()).toEqual([
    {
      language: "en",
      blocks: [paragraph("One."), paragraph("Three.")],
      times: [[2], [90]],
      gaps: [{ start: 40, end: 80 }],
    },
  ]);
  await requestJob(app, recording, "summarize", "short").then(settled);
  expect(app.relay.last.request.text).toBe("One.\n\n[0:40 to 1:20 not transcribed]\n\nThree.");
});

test("a transcript in the wrong language gives way even to one with a gap", async () => {
  const { app, recording, texts } = await withTranscript();
  await transcribeAgain(app, recording, "es").then(settled);
  const segments = [{ start: 1, end: 2, text: "Hola." }];
  app.relay.last.done(transcribed({ language: "es", segments, gaps: [{ start: 40, end: 120 }] }));
  await settled();
  expect(await texts()).toMatchObject([{ language: "es", blocks: [paragraph("Hola.")] }]);
});

test("a style keeps one summary, with the transcript's gaps, and a failed one does not replace it", async () => {
  const gaps = [{ start: 10, end: 70 }];
  const { app, recording, texts } = await withTranscript(transcribed({ gaps, truncated: true }));
  const summarize = () => requestJob(app, recording, "summarize", "short").then(settled);
  for (const text of ["First.", "Second."]) {
    await summarize();
    app.relay.last.answer([paragraph(text)]);
    await settled();
  }
  await summarize();
  app.relay.last.stream([paragraph("Third")]);
  app.relay.last.drop();
  await settled();
  await summarize();
  app.relay.last.answer([paragraph("Fourth, and cut off")], { truncated: true });
  await settled();
  expect(app.failures.at(-1)).toContain("the earlier one has been kept");
  expect((await texts()).slice(0, -1)).toEqual([{ blocks: [paragraph("Second.")], language: "en", gaps }]);
});

test("an imported ADTS file is made seekable, and one that the phone cannot play is still taken", async () => {
  const app = await launch({ conditions: { online: false } });
  const talk = await imported(app, "talk.aac", numberedFrames(0, 90));
  expect(talk.audioPath).toMatch(/m4a$/);
  expect(frameRuns(audioOf(app, talk))).toEqual([[0, 90]]);
  expect(await imported(app, "talk.ogg", "unplayable")).toMatchObject({ status: "saved", durationSec: 0 });
  expect(app.storage.files.size).toBe(4);
});

test.each([
  ["", "not_audio"],
  ["four hours", "audio_too_long"],
])("a file holding %j is refused at once, and leaves nothing", async (content, reason) => {
  const app = await launch();
  app.device.audio.soundSec = 4 * 3600;
  await expect(imported(app, "talk.mp3", content)).rejects.toMatchObject({ failure: { reason } });
  expect(app.storage.files.size).toBe(0);
  expect(app.relay.calls).toEqual([]);
});
