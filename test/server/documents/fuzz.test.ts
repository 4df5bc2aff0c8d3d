import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { officePages } from "@/server/services/documents/parsing/office/officePages";
import { docx, HALF, part, pptx } from "./officeFiles";

const RUNS = { seed: 3, numRuns: 150 };

/** In a form, @ is the content, ? an attribute's value, and WORD a word that must come through. */
const filled = (forms, content = fc.constant("")) =>
  fc
    .tuple(
      fc.constantFrom(...forms),
      fc.array(content, { minLength: 1, maxLength: 3 }),
      fc.constantFrom("0", "1", "2", "9", "-1", "1.5", "", "x", "99999999999"),
    )
    .map(([form, inside, value]) => form.replaceAll("?", value).replace("@", inside.join("")));

async function assertKeepsWords(content, fileOf) {
  const words = [];
  const xml = content.replaceAll("WORD", () => words[words.push(`w${words.length}x`) - 1]);
  const read = JSON.stringify(await officePages(Buffer.from(fileOf(xml)), { language: "en" }));
  assert.deepEqual(
    words.filter((word) => !read.includes(word)),
    [],
  );
}

test("no word of a Word file is lost, however its parts are nested and numbered", async () => {
  const text = "<w:r><w:t>WORD</w:t></w:r>";
  const run = filled([
    text,
    HALF,
    `<w:hyperlink>${text}</w:hyperlink>`,
    `<w:ins>${text}</w:ins>`,
    `<w:moveTo>${text}</w:moveTo>`,
    `<w:smartTag>${text}</w:smartTag>`,
    `<w:fldSimple w:instr="?">${text}</w:fldSimple>`,
    `<w:dir>${text}</w:dir>`,
    `<w:r><w:ruby><w:rubyBase>${text}</w:rubyBase></w:ruby></w:r>`,
    `<w:r><w:pict><w:txbxContent><w:p>${text}</w:p></w:txbxContent></w:pict></w:r>`,
    '<w:r><w:t>WORD</w:t><w:br w:type="page"/><w:t>WORD</w:t></w:r>',
    '<w:r><w:lastRenderedPageBreak/><w:sym w:font="Symbol" w:char="?"/></w:r>',
    '<w:r><w:drawing><wp:inline><wp:docPr descr="WORD"/></wp:inline></w:drawing></w:r>',
  ]);
  const styles = [
    "",
    '<w:outlineLvl w:val="?"/>',
    '<w:numPr><w:ilvl w:val="?"/><w:numId w:val="1"/></w:numPr>',
  ];
  const merges = ["", '<w:gridSpan w:val="?"/>', '<w:vMerge w:val="restart"/>'];
  const { block } = fc.letrec((tie) => ({
    block: fc.oneof(
      { maxDepth: 2 },
      filled(
        styles.map((style) => `<w:p><w:pPr>${style}</w:pPr>@</w:p>`),
        run,
      ),
      filled(["@", "<w:sdt><w:sdtContent>@</w:sdtContent></w:sdt>"], tie("block")),
      filled(["<w:tbl>@</w:tbl>"], filled(["<w:tr>@</w:tr>"], tie("cell"))),
    ),
    cell: filled(
      merges.map((merge) => `<w:tc><w:tcPr>${merge}</w:tcPr>@</w:tc>`),
      tie("block"),
    ),
  }));
  const numbering = part("w:numbering", '<w:num w:numId="1"/>');
  const fileOf = (xml) => docx([xml], { "numbering.xml": numbering });
  await fc.assert(
    fc.asyncProperty(block, (content) => assertKeepsWords(content, fileOf)),
    RUNS,
  );
});

test("no word of a slide is lost, however its shapes are grouped and numbered", async () => {
  const run = filled([
    '<a:r><a:rPr baseline="?"/><a:t>WORD</a:t></a:r>',
    "<a:fld><a:t>WORD</a:t></a:fld>",
    "<a:br/>",
    `<a14:m>${HALF}</a14:m>`,
  ]);
  const bullets = ["", "<a:buNone/>", '<a:buAutoNum type="romanLcPeriod" startAt="?"/>'];
  const line = filled(
    ["<a:p>@</a:p>", ...bullets.map((bullet) => `<a:p><a:pPr lvl="?">${bullet}</a:pPr>@</a:p>`)],
    run,
  );
  const roles = ["", '<p:ph type="title"/>', '<p:ph type="body"/>'];
  const cell = filled(
    ["<a:tc><a:txBody>@</a:txBody></a:tc>", '<a:tc gridSpan="?"><a:txBody>@</a:txBody></a:tc>'],
    line,
  );
  const { shape } = fc.letrec((tie) => ({
    shape: fc.oneof(
      { maxDepth: 2 },
      filled(
        roles.map(
          (role) => `<p:sp><p:nvSpPr><p:nvPr>${role}</p:nvPr></p:nvSpPr><p:txBody>@</p:txBody></p:sp>`,
        ),
        line,
      ),
      filled(["@", "<p:grpSp>@</p:grpSp>"], tie("shape")),
      filled(
        [
          "<p:graphicFrame><a:graphic><a:graphicData><a:tbl>@</a:tbl></a:graphicData></a:graphic></p:graphicFrame>",
        ],
        filled(["<a:tr>@</a:tr>"], cell),
      ),
    ),
  }));
  const fileOf = (content) => pptx([{ content }]);
  await fc.assert(
    fc.asyncProperty(shape, (content) => assertKeepsWords(content, fileOf)),
    RUNS,
  );
});
