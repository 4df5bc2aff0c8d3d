import type { Document, Element } from "@xmldom/xmldom";
import type { ImageMetadata } from "officeparser";
import { PAGE_CHARS } from "@/server/services/documents/parsing/paginate";
import type { OfficeFile } from "./officeFile";
import { joined, type Piece, pieceOf, plain, tablePieces, type Written } from "./piece";
import { partOf } from "./restated";
import { all, attribute, child } from "./xml";

/** A file name or Office's own guess, which tells a student next to nothing. */
const STAND_IN_ALT =
  /\.(?:png|jpe?g|gif|bmp|tiff?|webp|svg|[ew]mf)$|automatically generated|AI-generated content/i;

function figure(content: Written[]): Piece {
  const { markdown, text } = joined(content, "\n\n");
  return pieceOf({ markdown: `<figure>\n\n${markdown}\n\n</figure>`, text });
}

const textIn = (element: Element | undefined) =>
  all(element, "a:t", "c:v")
    .map((text) => text.textContent)
    .join("");

const DAY_MS = 86_400_000;

/** A chart stores a date as a count of days, 25% as 0.25, and 4.4 as 4.4000000000000004. */
function shown(stored: string, format: string, dayZero: number): string {
  const value = Number(stored || NaN);
  if (!format || !Number.isFinite(value)) return stored;
  const codes = format.replace(/"[^"]*"|\[[^\]]*\]|\\./g, "");
  if (/[dy]|mmm/i.test(codes)) return new Date(dayZero + value * DAY_MS).toJSON()?.slice(0, 10) ?? stored;
  const [scale, unit] = codes.includes("%") ? [100, "%"] : [1, ""];
  return `${Number((value * scale).toPrecision(15))}${unit}`;
}

/** A chart's cached cells, by their place. It leaves out empty ones. */
function pointsOf([cells]: Element[], dayZero: number): Map<number, string> {
  const format = all(cells, "c:formatCode")[0]?.textContent ?? "";
  // Where labels have several levels, the finest comes first, and is the one to keep.
  const points = all(cells, "c:pt").reverse();
  return new Map(
    points.map((point) => [Number(attribute(point, "idx")), shown(textIn(point), format, dayZero)]),
  );
}

function chartTable(chart: Document): Piece[] {
  const series = all(chart, "c:ser");
  const from1904 = attribute(all(chart, "c:date1904")[0], "val") === "1";
  const dayZero = Date.parse(from1904 ? "1904-01-01" : "1899-12-30");
  const rows = new Map<string, string[]>();
  for (const [column, one] of series.entries()) {
    const labels = pointsOf(all(one, "c:cat", "c:xVal"), dayZero);
    for (const [place, value] of [...pointsOf(all(one, "c:val", "c:yVal"), dayZero)].reverse()) {
      const label = labels.get(place) ?? `${place + 1}`;
      const row = rows.get(`${place} ${label}`) ?? [label];
      row[column + 1] = value;
      rows.set(`${place} ${label}`, row);
    }
  }
  const axis = textIn(child(all(chart, "c:catAx", "c:dateAx", "c:valAx")[0], "c:title"));
  const header = [axis, ...series.map((one, column) => textIn(child(one, "c:tx")) || `${column + 1}`)];
  return rows.size > 0 ? tablePieces([header, ...rows.values()].map((row) => row.map(plain))) : [];
}

/** A picture, a chart with its data, or a SmartArt diagram with its words. */
export function graphicPieces(file: OfficeFile, { attachmentName, altText = "" }: ImageMetadata): Piece[] {
  const part = partOf(attachmentName);
  const xml = part.endsWith(".xml") ? file.xml(part) : undefined;
  const title = textIn(child(all(xml, "c:chart")[0], "c:title"));
  const alt = STAND_IN_ALT.test(altText.trim()) ? "" : altText;
  const said = [title, alt].filter((text) => text.trim()).map(plain);
  const tables = xml ? chartTable(xml) : [];
  if (said.length > 0 && tables.length === 1) return [figure([...said, ...tables])];

  const steps = all(xml, "dgm:t")
    .map((step) =>
      joined(
        all(step, "a:p").map((line) => plain(textIn(line))),
        " ",
      ),
    )
    .filter(({ text }) => text)
    .map((step) => ({ ...pieceOf(step), item: { marker: "- ", depth: 0 } }));
  const pieces = [...(said.length > 0 ? [figure(said)] : []), ...tables, ...steps];
  // Lines and boxes that were drawn on the page have no part.
  const drawn = !part.includes("/");
  return pieces.length > 0 || drawn
    ? pieces
    : [{ markdown: "", text: "", size: PAGE_CHARS / 4, picture: part }];
}
