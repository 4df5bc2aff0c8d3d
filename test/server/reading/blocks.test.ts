import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { stopMath, warmMath } from "@/server/services/math/pool";
import { cellsOf, formulasOf, read, textsOf } from "./read";

before(warmMath);
after(stopMath);

const languagesOf = async (text, language) =>
  (await read(text, { language })).blocks.map((block) => block.language);

test("list items keep their numbers and their depth", async () => {
  for (const written of [
    "## Sheet\n7. Add them. Show how.\n   - Use a pencil\n8. Check\n   your sum\nThe end.",
    '<h2>Sheet</h2><ol start="7"><li>Add them. Show how.<ul><li>Use a pencil</li></ul><li>Check your sum</ol>The end.',
  ]) {
    const { blocks } = await read(written);
    assert.deepEqual(textsOf(blocks), [
      ["Sheet"],
      ["7. Add them.", "Show how."],
      ["Use a pencil"],
      ["8. Check your sum"],
      ["The end."],
    ]);
    assert.deepEqual(
      blocks.map(({ sentences, ...head }) => Object.values(head).join()),
      ["heading,2", "list,true,0", "list,false,1", "list,true,0", "paragraph"],
    );
  }
});

test("short lines are sentences of their own, and wrapped lines are joined", async () => {
  const wrapped =
    "The largest city of the country and its seat of government is\nParis, which lies\non the Seine.";
  assert.deepEqual(textsOf((await read(`Ada Byron\nRoom 4\n\n${wrapped}`)).blocks), [
    ["Ada Byron", "Room 4"],
    [wrapped.replaceAll("\n", " ")],
  ]);
});

test("code is kept line for line, also inside a wrapped answer", async () => {
  const lines = ["def f(*a, **k):", "    # $x$ <b>is</b> &amp;", "\treturn a < 3"];
  const { blocks } = await read(["```markdown", "```python", ...lines, "```", "Done.", "```"].join("\n"));
  assert.deepEqual(textsOf(blocks), [lines, ["Done."]]);
  assert.equal(blocks[0].type, "code");
});

test("a table comes whole, on its first chunk, with formulas in its cells", async () => {
  const { blocks, chunks } = await read(
    "<caption>Costs</caption>\n\n| Item | Cost ($) | Fee ($) |\n|:--|--|--:|\n| **Pen** | | $6 |\n| $|x|$ | `a|b` | - | spare |\n| Ink |\nAfter.",
  );
  const { table } = blocks[0];
  assert.equal(table.caption, "Costs");
  assert.deepEqual(cellsOf(table), [
    ["Item", "Cost ($)", "Fee ($)", ""],
    ["Pen", "", "$6", ""],
    ["the absolute value of x, end absolute value", "a|b", "-", "spare"],
    ["Ink", "", "", ""],
  ]);
  assert.deepEqual(textsOf(blocks)[0].slice(0, 3), ["Costs", "Item, Cost ($), Fee ($)", "Pen, Fee ($): $6"]);
  assert.deepEqual(cellsOf(chunks[0].table), cellsOf(table));
  assert.equal(chunks.filter((chunk) => chunk.table).length, 1);
  assert.ok(table.rows[1][0].formulas[0].picture);
  assert.doesNotMatch(JSON.stringify(chunks), /svg|nemeth/);
});

test("a table needs no outer bars, and bars alone make no table", async () => {
  assert.deepEqual(cellsOf((await read("A | B\n--|--\n1 | 2")).blocks[0].table), [
    ["A", "B"],
    ["1", "2"],
  ]);
  assert.equal((await read("|x| is a size, as is |y|\nP(A | B) is not.")).blocks[0].type, "paragraph");
});

test("merged cells of an HTML table are repeated under their headers", async () => {
  const { blocks } = await read(
    '<table><caption>Marks</caption>\n<thead><tr><th>Who</th><th colspan="2">Term</th></tr></thead>\n\n<tr>\n <td rowspan=2>Ann</td><td><b>1</b></td><td><p>2</p></td></tr><tr><td>3<td>4</table>\nAfter.',
  );
  assert.deepEqual(cellsOf(blocks[0].table), [
    ["Who", "Term", "Term"],
    ["Ann", "1", "2"],
    ["Ann", "3", "4"],
  ]);
  assert.equal(blocks[0].table.caption, "Marks");
  assert.deepEqual(textsOf(blocks)[1], ["After."]);
});

test("a caption without a table is text", async () => {
  assert.equal((await read("<caption>A map</caption>\nIt is old.")).text, "A map\n\nIt is old.");
});

test("a figure holds its description and its data, closed or not", async () => {
  for (const closer of ["\n</figure>\n", "</figure>", "\n\n"]) {
    const { blocks } = await read(
      `<figure estimated>A bar chart.\n\n- It rises.\n\n| Year | Sales |\n|-|-|\n| 2020 | 4 |${closer}After.`,
    );
    assert.deepEqual(textsOf(blocks), [["A bar chart.", "It rises."], ["After."]]);
    assert.deepEqual(cellsOf(blocks[0].table), [
      ["Year", "Sales"],
      ["2020", "4"],
    ]);
    assert.deepEqual(
      [blocks[0].type, blocks[0].table.estimated, blocks[1].type],
      ["figure", true, "paragraph"],
    );
  }
});

test("a marked language goes on its blocks, whose math stays in the answer's", async () => {
  const { blocks } = await read(
    'It says: <lang code="fr">Il a $x+1$ ans</lang>.\n<lang code="en-GB">\nThe end.\n</lang>',
  );
  assert.deepEqual(textsOf(blocks), [["It says:"], ["Il a x plus 1 ans."], ["The end."]]);
  assert.deepEqual(
    blocks.map((block) => block.language),
    [undefined, "fr", undefined],
  );
  assert.equal(formulasOf(blocks)[0].language, "en");
  assert.deepEqual(await languagesOf('A poem\n<lang code="fr">\nBonjour', "en"), [undefined, "fr"]);
  assert.equal(
    (await read('The word <lang code="fr">chat</lang> means cat.')).text,
    "The word chat means cat.",
  );
});

test("an unmarked block in another script gets its likeliest language", async () => {
  assert.deepEqual(
    await languagesOf("Це її книга.\n\nこれは本です。\n\n这是书。\n\nیہ کتاب ہے۔\n\nα, β", "en"),
    ["uk", "ja", "zh-Hans", "ur", undefined],
  );
  assert.deepEqual(
    await languagesOf("Это DNA polymerase. The cell is small.\n\nDNA\n\nLa vie est belle.", "ru"),
    [undefined, "en", undefined, "fr"],
  );
  assert.deepEqual(await languagesOf("光合成", "ja"), [undefined]);
});

test("citations leave the text and become quotes", async () => {
  const { text, quotes } = await read(
    'Cells divide <cite passage="3">by *mitosis*. Twice</cite>. They grow.<cite passage=4>$5</cite>So on. <cite passage="5">left open. The end.',
  );
  assert.equal(text, "Cells divide. They grow. So on. The end.");
  assert.deepEqual(quotes, [
    { passage: 3, text: "by *mitosis*. Twice" },
    { passage: 4, text: "$5" },
    { passage: 5, text: "left open" },
  ]);
});

const BULLETS = [
  [
    "- A one\n- B two\n- C three\n- Essay due Friday",
    [["A one"], ["B two"], ["C three;", "Essay due Friday"]],
  ],
  [
    "# Cells\nKey points:\n1. First.\n   - Inner.\n2. Second.",
    [["Cells:", "Key points:", "First.", "Inner."], ["Second."]],
  ],
  ["First. Second.\n\nThird. Fourth.", [["First."], ["Second."], ["Third.", "Fourth."]]],
  ["1. Zellen.\n15. März ist Abgabe.", [["Zellen."], ["15. März ist Abgabe."]]],
];

test("a short summary is a flat list that loses nothing", async () => {
  for (const [written, items] of BULLETS) {
    const { blocks } = await read(written, { maxBullets: 3 });
    assert.deepEqual(textsOf(blocks), items);
    assert.ok(blocks.every(({ type, ordered, depth }) => type === "list" && !ordered && depth === 0));
  }
});
