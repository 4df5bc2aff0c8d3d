import { decodePDFRawStream, PDFDocument, PDFName } from "@cantoo/pdf-lib";

const get = (dict, ...keys) => keys.reduce((holder, key) => holder?.lookup(PDFName.of(key)), dict);
const textAt = (dict, ...keys) => get(dict, ...keys)?.decodeText();

/**
 * Reads a PDF's tags back, as a screen reader would find them. It throws unless each piece of marked content belongs
 * to one tag, both ways round.
 */
export async function readTags(bytes) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes), { updateMetadata: false, parseSpeed: Infinity });
  const root = get(pdf.catalog, "StructTreeRoot");
  const pages = pdf.getPages();
  const contents = pages.map(({ node }) =>
    Buffer.from(decodePDFRawStream(node.Contents()).decode()).toString("latin1"),
  );
  let unclaimed = contents.join("").split("/MCID ").length - 1;
  const tags = [];

  function claim(owner, mark) {
    const page = pages.findIndex(({ node }) => node === get(mark, "Pg"));
    const id = get(mark, "MCID").asNumber();
    const owners = get(root, "ParentTree", "Nums").lookup(
      2 * get(pages[page].node, "StructParents").asNumber() + 1,
    );
    if (owners.lookup(id) !== owner || !contents[page].includes(`/MCID ${id}>>`))
      throw new Error(`Mark ${id} on page ${page + 1} is astray`);
    unclaimed -= 1;
    return page + 1;
  }

  function read(element, around) {
    const language = textAt(element, "Lang") ?? around;
    const tag = { type: textAt(element, "S"), language, scope: textAt(element, "A", "Scope") };
    tags.push(tag);
    const children = get(element, "K")
      .asArray()
      .map((child) => pdf.context.lookup(child))
      .map((child) =>
        get(child, "S") ? read(child, language) : { text: "", pages: [claim(element, child)] },
      );
    const inside = children.filter(({ type }) => type && type !== "Span").map(({ shape }) => shape);
    return Object.assign(tag, {
      text:
        textAt(element, "ActualText") ?? textAt(element, "Alt") ?? children.map(({ text }) => text).join(""),
      pages: [...new Set(children.flatMap((child) => child.pages))],
      shape: inside.length > 0 ? `${tag.type}(${inside.join(" ")})` : tag.type,
    });
  }

  const { shape, language } = read(get(root, "K").lookup(0), textAt(pdf.catalog, "Lang"));
  if (unclaimed !== 0) throw new Error(`Marks without a tag: ${unclaimed}`);
  return {
    shape,
    language,
    contents,
    title: pdf.getTitle(),
    marked: get(pdf.catalog, "MarkInfo", "Marked").asBoolean(),
    showsTitle: get(pdf.catalog, "ViewerPreferences", "DisplayDocTitle").asBoolean(),
    all: (type) => tags.filter((tag) => tag.type === type),
    texts: (type) => tags.filter((tag) => tag.type === type).map(({ text }) => text),
  };
}
