import type { TFunction } from "i18next";
import { plainText } from "@/contract/plainText";
import type { Content } from "@/services/library/contents";
import { sectionFor } from "@/services/reader/sectionFor";
import { mainLanguage, nestHeadings, paragraph, sectionHeading } from "@/utils/export/handout";
import type { Handout, HandoutBlock } from "@/utils/export/handout";
import { gapText } from "@/utils/gapText";
import { interruptionText } from "@/utils/interruptionText";
import { paragraphsAndGaps } from "@/utils/lectures/gaps";
import type { Item, ListedKind } from "@/utils/records/items";
import type { SavedText } from "@/utils/records/shared";
import { trimTitle } from "@/utils/titles";
import { clockText, durationText, fullDateText, titleOf } from "@/utils/wording";

/** The app's own words, and their language. */
interface Wording {
  t: TFunction;
  language: string;
}

const QUESTION_HEADING_LENGTH = 150;

/** A transcript's paragraphs start with their times, and its gaps stand where they fell. */
function bodyOf({ t, language }: Wording, text: SavedText): HandoutBlock[] {
  return paragraphsAndGaps(text).flatMap((part) => {
    if (!("block" in part)) return [paragraph(gapText(t, part), language)];
    const block = { ...part.block, language: part.block.language ?? text.language };
    if ("table" in block && block.table?.estimated)
      return [block, paragraph(t("explore.table.estimated"), language)];
    if (part.times.length === 0) return [block];
    return [{ ...block, sentences: [{ text: `[${clockText(t, part.start)}]` }, ...block.sentences] }];
  });
}

function absenceText(t: TFunction, { role, text }: Content): string {
  if (role === "transcript") return t(text ? "transcript.noSpeech" : "export.noTranscript");
  if (role === "page") return t(text ? "warnings.blank" : "capture.notRead");
  return t(role === "summary" ? "export.noSummary" : "export.noAnswer");
}

/** A text with all that the reader would say of it. */
function textBlocks(wording: Wording, content: Content): HandoutBlock[] {
  const note = (text: string) => paragraph(text, wording.language);
  const { warnings, notes } = sectionFor(
    wording.t,
    content.section,
    content.damaged ? "damaged" : content.text,
  );
  const blocks = [
    ...warnings.map(note),
    ...(content.text ? bodyOf(wording, content.text) : []),
    ...notes.map(note),
  ];
  return blocks.length > 0 ? blocks : [note(absenceText(wording.t, content))];
}

/** A question heads its answer, so that a list of headings is a list of questions. A long one follows in full. */
function questionBlocks({ t, language }: Wording, question: string, askedIn = language): HandoutBlock[] {
  const short = trimTitle(question, QUESTION_HEADING_LENGTH);
  const heading = sectionHeading(short, askedIn);
  if (short === question.trim().replace(/[^\S\n]+/g, " ")) return [heading];
  return [heading, paragraph(question, askedIn), sectionHeading(t("capture.answer"), language)];
}

function headOf(wording: Wording, content: Content, pageCount: number): HandoutBlock[] {
  const { t, language } = wording;
  switch (content.role) {
    case "answer":
      return questionBlocks(wording, content.question, content.text?.language);
    case "transcript":
      return [sectionHeading(t("export.transcript"), language)];
    case "summary":
      return [sectionHeading(t(`export.summary.${content.style}`), language)];
    case "page":
      if (pageCount === 1) return [];
      return [
        sectionHeading(t("capture.pageOf.label", { number: content.number, total: pageCount }), language),
      ];
  }
}

/** What a recording missed stands at the top, since its summaries lack that too. */
function lectureFacts(
  t: TFunction,
  { durationSec, body }: Item<"recording">,
  contents: readonly Content[],
): string[] {
  const gaps = contents.find(({ role }) => role === "transcript")?.text?.gaps ?? [];
  return [
    t("export.duration", { duration: durationText(t, durationSec) }),
    ...(body.interruptions ?? []).map((interruption) => interruptionText(t, interruption)),
    ...gaps.map((gap) => gapText(t, gap)),
  ];
}

/** What is exported of an item: all its contents, or `only` the section with this id. */
export function handoutOf(
  wording: Wording,
  item: Item<ListedKind>,
  contents: readonly Content[],
  only?: string,
): Handout {
  const { t, language } = wording;
  const title = titleOf(t, item);
  const pageCount = item.kind === "capture" ? (item.body.source?.pageCount ?? item.pageCount) : 0;
  const isTitle = (block: HandoutBlock) => block.type === "heading" && plainText([block]) === title;
  const blocks = contents
    .filter(({ section }) => only === undefined || section === only)
    .flatMap((content) => {
      const head = headOf(wording, content, pageCount);
      const text = textBlocks(wording, content);
      if (head.length > 0) return [...head, ...nestHeadings(text, 2)];
      // A lone page stands right under the title, which is usually its own first heading.
      return nestHeadings(
        text.filter((block, index) => index > 0 || !isTitle(block)),
        1,
      );
    });
  const lines = [
    t("export.date", { date: fullDateText(language, item.createdAt) }),
    ...(item.kind === "recording" ? lectureFacts(t, item, contents) : []),
  ];
  return { title, language: mainLanguage(blocks) ?? language, facts: { lines, language }, blocks };
}
