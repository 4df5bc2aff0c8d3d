import { baseLanguage, LANGUAGES, type Language } from "@/contract/languages";

const RIGHT_TO_LEFT = new Set(["ar", "fa", "he", "ur", "ps", "sd", "ug", "yi"]);

export const directionOf = (tag: string) => (RIGHT_TO_LEFT.has(baseLanguage(tag)) ? "rtl" : "ltr");

/** The app's language that serves a speaker of `tag`, if there is one. */
export function appLanguageFor(tag: string): Language | undefined {
  const base = baseLanguage(tag);
  if (base === "pt") return "pt-BR";
  if (base === "zh" || base === "yue") {
    return /hant|^yue|[-_](tw|hk|mo)\b/i.test(tag) && !/hans/i.test(tag) ? "zh-Hant" : "zh-Hans";
  }
  return LANGUAGES.find((language) => language === base);
}

/** The first of the phone's languages that the app has. */
export const matchLanguage = (preferred: readonly string[]): Language =>
  preferred.map(appLanguageFor).find(Boolean) ?? "en";
