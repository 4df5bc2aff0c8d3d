import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { Lane } from "@/server/services/math/lane";
import { runMath, stopMath, warmMath } from "@/server/services/math/pool";
import { formulasOf, read } from "@/test/server/reading/read";

before(warmMath);
after(stopMath);

const { raw } = String;

test("MathML and pictures hold no link, script or style, and the picture draws", async () => {
  for (const latex of [
    raw`\href{javascript:alert(1)}{x}`,
    raw`\require{html}\style{color:red}{x}\class{a}{y}\cssId{b}{z}`,
    raw`\mmlToken{mi}[href="javascript:a" style="color:red" class="a" id="b" mathbackground="red"]{x}`,
    raw`\color{red}x\text{<img src=x> \& more}`,
    raw`\overline{abc}\left(\begin{array}{c|c}1&2\\\hline 3&4\\5&6\\7&8\end{array}\right)\tag{1}\label{a}`,
  ]) {
    const { mathml, picture } = (await runMath("details", latex, "en")).result;
    assert.doesNotMatch(mathml + picture.svg, /href|javascript| style=|class=|data-|red\b|<img|<a\b/, latex);
    assert.doesNotMatch(mathml, / id=/);
    assert.match(picture.svg, /^<svg xmlns="[^"]+" viewBox="[-\d. ]+">(?!.*<svg).*fill="currentColor"/);
    const { channels } = await sharp(Buffer.from(picture.svg), { density: 2 }).stats();
    assert.ok(channels[3].mean > 0 && channels[3].mean < 128, latex);
  }
});

test("what one formula defines, the next does not know", async (t) => {
  const lane = new Lane({ workers: 1, maxElements: 100, timeLimitMs: 30_000 });
  t.after(() => lane.stop());
  for (const definition of [
    raw`\renewcommand{\pi}{3}`,
    raw`\def\pi{3}`,
    raw`\let\pi=3`,
    raw`\DeclareMathOperator{\pi}{3}`,
  ]) {
    assert.equal((await lane.run("words", raw`${definition}\pi`, "en")).result, "3");
    assert.equal((await lane.run("words", raw`\pi`, "en")).result, "pi");
  }
});

test("a broken or huge formula costs only itself", async () => {
  for (const latex of [
    raw`\frac{1}{`,
    raw`\unknown{x}^2`,
    raw`\def\a{\a\a}\a`,
    raw`\begin{array}{*{999999999}{c}}1\end{array}`,
    `${"x+".repeat(2000)}1`,
  ]) {
    const { text, blocks } = await read(raw`First \(${latex}\) and then \(y^2\).`);
    assert.match(text, /^First [^\\{}^]+ and then y squared\.$/);
    assert.deepEqual(
      formulasOf(blocks).map(({ picture }) => Boolean(picture)),
      [false, true],
    );
  }
  assert.equal((await read(raw`\(\frac{1}{\)<say>one half</say>`)).text, "one half");
});

test("any LaTeX comes to words that hold none", async () => {
  const scraps =
    raw`x H O 2 3,500 + = ^ _ { } ( ) [ ] & % ' | \\ \, \frac \sqrt \left \right \text \ce \sum \pi \unknown
    \begin{matrix} \end{matrix} {y} ->`.split(/\s+/);
  const latex = fc.array(fc.constantFrom(...scraps), { maxLength: 6 }).map((all) => `x ${all.join(" ")}`);
  const property = fc.asyncProperty(latex, fc.constantFrom("en", "ja"), async (written, language) => {
    const { text } = await read(raw`Take \(${written} \) now.`, { language });
    assert.match(text, /^Take [^\\{}^_]+ now\.$/);
  });
  await fc.assert(property, { seed: 4, numRuns: 100 });
});

test("a usual formula does not wait behind a large one", async () => {
  const large = runMath("words", `${"x+y-".repeat(110)}1`, "en");
  assert.deepEqual(await Promise.race([large, runMath("words", "x+1", "en")]), { result: "x plus 1" });
  assert.match((await large).result, /^x plus y minus/);
});

test("a worker that runs out of time is replaced", async (t) => {
  const limits = { workers: 1, maxElements: 10_000, timeLimitMs: 1 };
  const lane = new Lane(limits);
  t.after(() => lane.stop());
  assert.deepEqual(await lane.run("words", "x+y-".repeat(1000), "en"), { failure: "tooSlow" });
  limits.timeLimitMs = 30_000;
  assert.deepEqual(await lane.run("words", "x+1", "en"), { result: "x plus 1" });
});
