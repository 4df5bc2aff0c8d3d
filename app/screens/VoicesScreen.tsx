import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { Heading } from "@/components/common/Heading";
import { RowGroup } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { VoiceRow } from "@/components/settings/VoiceRow";
import { useServices, useSetting } from "@/context/services";
import type { Language } from "@/contract/languages";
import { useLanguageList } from "@/hooks/useLanguageList";
import { useWords } from "@/hooks/useWords";
import { voicesFor } from "@/utils/voices";

export function VoicesScreen() {
  const { t } = useWords();
  const installed = useStore(useServices().voice.installed);
  const appLanguage = useSetting("appLanguage");
  const answerLanguage = useSetting("answerLanguage");
  const inUse = [...new Set([appLanguage, answerLanguage ?? appLanguage])];
  const others = useLanguageList()
    .map(({ language }) => language)
    .filter((language) => !inUse.includes(language) && voicesFor(language, installed).length > 0);
  const rowOf = (language: Language) => <VoiceRow key={language} language={language} installed={installed} />;
  return (
    <Page title={t("voices.open.label")}>
      <RowGroup>{inUse.map(rowOf)}</RowGroup>
      <AppText color="textMuted">{t("voices.install")}</AppText>
      {others.length > 0 && (
        <>
          <Heading>{t("voices.others")}</Heading>
          <RowGroup>{others.map(rowOf)}</RowGroup>
        </>
      )}
    </Page>
  );
}
