import {
  decodePDFRawStream,
  PDFArray,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFRawStream,
  PDFRef,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { strFromU8, strToU8 } from "fflate";
import type { Printout } from "./printout";
import { markContent } from "./stretches";
import { TagTree } from "./tagTree";

/** Takes a page's content streams out of the file, as one text with a character for each byte. */
function takeContent({ node, doc: { context } }: PDFPage): string {
  const contents = node.Contents();
  if (!contents) return "";
  const refs = contents instanceof PDFArray ? contents.asArray() : [node.get(PDFName.Contents)];
  const texts = refs.map((ref) => {
    const stream = context.lookup(ref);
    if (!(ref instanceof PDFRef && stream instanceof PDFRawStream))
      throw new TypeError("A page has no content stream");
    context.delete(ref);
    return strFromU8(decodePDFRawStream(stream).decode(), true);
  });
  return texts.join("\n");
}

/**
 * Gives the PDF of a printout its structure, title and language. It rejects if any text cannot be tagged.
 * `afterPage` is awaited, so that the screen can have its turn.
 */
export async function tagPdf(
  plain: Uint8Array,
  printout: Printout,
  afterPage?: (done: number, total: number) => Promise<void>,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(plain, { updateMetadata: false });
  const { context, catalog } = pdf;
  const tree = new TagTree(context, printout);
  const pages = pdf.getPages();
  for (const [index, page] of pages.entries()) {
    const { marked, inks } = markContent(takeContent(page), (ink) => tree.wants(ink));
    page.node.set(PDFName.Contents, context.register(context.flateStream(strToU8(marked, true))));
    page.node.set(PDFName.of("StructParents"), context.obj(index));
    page.node.set(PDFName.of("Tabs"), PDFName.of("S"));
    tree.addPage(page.ref, index, inks);
    await afterPage?.(index + 1, pages.length);
  }
  catalog.set(PDFName.of("StructTreeRoot"), tree.finish());
  catalog.set(PDFName.of("MarkInfo"), context.obj({ Marked: true }));
  catalog.set(PDFName.of("Lang"), PDFHexString.fromText(printout.language));
  pdf.setTitle(printout.title, { showInWindowTitleBar: true });
  return pdf.save({ useObjectStreams: true });
}
