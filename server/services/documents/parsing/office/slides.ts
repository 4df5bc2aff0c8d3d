import type { Document, Element } from "@xmldom/xmldom";
import type { OfficeContentNode } from "officeparser";
import { LIMITS } from "@/contract/limits";
import { documentError } from "@/server/services/documents/errors";
import { listDepth, listNumber } from "./listNumbers";
import type { OfficeFile } from "./officeFile";
import { graphicLink, LOST_PICTURE, NO_PICTURE, Restated } from "./restated";
import { scripted } from "./scripts";
import { all, attribute, type Build, builder, child, insertAfter, prepend, replace } from "./xml";

interface Slide {
  content: OfficeContentNode[];
  notes: OfficeContentNode[];
}

/** Placeholders that repeat on every slide or page of notes. */
const FURNITURE = ["sldNum", "dt", "ftr", "hdr", "sldImg"];
/** Holds the place of a table's equation. officeparser finds equations only in shapes, so one follows the table. */
const MOVED_EQUATION = "\ufdd0";

function placeholderOf(shape: Element): string | undefined {
  const placeholder = child(shape, "p:nvSpPr", "p:nvPr", "p:ph");
  return placeholder && (attribute(placeholder, "type") ?? "obj");
}

const run = (build: Build, text: string) => build("a:r", {}, build("a:t", {}, text));

const picture = (build: Build, link: string, descr = "") =>
  build(
    "p:pic",
    {},
    build("p:nvPicPr", {}, build("p:cNvPr", { descr })),
    build("a:blip", { "r:embed": link }),
  );

/** A slide that is only a background picture, as some programs export them, or only drawn shapes, is not blank. */
function restateWordless(xml: Document): void {
  if (all(xml, "p:pic", "m:oMath").length > 0 || all(xml, "a:t").some((text) => text.textContent?.trim()))
    return;
  const drawn = all(xml, "p:sp", "p:cxnSp").some((shape) => !placeholderOf(shape));
  const link = all(xml, "p:bg").map(graphicLink)[0] ?? (drawn ? LOST_PICTURE : undefined);
  if (link) all(xml, "p:spTree")[0]?.appendChild(picture(builder(xml), link));
}

function labelOf(count: number, format: string): string {
  const number = listNumber(count, format);
  return format.endsWith("ParenBoth") ? `(${number})` : number + (format.endsWith("ParenR") ? ")" : ".");
}

/** Writes out each item's number, and the bullets that a slide's body takes from its master. */
function restateLists(shape: Element, build: Build, bulleted: boolean): void {
  const counts: number[] = [];
  for (const paragraph of all(shape, "a:p").filter((paragraph) => paragraph.textContent?.trim())) {
    const properties = child(paragraph, "a:pPr");
    const depth = listDepth(attribute(properties, "lvl"));
    const numbering = child(properties, "a:buAutoNum");
    const last = counts[depth];
    counts.length = depth;
    if (numbering) {
      const count = last === undefined ? Number(attribute(numbering, "startAt") ?? 1) : last + 1;
      counts[depth] = count;
      insertAfter(properties, [run(build, `${labelOf(count, attribute(numbering, "type") ?? "")} `)]);
    } else if (bulleted && !child(properties, "a:buNone")) {
      prepend(paragraph, [build("a:pPr", { lvl: `${depth}` }, build("a:buChar"))]);
    }
  }
}

function restateGraphics(xml: Document, build: Build): void {
  for (const holder of all(xml, "p:graphicFrame", "p:grpSp", "p:sp")) {
    const descr = attribute(all(holder, "p:cNvPr")[0], "descr") ?? "";
    const [table] = holder.nodeName === "p:graphicFrame" ? all(holder, "a:tbl") : [];
    const drawn = holder.nodeName === "p:graphicFrame" && !table ? holder : child(holder, "p:spPr");
    const link = drawn && graphicLink(drawn);
    if (link || descr) insertAfter(holder, [picture(build, link ?? NO_PICTURE, descr)]);
    const equations = all(table, "a14:m");
    for (const equation of equations) replace(equation, [run(build, MOVED_EQUATION)]);
    const paragraphs = equations.map((equation) => build("a:p", {}, run(build, MOVED_EQUATION), equation));
    if (table) insertAfter(holder, [build("p:sp", {}, build("p:txBody", {}, ...paragraphs))]);
  }
}

function restate(xml: Document, bulletedPlaceholders: string[]): void {
  const build = builder(xml);
  for (const lineBreak of all(xml, "a:br")) replace(lineBreak, [run(build, " ")]);
  for (const field of all(xml, "a:fld")) replace(field, [build("a:r", {}, ...field.childNodes)]);
  for (const text of all(xml, "a:r")) {
    const shift = parseInt(attribute(child(text, "a:rPr"), "baseline") ?? "0");
    if (shift)
      replace(text, [run(build, scripted(child(text, "a:t")?.textContent ?? "", shift > 0 ? "^" : "_"))]);
  }
  for (const shape of all(xml, "p:sp")) {
    const placeholder = placeholderOf(shape) ?? "";
    if (FURNITURE.includes(placeholder)) replace(shape);
    else restateLists(shape, build, bulletedPlaceholders.includes(placeholder));
  }
  restateGraphics(xml, build);
}

function withEquationsInTables(nodes: OfficeContentNode[] = []): OfficeContentNode[] {
  const isMoved = (node: OfficeContentNode) => node.children?.[0]?.text === MOVED_EQUATION;
  const moved = nodes.filter(isMoved).values();
  const inside = (node: OfficeContentNode) => node.children ?? [];
  const cells = nodes
    .filter(({ type }) => type === "table")
    .flatMap(inside)
    .flatMap(inside);
  for (const paragraph of cells.flatMap(inside)) {
    paragraph.children = inside(paragraph).flatMap((text) =>
      text.text === MOVED_EQUATION ? (moved.next().value?.children?.slice(1) ?? []) : [text],
    );
  }
  return nodes.filter((node) => !isMoved(node));
}

/** officeparser orders slides, and pairs them with notes, by file name. The copy is named so that this comes out right. */
export async function parseSlides(file: OfficeFile, main: string): Promise<Slide[]> {
  const parts = new Map(file.links(main).map(({ id, part }) => [id, part]));
  const order = all(file.xml(main), "p:sldId").map(
    (slide) => parts.get(attribute(slide, "r:id") ?? "") ?? "",
  );
  if (order.length > LIMITS.documentPages) throw documentError("too_many_pages");
  const copy = new Restated(file);
  copy.add("ppt/presentation.xml", main);
  for (const [index, part] of order.entries()) {
    const name = `ppt/slides/slide${index + 1}.xml`;
    copy.add(name, part, (xml) => {
      restate(xml, ["body", "obj"]);
      restateWordless(xml);
    });
    copy.addLinks(name, part);
    const notes = file.linked(part, "notesSlide");
    if (notes) copy.add(`ppt/notesSlides/notesSlide${index + 1}.xml`, notes, (xml) => restate(xml, []));
  }
  const slides: Slide[] = order.map(() => ({ content: [], notes: [] }));
  for (const node of await copy.parse("pptx")) {
    if (node.type !== "slide" || !node.metadata) continue;
    const content = withEquationsInTables(node.children);
    slides[node.metadata.slideNumber - 1] = {
      // The title is read first, wherever it lies in the stack of shapes.
      content: content.toSorted((a, b) => Number(b.type === "heading") - Number(a.type === "heading")),
      notes: withEquationsInTables(node.notes?.[0]?.children),
    };
  }
  return slides;
}
