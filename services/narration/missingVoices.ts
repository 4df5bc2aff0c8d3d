import type { TFunction } from "i18next";
import { baseLanguage } from "@/contract/languages";
import type { Speech } from "@/utils/speech";
import { languageName } from "@/utils/wording";
import type { AppVoice } from "./appVoice";
import type { Notices } from "./notices";

/** A phone without a language's voice uses another without a word, so the app says it, once a launch. */
export class MissingVoices {
  private readonly told = new Set<string>();

  constructor(
    private readonly voice: AppVoice,
    private readonly notices: Notices,
    private readonly t: TFunction,
  ) {}

  /** Returns whether there was anything to tell. */
  tell(parts: readonly Speech[]): boolean {
    const language = parts.find(
      (part) =>
        part.language && !this.told.has(baseLanguage(part.language)) && !this.voice.speaks(part.language),
    )?.language;
    if (!language) return false;
    this.told.add(baseLanguage(language));
    this.notices.warn(this.t("reader.noVoice", { language: languageName(this.t, language) }));
    return true;
  }
}
