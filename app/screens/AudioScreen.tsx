import { Button } from "@/components/common/Button";
import { Frame } from "@/components/common/Frame";
import { ItemList } from "@/components/items/ItemList";
import { TabTop } from "@/components/items/TabTop";
import { RecorderCard } from "@/components/lectures/RecorderCard";
import { recordingFacts } from "@/components/lectures/recordingFacts";
import { useRecordingStatus } from "@/components/lectures/useRecordingStatus";
import { useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useRecorderPhase } from "@/hooks/useRecorder";
import { useOpenItem } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { importRecording } from "@/services/lectures/importRecording";

export function AudioScreen() {
  const services = useServices();
  const { t } = useWords();
  const { language } = useLook();
  const open = useOpenItem();
  const statusOf = useRecordingStatus();
  const phase = useRecorderPhase();
  const importing = useAction();
  return (
    <Frame place="tab">
      <ItemList
        kind="recording"
        top={
          <TabTop title={t("tabs.Audio.label")}>
            <RecorderCard onSaved={open} />
            {!phase && (
              <Button
                label={t("vision.import.label")}
                hint={t("recordings.importHint")}
                icon="document-attach-outline"
                busy={importing.busy}
                onPress={() =>
                  importing.run(() => importRecording(services).then((added) => added && open(added)))
                }
              />
            )}
          </TabTop>
        }
        heading={t("recordings.heading")}
        empty={{ icon: "mic-outline", text: t("recordings.empty") }}
        factsOf={(recording) => ({
          icon: "mic-outline",
          label: recording.title,
          details: recordingFacts(t, language, recording),
          status: statusOf(recording),
        })}
      />
    </Frame>
  );
}
