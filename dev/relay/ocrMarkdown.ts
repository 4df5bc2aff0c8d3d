import type { Line, Paragraph } from "tesseract.js";
import { escapeMarkup } from "@/server/services/reading/escapeText";

/** Below this, out of 100, a line is a drawing or a shadow that was taken for letters. */
const LEAST_CONFIDENCE = 40;
const TITLE = { timesBodyHeight: 1.25, words: 10 };

const isPrint = (line: Line) => line.confidence >= LEAST_CONFIDENCE && /[\p{L}\p{N}]/u.test(line.text);

function textOf(lines: Line[]): string {
  const wrapped = lines.map((line) => line.text.trim()).join("\n");
  return escapeMarkup(wrapped.replace(/(?<=\p{Ll})-\n(?=\p{Ll})/gu, "").replaceAll("\n", " "));
}

function isTitle(line: Line, standsAlone: boolean, body: Line[]): boolean {
  const heights = body.map(({ rowAttributes }) => rowAttributes.rowHeight).sort((a, b) => a - b);
  const bodyHeight = heights[Math.floor(heights.length / 2)];
  if (bodyHeight === undefined || line.words.length > TITLE.words) return false;
  if (line.rowAttributes.rowHeight >= bodyHeight * TITLE.timesBodyHeight) return true;
  const text = line.text.trim();
  return /^[\p{Lu}\d].*[^.,;]$/u.test(text) && /\p{Lu}/u.test(text) && (standsAlone || !/\p{Ll}/u.test(text));
}

/** The page's paragraphs, with a heading first if its first line looks like one. */
export function printedMarkdown(paragraphs: Paragraph[]): string[] {
  const [[first, ...opening] = [], ...later] = paragraphs
    .map(({ lines }) => lines.filter(isPrint))
    .filter((lines) => lines.length > 0);
  if (!first) return [];
  const body = opening.length > 0 ? [opening, ...later] : later;
  return isTitle(first, opening.length === 0, body.flat())
    ? [`# ${textOf([first])}`, ...body.map(textOf)]
    : [[first, ...opening], ...later].map(textOf);
}
