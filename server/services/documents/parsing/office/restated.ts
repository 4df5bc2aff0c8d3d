import path from "node:path";
import { type Document, DOMImplementation, type Element, XMLSerializer } from "@xmldom/xmldom";
import { strToU8, type Zippable, zipSync } from "fflate";
import { type OfficeContentNode, parseOffice } from "officeparser";
import { documentError } from "@/server/services/documents/errors";
import { restateEquations } from "./equations";
import type { OfficeFile } from "./officeFile";
import { all, ancestor, attribute, builder, child, replace } from "./xml";

/** The link of a drawing that has alt text and no picture. */
export const NO_PICTURE = "no-picture";

/** The link of shapes that are all that a slide shows. It names a part that no file has. */
export const LOST_PICTURE = "lost/picture";

/** The link from a drawing to its chart, diagram or picture. */
export function graphicLink(drawing: Element): string | undefined {
  const link = (name: string, key: string) => attribute(all(drawing, name)[0], key);
  return link("c:chart", "r:id") ?? link("dgm:relIds", "r:dm") ?? link("a:blip", "r:embed");
}

/** Office saves newer features beside a fallback, mostly a picture. Equations and text boxes are read as they are. */
function chooseAlternatives(xml: Document): void {
  for (const alternatives of all(xml, "mc:AlternateContent")) {
    const choice = child(alternatives, "mc:Choice");
    const readable = all(choice, "m:oMath", "w:txbxContent").length > 0;
    replace(alternatives, (readable ? choice : (child(alternatives, "mc:Fallback") ?? choice))?.childNodes);
  }
}

function dropDecorations(xml: Document): void {
  for (const mark of all(xml, "adec:decorative")) {
    const marked = ancestor(mark, "w:drawing", "p:pic");
    if (attribute(mark, "val") === "1" && all(marked, "w:t").length === 0) replace(marked);
  }
}

/**
 * officeparser reads only the plainest form of each feature, and passes over the others in silence. So it is given
 * a copy of the file, in which each part has been restated in those forms.
 */
export class Restated {
  private readonly parts: Zippable = {};

  constructor(private readonly original: OfficeFile) {}

  add(name: string, from: string, restate?: (xml: Document) => void): void {
    const xml = this.original.xml(from);
    // officeparser knows elements by their usual prefixes, and would find a part with any other to be empty.
    if (!xml || !["w", "p"].includes(xml.documentElement?.prefix ?? "")) throw documentError("damaged_file");
    chooseAlternatives(xml);
    dropDecorations(xml);
    restateEquations(xml);
    restate?.(xml);
    this.put(name, xml);
  }

  /** Every link is offered as a picture's, so that charts and diagrams keep their place too. See `partOf`. */
  addLinks(name: string, from: string): void {
    const xml = new DOMImplementation().createDocument(null, "Relationships");
    const marks = [NO_PICTURE, LOST_PICTURE].map((id) => ({ id, part: id }));
    for (const { id, part } of [...this.original.links(from), ...marks]) {
      const link = { Id: id, Type: "relationships/image", Target: encodeURIComponent(part) };
      xml.documentElement?.appendChild(builder(xml)("Relationship", link));
    }
    const { dir, base } = path.posix.parse(name);
    this.put(`${dir}/_rels/${base}.rels`, xml);
  }

  async parse(fileType: "docx" | "pptx"): Promise<OfficeContentNode[]> {
    const zip = zipSync(this.parts, { level: 0 });
    return (await parseOffice(zip, { fileType, extractAttachments: true, includeBreakNodes: true })).content;
  }

  private put(name: string, xml: Document): void {
    this.parts[name] = strToU8(new XMLSerializer().serializeToString(xml));
  }
}

/** The part of the original file that a parsed picture stands for. */
export const partOf = (attachmentName: string) => decodeURIComponent(attachmentName);
