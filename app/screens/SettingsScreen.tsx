import { AppText } from "@/components/common/AppText";
import { Heading } from "@/components/common/Heading";
import { RowGroup } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { Row, SwitchRow } from "@/components/common/Row";
import { SpeedChoices } from "@/components/reader/SpeedChoices";
import { AppearanceRow } from "@/components/settings/AppearanceRow";
import { AutoReadSwitch } from "@/components/settings/AutoReadSwitch";
import { DeleteAllData } from "@/components/settings/DeleteAllData";
import { LanguageRow } from "@/components/settings/LanguageRow";
import { RequestsLeft } from "@/components/settings/RequestsLeft";
import { SupportRow } from "@/components/settings/SupportRow";
import { TextSizeRow } from "@/components/settings/TextSizeRow";
import { useServices } from "@/context/services";
import { useRecital } from "@/hooks/useRecital";
import { useSettingControl } from "@/hooks/useSettingControl";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";

export function SettingsScreen() {
  const { t, words } = useWords();
  const { version } = useServices().device.system;
  const stack = useStack();
  const recital = useRecital();
  const minutes = useSettingControl("minuteAnnouncement");
  return (
    <Page place="tab" title={t("tabs.Settings.label")}>
      <SpeedChoices onChosen={() => recital.start([{ text: t("settings.sample") }])} />
      <RowGroup>
        <AutoReadSwitch />
        <LanguageRow setting="appLanguage" />
        <LanguageRow setting="answerLanguage" />
      </RowGroup>

      <Heading>{t("settings.help")}</Heading>
      <RowGroup>
        <Row
          {...words("settings.tutorial")}
          icon="school-outline"
          onPress={() => stack.navigate("Tutorial")}
        />
        <SupportRow />
        <Row
          {...words("privacy.open")}
          icon="lock-closed-outline"
          onPress={() => stack.navigate("Privacy")}
        />
      </RowGroup>

      <Heading>{t("settings.soundAndDisplay")}</Heading>
      <RowGroup>
        <Row {...words("voices.open")} icon="megaphone-outline" onPress={() => stack.navigate("Voices")} />
        <SwitchRow {...words("settings.minutes")} {...minutes} icon="timer-outline" />
        <AppearanceRow />
        <TextSizeRow />
      </RowGroup>

      <Heading>{t("settings.yourData")}</Heading>
      <RowGroup>
        <Row {...words("settings.courses")} icon="folder-outline" onPress={() => stack.navigate("Courses")} />
        <Row
          {...words("settings.storage")}
          icon="archive-outline"
          onPress={() => stack.navigate("Storage")}
        />
      </RowGroup>
      <RequestsLeft />
      <DeleteAllData />
      <AppText centered variant="caption" color="textMuted">
        {t("settings.version", { version })}
      </AppText>
    </Page>
  );
}
