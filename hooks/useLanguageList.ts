import { useLook } from "@/context/look";
import { LANGUAGES } from "@/contract/languages";
import { useWords } from "./useWords";

/** The app's languages, named and sorted as the one in use would have them. */
export function useLanguageList() {
  const { t } = useWords();
  const collator = new Intl.Collator(useLook().language);
  return LANGUAGES.map((language) => ({ language, name: t(`languages.${language}`) })).sort((a, b) =>
    collator.compare(a.name, b.name),
  );
}
