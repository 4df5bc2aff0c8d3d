import { PDFHexString, type PDFContext } from "@cantoo/pdf-lib";
import type { Mark } from "./layOut";
import { stencil } from "./stencil";

type Word = Extract<Mark, { kind: "word" }>;

/** Lengths are in thousandths of an em. */
interface Glyph {
  text: string;
  width: number;
  drawing: string;
}

/** Some readers judge the size of such a font by its first glyph, which they take to be half an em wide. */
const SPACE: Glyph = { text: " ", width: 500, drawing: "500 0 0 0 0 0 d1" };
const RIGHT_TO_LEFT = /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const codeOf = (index: number) => `<${index.toString(16).padStart(2, "0")}>`;
const fontOf = ({ style }: Word) =>
  `${style.fontStyle} ${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;

function glyphOf(word: Word): Glyph {
  const { text, box, style } = word;
  const em = parseFloat(style.fontSize);
  const picture = stencil(box.width + em, 2 * em, (pen) => {
    Object.assign(pen, { font: fontOf(word), direction: style.direction, textAlign: "left" });
    pen.fillText(text, em / 2, 1.4 * em);
  });
  const width = Math.round((1000 * box.width) / em);
  return {
    // Readers expect text in the order in which it stands on the page.
    text: RIGHT_TO_LEFT.test(text) ? [...text].reverse().join("") : text,
    width,
    drawing: `${width} 0 -500 -600 ${width + 500} 1400 d1 ${width + 1000} 0 0 2000 -500 -600 cm ${picture}`,
  };
}

function textMap(glyphs: readonly Glyph[]): string {
  // Less the byte order mark.
  const utf16 = (text: string) => PDFHexString.fromText(text).asString().slice(4);
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${glyphs.map(({ text }, index) => `1 beginbfchar ${codeOf(index)} <${utf16(text)}> endbfchar`).join("\n")}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/**
 * A page cannot read the system's fonts, so each word becomes one glyph of a Type 3 font: the browser draws it, shaped
 * for its script, and the font says which text it stands for.
 */
export class WordFonts {
  private readonly fonts: Glyph[][] = [];
  private readonly known = new Map<string, string>();

  /** The operators that show the word. */
  show(word: Word): string {
    const key = `${fontOf(word)} ${word.style.direction} ${word.text}`;
    const operators = this.known.get(key) ?? this.add(word);
    this.known.set(key, operators);
    return operators;
  }

  /** The pages' font resources. */
  embed(context: PDFContext) {
    const stream = (content: string) => context.register(context.flateStream(content));
    const font = (glyphs: Glyph[]) =>
      context.obj({
        Type: "Font",
        Subtype: "Type3",
        FontBBox: [0, 0, 0, 0],
        FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
        FirstChar: 0,
        LastChar: glyphs.length - 1,
        Widths: glyphs.map(({ width }) => width),
        Encoding: { Differences: [0, ...glyphs.map((_, index) => `g${index}`)] },
        CharProcs: Object.fromEntries(glyphs.map(({ drawing }, index) => [`g${index}`, stream(drawing)])),
        ToUnicode: stream(textMap(glyphs)),
      });
    return Object.fromEntries(
      this.fonts.map((glyphs, index) => [`F${index}`, context.register(font(glyphs))]),
    );
  }

  private add(word: Word): string {
    let glyphs = this.fonts.at(-1);
    if (!glyphs || glyphs.length === 256) this.fonts.push((glyphs = [SPACE]));
    const code = codeOf(glyphs.push(glyphOf(word)) - 1);
    return `/F${this.fonts.length - 1} ${parseFloat(word.style.fontSize)} Tf ${code} Tj`;
  }
}
