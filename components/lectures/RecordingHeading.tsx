import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control } from "@/components/common/Control";
import { Title } from "@/components/common/Frame";
import { Icon } from "@/components/common/Icon";
import { RenameSheet } from "@/components/library/RenameSheet";
import { stylesFor, useLook } from "@/context/look";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import type { Recording } from "@/utils/records/recording";
import { dateText, durationText, languageName } from "@/utils/wording";

export function RecordingHeading({ recording }: { recording: Recording }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { language } = useLook();
  const sheet = useSheet();
  const facts = [
    dateText(t, language, recording.createdAt),
    recording.durationSec > 0 && durationText(t, recording.durationSec),
    recording.language && languageName(t, recording.language),
  ];
  return (
    <View>
      <View style={styles.line}>
        <Title>{recording.title}</Title>
        <Control {...words("recordings.editTitle")} style={styles.pencil} onPress={sheet.open}>
          <Icon name="pencil" />
        </Control>
      </View>
      <AppText variant="caption" color="textMuted">
        {facts.filter(Boolean).join(" · ")}
      </AppText>
      <RenameSheet sheet={sheet} item={recording} />
    </View>
  );
}

const useStyles = stylesFor(({ narrow }) =>
  StyleSheet.create({
    line: narrow
      ? { alignItems: "flex-start" }
      : { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    pencil: { alignItems: "center", justifyContent: "center" },
  }),
);
