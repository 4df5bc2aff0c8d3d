import type { TFunction } from "i18next";
import type { TimeSpan } from "@/contract/results";
import { clockText } from "./wording";

/** "12:00 to 17:00 not transcribed". */
export const gapText = (t: TFunction, { start, end }: TimeSpan): string =>
  t("transcript.gap", { start: clockText(t, start), end: clockText(t, end) });
