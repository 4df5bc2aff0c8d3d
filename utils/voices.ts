import { baseLanguage } from "@/contract/languages";
import { appLanguageFor } from "./languages";

export interface Voice {
  id: string;
  name: string;
  language: string;
}

/** Where a language's usual voice is not the one of the country with the same code, as de-DE and fr-FR are. */
const USUAL_TAGS: Record<string, string> = {
  en: "en-US",
  "pt-BR": "pt-BR",
  "zh-Hans": "zh-CN",
  "zh-Hant": "zh-TW",
};

export const voicesFor = (language: string, voices: readonly Voice[]) =>
  voices.filter((voice) => baseLanguage(voice.language) === baseLanguage(language));

/**
 * How to ask the phone for `language`, or null if it has no voice for it. Unless the student chose a voice, only a
 * tag is named, so that the phone uses the voice set in its own settings.
 */
export function chooseVoice(
  language: string,
  voices: readonly Voice[],
  chosen: Record<string, string>,
  phoneLanguages: readonly string[],
): { language: string; voice?: string } | null {
  const fitting = voicesFor(language, voices);
  const key = appLanguageFor(language) ?? baseLanguage(language);
  const picked = fitting.find((voice) => voice.id === chosen[key]);
  if (picked) return { language: picked.language, voice: picked.id };
  const own = phoneLanguages
    .filter((tag) => appLanguageFor(tag) === key)
    .map((tag) => tag.replace(/-Han[st]/, ""));
  const best = [...own, language, USUAL_TAGS[key] ?? `${key}-${key}`]
    .map((tag) => fitting.find((voice) => voice.language.toLowerCase() === tag.toLowerCase()))
    .find(Boolean);
  const voice = best ?? fitting[0];
  return voice ? { language: voice.language } : null;
}
