import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { isChemistry } from "@/server/services/math/chemistry";
import { runMath, stopMath, warmMath } from "@/server/services/math/pool";
import { formulasOf, read } from "@/test/server/reading/read";

before(warmMath);
after(stopMath);

const { raw } = String;
const QUADRATIC = raw`x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`;

async function formula(latex, language = "en", said = "") {
  const { blocks } = await read(raw`\(${latex}\)${said && `<say>${said}</say>`}`, { language });
  return formulasOf(blocks)[0];
}

const rolesOf = (parts) => parts.map(({ role }) => role).join(" ");
const everyLevel = (parts = []) =>
  parts.length ? [parts, ...parts.flatMap((part) => everyLevel(part.parts))] : [];

test("the quadratic formula has words, a picture, braille and a denominator two levels down", async () => {
  const { words, picture, mathml, nemeth, parts } = await formula(QUADRATIC, "en", "something else");
  assert.match(
    words,
    /^x equals, the fraction with numerator negative b .* end root, and denominator 2 a, end fraction$/,
  );
  assert.equal(nemeth, "⠭⠀⠨⠅⠀⠹⠤⠃⠬⠤⠜⠃⠘⠆⠐⠤⠲⠁⠉⠻⠌⠆⠁⠼");
  assert.match(mathml, /^<math .*<mfrac>/);
  assert.ok(picture.width > 8 && picture.width < 11 && picture.height > 2 && picture.height < 3);
  assert.equal(rolesOf(parts), "leftSide operator rightSide");
  assert.equal(rolesOf(parts[2].parts), "numerator denominator");
  assert.deepEqual([parts[2].parts[1].words, parts[2].parts[1].nemeth], ["2 a", "⠼⠆⠁"]);
  assert.ok(everyLevel(parts).every((level) => level.length > 1));
});

test("only a lone letter or number has no parts", async () => {
  const formulas = await Promise.all(
    ["x", "42", raw`\sqrt{2}`, raw`\ce{H2O}`].map((latex) => formula(latex)),
  );
  assert.deepEqual(
    formulas.map(({ parts }) => parts.length),
    [0, 0, 1, 1],
  );
});

test("parts are named for what they are", async () => {
  for (const [latex, roles] of [
    ["x", ""],
    ["(a+b-c)", "term operator term operator term"],
    ["x_i^{n+1}", "base subscript exponent"],
    [raw`\sqrt[3]{x}`, "rootIndex radicand"],
    [raw`\sin x`, "function argument"],
    [raw`\sum_{i=1}^n`, "operator lowerLimit upperLimit"],
  ])
    assert.equal(rolesOf((await formula(latex)).parts), roles, latex);
  const { parts } = await formula(raw`\begin{pmatrix}1&2\\3&x+y\end{pmatrix}`);
  assert.deepEqual(
    [rolesOf(parts), rolesOf(parts[1].parts), parts[1].words],
    ["row row", "cell cell", "3, x plus y"],
  );
});

const NEAR_MISSES = [
  ["x<3", "x>3"],
  [raw`\sqrt{x}+1`, raw`\sqrt{x+1}`],
  [raw`\frac{x+1}{2}`, raw`x+\frac{1}{2}`],
  [raw`\frac{1}{x+1}+2`, raw`\frac{1}{x+1+2}`],
  [raw`\frac{a}{b}c`, raw`\frac{a}{bc}`],
  ["e^{x}+1", "e^{x+1}"],
  ["a_n+1", "a_{n+1}"],
  ["|x|+1", "|x+1|"],
  ["F(x)-f(x)", "f(x)-F(x)"],
  ["R-r", "r-R"],
  [raw`\nabla\cdot\mathbf{E}`, raw`\nabla\times\mathbf{E}`],
];

test("formulas that differ have different words, pauses aside, in each of the engine's languages", async () => {
  const alike = [];
  for (const locale of ["da", "de", "en", "es", "fr", "hi", "it", "ko", "nb", "sv"])
    for (const pair of NEAR_MISSES) {
      const [one, other] = await Promise.all(pair.map((latex) => runMath("words", latex, locale)));
      if (one.result.replaceAll(",", "") === other.result.replaceAll(",", ""))
        alike.push(`${locale}: ${one.result}`);
    }
  assert.deepEqual(alike, []);
});

test("everyday notation is said as a teacher would", async () => {
  for (const [latex, words, language] of [
    [raw`90^\circ`, "90 degrees"],
    [raw`3\,\mathrm{kg}`, "3 kilograms"],
    ["12,000 + 𝑥", "12,000 plus x"],
    ["50% + 1", "50 percent sign plus 1"],
    ["F(x)=f(x)", "cap F of x, equals f of x"],
    [raw`\sum_{i=1}^n i`, "the sum from i equals 1 to n of i"],
    ["2.718+3{,}5", "2,718 plus 3,5", "de"],
  ])
    assert.equal((await formula(latex, language)).words, words);
});

test("requests in different languages at once each get their own", async () => {
  const spoken = await Promise.all(["de", "fr", "es", "en-GB"].map((language) => formula("x<3", language)));
  assert.deepEqual(
    spoken.map(({ words }) => words),
    ["x kleiner als 3", "x inférieur à 3", "x menor que 3", "x is less than 3"],
  );
  assert.ok(spoken.every(({ words, parts, language }) => words.includes(parts[1].words) && !language));
});

test("other languages get the model's words, or English marked as such", async () => {
  const said = await formula("x+1", "pl", "iks plus jeden");
  assert.deepEqual([said.words, said.language, said.partsLanguage], ["iks plus jeden", undefined, "en"]);
  const unsaid = await formula("x+1", "pl", raw`\frac{x}{1}`);
  assert.deepEqual([unsaid.words, unsaid.language, unsaid.partsLanguage], ["x plus 1", "en", undefined]);
  assert.equal((await formula("12", "pl")).language, undefined);
});

test("chemistry takes the model's words, or is spelled out", async () => {
  assert.equal((await formula(raw`\mathrm{CO_2}`, "de", "C O zwei")).words, "C O zwei");
  const { words, parts, nemeth, picture, mathml } = await formula(raw`\ce{2H2 + O2 -> 2H2O}`);
  assert.equal(words, "2 H 2 plus O 2 yields 2 H 2 O");
  assert.deepEqual(
    parts.map((part) => part.words),
    ["2 H 2 plus O 2", "yields", "2 H 2 O"],
  );
  assert.ok(nemeth.endsWith("⠼⠆⠠⠓⠆⠠⠕"));
  assert.doesNotMatch(picture.svg + mathml, /\p{Co}/u);
  assert.equal((await formula(raw`\ce{SO4^2-}`)).words, "S O 4 charge 2 minus");
  assert.ok(["H_2O", raw`\text{Na}^+`, "CH_4"].every(isChemistry));
  assert.ok(!["F_2", "P_2V_2", "C", "V_0 + V_1", "H_0"].some(isChemistry));
});

test("a long formula is broken into lines", async () => {
  const { picture } = await formula([..."abcdefghijklmnopqrstuvwxyz"].join("+"));
  assert.ok(picture.width <= 13 && picture.height > 2);
});
