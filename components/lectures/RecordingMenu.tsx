import { MenuSheet, type MenuEntry } from "@/components/common/MoreMenu";
import { ItemMenu } from "@/components/items/ItemMenu";
import { useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { LANGUAGES } from "@/contract/languages";
import { useOfflineReason } from "@/hooks/useJobs";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { transcribeAgain } from "@/services/lectures/lectureJobs";
import type { Recording } from "@/utils/records/recording";
import { languageName } from "@/utils/wording";

export function RecordingMenu({ recording }: { recording: Recording }) {
  const services = useServices();
  const { t, words } = useWords();
  const { language } = useLook();
  const offline = useOfflineReason();
  const sheet = useSheet();
  const entryFor = (tag?: string): MenuEntry => ({
    label: tag ? languageName(t, tag) : t("transcript.detect"),
    hint: t("transcript.languageHint"),
    icon: tag ? "language-outline" : "sparkles-outline",
    onPress: () => void services.notices.attempt(transcribeAgain(services, recording, tag)),
  });
  const collator = new Intl.Collator(language);
  const others = LANGUAGES.filter((tag) => tag !== language)
    .map(entryFor)
    .sort((a, b) => collator.compare(a.label, b.label));
  const hasAudio = recording.status !== "recording" && !recording.body.audioRemoved;
  return (
    <>
      <ItemMenu
        item={recording}
        entries={[
          hasAudio && {
            ...words("transcript.again"),
            icon: "language-outline",
            unavailable: offline,
            onPress: sheet.open,
          },
        ]}
      />
      <MenuSheet
        sheet={sheet}
        title={t("transcript.language")}
        entries={[entryFor(), entryFor(language), ...others]}
      />
    </>
  );
}
