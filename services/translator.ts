import "intl-pluralrules";
import { createInstance, type BackendModule, type i18n } from "i18next";
import { loadLocale } from "@/locales";
import { matchLanguage } from "@/utils/languages";
import type { SettingsStore } from "./settings";

const bundledLocales: BackendModule = {
  type: "backend",
  init: () => undefined,
  read: (language, _namespace, loaded) =>
    void loadLocale(matchLanguage([language])).then((words) => loaded(null, words)),
};

/** An i18next that follows the app language, and loads no other. */
export async function openTranslator(settings: SettingsStore): Promise<i18n> {
  const translator = createInstance().use(bundledLocales);
  await translator.init({
    lng: settings.state.getState().appLanguage,
    load: "currentOnly",
    fallbackLng: false,
    initAsync: false,
    // Values go into native text, which has no markup to escape.
    interpolation: { escapeValue: false },
  });
  settings.state.subscribe(({ appLanguage }, before) => {
    if (appLanguage !== before.appLanguage) void translator.changeLanguage(appLanguage);
  });
  return translator;
}
