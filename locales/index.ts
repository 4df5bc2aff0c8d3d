import type { Language } from "@/contract/languages";
import en from "./en.json";

export type Locale = typeof en;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Locale };
  }
}

export const loadLocale = async (_language: Language): Promise<Locale> => en;
