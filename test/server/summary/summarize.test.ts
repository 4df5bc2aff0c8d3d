import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { stopMath } from "@/server/services/math/pool";
import { RelayError } from "@/server/services/relayError";
import { summarize } from "@/server/services/summary/summarize";
import { fakeWork, scriptedProvider } from "@/test/server/support/work";

after(stopMath);

const lecture = (sentences) =>
  Array.from({ length: sentences }, (_, at) => `Fact ${at} is worth knowing.`).join(" ");
const request = (text, style = "medium") => ({ text, style, language: "en" });
const THREE_HOURS = lecture(6000);
const materialOf = ({ messages }) => messages[0].text;
const notesOn = (prompt) => `- Notes from ${/Fact \d+/.exec(materialOf(prompt))}.`;
const withChunksOf = (summaryChunkChars, provider) =>
  fakeWork({ provider, tuning: { ...fakeWork().tuning, SUMMARY_CHUNK_CHARS: summaryChunkChars } });

test("a transcript that fits takes one streamed call, in the style and language asked for", async () => {
  for (const [style, length] of Object.entries({
    short: /5 bullet/,
    medium: /200 words/,
    detailed: /600 words/,
  })) {
    const provider = scriptedProvider("Las células crecen. Luego se dividen.");
    const work = fakeWork({ provider });
    const { text } = await summarize(work, { text: lecture(20), style, language: "es" });
    assert.match(text, /^Las células crecen\.\sLuego se dividen\.$/);
    assert.equal(work.events.map(({ data }) => data.text).join(""), text);
    assert.deepEqual(provider.prompts.map(materialOf), [lecture(20)]);
    for (const rule of [length, /Spanish/, /deadline/, /never pad/, /not transcribed/])
      assert.match(provider.prompts[0].system, rule);
  }
});

test("only a short summary is held to five bullets", async () => {
  const provider = scriptedProvider("- A point.\n".repeat(8));
  const bulletsIn = async (style) =>
    (await summarize(fakeWork({ provider }), request(lecture(20), style))).blocks.length;
  assert.deepEqual([await bulletsIn("short"), await bulletsIn("detailed")], [5, 8]);
});

test("a long transcript is condensed in parallel, and merged in order", async () => {
  const waiting = [];
  const provider = scriptedProvider(async (prompt) => {
    if (prompt.task !== "notes") return "The whole lecture.";
    // No chunk is answered until all three are out, and then the last is answered first.
    await new Promise((resolve) => waiting.unshift(resolve) === 3 && waiting.forEach((answer) => answer()));
    return notesOn(prompt);
  });
  const work = fakeWork({ provider });
  const summary = await summarize(work, request(THREE_HOURS));

  const chunks = provider.prompts.slice(0, -1);
  assert.equal(chunks.map(materialOf).join(" "), THREE_HOURS);
  assert.equal(materialOf(provider.prompts.at(-1)), chunks.map(notesOn).join("\n\n"));
  assert.deepEqual(
    work.events.map(({ data }) => data.text ?? `${data.done}/${data.total}`),
    ["0/3", "1/3", "2/3", "3/3", "The whole lecture."],
  );
  assert.equal(summary.truncated, undefined);
});

test("for a model with a small context, notes are condensed again until they fit", async () => {
  const provider = scriptedProvider(lecture(10));
  await summarize(withChunksOf(2000, provider), request(THREE_HOURS));
  assert.ok(provider.prompts.every((prompt) => materialOf(prompt).length <= 2000));
  assert.equal(provider.prompts.at(-1).task, "summary-medium");
});

test("a model that only repeats its input fails, and is not asked for ever", async () => {
  await assert.rejects(summarize(withChunksOf(2000, scriptedProvider(materialOf)), request(lecture(200))), {
    body: { error: "provider_failed", reason: "malformed_reply" },
  });
});

test("notes that were cut off mark the summary as truncated", async () => {
  const scripted = scriptedProvider("A point.");
  const complete = (prompt, ...rest) =>
    scripted.complete(prompt, ...rest).then(() => ({ truncated: prompt.task === "notes" }));
  assert.equal((await summarize(fakeWork({ provider: { complete } }), request(THREE_HOURS))).truncated, true);
});

test("one failed chunk fails the summary, and stops the other calls", async () => {
  const failure = new RelayError("provider_failed");
  let stopped = 0;
  const complete = async (prompt, _onText, signal) => {
    if (materialOf(prompt).startsWith("Fact 0 ")) return nextTurn().then(() => Promise.reject(failure));
    await once(signal, "abort");
    stopped += 1;
    throw signal.reason;
  };
  await assert.rejects(summarize(fakeWork({ provider: { complete } }), request(THREE_HOURS)), failure);
  assert.equal(stopped, 2);
});
