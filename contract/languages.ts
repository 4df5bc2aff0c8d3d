import { z } from "zod";

// prettier-ignore
export const LANGUAGES = [
  "ar", "bn", "cs", "da", "de", "el", "en", "es", "fa", "fi", "fr", "he",
  "hi", "hr", "hu", "id", "it", "ja", "ko", "ms", "nb", "nl", "pl", "pt-BR",
  "ro", "ru", "sk", "sv", "ta", "th", "tr", "uk", "ur", "vi", "zh-Hans", "zh-Hant",
] as const;

/** A language that the app is translated into. */
export type Language = (typeof LANGUAGES)[number];

/** Language, script and region of a BCP-47 tag. Pages and lectures come in more languages than the app does. */
export const languageTagSchema = z.string().regex(/^[A-Za-z]{2,3}(-[A-Za-z]{4})?(-([A-Za-z]{2}|\d{3}))?$/);

/** Codes that phones and providers still use for languages that have since been renamed. */
const RENAMED: Record<string, string> = { iw: "he", in: "id", no: "nb", nn: "nb", cmn: "zh" };

/** "pt" for "pt-BR" or "pt_PT", and "he" for "iw". */
export function baseLanguage(tag: string): string {
  const [base = ""] = tag.toLowerCase().split(/[-_]/);
  return RENAMED[base] ?? base;
}
