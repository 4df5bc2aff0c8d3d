import { PDFDocument, PDFName } from "@cantoo/pdf-lib";

/** Makes a fake phone print a mark in each colour of the page, in the manner of Quartz, but for the last `lost`. */
export function attachPrinter({ documents, storage }, { lost = 0 } = {}) {
  documents.print.mockImplementation(async (html) => {
    const marks = [...html.matchAll(/"color:rgb\((.*?)\)"/g)].map(([, levels]) => {
      const color = levels.split(",").map((level) => (level / 255).toFixed(7));
      return `q /Cs1 cs ${color.join(" ")} sc BT /TT1 1 Tf (words) Tj ET Q`;
    });
    const pdf = await PDFDocument.create();
    const streams = marks
      .slice(0, marks.length - lost)
      .map((mark) => pdf.context.register(pdf.context.flateStream(mark)));
    pdf.addPage().node.set(PDFName.Contents, pdf.context.obj(streams));
    documents.printed = Buffer.from(await pdf.save({ objectsPerTick: Infinity }));
    return storage.offer(documents.printed);
  });
}

/** The file that was last handed to the share sheet. */
export function lastShared({ documents, storage }) {
  const [path, type] = documents.share.mock.lastCall;
  return { name: path.split("/").pop(), type, bytes: storage.files.get(path) };
}
