import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { documentError } from "@/server/services/documents/errors";
import { speakerNotes, unreadPicture } from "@/server/services/documents/labels";
import type { Part, Source } from "@/server/services/documents/parsed";
import { pageLanguages } from "@/server/services/documents/parsing/language";
import { PAGE_CHARS, paginate, requireReadableLength } from "@/server/services/documents/parsing/paginate";
import { OfficeFile } from "./officeFile";
import type { Piece } from "./piece";
import { PieceWriter } from "./pieceWriter";
import { parseSlides } from "./slides";
import { parseWord } from "./word";

/** A page is one request, however many calls its pictures take. Any beyond these are named as unread. */
const MOST_PICTURES_A_PAGE = 16;
/** The relay's main thread reads a page's Markdown, so no page may be the size of a book. */
const MOST_CHARS_A_PAGE = 50 * PAGE_CHARS;

interface Page {
  content: Piece[];
  notes: Piece[];
}

async function parsePages(file: OfficeFile): Promise<Page[]> {
  const main = file.linked("", "officeDocument") ?? "";
  const writer = new PieceWriter(file);
  if (main.startsWith("ppt/")) {
    const slides = await parseSlides(file, main);
    return slides.map(({ content, notes }) => ({
      content: writer.write(content),
      notes: writer.write(notes),
    }));
  }
  if (!main.startsWith("word/")) throw documentError("not_document");
  const pieces = writer.write(await parseWord(file, main));
  // Word's own pages are the ones that classmates see, so they are cut further only when far too long.
  const pages = paginate(pieces, writer.hasPrintedPages ? 4 * PAGE_CHARS : PAGE_CHARS);
  return pages.map((content) => ({ content, notes: [] }));
}

function markdownPart(pieces: Piece[], language: string | undefined): Part[] {
  let markers: string[] = [];
  const blocks = pieces.map(({ markdown, item }) => {
    const parents = markers.slice(0, item?.depth ?? 0);
    markers = item ? [...parents, item.marker] : [];
    return " ".repeat(parents.join("").length) + (item?.marker ?? "") + markdown;
  });
  const markdown = (language ? [`<lang code="${language}">`, ...blocks, "</lang>"] : blocks).join("\n\n");
  return blocks.length > 0 ? [{ kind: "markdown", markdown }] : [];
}

/** A DOCX or PPTX as pages. Pictures without alt text are saved in the scratch folder, to be described. */
export async function officePages(
  zip: Buffer,
  { language: asked, scratchFolder }: Source,
): Promise<Part[][]> {
  const file = new OfficeFile(zip);
  const pages = await parsePages(file);
  const wholePages = pages.map(({ content, notes }) => [...content, ...notes]);
  const sizes = wholePages.map((pieces) => pieces.reduce((sum, { markdown }) => sum + markdown.length, 0));
  if (sizes.some((size) => size > MOST_CHARS_A_PAGE)) throw documentError("too_complex");
  requireReadableLength(sizes.reduce((sum, size) => sum + size, 0));

  const saved = new Map<string, string>();
  function picturePart(part: string): Part {
    const bytes = file.bytes(part);
    if (!bytes) return unreadPicture(asked);
    const place = saved.get(part) ?? path.join(scratchFolder, randomUUID());
    if (!saved.has(part)) writeFileSync(place, bytes);
    saved.set(part, place);
    return { kind: "picture", path: place };
  }

  function partsOf(pieces: Piece[], language: string | undefined): Part[] {
    const parts: Part[] = [];
    const pictures = new Set<string>();
    let text: Piece[] = [];
    for (const piece of pieces) {
      if (!piece.picture) text.push(piece);
      else if (!pictures.has(piece.picture)) {
        const tooMany = pictures.add(piece.picture).size > MOST_PICTURES_A_PAGE;
        parts.push(
          ...markdownPart(text, language),
          tooMany ? unreadPicture(asked) : picturePart(piece.picture),
        );
        text = [];
      }
    }
    return [...parts, ...markdownPart(text, language)];
  }

  const languages = pageLanguages(wholePages, asked);
  return pages.map(({ content, notes }, index) => [
    ...partsOf(content, languages[index]),
    ...(notes.length > 0 ? [speakerNotes(asked), ...partsOf(notes, languages[index])] : []),
  ]);
}
