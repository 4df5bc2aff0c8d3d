import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { assembleTranscript } from "@/server/services/audio/assembleTranscript";

const timed = (start, end, language, ...segments) => ({
  start,
  end,
  heard: {
    language,
    text: segments.map(([, , text]) => text).join(""),
    segments: segments.map(([start, end, text]) => ({ start, end, text })),
  },
});
const untimed = (start, end, text, language = null) => ({
  start,
  end,
  heard: { text, language, segments: null },
});

test("a model's segments are regrouped as sentences, also across a cut", () => {
  const { segments, text } = assembleTranscript(
    [
      timed(10, 20, "en", [0, 2, " and divide."]),
      timed(0, 10, "en", [0, 2, " Cells are"], [2, 10, " very big. They grow"]),
    ],
    20,
  );
  assert.deepEqual(segments, [
    { start: 0, end: 6, text: "Cells are very big." },
    { start: 6, end: 12, text: "They grow and divide." },
  ]);
  assert.equal(text, "Cells are very big. They grow and divide.");
});

test("Chinese is joined without spaces", () => {
  const { segments, text } = assembleTranscript(
    [timed(0, 9, "zh", [0, 2, "今天我们，"], [2, 9, "学习细胞。请看书。"])],
    9,
  );
  assert.equal(text, "今天我们，学习细胞。请看书。");
  assert.equal(segments.length, 2);
});

test("without timestamps or a language, sentences share their piece's time", () => {
  const { segments, language } = assembleTranscript([untimed(300, 600, "Cats purr. Dogs bark.")], 600);
  assert.deepEqual(segments, [
    { start: 300, end: 450, text: "Cats purr." },
    { start: 450, end: 600, text: "Dogs bark." },
  ]);
  assert.equal(language, null);
});

test("speech without punctuation does not become one endless sentence", () => {
  const said = Array.from({ length: 100 }, (_, at) => [at * 3, at * 3 + 3, " and then we add the next one"]);
  const { segments } = assembleTranscript([timed(0, 300, "en", ...said)], 300);
  assert.ok(segments.length > 1 && segments.every(({ text }) => text.length < 400));
});

test("the language is the one in which most was said", () => {
  const pieces = [
    untimed(0, 5, "Diolch.", "cy"),
    untimed(5, 9, "Ie.", "cy"),
    untimed(9, 300, "Hoy hablamos de células.", "es"),
  ];
  assert.equal(assembleTranscript(pieces, 300).language, "es");
});

test("failed pieces side by side are one gap", () => {
  const pieces = [
    { start: 0, end: 10 },
    { start: 10, end: 20 },
    untimed(20, 30, "Hello."),
    { start: 30, end: 40 },
  ];
  assert.deepEqual(assembleTranscript(pieces, 40).gaps, [
    { start: 0, end: 20 },
    { start: 30, end: 40 },
  ]);
});

test("whatever times a model gives, all its words are kept and time runs forward", () => {
  const time = fc.integer({ min: -50, max: 400 });
  const words = fc
    .array(fc.constantFrom("Cells", "grow.", "Why?", "and", "Dr.", "3.5", "细胞。", "\n"))
    .map((all) => all.join(" "));
  const property = fc.property(fc.array(fc.array(fc.tuple(time, time, words))), (said) => {
    const pieces = said.map((segments, at) => timed(at * 300, at * 300 + 300, "en", ...segments));
    const { text, segments } = assembleTranscript(pieces, said.length * 300);
    assert.equal(
      text.replace(/\s/g, ""),
      pieces
        .map(({ heard }) => heard.text)
        .join("")
        .replace(/\s/g, ""),
    );
    const times = [0, ...segments.flatMap(({ start, end }) => [start, end]), said.length * 300];
    assert.deepEqual(
      times,
      times.toSorted((a, b) => a - b),
    );
  });
  fc.assert(property, { seed: 1 });
});
