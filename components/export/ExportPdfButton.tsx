import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { ProgressBar } from "@/components/common/States";
import { stylesFor } from "@/context/look";
import type { SummaryStyle } from "@/contract/requests";
import { useWords } from "@/hooks/useWords";
import { summarySection, TRANSCRIPT_SECTION } from "@/services/library/contents";
import type { Recording } from "@/utils/records/recording";
import { useExport } from "./useExport";

interface ExportPdfButtonProps {
  recording: Recording;
  part: "transcript" | SummaryStyle;
}

export function ExportPdfButton({ recording, part }: ExportPdfButtonProps) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { progress, start } = useExport(recording);
  const whole = part === "transcript";
  const exists = whole ? recording.transcript : recording.body.summaries.some(({ style }) => style === part);
  return (
    <View style={styles.stack}>
      <Button
        {...words(whole ? "export.transcriptPdf" : "export.summaryPdf")}
        icon="share-outline"
        unavailable={exists ? undefined : t(whole ? "export.noTranscript" : "export.noSummary")}
        onPress={() => start({ format: "pdf", section: whole ? TRANSCRIPT_SECTION : summarySection(part) })}
      />
      {progress && <ProgressBar {...progress} />}
    </View>
  );
}

const useStyles = stylesFor(({ space }) => StyleSheet.create({ stack: { gap: space.sm } }));
