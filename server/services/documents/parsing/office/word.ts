import type { Document, Element } from "@xmldom/xmldom";
import type { OfficeContentNode } from "officeparser";
import { DEEPEST_LEVEL, listDepth } from "./listNumbers";
import type { OfficeFile } from "./officeFile";
import { graphicLink, NO_PICTURE, Restated } from "./restated";
import { wordNumbering } from "./wordNumbering";
import {
  all,
  ancestor,
  attribute,
  builder,
  byAttribute,
  child,
  insertAfter,
  isOn,
  prepend,
  replace,
  setting,
} from "./xml";

/** Some programs write a span of 0, which would put the next cell on top of this one. */
const COLUMN_COUNT = /^[1-9]\d?$/;

/** The Symbol font's characters from 0x20 and from 0xa0. */
const SYMBOLS = {
  low: " !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼",
  high: "€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…|—↵ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊〈®©™∑            〉∫",
};
/** What AutoCorrect makes of typed arrows. */
const WINGDINGS: Record<number, string> = { 0xdf: "←", 0xe0: "→", 0xe7: "⇐", 0xe8: "⇒", 0xf3: "⇔" };

function symbolOf(symbol: Element): string | undefined {
  const code = parseInt(attribute(symbol, "w:char") ?? "", 16) & 0xff;
  const font = attribute(symbol, "w:font");
  if (font === "Symbol") return SYMBOLS.low[code - 0x20] ?? SYMBOLS.high[code - 0xa0];
  return font === "Wingdings" ? WINGDINGS[code] : undefined;
}

/** Leaves what a reader of the printed page would see, as ordinary paragraphs and pictures. */
function restateContent(xml: Document): void {
  const build = builder(xml);
  for (const unseen of all(xml, "w:del", "w:moveFrom", "w:rPrChange", "w:tabs")) replace(unseen);
  for (const hidden of all(xml, "w:r").filter((run) => isOn(child(run, "w:rPr", "w:vanish"))))
    replace(hidden);
  for (const control of all(xml, "w:sdt")) replace(control, child(control, "w:sdtContent")?.childNodes);
  // A word with a reading guide above it, as in Japanese schoolbooks. The guide would say it a second time.
  for (const ruby of all(xml, "w:ruby")) replace(ruby, all(child(ruby, "w:rubyBase"), "w:t"));
  for (const wrapper of all(xml, "w:customXml")) replace(wrapper, wrapper.childNodes);
  for (const box of all(xml, "w:txbxContent").reverse()) insertAfter(ancestor(box, "w:p"), box.childNodes);
  for (const span of all(xml, "w:gridSpan"))
    if (!COLUMN_COUNT.test(attribute(span, "w:val") ?? "")) replace(span);
  for (const tab of all(xml, "w:tab", "w:ptab")) replace(tab, [build("w:t", {}, " ")]);
  for (const hyphen of all(xml, "w:noBreakHyphen")) replace(hyphen, [build("w:t", {}, "-")]);
  for (const symbol of all(xml, "w:sym")) replace(symbol, [build("w:t", {}, symbolOf(symbol) ?? " ")]);
  for (const object of all(xml, "w:object")) replace(object, [build("w:pict", {}, ...object.childNodes)]);
  for (const drawing of all(xml, "w:drawing")) {
    prepend(drawing, [build("a:blip", { "r:embed": graphicLink(drawing) ?? NO_PICTURE })]);
  }
}

/** Headings and lists mostly come from styles, whose ids are in the language of the author's Word. */
function paragraphRestater(file: OfficeFile, main: string): (xml: Document) => void {
  const styles = byAttribute(all(file.xml(file.linked(main, "styles")), "w:style"), "w:styleId");
  const nextLabel = wordNumbering(file.xml(file.linked(main, "numbering")));

  function roleOf(paragraph: Element) {
    const styleId = setting(paragraph, "w:pPr", "w:pStyle");
    const sources = new Set([paragraph]);
    for (
      let style = styleId && styles.get(styleId);
      style && !sources.has(style);
      style = styles.get(setting(style, "w:basedOn") ?? "")
    ) {
      sources.add(style);
    }
    const inherited = (...path: string[]) =>
      [...sources].map((source) => child(source, "w:pPr", ...path)).find(Boolean);
    const value = (...path: string[]) => attribute(inherited(...path), "w:val");

    const named = /^(?:heading ?([1-9])|title)$/i.exec(setting([...sources][1], "w:name") ?? styleId ?? "");
    const outline = named ? Number(named[1] ?? 1) - 1 : Number(value("w:outlineLvl"));
    const listId = value("w:numPr", "w:numId") ?? "0";
    const depth = listDepth(value("w:numPr", "w:ilvl"));
    return {
      heading: outline <= DEEPEST_LEVEL ? outline + 1 : undefined,
      depth: listId === "0" ? undefined : depth,
      label: listId === "0" ? "" : nextLabel(listId, depth),
      startsPage: isOn(inherited("w:pageBreakBefore")),
    };
  }

  return (xml) => {
    const build = builder(xml);
    for (const paragraph of all(xml, "w:p")) {
      const { heading, depth, label, startsPage } = roleOf(paragraph);
      const properties = build("w:pPr");
      if (heading) properties.appendChild(build("w:pStyle", { "w:val": `Heading${heading}` }));
      else if (depth !== undefined)
        properties.appendChild(build("w:numPr", {}, build("w:ilvl", { "w:val": `${depth}` })));
      replace(child(paragraph, "w:pPr"));
      if (label) prepend(paragraph, [build("w:r", {}, build("w:t", {}, `${label} `))]);
      if (startsPage) prepend(paragraph, [build("w:r", {}, build("w:br", { "w:type": "page" }))]);
      prepend(paragraph, [properties]);
    }
  };
}

export function parseWord(file: OfficeFile, main: string): Promise<OfficeContentNode[]> {
  const copy = new Restated(file);
  const restateParagraphs = paragraphRestater(file, main);
  const parts = {
    document: main,
    footnotes: file.linked(main, "footnotes"),
    endnotes: file.linked(main, "endnotes"),
  };
  for (const [name, part] of Object.entries(parts)) {
    if (!part) continue;
    copy.add(`word/${name}.xml`, part, (xml) => {
      restateContent(xml);
      restateParagraphs(xml);
    });
  }
  copy.addLinks("word/document.xml", main);
  return copy.parse("docx");
}
