import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { stopMath, warmMath } from "@/server/services/math/pool";
import { escapeMarkup } from "@/server/services/reading/escapeText";
import { formatRules } from "@/server/services/reading/formatRules";
import { read } from "./read";

before(warmMath);
after(stopMath);

const { raw } = String;

const UNCHANGED = [
  "It costs $5 and $10, or $5-$10.",
  "Pay US$5, R$ 10, 5$ or 6$.",
  "Use $HOME/$USER and $PATH.",
  "Price ($) and cost ($) differ.",
  "So 2*3*4 is 2 * 3 * 4, and x**2 + y**2 is (a+b)*(c+d)*2.",
  "Call __init__ with *args and **kwargs in snake_case_name.",
  "A List<String> or Map<K, V> or Vec<3> where a<b and c>d.",
  "Use COUNT(*) or SUM(*) on *.txt and *.md with rows[i](x).",
  "Write a -> b, a => b or cout << 1.",
  raw`Open C:\times\new and print \n.`,
  "Name: ______ Date: ______",
  "The <p> tag and the <b> tag.",
  "See https://example.org/_a_/b_c_ for Q&A.",
  "#1 is C# and takes ~5 or ~6 days on 3 m².",
  "Match ^a, [^0-9] or mask^flags, and smile ^_^.",
  "E. coli is -5 on a 1-10 scale.",
];

for (const text of UNCHANGED) test(`keeps ${text}`, async () => assert.equal((await read(text)).text, text));

const CLEANED = [
  ["**Bold**, *slanted*, _low_, ***both*** and ~~struck~~.", "Bold, slanted, low, both and struck."],
  ["**Note:**text, **P**owers and walk**ed**.", "Note:text, Powers and walked."],
  ["*First one. Second one.* Third **one. Fourth** one.", "First one. Second one. Third one. Fourth one."],
  ["**「光合成」**は大切です。*はい。*そうです。", "「光合成」は大切です。はい。そうです。"],
  ['It stops. <cite passage="3', "It stops."],
  ["It stops at **The end", "It stops at The end"],
  ["Run `a*b*c  < $x$. Then` now.", "Run a*b*c  < $x$. Then now."],
  [
    "[The site](https://example.org/a_b_) has ![a cat](cat.png).",
    "The site (https://example.org/a_b_) has a cat.",
  ],
  ["> Quoted &amp; \\*kept\\*.\n\n---\n\nNext.", "Quoted & *kept*.\n\nNext."],
  ['One<br>two <b>bold</b> <span class="x">span</span>.', "One two bold span."],
  ["H<sub>2</sub>O, x<sup>2</sup>, 1<sup>st</sup>.", "H₂O, x², 1st."],
  ["Take 10<sup>-3</sup> or 10⁻³.", "Take 10 to the negative 3 power or 10 to the negative 3 power."],
  ["```markdown\r\n# Title #\r\n\r\nText.\r\n```\r\n", "Title\n\nText."],
  ["If x < 3 or x > 3.", "If x is less than 3 or x is greater than 3."],
  ["With p<0.05 and y >= 2.", "With p is less than 0.05 and y is greater than or equal to 2."],
  [
    "It was a −5 degree night, with age ≤ 4.",
    "It was a negative 5 degree night, with age is less than or equal to 4.",
  ],
  [
    "So 3^2 = 9, 10^-3 and 2^(n+1).",
    "So 3 squared equals 9, 10 to the negative 3 power and 2 raised to the n plus 1 power.",
  ],
  ["Type `x^2`.", "Type x^2."],
  ["> [!TIP]\n> It is brief[^1].", "TIP: It is brief[1]."],
  ["i. one\nii. two\n・三", "i. one\nii. two\n三"],
  ["<answer>It is <|begin_of_box|>42<|end_of_box|>.</answer><|im_end|>", "It is 42."],
  [raw`A \textbf{bold} word.`, "A bold word."],
  [raw`Let $x \in \R$.`, "Let x is a member of the real numbers."],
  [
    raw`Do $3 + ___$ and $4 + \underline{\hspace{1cm}}$.`,
    "Do 3 plus question mark and 4 plus question mark.",
  ],
  [
    "An open $$x^2\n\nThen come some words.\n\n$$y^2$$",
    "An open x squared\n\nThen come some words.\n\ny squared",
  ],
  ["> 5", "is greater than 5"],
  ["The $n$th of 5$\\times$3.", "The nth of 5 times 3."],
  ["So $x=1.$ Next.", "So x equals 1. Next."],
  [raw`Take \frac{1}{2} of \alpha.`, "Take one half of alpha."],
  [raw`Take \(x^2 and go on.`, "Take x squared and go on."],
  [raw`Take \(x^2<say>its square</say> now.`, "Take x squared now."],
  [raw`Take \(x^2<say>its square</say> + 1\).`, "Take x squared plus 1."],
  ["<table>Stray $x$<tr><td>$y$</table>", "Stray x\n\ny"],
  ["Take $x^2$<say>x squared and go on.", "Take x squared x squared and go on."],
  ["<warning>Never mix bleach and acid.</warning>", "Never mix bleach and acid."],
  [escapeMarkup("- *If* x < 3 in <b>$5</b>"), "- *If* x is less than 3 in <b>$5</b>"],
];

for (const [written, text] of CLEANED)
  test(`cleans ${JSON.stringify(written)}`, async () => assert.equal((await read(written)).text, text));

test("a formula on its own line is a block, in any usual delimiter", async () => {
  for (const written of [
    "$x^2$",
    "$ x^2 $",
    "$`x^2`$",
    "$$\n\nx^2\n\n$$\n<say>the square</say>",
    raw`\(x^2\).`,
    raw`\[ x^2 <say>the square</say>\]`,
    raw`\\(x^2\\)`,
    raw`\begin{equation*}x^2\end{equation*}`,
    "```math\nx^2\n```",
  ]) {
    const { blocks, text } = await read(`Before:\n${written}\nAfter.`);
    assert.equal(text, "Before:\n\nx squared\n\nAfter.", written);
    assert.equal(blocks[1].type, "formula", written);
  }
});

test("blank lines inside a formula do not end it", async () => {
  const lines = [raw`\begin{aligned} x &= 1 \\`, raw`y &= 2 \text{ for all time}`, raw`\end{aligned}`];
  for (const [opener, closer] of [
    ["$$", "$$"],
    ["\\[", "\\]"],
    ["", ""],
  ]) {
    const spoken = async (gap) => (await read(`${opener}\n${lines.join(gap)}\n${closer}\nSo x = 1.`)).text;
    assert.equal(await spoken("\n\n"), await spoken("\n"));
  }
});

test("a formula finds its words past any script's punctuation, and in brackets", async () => {
  for (const [language, written, text] of [
    ["zh-Hans", raw`结果是\(x^2\)。<say>x的平方</say>`, "结果是x的平方。"],
    ["ja", raw`式は\(a^2\)（<say>aの二乗</say>）です。`, "式はaの二乗です。"],
    ["ar", raw`لدينا \(x^2\)،<say>س تربيع</say> هنا.`, "لدينا س تربيع، هنا."],
    ["pl", raw`Ile to \(2^3\)? <say>dwa do trzeciej</say>`, "Ile to dwa do trzeciej?"],
    ["en", raw`Take \(x^2\) (<say>its square</say>) now.`, "Take x squared now."],
  ]) {
    assert.equal((await read([...written], { language })).text, text);
  }
});

test("the format names the language, and asks for warnings and citations only where they are read", () => {
  assert.match(formatRules("pt-BR"), /Brazilian Portuguese/);
  assert.doesNotMatch(formatRules("en"), /<warning>|<cite/);
  assert.match(formatRules("en", { page: true }), /<warning>.*<lang .*<figure estimated>/s);
  assert.match(formatRules("en", { quotes: true }), /<cite passage=/);
});
