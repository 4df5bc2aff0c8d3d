import { PAPER_MARGIN } from "@/constants/paper";
import type { Phrase } from "@/contract/blocks";
import type { Formula } from "@/contract/formulas";
import type { Handout, HandoutBlock } from "@/utils/export/handout";
import { escapeHtml, startTag, tag } from "@/utils/export/markup";
import { writePage } from "@/utils/export/page";
import { structureOf, type Part, type Run } from "@/utils/export/structure";
import { colorOf } from "./inks";

/** What to print, and what is needed to tag the result. */
export interface Printout extends Pick<Handout, "title" | "language"> {
  html: string;
  parts: Part[];
  inks: Map<Run, number>;
}

// Text must be 14 pt or more. Chromium prints a CSS point as a point, and WebKit a little larger, but both shrink
// every page if anything is wider than the paper. So everything here can wrap or scale.
// A cell's max-width only limits what it can demand: the table then shares out the page's width.
const style = `
@page { margin: ${PAPER_MARGIN}pt; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { margin: 0; font-size: 15pt; overflow-wrap: anywhere; font-variant-ligatures: no-common-ligatures; }
table { width: calc(100% - 2px); }
th, td { max-width: 4.4em; overflow-wrap: break-word; }
tr, .equation { break-inside: avoid; }
img { max-width: 100%; margin: 0.15em 0; vertical-align: middle; }
.equation { white-space: normal; }
.equation img { display: block; }`;

/** As many as fit across the page beside the rows' headers. */
const COLUMNS = 5;

/** A wider table goes on in further tables, each with the rows' headers. */
function fitted(block: HandoutBlock): HandoutBlock[] {
  const table = "table" in block ? block.table : undefined;
  if (!table || table.header.length <= COLUMNS + 1) return [block];
  const count = Math.ceil((table.header.length - 1) / COLUMNS);
  const width = Math.ceil((table.header.length - 1) / count);
  return Array.from({ length: count }, (_, piece) => {
    const cut = (cells: Phrase[]) => [
      ...cells.slice(0, 1),
      ...cells.slice(1 + piece * width, 1 + (piece + 1) * width),
    ];
    const holder: HandoutBlock =
      piece === 0 ? block : { type: "table", language: block.language, sentences: [] };
    return { ...holder, table: { ...table, header: cut(table.header), rows: table.rows.map(cut) } };
  });
}

/** As an image, stored SVG can neither run a script, load anything nor add to the page. */
function drawing({ svg, width }: NonNullable<Formula["picture"]>, color: string): string {
  const data = svg.replaceAll("currentColor", color).replace(/[%#]/g, encodeURIComponent);
  return startTag("img", {
    src: `data:image/svg+xml;charset=utf-8,${data}`,
    alt: "",
    style: `width:${width}em`,
  });
}

export function printoutOf(handout: Handout): Printout {
  const parts = structureOf({ ...handout, blocks: handout.blocks.flatMap(fitted) });
  const inks = new Map<Run, number>();
  const writeRun = (run: Run) => {
    const color = colorOf(inks.set(run, inks.size + 1).size);
    const words = escapeHtml(run.text);
    const { picture, parts: terms } = run.formula ?? {};
    // The words are printed too, for reading apps that ignore tags. A lone letter or number needs no picture.
    const content =
      picture && terms?.length !== 0 ? `${drawing(picture, color)} <bdi>(${words})</bdi>` : words;
    return tag("span", { style: `color:${color}` }, content);
  };
  const html = writePage(handout, parts, { style, writeRun });
  return { title: handout.title, language: handout.language, html, parts, inks };
}
