import type { TFunction } from "i18next";
import type { ItemRecord } from "@/utils/records/items";
import { isPending } from "@/utils/records/jobs";
import { dateText, durationText, fullDateText } from "@/utils/wording";

/** A recording's date and length, and that it is safe while it waits. Until it is renamed its title is its date, which is not said twice. */
export const recordingFacts = (
  t: TFunction,
  language: string,
  { title, createdAt, durationSec, status, jobs }: ItemRecord<"recording">,
) => [
  title !== fullDateText(language, createdAt) && dateText(t, language, createdAt),
  durationSec > 0 && durationText(t, durationSec),
  status === "saved" && jobs.some(isPending) && t("recordings.saved"),
];
