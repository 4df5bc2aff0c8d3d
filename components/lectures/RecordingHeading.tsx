import { StyleSheet } from "react-native";
import { Control } from "@/components/common/Control";
import { Icon } from "@/components/common/Icon";
import { ItemHeading } from "@/components/items/ItemHeading";
import { RenameSheet } from "@/components/library/RenameSheet";
import { useLook } from "@/context/look";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import type { Recording } from "@/utils/records/recording";
import { languageName } from "@/utils/wording";
import { recordingFacts } from "./recordingFacts";

export function RecordingHeading({ recording }: { recording: Recording }) {
  const { t, words } = useWords();
  const { language } = useLook();
  const sheet = useSheet();
  const facts = [
    ...recordingFacts(t, language, recording),
    recording.language && languageName(t, recording.language),
  ];
  return (
    <ItemHeading title={recording.title} facts={facts}>
      <Control {...words("recordings.editTitle")} style={styles.pencil} onPress={sheet.open}>
        <Icon name="pencil" />
      </Control>
      <RenameSheet sheet={sheet} item={recording} />
    </ItemHeading>
  );
}

const styles = StyleSheet.create({ pencil: { alignItems: "center", justifyContent: "center" } });
