import { Row } from "@/components/common/Row";
import { useSetting } from "@/context/services";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { StackRoutes } from "@/utils/routes";

const ICONS = { appLanguage: "language-outline", answerLanguage: "chatbubble-outline" } as const;

export function LanguageRow({ setting }: StackRoutes["Language"]) {
  const { t, words } = useWords();
  const stack = useStack();
  const language = useSetting(setting);
  return (
    <Row
      {...words(`settings.${setting}`)}
      icon={ICONS[setting]}
      details={[language ? t(`languages.${language}`) : t("languagePicker.sameAsApp")]}
      onPress={() => stack.navigate("Language", { setting })}
    />
  );
}
