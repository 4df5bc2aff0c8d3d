import fc from "fast-check";
import { chunkAt } from "@/contract/plainText";
import { rewrap } from "@/services/lectures/seekable";
import { keyOf, parseKey } from "@/services/library/entries";
import { frameRuns, numberedFrames } from "@/test/fakes/microphone";
import { heading, paragraph } from "@/test/fakes/relay";
import { ask, listed, textsOf } from "@/test/support/actions";
import { expectNothingInProgress } from "@/test/support/audit";
import { seeded } from "@/test/support/faults";
import { launch, relaunch } from "@/test/support/launch";
import { sampleStorage } from "@/test/support/library";
import { KINDS } from "@/utils/records/items";

const edits = fc.array(
  fc.tuple(fc.nat(), fc.nat(12), fc.oneof(fc.uint8Array(), fc.string(), fc.nat(99).map(String))),
  { maxLength: 3 },
);

const spoil = (content, changes) =>
  changes.reduce((bytes, [place, cut, added]) => {
    const at = place % (bytes.length + 1);
    return Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + cut)]);
  }, Buffer.from(content));

const BLOCKS = [heading("Cells"), paragraph("One.", "Two.")];
const event = (name, data) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
const CHUNKS = [chunkAt(BLOCKS, 0, 0), chunkAt(BLOCKS, 1, 0), chunkAt(BLOCKS, 1, 1)];
const STREAM =
  CHUNKS.map((chunk) => event("message", chunk)).join("") + event("done", { text: "", blocks: BLOCKS });

/** What a restart finds of the answer, after the relay sent this. */
async function answerAfter(text, pieceLength = text.length) {
  const app = await launch();
  app.relay.post = async ({ onText }) => {
    for (let at = 0; at < text.length; at += pieceLength) onText(text.slice(at, at + pieceLength));
    app.relay.delivered = true;
    return { status: 200, headers: {}, text };
  };
  const chat = await ask(app, "Why?");
  expect(app.relay.delivered).toBe(true);
  await expectNothingInProgress(app);
  return { failures: app.failures, texts: await textsOf(await relaunch(app), chat) };
}

test("a stream that is split or spoiled anywhere ends in an answer or a failure", () =>
  fc.assert(
    fc.asyncProperty(edits, fc.integer({ min: 1, max: 99 }), async (changes, pieceLength) => {
      const { failures, texts } = await answerAfter(spoil(STREAM, changes).toString(), pieceLength);
      if (changes.length === 0) expect(texts).toEqual(["Cells\n\nOne. Two."]);
      expect(texts[0] !== null || failures.length === 1).toBe(true);
    }),
    seeded(100),
  ));

test("chunks that are lost, repeated or out of order leave a text that can be read", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...CHUNKS)), async (chunks) => {
      const { failures } = await answerAfter(chunks.map((chunk) => event("message", chunk)).join(""));
      expect(failures).toHaveLength(1);
    }),
    seeded(30),
  ));

test("spoiled ADTS loses only the frames beside the damage", async () => {
  const { device, storage } = await launch();
  await fc.assert(
    fc.asyncProperty(edits, async (changes) => {
      storage.files.set("a.aac", spoil(numberedFrames(0, 100), changes));
      await rewrap(device, "a.aac", "a.m4a");
      const m4a = storage.files.get("a.m4a");
      const frames = (m4a.readUInt32BE(m4a.indexOf("mdat") - 4) - 8) / 4;
      expect(frames).toBeGreaterThanOrEqual(100 - 4 * changes.length);
      if (changes.length === 0) expect(frameRuns(m4a)).toEqual([[0, 100]]);
    }),
    seeded(200),
  );
});

test("a record's key gives back its entry", () => {
  const entries = fc.record({
    kind: fc.constantFrom(...KINDS),
    id: fc.uuid(),
    revision: fc.maxSafeNat(),
    order: fc.maxSafeInteger(),
    courseId: fc.option(fc.uuid()),
    unfinished: fc.boolean(),
    due: fc.option(fc.maxSafeInteger()),
  });
  fc.assert(
    fc.property(entries, (entry) => void expect(parseKey(keyOf(entry))).toMatchObject(entry)),
    seeded(200),
  );
});

test("with any one stored value spoiled, the app launches and lists every item", () => {
  const sample = sampleStorage();
  const names = [...sample.keys.keys(), "settings", ...sample.files.keys()];
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...names), edits, async (name, changes) => {
      const first = await launch({ storage: sample.clone() });
      const { keys, files } = first.storage;
      if (keys.has(name)) keys.set(name, spoil(keys.get(name), changes).toString());
      else files.set(name, spoil(files.get(name), changes));
      const app = await relaunch(first);
      const records = (await Promise.all(KINDS.map((kind) => listed(app, kind)))).flat();
      expect(records.filter(Boolean)).toHaveLength(first.library.catalog.all().length);
      expect(files.size).toBe(sample.files.size);
    }),
    seeded(60),
  );
});
