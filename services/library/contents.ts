import type { SummaryStyle } from "@/contract/requests";
import { pageNumber } from "@/utils/records/capture";
import { sheetSchema } from "@/utils/records/conversation";
import type { Item } from "@/utils/records/items";
import type { SavedText } from "@/utils/records/shared";
import type { Folder } from "./folder";

export const TRANSCRIPT_SECTION = "transcript";
export const summarySection = (style: SummaryStyle) => `summary-${style}`;

/** One text of an item. `section` is its id in the reader, and `text` is null where none has arrived or it is damaged. */
export type Content = { section: string; text: SavedText | null; damaged?: true } & (
  | { role: "page"; number: number }
  | { role: "transcript" }
  | { role: "summary"; style: SummaryStyle }
  | { role: "answer"; question: string }
);

/** Everything that an item holds to read, in order: `library.view(ref, contentsOf)`. */
export async function contentsOf(item: Item, folder: Folder): Promise<Content[]> {
  const read = async (name: string | null): Promise<Pick<Content, "text" | "damaged">> => {
    const text = await folder.text(name);
    return name && !text ? { text, damaged: true } : { text };
  };
  const contents: Content[] = [];
  if (item.kind === "capture") {
    for (const [index, page] of item.body.pages.entries()) {
      const text = await read(page.description);
      contents.push({ role: "page", section: page.id, number: pageNumber(page, index), ...text });
    }
    for (const { id, question, answer } of item.body.questions) {
      contents.push({ role: "answer", section: id, question, ...(await read(answer)) });
    }
  }
  if (item.kind === "recording") {
    for (const { style, text } of item.body.summaries) {
      contents.push({ role: "summary", section: summarySection(style), style, ...(await read(text)) });
    }
    contents.push({ role: "transcript", section: TRANSCRIPT_SECTION, ...(await read(item.transcript)) });
  }
  if (item.kind === "conversation") {
    let question = "";
    for (const sheet of item.body.sheets) {
      for (const { role, text, answer } of await folder.read(sheet, sheetSchema)) {
        if (role === "user") question = text;
        else
          contents.push({
            role: "answer",
            section: turnSection(contents.length),
            question,
            text: answer ?? null,
          });
      }
    }
  }
  return contents;
}

/** A question and its answer are a turn. Turns count from 0, and name both the answer's section and its job. */
export const turnSection = (turn: number) => String(turn);
