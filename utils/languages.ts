import { LANGUAGE_NAMES } from "@/constants/languageNames";
import { baseLanguage, LANGUAGES, type Language } from "@/contract/languages";
import { fold } from "./fold";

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

export const ownName = (language: Language) => LANGUAGE_NAMES[language][0];

/** Whether each word of `query` is in the language's own name, its English one, or `localName`. */
export function isCalled(language: Language, localName: string, query: string): boolean {
  const names = fold([localName, ...LANGUAGE_NAMES[language]].join(" "));
  // Dictation ends even one word with a full stop.
  return fold(query)
    .split(/[\s.,()。]+/)
    .every((word) => names.includes(word));
}
