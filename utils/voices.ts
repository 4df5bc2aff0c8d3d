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

/** Android lists Cantonese under a code of its own, though it reads written Chinese. */
const writtenLanguage = (tag: string) => baseLanguage(tag).replace("yue", "zh");

export function voicesFor(language: string, voices: readonly Voice[]): Voice[] {
  const written = writtenLanguage(language);
  return voices.filter((voice) => writtenLanguage(voice.language) === written);
}

/** The tags under which the two systems list the accent of a phone set to `tag`. */
function accentsOf(tag: string): string[] {
  const plain = tag.replace(/-Han[st]/, "");
  if (/^es-(?!ES)/.test(plain)) return [plain, "es-MX", "es-US"];
  return /^zh-(HK|MO)/.test(plain) ? ["zh-HK", "yue-HK"] : [plain];
}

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
  const own = phoneLanguages.filter((tag) => appLanguageFor(tag) === key).flatMap(accentsOf);
  const best = [...own, language, USUAL_TAGS[key] ?? `${key}-${key}`]
    .map((tag) => fitting.find((voice) => voice.language.toLowerCase() === tag.toLowerCase()))
    .find(Boolean);
  const voice = best ?? fitting[0];
  return voice ? { language: voice.language } : null;
}

/** A language's voices in a steady order. Android names a voice only by its id, so those are `numbered`. */
export function voiceMenu(
  language: string,
  voices: readonly Voice[],
  numbered: (number: number) => string,
): Voice[] {
  const rank = (voice: Voice) => `${voice.language} ${voice.name} ${voice.id}`;
  return voicesFor(language, voices)
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))
    .map((voice, index) => (voice.name === voice.id ? { ...voice, name: numbered(index + 1) } : voice));
}

export const regionOf = (voice: Voice) => /[-_]([A-Z]{2})\b/.exec(voice.language)?.[1];
