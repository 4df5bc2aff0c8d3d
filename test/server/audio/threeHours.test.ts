import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { relayRig } from "@/test/server/support/relayRig";
import { encode, fileOf, listen, range, say, WORD_SECONDS, wordsIn } from "./toneSpeech";

const WORDS_A_TAKE = 100;
const TAKES = (3 * 3600) / (WORDS_A_TAKE * WORD_SECONDS);

const rig = relayRig();

/** Has the limits of the strictest real transcribers. */
async function strictListener(res, { file }) {
  const heard = await listen(fileOf(file.buffer));
  const takes =
    file.size <= 25e6 && heard.duration <= 600 && /\.(flac|m4a|mp3|ogg|wav|webm)$/.test(file.originalname);
  if (takes) res.json({ ...heard, language: "english" });
  else res.status(400).json({ error: { message: "Too large, too long, or the wrong type" } });
}

test("three hours pass through the relay complete and in order", async () => {
  rig.ai.listener = strictListener;
  const relay = await rig.start();
  const take = await encode(say(range(WORDS_A_TAKE)));
  const { status, body: transcript } = await relay.post("transcribe", {
    file: Buffer.concat(Array(TAKES).fill(readFileSync(take))),
  });

  assert.equal(status, 200);
  assert.equal(transcript.gaps, undefined);
  assert.equal(transcript.language, "en");
  assert.deepEqual(
    transcript.segments.map(wordsIn),
    range(TAKES * WORDS_A_TAKE).map((at) => [at % WORDS_A_TAKE]),
  );
  const { duration } = await listen(take);
  assert.ok(Math.abs(transcript.durationSec - TAKES * duration) < 0.1);
  transcript.segments.forEach(({ start }, at) => {
    const said = Math.floor(at / WORDS_A_TAKE) * duration + (at % WORDS_A_TAKE) * WORD_SECONDS;
    assert.ok(Math.abs(start - said) < 0.1, `Word ${at} was said at ${said} s, not ${start} s`);
  });
});
