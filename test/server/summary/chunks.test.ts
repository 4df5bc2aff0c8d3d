import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { splitIntoChunks } from "@/server/services/summary/chunks";

for (const [language, sentence] of Object.entries({
  en: "Ask Dr. Lee about the 3.5 grams of salt. ",
  zh: "植物利用光和水制造糖。",
  hi: "पौधे प्रकाश से भोजन बनाते हैं। ",
})) {
  test(`chunks in ${language} are even, and end with a sentence`, () => {
    const chunks = splitIntoChunks(sentence.repeat(130_000 / sentence.length), 60_000, language);
    assert.equal(chunks.length, 3);
    for (const chunk of chunks) {
      assert.ok(chunk.startsWith(sentence) && chunk.endsWith(sentence.trim()));
      assert.ok(Math.abs(chunk.length - 130_000 / 3) < 2000);
    }
  });
}

test("any text is kept whole, within the size, and with no character split", () => {
  const texts = fc.string({
    unit: fc.constantFrom("word", " ", ". ", "The", "\n", "𝑥", "。"),
    minLength: 1,
    size: "large",
  });
  const property = fc.property(texts, fc.integer({ min: 10, max: 300 }), (text, maxChars) => {
    const chunks = splitIntoChunks(text, maxChars, "en");
    assert.equal(chunks.join("").replace(/\s/g, ""), text.replace(/\s/g, ""));
    assert.ok(chunks.every((chunk) => chunk.length <= maxChars && chunk.isWellFormed()));
  });
  fc.assert(property, {
    seed: 1,
    examples: [
      ["𝑥".repeat(100), 11],
      ["𝑥".repeat(100), 14],
    ],
  });
});
