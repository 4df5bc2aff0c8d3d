import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { pipeFrom, PROCESSES } from "@/server/services/audio/ffmpeg";
import { transcribeRecording } from "@/server/services/audio/transcribeRecording";
import { RelayError } from "@/server/services/relayError";
import { listeningWork } from "./listeningWork";
import { encode, listen, range, say, silence, WORD_SECONDS, wordsIn } from "./toneSpeech";

const minute = encode(say(range(30)));
const moment = encode(say(range(2)));

/** Fails the piece that holds word 15, `times` times. */
function failingMiddle(times, error = new RelayError("provider_failed")) {
  return async ({ path }) => {
    const heard = await listen(path);
    if (wordsIn(heard).includes(15) && times-- > 0) throw error;
    return heard;
  };
}

test("every word comes once, at its time in the whole recording, with progress", async () => {
  const charged = [];
  const work = listeningWork({
    meter: { chargeAudio: async (seconds) => charged.push(Math.round(seconds)) },
  });
  const transcript = await transcribeRecording(work, await minute, {});
  assert.deepEqual(
    transcript.segments.map(wordsIn),
    range(30).map((word) => [word]),
  );
  transcript.segments.forEach(({ start }, word) => assert.ok(Math.abs(start - word * WORD_SECONDS) < 0.1));
  assert.equal(transcript.language, "en");
  assert.equal(transcript.truncated, undefined);
  assert.deepEqual(charged, [60]);
  assert.deepEqual(
    work.events,
    range(4).map((done) => ({ event: "progress", data: { done, total: 3 } })),
  );
});

test("no more pieces are out at once than the setting allows", async () => {
  const out = new Set();
  let most = 0;
  let meet;
  const met = new Promise((resolve) => (meet = resolve));
  const hear = async ({ path }) => {
    most = Math.max(most, out.add(path).size);
    if (most === 2) meet();
    await met;
    return listen(path).finally(() => out.delete(path));
  };
  await transcribeRecording(listeningWork({ hear, tuning: { TRANSCRIBE_CONCURRENCY: 2 } }), await minute, {});
  assert.equal(most, 2);
});

test("the language that the student names goes to the provider, and stands", async () => {
  const work = listeningWork();
  assert.equal((await transcribeRecording(work, await moment, { language: "pt-BR" })).language, "pt-BR");
  assert.equal(work.pieces[0].language, "pt-BR");
});

test("a failed piece is tried again alone", async () => {
  const work = listeningWork({ hear: failingMiddle(1) });
  assert.deepEqual(wordsIn(await transcribeRecording(work, await minute, {})), range(30));
  assert.equal(work.pieces.length, 4);
});

test("a busy provider is waited for, but a lone piece leaves a long wait to the app", async () => {
  const hear = failingMiddle(4, new RelayError("busy", { retryAfter: 0.01 }));
  assert.deepEqual(wordsIn(await transcribeRecording(listeningWork({ hear }), await minute, {})), range(30));

  const busy = new RelayError("busy", { retryAfter: 10 });
  const work = listeningWork({ hear: () => Promise.reject(busy) });
  await assert.rejects(transcribeRecording(work, await moment, {}), busy);
  assert.equal(work.pieces.length, 1);
});

function assertOneGapOverMissingWords({ gaps, truncated, text }) {
  assert.equal(truncated, true);
  assert.equal(gaps.length, 1);
  const inGap = (word) => word * WORD_SECONDS + 1 > gaps[0].start && word * WORD_SECONDS + 1 < gaps[0].end;
  assert.ok(inGap(15));
  assert.deepEqual(
    wordsIn({ text }),
    range(30).filter((word) => !inGap(word)),
  );
}

test("a piece that keeps failing becomes a gap", async () => {
  assertOneGapOverMissingWords(
    await transcribeRecording(listeningWork({ hear: failingMiddle(Infinity) }), await minute, {}),
  );
});

for (const [name, answers] of [
  ["a stalled piece is asked for again", 2],
  ["a piece that was only slow is not given up for the second call", 1],
]) {
  test(`${name}, and the other call is ended`, async (t) => {
    const file = await moment;
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const signals = [];
    const work = listeningWork({
      tuning: { TRANSCRIBE_TIMEOUT_MS: 100_000 },
      async hear({ path }, signal) {
        const call = signals.push(signal);
        if (call === 1) t.mock.timers.tick(30_000);
        return call === answers ? listen(path) : once(signal, "abort").then(() => signal.throwIfAborted());
      },
    });
    assert.deepEqual(wordsIn(await transcribeRecording(work, file, {})), range(2));
    assert.deepEqual(
      signals.map(({ aborted }) => aborted),
      [true, true],
    );
  });
}

test("a piece that keeps stalling becomes a gap before the operator's deadline would lose the rest", async (t) => {
  const file = await minute;
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const work = listeningWork({
    async hear({ path }, signal) {
      const heard = await listen(path);
      if (wordsIn(heard).includes(15) && !signal.aborted) await once(signal, "abort");
      signal.throwIfAborted();
      return heard;
    },
    emit: ({ data }) => data.done === 2 && t.mock.timers.tick(99_000),
    tuning: { TRANSCRIBE_TIMEOUT_MS: 100_000 },
  });
  assertOneGapOverMissingWords(await transcribeRecording(work, file, {}));
});

test("if every piece fails the request fails, and a refusal is not tried again", async () => {
  const refusal = new RelayError("refused", { message: "Declined." });
  const work = listeningWork({ hear: () => Promise.reject(refusal) });
  await assert.rejects(transcribeRecording(work, await minute, {}), refusal);
  assert.equal(work.pieces.length, 3);
});

test("digital silence, room noise and a lone tap are not sent", async () => {
  const room = say(silence(30), { noise: 0.01 }).fill(0, 0, 80_000).fill(0.8, 160_000, 160_020);
  const work = listeningWork();
  const { durationSec, ...transcript } = await transcribeRecording(work, await encode(room), {});
  assert.deepEqual(transcript, { text: "", language: null, segments: [] });
  assert.equal(Math.round(durationSec), 30);
  assert.deepEqual(work.pieces, []);
});

test("a break is left out, and faint words after it keep their times", async () => {
  const work = listeningWork();
  const file = await encode(say([0, 1, ...silence(40), 2, 3], { volume: 0.001 }));
  const { segments } = await transcribeRecording(work, file, {});
  assert.deepEqual(
    segments.map(({ start }) => Math.round(start)),
    [0, 2, 44, 46],
  );
  assert.ok(work.pieces.reduce((sum, { seconds }) => sum + seconds, 0) < 15);
});

test("a voice no louder than the room's noise is sent whole", async () => {
  const work = listeningWork();
  await transcribeRecording(work, await encode(say(range(10), { volume: 0.004, noise: 0.005 })), {});
  assert.deepEqual(
    work.pieces.map(({ seconds }) => Math.round(seconds)),
    [20],
  );
});

test("cancelling stops the calls in flight and starts no more", async () => {
  const cancel = new AbortController();
  const reason = new Error("The student left");
  const work = listeningWork({
    signal: cancel.signal,
    tuning: { TRANSCRIBE_CONCURRENCY: 1 },
    async hear(_piece, signal) {
      cancel.abort(reason);
      throw signal.reason;
    },
  });
  await assert.rejects(transcribeRecording(work, await minute, {}), reason);
  assert.equal(work.pieces.length, 1);
});

const endless = "-re -f lavfi -i sine -f s16le pipe:1".split(" ");

test("ffmpeg is ended at its time limit", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const read = async (output) => output.resume() && t.mock.timers.runAll();
  await assert.rejects(pipeFrom("ffmpeg", endless, undefined, read), {
    body: { error: "too_large", reason: "too_complex" },
  });
});

test("ffmpeg runs once a core, and cancelling ends it", async () => {
  const cancel = new AbortController();
  const reason = new Error("The student left");
  let started = 0;
  let running = 0;
  const read = async (output) => {
    started += 1;
    await once(output, "data");
    if (++running === PROCESSES) cancel.abort(reason);
  };
  const runs = range(PROCESSES + 2).map(() => pipeFrom("ffmpeg", endless, cancel.signal, read));
  await Promise.all(runs.map((run) => assert.rejects(run, reason)));
  assert.equal(started, PROCESSES);
});
