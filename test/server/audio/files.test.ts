import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { hasFfmpeg } from "@/server/services/audio/ffmpeg";
import { transcribeRecording } from "@/server/services/audio/transcribeRecording";
import { listeningWork } from "./listeningWork";
import { AS_PHONE, encode, ffmpeg, fileOf, range, say, wordsIn } from "./toneSpeech";

const FORMATS = [
  ["a phone's ADTS", AS_PHONE, ".m4a"],
  ["a browser's WebM with no stated length", "-c:a libopus -live 1 -f webm", ".ogg"],
  ["MP3", "-f mp3", ".mp3"],
  ["a video", "-f lavfi -i color=size=16x16:rate=1:duration=30 -c:v mpeg4 -f mp4", ".m4a"],
  ["stereo CAF", "-ac 2 -f caf", ".flac"],
];

for (const [name, options, sentAs] of FORMATS) {
  test(`${name} is heard whole, in ${sentAs} pieces`, async () => {
    const work = listeningWork();
    const transcript = await transcribeRecording(work, await encode(say(range(15)), options), {});
    assert.deepEqual(wordsIn(transcript), range(15));
    assert.equal(Math.round(transcript.durationSec), 30);
    assert.deepEqual(
      work.pieces.map((piece) => path.extname(piece.path)),
      [sentAs, sentAs],
    );
  });
}

test("takes that were cut mid-frame and joined lose no word", async () => {
  const takes = await Promise.all(
    [0, 5, 10].map((first) => encode(say([null, ...range(5, first), null], { noise: 0.002 }))),
  );
  // Bytes that pass for a frame's header, of a kind that stops a copy into MP4.
  const falseFrame = Buffer.concat([
    Buffer.alloc(1000),
    Buffer.from("fff05040041ffd", "hex"),
    Buffer.alloc(25),
  ]);
  const torn = takes.flatMap((take) => [readFileSync(take).subarray(0, -333), falseFrame]);
  const transcript = await transcribeRecording(listeningWork(), fileOf(Buffer.concat(torn)), {});
  assert.deepEqual(wordsIn(transcript), range(15));
  assert.equal(transcript.gaps, undefined);
});

test("a piece whose copy would pass 25 MB is made smaller", async () => {
  const sixChannels = range(6)
    .map((channel) => `random(${channel})*sin(${channel + 1}*n)`)
    .join("|");
  const { stdout } = await ffmpeg(
    ..."-f lavfi -i".split(" "),
    `aevalsrc=${sixChannels}:d=1:s=96000`,
    ..."-aac_coder fast -b:a 3000k -f adts -".split(" "),
  );
  const work = listeningWork({
    tuning: { TRANSCRIBE_PIECE_SECONDS: 300 },
    hear: async () => ({ text: "Noise.", language: null, segments: null }),
  });
  await transcribeRecording(
    work,
    fileOf(Buffer.concat(Array(Math.ceil(26e6 / stdout.length)).fill(stdout))),
    {},
  );
  assert.equal(work.pieces.length, 1);
  assert.ok(statSync(work.pieces[0].path).size < 25e6);
});

async function assertRefused(file, body) {
  const work = listeningWork({ meter: { chargeAudio: () => assert.fail("Charged for a refused file") } });
  await assert.rejects(transcribeRecording(work, file, {}), { body });
  assert.deepEqual(work.pieces, []);
}

test("a file without sound is refused", async () => {
  const mute = await ffmpeg(..."-f lavfi -i color=size=16x16:duration=1 -c:v mpeg4 -f matroska -".split(" "));
  for (const bytes of ["", "My lecture notes", mute.stdout]) {
    await assertRefused(fileOf(bytes), { error: "unsupported_media", reason: "not_audio" });
  }
});

test("a playlist is not followed to the file that it names", async () => {
  const other = await encode(say(range(2)));
  const playlist = fileOf(`ffconcat version 1.0\nfile ${path.basename(other)}\n`);
  await assertRefused(playlist, { error: "unsupported_media", reason: "not_audio" });
});

test("an MP4 that lost its end is called damaged", async () => {
  const whole = readFileSync(await encode(say(range(2)), "-f mp4"));
  await assertRefused(fileOf(whole.subarray(0, whole.length / 2)), {
    error: "unsupported_media",
    reason: "damaged_file",
  });
});

test("without ffmpeg, the relay says so and does not blame the file", async (t) => {
  assert.equal(await hasFfmpeg(), true);
  const usual = process.env.PATH;
  t.after(() => (process.env.PATH = usual));
  process.env.PATH = path.dirname(fileOf(""));
  assert.equal(await hasFfmpeg(), false);
  await assertRefused(fileOf(""), {
    error: "provider_failed",
    message: "Transcribing needs ffmpeg on the relay.",
  });
});
