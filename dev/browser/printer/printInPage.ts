import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import { PAPER, PAPER_MARGIN } from "@/constants/paper";
import { layOut, PAGE_PITCH, POINTS_PER_PIXEL, type Mark } from "./layOut";
import { stencil } from "./stencil";
import { WordFonts } from "./wordFonts";

/** How far down its box a word's baseline is. */
const BASELINE = 0.8;

const written = (...numbers: number[]) => numbers.map((number) => +number.toFixed(4)).join(" ");

const fill = ({ color }: CSSStyleDeclaration) =>
  `${written(...(color.match(/\d+/g) ?? []).map((level) => Number(level) / 255))} rg`;

/** In pixels, from the top left corner inside the margins. */
function operatorsFor(mark: Mark, x: number, fonts: WordFonts): string {
  const { top, bottom, width, height } = mark.box;
  if (mark.kind === "cell") return `0.46 G ${written(x, -bottom, width, height)} re S`;
  if (mark.kind === "word")
    return `${fill(mark.style)} BT ${written(x, -top - height * BASELINE)} Td ${fonts.show(mark)} ET`;
  if (mark.image.naturalWidth === 0) return "";
  const picture = stencil(width, height, (pen) => pen.drawImage(mark.image, 0, 0, width, height));
  return `q ${fill(mark.style)} ${written(width, 0, 0, height, x, -bottom)} cm ${picture} Q`;
}

/** An untagged PDF with real text in its own colours, as a phone's web view gives. It needs no network. */
export async function printInPage(html: string): Promise<Uint8Array> {
  const fonts = new WordFonts();
  const pages: string[][] = [];
  await layOut(html, (mark) => {
    const page = Math.max(0, Math.floor((mark.box.left + PAPER_MARGIN) / PAGE_PITCH));
    (pages[page] ??= []).push(operatorsFor(mark, mark.box.left - page * PAGE_PITCH, fonts));
  });

  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const resources = context.register(context.obj({ Font: fonts.embed(context) }));
  const origin = written(
    POINTS_PER_PIXEL,
    0,
    0,
    POINTS_PER_PIXEL,
    PAPER_MARGIN,
    PAPER.a4.height - PAPER_MARGIN,
  );
  pages.forEach((operators) => {
    const { node } = pdf.addPage([PAPER.a4.width, PAPER.a4.height]);
    node.set(PDFName.Resources, resources);
    node.set(
      PDFName.Contents,
      context.register(context.flateStream(`${origin} cm\n${operators.join("\n")}`)),
    );
  });
  return pdf.save();
}
