import type { TFunction } from "i18next";
import { clockText, titleOf } from "@/utils/wording";
import type { Excerpt, Sentence } from "./excerpts";

/** Even if each takes two code units, this many leave a label within the relay's limit. */
const LABEL_TITLE_CHARS = 80;

/** "Cell biology, 12:40" or "Worksheet, page 4". */
export function sourceName(
  t: TFunction,
  { title, page, time }: { title: string } & Pick<Sentence, "page" | "time">,
  timeText = clockText,
): string {
  const name = titleOf(t, { title });
  if (time !== undefined) return t("study.atTime", { title: name, time: timeText(t, time) });
  return page === undefined ? name : t("study.onPage", { title: name, number: page });
}

/** Tells the model where an excerpt is from. */
export const labelOf = (t: TFunction, { title, sentences }: Excerpt) =>
  sourceName(t, { ...sentences[0], title: [...title].slice(0, LABEL_TITLE_CHARS).join("") });
