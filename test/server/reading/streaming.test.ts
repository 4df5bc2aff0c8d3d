import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { stopMath } from "@/server/services/math/pool";
import { writeReading } from "@/server/services/reading/writeReading";
import { RelayError } from "@/server/services/relayError";
import { fakeWork, scriptedProvider } from "@/test/server/support/work";
import { chunksOf, promptIn, read } from "./read";

after(stopMath);

const OPENINGS = [
  ["Plants make sugar. ", "Plants make sugar."],
  ["It is a map. T", "It is a map."],
  ["It costs $5. That", "It costs $5."],
  ["**A worksheet.** It", "A worksheet."],
  ["So a<b holds. It", "So a<b holds."],
  ["P(A | B) is a chance. It", "P(A | B) is a chance."],
  ["Use 2*3 in [0, 1) here. It", "Use 2*3 in [0, 1) here."],
  ["```markdown\n# Cells\n", "Cells"],
  ["- Cells divide. T", "Cells divide."],
  ["这是书。它", "这是书。"],
];

for (const [written, sentence] of OPENINGS)
  test(`the first sentence is out after ${JSON.stringify(written)}`, async () => {
    let early;
    async function complete(_prompt, onText) {
      onText(written);
      await setImmediate();
      early = chunksOf(work).map(({ text }) => text);
      return { truncated: true };
    }
    const work = fakeWork({ provider: { complete } });
    assert.equal((await writeReading(work, promptIn("en"))).truncated, true);
    assert.deepEqual(early, [sentence]);
  });

test("warnings come first, once each, and events carry the page", async () => {
  const { events, warnings } = await read(
    "<warning>cut_right</warning>\n<warning>Cut right, smudged\n<warning>none</warning>A page.",
    { page: 4 },
  );
  assert.deepEqual(warnings, ["cut_right", "unreadable"]);
  assert.deepEqual(
    events.map(({ data }) => [data.warning ?? data.text, data.page]),
    [
      ["cut_right", 4],
      ["unreadable", 4],
      ["A page.", 4],
    ],
  );
});

test("an answer needs a sentence or a warning", async () => {
  await assert.rejects(read(' \n---\n<cite passage="1">words</cite>'), { message: "provider_failed" });
  assert.deepEqual((await read("<warning>blank</warning>")).blocks, []);
});

test("when the provider breaks off, what came is sent before its error", async () => {
  async function complete(_prompt, onText) {
    onText("Take $x+1$ first. Then stop.");
    throw new RelayError("timeout");
  }
  const work = fakeWork({ provider: { complete } });
  await assert.rejects(writeReading(work, promptIn("en")), { message: "timeout" });
  assert.deepEqual(
    chunksOf(work).map(({ text }) => text),
    ["Take x plus 1 first.", " Then stop."],
  );
});

test("nothing is sent once the client has left", async () => {
  const leaving = new AbortController();
  const work = fakeWork({
    provider: scriptedProvider("First. Then $x+2$. Last."),
    signal: leaving.signal,
    emit: () => leaving.abort(new Error("left")),
  });
  await assert.rejects(writeReading(work, promptIn("en")), { message: "left" });
  assert.equal(work.events.length, 1);
});
