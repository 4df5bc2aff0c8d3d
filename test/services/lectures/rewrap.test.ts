import fc from "fast-check";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { rewrap } from "@/services/lectures/seekable";
import { fakeDevice } from "@/test/fakes/device";

const folder = mkdtempSync(path.join(tmpdir(), "rewrap-"));
afterAll(() => rmSync(folder, { recursive: true }));

const ffmpeg = (...options) => execFileSync("ffmpeg", ["-v", "error", "-xerror", ...options, "-"]);
const encoded = (options) =>
  ffmpeg(..."-f lavfi -i anoisesrc=d=4:seed=1 -f adts".split(" "), ...options.split(" "));
const PHONE = encoded("-ar 44100 -b:a 48k");

function decoded(bytes) {
  writeFileSync(path.join(folder, "sound"), bytes);
  return ffmpeg("-i", path.join(folder, "sound"), "-f", "md5").toString();
}

async function rewrapped(bytes) {
  const device = fakeDevice();
  device.storage.files.set("in.aac", bytes);
  const seconds = await rewrap(device, "in.aac", "out.m4a");
  return { seconds, m4a: device.storage.files.get("out.m4a") };
}

/** The frames that lie whole in the first `length` bytes. */
function wholeFrames(length) {
  let end = 0;
  while (end < PHONE.length) {
    const next = end + ((PHONE.readUInt32BE(end + 3) >> 13) & 0x1fff);
    if (next > length) break;
    end = next;
  }
  return PHONE.subarray(0, end);
}

test.each([
  ["the phone's format", PHONE],
  ["stereo behind an ID3 tag", encoded("-ar 48000 -ac 2 -write_id3v2 1")],
  ["a file of several slices", Buffer.concat(Array(50).fill(PHONE))],
])("%s decodes to the same samples as an m4a", async (_, adts) => {
  expect(decoded((await rewrapped(adts)).m4a)).toBe(decoded(adts));
});

test("a file cut anywhere keeps every whole frame", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 600, max: PHONE.length }), async (cut) => {
      const [torn, clean] = await Promise.all([PHONE.subarray(0, cut), wholeFrames(cut)].map(rewrapped));
      expect(torn.m4a.equals(clean.m4a)).toBe(true);
    }),
    { seed: 1, numRuns: 100 },
  );
  expect(decoded((await rewrapped(PHONE.subarray(0, 5000))).m4a)).toBe(decoded(wholeFrames(5000)));
});

test("a torn frame in the middle, and zeros at the end, cost only the frames that they touch", async () => {
  const { seconds, m4a } = await rewrapped(
    Buffer.concat([PHONE.subarray(0, 9000), PHONE, Buffer.alloc(50_000)]),
  );
  const clean = await rewrapped(Buffer.concat([wholeFrames(9000), PHONE]));
  expect(seconds).toBeCloseTo(clean.seconds, 1);
  expect(decoded(m4a)).toMatch(/^MD5=/);
});

test.each([
  ["another format", Buffer.from("This is not audio. ".repeat(100))],
  ["a stream that changes its rate", Buffer.concat([PHONE, encoded("-ar 22050")])],
])("%s is refused, so that it is kept as it is", async (_, bytes) => {
  await expect(rewrapped(bytes)).rejects.toThrow("not one ADTS stream");
});
