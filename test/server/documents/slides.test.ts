import assert from "node:assert/strict";
import { test } from "node:test";
import { speakerNotes } from "@/server/services/documents/labels";
import { cellsOf, HALF, part, pptx, shapes } from "./officeFiles";
import { outline, read } from "./read";

const line = (text, properties = "") => `<a:p>${properties}<a:r><a:t>${text}</a:t></a:r></a:p>`;
const shape = (placeholder, ...lines) =>
  `<p:sp><p:nvSpPr><p:nvPr>${placeholder && `<p:ph type="${placeholder}"/>`}</p:nvPr></p:nvSpPr>
    <p:txBody>${lines.join("")}</p:txBody></p:sp>`;
const frame = (content) =>
  `<p:graphicFrame><a:graphic><a:graphicData>${content}</a:graphicData></a:graphic></p:graphicFrame>`;
const EQUATION = `<a:p><a14:m>${HALF}</a14:m></a:p>`;

test("slides come in the order shown, each with its own notes", async () => {
  const lettered = '<a:pPr lvl="1"><a:buAutoNum type="alphaLcParenR" startAt="3"/></a:pPr>';
  const body = shape("body", line("Parts"), line("Wall", lettered), line("Core", lettered));
  const file = pptx(
    [
      { content: body + shape("title", line("Cells")) + shape("sldNum", line("1")) },
      { content: "" },
      { content: shape("title", line("End")), linked: ["../notesSlides/notesSlide1.xml"] },
    ],
    {
      "notesSlides/notesSlide1.xml": shapes(
        "p:notes",
        shape("body", line("Set the homework.")) + shape("sldNum", line("3")),
      ),
    },
  );
  const { result, meter } = await read(file, { language: "es-MX" });
  assert.deepEqual(result.pages.map(outline), [
    ["heading 1: Cells", "list 0: Parts", "list 1: c) Wall", "list 1: d) Core"],
    [],
    ["heading 1: End", "heading 2: Notas del orador", "paragraph: Set the homework."],
  ]);
  assert.deepEqual([result.pages[1].warnings, meter.charged], [["blank"], 0]);
});

test("equations are kept as PowerPoint saves them, in a shape or a table", async () => {
  const row = (...cells) =>
    `<a:tr>${cells.map((cell) => `<a:tc><a:txBody>${cell}</a:txBody></a:tc>`).join("")}</a:tr>`;
  const content = `<mc:AlternateContent><mc:Choice>${shape("", EQUATION)}</mc:Choice>
    <mc:Fallback>${shape("", line("Fallback"))}</mc:Fallback></mc:AlternateContent>
    ${frame(`<a:tbl>${row(line("Name"), line("Value"))}${row(line("Half"), EQUATION)}</a:tbl>`)}`;
  const [formula, table, ...rest] = (await read(pptx([{ content }]))).result.pages[0].blocks;
  assert.equal(formula.sentences[0].formulas[0].latex, "\\frac{x}2");
  assert.deepEqual(cellsOf(table.table), [
    ["Name", "Value"],
    ["Half", "\\frac{x}2"],
  ]);
  assert.deepEqual(rest, []);
});

test("a chart gives its data, a diagram its words, and a bare drawing is not called blank", async () => {
  const points = (...values) =>
    values.map((value, at) => `<c:pt idx="${at}"><c:v>${value}</c:v></c:pt>`).join("");
  const chart = `<c:chart><c:title>${line("Rainfall")}</c:title><c:ser><c:tx>${points("Share")}</c:tx>
    <c:cat><c:formatCode>m/d/yyyy</c:formatCode>${points(45413, 45444)}</c:cat>
    <c:val><c:formatCode>0%</c:formatCode>${points("0.044000000000000004", 0.07)}</c:val></c:ser></c:chart>`;
  const file = pptx(
    [
      { content: frame('<c:chart r:id="../charts/chart1.xml"/>'), linked: ["../charts/chart1.xml"] },
      { content: frame('<dgm:relIds r:dm="../diagrams/data1.xml"/>'), linked: ["../diagrams/data1.xml"] },
      { content: shape("") },
    ],
    {
      "charts/chart1.xml": part("c:chartSpace", chart),
      "diagrams/data1.xml": part(
        "dgm:dataModel",
        `<dgm:t>${line("Egg")}</dgm:t><dgm:t>${line("Larva")}</dgm:t>`,
      ),
    },
  );
  const [
    {
      blocks: [figure],
    },
    ...others
  ] = (await read(file)).result.pages;
  assert.equal(figure.sentences[0].text, "Rainfall");
  assert.deepEqual(cellsOf(figure.table), [
    ["", "Share"],
    ["2024-05-01", "4.4%"],
    ["2024-06-01", "7%"],
  ]);
  assert.deepEqual(others.map(outline), [
    ["list 0: Egg", "list 0: Larva"],
    ["figure: A picture here could not be read."],
  ]);
});

test("a label follows the script of the language, and falls back to marked English", () => {
  assert.deepEqual(
    ["zh-TW", "zh", "pt"].flatMap((tag) => outline(speakerNotes(tag))),
    ["heading 2: 演講者備忘稿", "heading 2: 演讲者备注", "heading 2: Anotações do apresentador"],
  );
  assert.equal(speakerNotes("sw").blocks[0].language, "en");
});
