import type { Language } from "@/contract/languages";
import core from "./en.json";
import explore from "./parts/explore.json";
import exporting from "./parts/exporting.json";
import lectures from "./parts/lectures.json";
import library from "./parts/library.json";
import settings from "./parts/settings.json";
import study from "./parts/study.json";

const en = { ...core, ...lectures, ...exporting, ...library, ...settings, ...explore, ...study };

export type Locale = typeof en;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Locale };
  }
}

export const loadLocale = async (_language: Language): Promise<Locale> => en;
