import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { PasswordException, PDFParse } from "pdf-parse";
import { CanvasFactory } from "pdf-parse/worker";
import sharp from "sharp";
import { LIMITS } from "@/contract/limits";
import { documentError } from "@/server/services/documents/errors";
import type { RenderedPage, Source } from "@/server/services/documents/parsed";
import { RelayError } from "@/server/services/relayError";
import { isBlank } from "@/server/services/vision/blank";
import { encodeJpeg, type Pixels } from "@/server/services/vision/picture";

const TEXT_LAYER_CHARS = 12_000;
const PHONE_PICTURE = { bytes: 180_000, qualities: [70, 45], lowestQuality: 25 };

/**
 * PDF.js ships these folders for its host to point at. Without them, Chinese and Japanese text, the standard
 * fonts and JPEG 2000 scans are left out of the picture with no error.
 */
const pdfJs = path.dirname(createRequire(require.resolve("pdf-parse")).resolve("pdfjs-dist/package.json"));
const ASSETS = {
  cMapUrl: `${pdfJs}/cmaps/`,
  standardFontDataUrl: `${pdfJs}/standard_fonts/`,
  wasmUrl: `${pdfJs}/wasm/`,
};

type Canvas = ReturnType<CanvasFactory["create"]>["canvas"];

/** `canvas` gives the first one that was drawn on. Taking a page's pixels from it is far quicker than by way of a PNG. */
async function withPdf<Result>(
  data: Buffer,
  password: string | undefined,
  task: (pdf: PDFParse, canvas: () => Canvas) => Promise<Result>,
): Promise<Result> {
  let first: Canvas = null;
  class KeepingFactory extends CanvasFactory {
    override create(width: number, height: number) {
      const made = super.create(width, height);
      first ??= made.canvas;
      return made;
    }
  }
  const pdf = new PDFParse({
    data,
    password,
    isEvalSupported: false,
    CanvasFactory: KeepingFactory,
    ...ASSETS,
  });
  try {
    return await task(pdf, () => first);
  } catch (error) {
    if (!(error instanceof PasswordException)) throw error;
    throw password ? documentError("wrong_password") : new RelayError("password_required");
  } finally {
    await pdf.destroy();
  }
}

async function pixelsOf(canvas: Canvas): Promise<Pixels> {
  if (!canvas) throw documentError("damaged_file");
  const { width, height } = canvas;
  const drawn = sharp(canvas.data(), { raw: { width, height, channels: 4 } });
  return { data: await drawn.removeAlpha().raw().toBuffer(), width, height };
}

async function phonePicture(pixels: Pixels): Promise<Buffer> {
  for (const quality of PHONE_PICTURE.qualities) {
    const jpeg = await encodeJpeg(pixels, quality);
    if (jpeg.length <= PHONE_PICTURE.bytes) return jpeg;
  }
  return encodeJpeg(pixels, PHONE_PICTURE.lowestQuality);
}

async function render(pdf: PDFParse, canvas: () => Canvas, page: number): Promise<RenderedPage> {
  const partial = [page];
  const [size] = (await pdf.getInfo({ partial, parsePageInfo: true })).pages;
  if (!size) throw documentError("damaged_file");
  // Whatever size the page claims, its canvas is that of a photo.
  const scale = LIMITS.imageSide / Math.max(size.width, size.height);
  await pdf.getScreenshot({ partial, scale, imageDataUrl: false, imageBuffer: false });
  const [pixels, { text }] = await Promise.all([
    pixelsOf(canvas()),
    pdf.getText({ partial, pageJoiner: "" }),
  ]);
  const [forModel, forPhone, blank] = await Promise.all([
    encodeJpeg(pixels),
    phonePicture(pixels),
    isBlank(pixels),
  ]);
  const textLayer = text.trim().slice(0, TEXT_LAYER_CHARS);
  const empty = blank && !textLayer;
  // Rendering passes over a scan that it cannot decode. This rejects instead.
  if (empty) await pdf.getImage({ partial, imageThreshold: 0, imageDataUrl: false, imageBuffer: false });
  return {
    forModel: empty ? null : forModel.toString("base64"),
    forPhone: forPhone.toString("base64"),
    textLayer,
  };
}

export function countPdfPages(file: Buffer, password?: string): Promise<number> {
  return withPdf(file, password, async (pdf) => (await pdf.getInfo()).total);
}

/** Opens the file anew, so that any worker can take any page and none keeps a student's file. */
export async function renderPdfPage(source: Source, page: number): Promise<RenderedPage> {
  return withPdf(await readFile(source.path), source.password, (pdf, canvas) => render(pdf, canvas, page));
}

const ONE_WORD_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources <</Font <</F 5 0 R>>>>>> endobj
4 0 obj <</Length 35>> stream
BT /F 12 Tf 72 720 Td (Ready) Tj ET
endstream endobj
5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj
trailer <</Root 1 0 R>>`;

/** PDF.js loads its larger half, and the canvas its fonts, only on first use. */
export async function warmPdf(): Promise<void> {
  await withPdf(Buffer.from(ONE_WORD_PDF), undefined, (pdf, canvas) => render(pdf, canvas, 1));
}
