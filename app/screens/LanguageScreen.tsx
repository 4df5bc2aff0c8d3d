import { useState } from "react";
import { Field } from "@/components/common/Field";
import { Page } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { EmptyState } from "@/components/common/States";
import { RadioRows } from "@/components/settings/RadioRows";
import { useServices, useSetting } from "@/context/services";
import type { Language } from "@/contract/languages";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLanguageList } from "@/hooks/useLanguageList";
import { useStack, type ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { appLanguageFor, isCalled, ownName } from "@/utils/languages";

export function LanguageScreen({ route }: ScreenProps<"Language">) {
  const { setting } = route.params;
  const { t, words } = useWords();
  const { settings, device } = useServices();
  const stack = useStack();
  const { run } = useAction();
  const current = useSetting(setting);
  const [query, setQuery] = useState("");
  // These come first, so that a student who chose a language by mistake can find the way back.
  const [likely] = useState(() => [current, ...device.system.languages().map(appLanguageFor)]);
  const matches = useLanguageList().filter(({ language, name }) => isCalled(language, name, query));
  const found = [true, false].flatMap((first) =>
    matches.filter(({ language }) => likely.includes(language) === first),
  );
  const searching = query.trim() !== "";
  const outcome =
    found.length > 0 ? t("languagePicker.found", { count: found.length }) : t("languagePicker.none");
  useAnnouncement(searching ? outcome : undefined, { topic: "languages" });

  const title = t(`settings.${setting}.label`);
  const choiceOf = (language: Language | null) => ({
    hint: t("languagePicker.chooseHint"),
    choice: { role: "radio", chosen: language === current } as const,
    onPress: () => run(() => settings.update({ [setting]: language }).then(() => stack.popTo("Tabs"))),
  });

  return (
    <Page title={title}>
      <Field
        {...words("languagePicker.search")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 ? (
        <EmptyState icon="language-outline" text={outcome} />
      ) : (
        <RadioRows label={title}>
          {setting === "answerLanguage" && !searching && (
            <Row {...choiceOf(null)} label={t("languagePicker.sameAsApp")} />
          )}
          {found.map(({ language, name }) => (
            <Row
              key={language}
              {...choiceOf(language)}
              label={ownName(language)}
              language={language}
              details={[name.toLowerCase() !== ownName(language).toLowerCase() && name]}
            />
          ))}
        </RadioRows>
      )}
    </Page>
  );
}
