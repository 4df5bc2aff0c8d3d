import { inkOf, NO_INK } from "./inks";
import { readOperations } from "./operations";

/** A piece of a content stream that draws in one ink, and that a tag can go round. */
export interface Stretch {
  ink: number;
  start: number;
  end: number;
}

const OPERATORS = {
  // Chromium sets a colour with `rg`. Quartz names a colour space with `cs`, and then uses `sc` or `scn`.
  fillColor: "g rg k cs sc scn",
  strokeColor: "G RG K CS SC SCN",
  text: "Tj TJ ' \"",
  shape: "m re BI",
  fill: "f F f* B B* b b*",
  stroke: "S s",
  picture: "Do sh EI",
  clip: "n",
  save: "q",
  restore: "Q",
  beginText: "BT",
  endText: "ET",
  mark: "BMC BDC EMC",
};
type Kind = keyof typeof OPERATORS;

const KINDS = new Map(
  Object.entries(OPERATORS).flatMap(([kind, names]) =>
    names.split(" ").map((name) => [name, kind as Kind] as const),
  ),
);

/** Joins neighbours of one ink, unless a bracket opens or closes between them, which a tag must not straddle. */
class Stretches {
  readonly all: Stretch[] = [];
  private open?: Stretch;

  add(stretch: Stretch): void {
    if (this.open?.ink === stretch.ink) this.open.end = stretch.end;
    else this.all.push((this.open = stretch));
  }

  divide(): void {
    this.open = undefined;
  }

  /** A text object in one ink is tagged whole, and any other from within. */
  addText(inside: readonly Stretch[], start: number, end: number): void {
    const [first] = inside;
    if (first && inside.every(({ ink }) => ink === first.ink))
      return this.add({ ink: first.ink, start, end });
    this.all.push(...inside);
    this.divide();
  }
}

/** Everything that a page's content stream draws, in order. */
export function findStretches(content: string): Stretch[] {
  const page = new Stretches();
  let text: { start: number; inside: Stretches } | undefined;
  let inks = { fill: NO_INK, stroke: NO_INK };
  const saved: (typeof inks)[] = [];
  let shapeStart: number | undefined;

  for (const { operator, start, end } of readOperations(content)) {
    const kind = KINDS.get(operator);
    const found = text?.inside ?? page;
    switch (kind) {
      case undefined:
        break;
      case "text":
        found.add({ ink: inks.fill, start, end });
        break;
      case "fillColor":
      case "strokeColor": {
        const operands = content.slice(start, end - operator.length).replace(/%.*/g, "");
        const ink = inkOf(operands.trim().split(/\s+/).map(Number));
        inks = kind === "fillColor" ? { ...inks, fill: ink } : { ...inks, stroke: ink };
        break;
      }
      case "shape":
        shapeStart ??= start;
        break;
      case "fill":
      case "stroke":
      case "picture":
        found.add({ ink: kind === "picture" ? NO_INK : inks[kind], start: shapeStart ?? start, end });
        shapeStart = undefined;
        break;
      case "clip":
        shapeStart = undefined;
        break;
      case "beginText":
        text = { start, inside: new Stretches() };
        break;
      case "endText":
        if (text) page.addText(text.inside.all, text.start, end);
        text = undefined;
        break;
      default:
        if (kind === "save") saved.push(inks);
        if (kind === "restore") inks = saved.pop() ?? inks;
        found.divide();
    }
  }
  return page.all;
}

/**
 * Wraps each stretch as marked content. What has no ink, such as a table's rules, or an ink that is not `wanted`,
 * becomes an artifact, which screen readers pass over. The result's `inks` are by marked-content id.
 */
export function markContent(
  content: string,
  wanted: (ink: number) => boolean,
): { marked: string; inks: number[] } {
  const pieces: string[] = [];
  const inks: number[] = [];
  let from = 0;
  for (const { ink, start, end } of findStretches(content)) {
    if (start < from) throw new SyntaxError("A shape in the PDF has no end");
    const mark = wanted(ink) ? `/Span <</MCID ${inks.push(ink) - 1}>> BDC` : "/Artifact BMC";
    pieces.push(content.slice(from, start), `\n${mark}\n`, content.slice(start, end), "\nEMC\n");
    from = end;
  }
  return { marked: pieces.join("") + content.slice(from), inks };
}
