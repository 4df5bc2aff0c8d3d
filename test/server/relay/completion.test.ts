import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { completionChunk, completionEnd } from "@/dev/relay/completionChunk";
import { languageCode } from "@/server/services/provider/languageCode";
import { readCompletion } from "@/server/services/provider/readCompletion";
import { RelayError } from "@/server/services/relayError";

const RUNS = { seed: 5, numRuns: 200 };

async function answerIn(events, cuts = []) {
  const bytes = Buffer.from(events);
  const starts = [0, ...cuts.map((cut) => cut % bytes.length).sort((a, b) => a - b)];
  const body = ReadableStream.from(starts.map((start, at) => bytes.subarray(start, starts[at + 1])));
  let answer = "";
  await readCompletion(new Response(body), (text) => (answer += text));
  return answer;
}

test("a model's answer is the same wherever its bytes are cut", async () => {
  const tokens = fc.array(fc.string({ unit: "grapheme" })).map((rest) => ["Yes", ...rest]);
  const property = fc.asyncProperty(tokens, fc.array(fc.nat()), async (written, cuts) => {
    const events = written.map((content) => completionChunk({ content })).join("") + completionEnd();
    assert.equal(await answerIn(events, cuts), written.join(""));
  });
  await fc.assert(property, RUNS);
});

test("chunks of any shape give an answer or a named failure", async () => {
  const either = (shape) => fc.oneof({ weight: 4, arbitrary: shape }, fc.jsonValue());
  const delta = either(fc.record({ content: either(fc.string()) }));
  const choice = either(fc.record({ delta, finish_reason: either(fc.constantFrom(null, "stop", "length")) }));
  const chunks = fc.array(either(fc.record({ choices: either(fc.array(choice)) })), { minLength: 1 });
  const property = fc.asyncProperty(chunks, (sent) =>
    answerIn(sent.map((chunk) => `data: ${JSON.stringify(chunk)}\n\n`).join("")).then(
      (answer) => answer !== "",
      (error) => error instanceof RelayError,
    ),
  );
  await fc.assert(property, RUNS);
});

test("whatever a transcriber calls the language, it becomes a code or null", () => {
  const said = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^[a-zA-Z]{1,4}([-_]\w{1,4})?$/),
    fc.constant("constructor"),
  );
  fc.assert(
    fc.property(said, (name) => assert.match(languageCode(name) ?? "en", /^[a-z]{2,3}$/)),
    RUNS,
  );
});
