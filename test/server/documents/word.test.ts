import assert from "node:assert/strict";
import { test } from "node:test";
import { drawing, words } from "@/test/server/vision/pictures";
import { refusal } from "@/test/server/vision/upload";
import { cellsOf, docx, HALF, officeZip, part } from "./officeFiles";
import { outline, read } from "./read";

const run = (text, format = "") => `<w:r><w:rPr>${format}</w:rPr><w:t>${text}</w:t></w:r>`;
const holding = (...content) => `<w:p>${content.join("")}</w:p>`;
const paragraph = (text, properties = "") => holding(`<w:pPr>${properties}</w:pPr>`, run(text));
const styled = (text, style) => paragraph(text, `<w:pStyle w:val="${style}"/>`);
const numbered = (list, depth = 0) =>
  `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${list}"/></w:numPr>`;
const picture = (target, alt = "") =>
  holding(
    `<w:r><w:drawing><wp:inline><wp:docPr descr="${alt}"/><a:blip r:embed="${target}"/></wp:inline></w:drawing></w:r>`,
  );
const PAGE_BREAK = holding('<w:r><w:br w:type="page"/></w:r>');

function list(id, ...levels) {
  const level = ([format, label, start = 1], depth) =>
    `<w:lvl w:ilvl="${depth}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${label}"/></w:lvl>`;
  return `<w:abstractNum w:abstractNumId="${id}">${levels.map(level).join("")}</w:abstractNum>
    <w:num w:numId="${id}"><w:abstractNumId w:val="${id}"/></w:num>`;
}

const firstPage = async (body, parts?) => (await read(docx(body, parts))).result.pages[0];

test("headings and lists keep their printed numbers, in any language of Word", async () => {
  const style = (id, name, list) =>
    `<w:style w:styleId="${id}"><w:name w:val="${name}"/><w:pPr>${numbered(list)}</w:pPr></w:style>`;
  const items = [0, 1, 1, 0, 1].map((depth) => paragraph("Solve it.", numbered(1, depth)));
  const page = await firstPage([styled("Cells", "berschrift2"), ...items, styled("A point.", "Punkt")], {
    "styles.xml": part("w:styles", style("berschrift2", "heading 2", 2) + style("Punkt", "List Bullet", 3)),
    "numbering.xml": part(
      "w:numbering",
      list(1, ["decimal", "%1.", 9], ["lowerLetter", "%2)"]) +
        list(2, ["upperRoman", "Part %1", 4]) +
        list(3, ["bullet", "o"]),
    ),
  });
  assert.deepEqual(outline(page), [
    "heading 2: Part IV Cells",
    "list 0: 9. Solve it.",
    "list 1: a) Solve it.",
    "list 1: b) Solve it.",
    "list 0: 10. Solve it.",
    "list 1: a) Solve it.",
    "list 0: A point.",
  ]);
});

test("what is printed is read as typed, and what is not is left out", async () => {
  const raised = (text) => run(text, '<w:vertAlign w:val="superscript"/>');
  const box = `<w:txbxContent>${paragraph("In a box.")}</w:txbxContent>`;
  const page = await firstPage(
    [
      paragraph("# 2*3*4 is $5 and $x$ &lt;figure&gt;"),
      holding(
        run("1"),
        run(". Name"),
        "<w:r><w:tab/></w:r>",
        run("10"),
        raised("-"),
        raised("3"),
        run(" answer", "<w:vanish/>"),
      ),
      `<w:sdt><w:sdtContent>${holding(run("In a control"), '<w:r><w:footnoteReference w:id="7"/></w:r>')}</w:sdtContent></w:sdt>`,
      holding(`<w:r><mc:AlternateContent><mc:Choice><w:drawing>${box}</w:drawing></mc:Choice>
        <mc:Fallback><w:pict>${box}</w:pict></mc:Fallback></mc:AlternateContent></w:r>`),
    ],
    { "footnotes.xml": part("w:footnotes", `<w:footnote w:id="7">${paragraph("A source.")}</w:footnote>`) },
  );
  assert.deepEqual(outline(page), [
    "paragraph: # 2*3*4 is $5 and $x$ <figure>",
    "list 0: 1. Name 10 to the negative 3 power",
    "paragraph: In a control [1]",
    "paragraph: [1] A source.",
    "paragraph: In a box.",
  ]);
});

test("equations and tables are kept, with a merged cell in each of its rows", async () => {
  const cell = (content, merge = "") => `<w:tc><w:tcPr>${merge}</w:tcPr>${holding(content)}</w:tc>`;
  const rows = [
    cell(run("Group")) + cell(run("|x|")),
    cell(run("A"), '<w:vMerge w:val="restart"/>') + cell(HALF),
    cell("", "<w:vMerge/>") + cell(run("7")),
  ];
  const table = `<w:tbl>${rows.map((row) => `<w:tr>${row}</w:tr>`).join("")}</w:tbl>`;
  const { blocks } = await firstPage([holding(run("Take "), HALF, run(" of it.")), holding(HALF), table]);
  assert.deepEqual(
    blocks.map(({ type }) => type),
    ["paragraph", "formula", "table"],
  );
  assert.match(blocks[0].sentences[0].text, /^Take [^\\]+ of it\.$/);
  assert.equal(blocks[1].sentences[0].formulas[0].latex, "\\frac{x}2");
  assert.deepEqual(cellsOf(blocks[2].table), [
    ["Group", "|x|"],
    ["A", "\\frac{x}2"],
    ["A", "7"],
  ]);
});

test("roots, isotopes, systems, binomials and accents keep their meaning", async () => {
  const m = (name, ...content) =>
    `<m:${name}>${content.map((item) => (item[0] === "<" ? item : `<m:r><m:t>${item}</m:t></m:r>`)).join("")}</m:${name}>`;
  const equations = {
    "\\sqrt{x}": m("rad", m("e", "x")),
    "{}_6^{14} C": m("sPre", m("sub", "6"), m("sup", "14"), m("e", "C")),
    "\\{\\begin{matrix} x =1 \\\\ y =2\\end{matrix}": m(
      "d",
      m("dPr", '<m:begChr m:val="{"/><m:endChr m:val=""/>'),
      m("e", m("eqArr", m("e", "x&amp;=1"), m("e", "y&amp;=2"))),
    ),
    "(\\begin{matrix}5 \\\\ 2\\end{matrix})": m(
      "d",
      m("e", m("f", m("fPr", '<m:type m:val="noBar"/>'), m("num", "5"), m("den", "2"))),
    ),
    "\\overline{x}": m("acc", m("accPr", '<m:chr m:val="\u0305"/>'), m("e", "x")),
    "{{\\sin}^2}{x}": m("func", m("fName", m("sSup", m("e", "sin"), m("sup", "2"))), m("e", "x")),
  };
  const { blocks } = await firstPage(
    Object.values(equations).map((equation) => holding(m("oMath", equation))),
  );
  assert.deepEqual(
    blocks.map(({ sentences }) => sentences[0].formulas[0].latex),
    Object.keys(equations),
  );
});

test("only a page with a picture to describe is charged, once", async () => {
  const png = await drawing(words("Leaf", { size: 200 }))
    .resize(300)
    .png()
    .toBuffer();
  const file = docx(
    [
      ...[
        paragraph("Before."),
        picture("media/image1.png"),
        picture("media/image2.png", "leaf.png"),
        PAGE_BREAK,
      ],
      ...[picture("media/image1.png", "An oak leaf."), PAGE_BREAK],
      picture("media/image3.emf"),
    ],
    { "media/image1.png": png, "media/image2.png": png, "media/image3.emf": "\x01\0\0\0" },
  );
  const { result, events, meter, prompts } = await read(file, {}, { reply: "<figure>\nA leaf.\n</figure>" });
  assert.deepEqual(result.pages.map(outline), [
    ["paragraph: Before.", "figure: A leaf.", "figure: A leaf."],
    ["figure: An oak leaf."],
    ["figure: A picture here could not be read."],
  ]);
  assert.equal(
    events("message")
      .map(({ text }) => text)
      .join(""),
    result.pages[0].text,
  );
  assert.deepEqual([meter.charged, prompts.map(({ task }) => task)], [1, ["picture", "picture"]]);
});

test("pages fall where Word last put them, or else at a heading or when full", async () => {
  const starts = async (body) => (await read(docx(body))).result.pages.map(({ text }) => text.slice(0, 3));
  const long = (word) => paragraph(`${word} `.repeat(500));
  assert.deepEqual(await starts([long("One"), styled("Two", "Heading1"), long("and"), long("Six")]), [
    "One",
    "Two",
    "Six",
  ]);
  const turned = holding("<w:r><w:lastRenderedPageBreak/><w:t>Ten</w:t></w:r>");
  assert.deepEqual(await starts([long("One"), long("Two"), turned]), ["One", "Ten"]);
});

test("an office file that cannot be read is refused by its cause", async () => {
  const damaged = refusal("unsupported_media", "damaged_file");
  await assert.rejects(read(docx([paragraph("Cut short")]).subarray(0, 400)), damaged);
  await assert.rejects(read(docx(["<w:p>"])), damaged);
  await assert.rejects(read(officeZip("xl/workbook.xml", {})), refusal("unsupported_media", "not_document"));
  await assert.rejects(read(docx([" ".repeat(26_000_000)])), refusal("too_large", "too_complex"));
});
