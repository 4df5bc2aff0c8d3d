import type { TFunction } from "i18next";
import type { Interruption } from "./records/recording";
import { clockText, durationText } from "./wording";

/** "Interrupted at 1:05. Time missed: 2 minutes." */
export const interruptionText = (t: TFunction, { at, seconds }: Interruption): string =>
  t("recordings.interruption", { time: clockText(t, at), length: durationText(t, Math.max(seconds, 1)) });
