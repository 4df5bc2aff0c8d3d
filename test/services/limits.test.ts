import { requestJob } from "@/services/jobs/request";
import { importRecording } from "@/services/lectures/importRecording";
import { importDocument } from "@/services/vision/documents";
import { paragraph } from "@/test/fakes/relay";
import { answer, ask, offerFile } from "@/test/support/actions";
import { launch, settled } from "@/test/support/launch";
import { storeLecture } from "@/test/support/material";

const MB = 1024 * 1024;

jest.useFakeTimers();
let app;
beforeEach(async () => void (app = await launch()));
afterEach(() => jest.clearAllTimers());

function importing(take, bytes = 1) {
  offerFile(app, "Week 3.bin", "x");
  jest.spyOn(app.device.files, "size").mockResolvedValue(bytes);
  return take(app);
}

test.each([
  ["a document's bytes", 50 * MB, (bytes) => importing(importDocument, bytes)],
  ["a recording's bytes", 500 * MB, (bytes) => importing(importRecording, bytes)],
  [
    "a recording's seconds",
    3 * 3600 + 60,
    (seconds) => {
      app.device.audio.soundSec = seconds;
      return importing(importRecording);
    },
  ],
  [
    "the characters to summarize",
    600_000,
    async (length) => requestJob(app, await storeLecture(app, ["x".repeat(length)]), "summarize", "short"),
  ],
])("%s may be %i, and one more is refused with nothing sent", async (_what, limit, act) => {
  await app.notices.attempt(act(limit + 1)).then(settled);
  expect([app.failures, app.relay.calls]).toEqual([[expect.stringMatching(/too large|longer than/)], []]);
  expect([...app.storage.files.keys()].filter((path) => path.endsWith(".bin"))).toEqual([]);
  await act(limit).then(settled);
  expect(app.relay.open).toHaveLength(1);
});

test("a transcript may take 10 minutes from the end of its upload, and no longer", async () => {
  await importing(importRecording).then(settled);
  jest.advanceTimersByTime(59_000);
  app.relay.last.upload(1);
  jest.advanceTimersByTime(599_999);
  expect(app.relay.open).toHaveLength(1);
  jest.advanceTimersByTime(1);
  await settled();
  expect(app.failures).toEqual([expect.stringContaining("took too long")]);
});

test.each([
  [60, 2],
  [61, 1],
])("a busy relay that asks for %i s gets %i requests", async (retryAfter, requests) => {
  await ask(app, "Why?");
  app.relay.last.close(503, { error: "busy", retryAfter });
  await settled();
  jest.advanceTimersByTime(retryAfter * 1000);
  await settled();
  expect(app.relay.calls).toHaveLength(requests);
});

test.each([
  [40_000, "", 40_000],
  [40_001, "", 40_000],
  [39_999, "𝑥", 39_999],
])("of an earlier answer of %i letters and then %j, %i go back as context", async (length, end, sent) => {
  const chat = await ask(app, "Why?");
  await answer(app, [paragraph("x".repeat(length) + end)]);
  await ask(app, "And?", chat.id);
  expect(app.relay.last.request.messages[1].text.length).toBe(sent);
});

test.each([39, 40, 41])("a first question of %i characters gives a title of at most 40", async (length) => {
  expect((await ask(app, "x".repeat(length))).title).toHaveLength(Math.min(length, 40));
});

test.each([
  [0, null],
  [1, "noRoom"],
])("with %i bytes less than five minutes need, Record gives %s", async (short, refusal) => {
  app.storage.freeBytes = 20 * MB + 300 * 6400 - short;
  expect(await app.lectures.recorder.start()).toBe(refusal);
});
