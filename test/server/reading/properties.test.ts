import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { withChunk } from "@/contract/plainText";
import { readingSchema } from "@/contract/results";
import { stopMath, warmMath } from "@/server/services/math/pool";
import { escapeText } from "@/server/services/reading/escapeText";
import { readMarkdown } from "@/server/services/reading/readMarkdown";
import { read, textsOf } from "./read";

before(warmMath);
after(stopMath);

const RUNS = { seed: 7, numRuns: 150 };

// prettier-ignore
const scrap = fc.constantFrom(
  " ", " ", "\n", "\n", "\n\n", "\r\n", "\t", ". ", ".", "? ", "。", ",", "word", "Longer", "Dr", "x", "3", "7. ", "a) ",
  "- ", "# ", "> ", "*", "**", "_", "__", "~~", "`", "```", "```markdown\n", "```math\n", "|", "| ", " |\n", "|-|-|\n", "---",
  "$", "$$", "$x$", "\\(", "\\)", "\\[", "\\]", "\\", "\\pi", "{", "}", "\\begin{cases}", "\\end{cases}", "^", "=",
  "[", "](https://a.example)", "![", "(", ")", "<", ">", "!", "−", "≤", "→", "⁻", "&amp;", "&#42;", "&", "😀", "สวัสดีครับ ", "мир",
  "<say>", "</say>", "<warning>", "glare</warning>", '<lang code="fr">', "</lang>", "<figure>", "</figure>",
  "<caption>", "</caption>", '<cite passage="1">', "</cite>", "<br>", "<b>", "</b>", "<sup>", "</sup>", "<table>",
  "<tr>", "<td>", "<td rowspan=2>", "</td>", "</table>", "<ol>", "<li>", "<p>", "<|im_end|>", "\\textbf{", "[^1]", "ii. ", "・",
);
const soup = fc.string({ unit: scrap, maxLength: 40, size: "max" });
const options = fc.record({
  language: fc.constantFrom("en", "de", "th"),
  maxBullets: fc.constantFrom(undefined, undefined, 2),
});
/** With a warning, an answer that comes to no text is still an answer. */
const answer = soup.map((text) => `<warning>blurred</warning>\n${text}`);

function cut(text, sizes) {
  const pieces = [];
  for (let at = 0; at < text.length; at += pieces.at(-1).length)
    pieces.push(text.slice(at, at + sizes[pieces.length % sizes.length]));
  return pieces;
}

test("however the stream is cut, the chunks and the result are the same", async () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(answer, fc.oneof(fc.constant([1]), sizes), options, async (text, cuts, how) =>
      assert.deepEqual(await read(cut(text, cuts), how), await read(text, how)),
    ),
    RUNS,
  );
});

test("any text gives a valid result that its chunks add up to", async () => {
  await fc.assert(
    fc.asyncProperty(answer, options, async (written, how) => {
      const reading = await read(written, how);
      const { text, blocks, chunks } = reading;
      readingSchema.parse(reading);
      assert.equal(chunks.map((chunk) => chunk.text).join(""), text);
      assert.deepEqual(textsOf(chunks.reduce(withChunk, [])), textsOf(blocks));
      assert.ok(blocks.length <= (how.maxBullets ?? Infinity));
      assert.doesNotMatch(JSON.stringify(blocks), /[\uFDD0-\uFDEF]/);
      for (const { text: sentence, formulas = [] } of blocks.flatMap((block) => block.sentences)) {
        assert.ok(sentence.trim() && sentence.isWellFormed());
        for (const { words, at } of formulas) assert.ok(words && sentence.startsWith(words, at));
      }
    }),
    RUNS,
  );
});

test("no word is lost or moved, and no markup is left", async () => {
  const inline = fc.constantFrom(
    "W",
    "W.",
    "**W**",
    "*W W*",
    "**W. W.**",
    "_W_",
    "`W`",
    "<b>W</b>",
    "[W](#a)",
    "W<br>W",
    "$N$",
    "**\\(N\\)**",
    'W <cite passage="1">quoted</cite>',
  );
  const line = fc.array(inline, { minLength: 1, maxLength: 4 }).map((pieces) => pieces.join(" "));
  // prettier-ignore
  const shape = fc.constantFrom(
    "@", "@\n@", "## @", "- @\n  - @", "> @", "<figure>\n@\n</figure>", '<lang code="fr">\n@\n</lang>', "<caption>@</caption>",
    "| @ | @ |\n|-|-|\n| @ | |", "<table><tr><td>@</td></tr></table>", "<ul><li>@</li></ul>",
  );
  const block = fc.tuple(shape, line).map(([outer, inner]) => outer.replaceAll("@", () => inner));
  await fc.assert(
    fc.asyncProperty(fc.array(block, { minLength: 1, maxLength: 4 }), async (blocks) => {
      const words = [];
      const written = blocks.join("\n\n").replace(/[WN]/g, (kind) => {
        words.push(`${kind === "W" ? "Word" : ""}${words.length}`);
        return words.at(-1);
      });
      assert.deepEqual((await read(written)).text.match(/[^\s.,]+/g), words);
    }),
    { ...RUNS, numRuns: RUNS.numRuns / 3 },
  );
});

test("escaped text comes through unchanged, white space aside", async () => {
  const squeezed = (text) => text.replace(/\s/g, "");
  await fc.assert(
    fc.asyncProperty(fc.oneof(soup, fc.string(), fc.string({ unit: "grapheme" })), async (text) =>
      assert.equal(squeezed((await readMarkdown(escapeText(text), "en")).text), squeezed(text)),
    ),
    RUNS,
  );
});
