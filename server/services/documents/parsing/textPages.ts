import type { Block } from "@/contract/blocks";
import { baseLanguage } from "@/contract/languages";
import { LIMITS } from "@/contract/limits";
import { documentError } from "@/server/services/documents/errors";
import type { Part } from "@/server/services/documents/parsed";
import { languageByScript } from "@/server/services/reading/language";
import { splitSentences } from "@/server/services/reading/sentences";
import { pageLanguages } from "./language";
import { PAGE_CHARS, paginate, paragraphSize, type Placed, requireReadableLength } from "./paginate";
import { LIST_NUMBER, unwrap } from "./unwrap";

const TOO_MANY_LINES = 200 * LIMITS.documentPages;
/** A dash or a star may be a sign, so only these are taken for bullets and left out. */
const BULLET = /^\s*[•◦▪]\s*(?=\S)/;
/** Up to a page of text, ending at a line, a sentence or a word if it can. */
const PAGEFUL = new RegExp(
  ["$", "\\n", "(?:[.!?؟।]\\s|[。！？])", "\\s", ""].map((end) => `.{1,${PAGE_CHARS}}${end}`).join("|"),
  "gsu",
);

interface Paragraph extends Placed {
  text: string;
  code: boolean;
}

function decode(file: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(file);
  } catch {
    throw documentError("not_utf8");
  }
}

/** In a program, indentation carries meaning. */
const isCode = (lines: string[]) =>
  lines.some((line, index) => /(?:\{|\):)$/.test(line) && /^\s/.test(lines[index + 1] ?? ""));

function paragraphsOf(sheet: string): Paragraph[] {
  const trimmed = sheet.split(/\r\n|[\r\n\u0085\u2028\u2029]/).map((line) => line.trimEnd());
  return trimmed
    .join("\n")
    .split(/\n{2,}/)
    .flatMap((group) => {
      const lines = group.split("\n").filter(Boolean);
      const code = isCode(lines);
      return (code ? [lines.join("\n")] : unwrap(lines))
        .flatMap((text) => text.match(PAGEFUL) ?? [])
        .filter((text) => text.trim())
        .map((text) => ({ text, code }));
    })
    .map(({ text, code }, index) => ({ text, code, size: paragraphSize(text), startsPage: index === 0 }));
}

function blockOf({ text, code }: Paragraph, language: string): Block {
  const phrases = (texts: string[]) => texts.map((text) => ({ text }));
  if (code) return { type: "code", sentences: phrases(text.split("\n").filter(Boolean)) };
  const [marker, number] = LIST_NUMBER.exec(text) ?? BULLET.exec(text) ?? [""];
  const [first = "", ...rest] = splitSentences(text.slice(marker.length).trim(), language);
  const sentences = phrases([number ? `${number} ${first}` : first, ...rest]);
  if (!marker) return { type: "paragraph", sentences };
  return { type: "list", ordered: Boolean(number), depth: /^(?:\t| {2})/.test(marker) ? 1 : 0, sentences };
}

/** Plain text is not Markdown: every sign in it is kept as it was typed. A form feed starts a page. */
export function textPages(file: Buffer, asked: string): Part[][] {
  const typed = decode(file);
  requireReadableLength(typed.length);
  // Neither change can be seen, but both bear on where lines and sentences end.
  const text = typed.normalize().replaceAll("\u00a0", " ");
  if (text.split("\n", TOO_MANY_LINES).length === TOO_MANY_LINES) throw documentError("too_many_pages");
  const pages = paginate(text.split("\f").flatMap(paragraphsOf));
  const languages = pageLanguages(pages, asked);
  return pages.map((page, index) => {
    const usual = languages[index] ?? asked;
    const blocks = page.map((paragraph) => {
      const language = languageByScript(paragraph.text, [usual, asked]) ?? usual;
      return {
        ...blockOf(paragraph, language),
        ...(baseLanguage(language) !== baseLanguage(asked) && { language }),
      };
    });
    return [{ kind: "blocks", blocks }];
  });
}
