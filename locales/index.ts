import type { Language } from "@/contract/languages";
import type english from "./en.json";

/** Plural forms differ from language to language, so only the parts that have none are typed for every locale. */
export type Locale = Pick<typeof english, "crash" | "permissions" | "settings">;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const FILES: Record<Language, () => Promise<{ default: Locale }>> = {
  ar: () => import("./ar.json"),
  bn: () => import("./bn.json"),
  cs: () => import("./cs.json"),
  da: () => import("./da.json"),
  de: () => import("./de.json"),
  el: () => import("./el.json"),
  en: () => import("./en.json"),
  es: () => import("./es.json"),
  fa: () => import("./fa.json"),
  fi: () => import("./fi.json"),
  fr: () => import("./fr.json"),
  he: () => import("./he.json"),
  hi: () => import("./hi.json"),
  hr: () => import("./hr.json"),
  hu: () => import("./hu.json"),
  id: () => import("./id.json"),
  it: () => import("./it.json"),
  ja: () => import("./ja.json"),
  ko: () => import("./ko.json"),
  ms: () => import("./ms.json"),
  nb: () => import("./nb.json"),
  nl: () => import("./nl.json"),
  pl: () => import("./pl.json"),
  "pt-BR": () => import("./pt-BR.json"),
  ro: () => import("./ro.json"),
  ru: () => import("./ru.json"),
  sk: () => import("./sk.json"),
  sv: () => import("./sv.json"),
  ta: () => import("./ta.json"),
  th: () => import("./th.json"),
  tr: () => import("./tr.json"),
  uk: () => import("./uk.json"),
  ur: () => import("./ur.json"),
  vi: () => import("./vi.json"),
  "zh-Hans": () => import("./zh-Hans.json"),
  "zh-Hant": () => import("./zh-Hant.json"),
};

/** Only the language that is asked for is evaluated. */
export const loadLocale = async (language: Language) => (await FILES[language]()).default;
