import type { Status } from "@/components/common/States";
import { useJobStatus } from "@/components/items/useJobStatus";
import { useRecorder, useRecorderPhase } from "@/hooks/useRecorder";
import { useWords } from "@/hooks/useWords";
import type { ItemRecord } from "@/utils/records/items";
import { isPending } from "@/utils/records/jobs";

const PHASES = {
  recording: { tone: "danger", icon: "radio-button-on" },
  paused: { tone: "warning", icon: "pause-circle-outline" },
  interrupted: { tone: "warning", icon: "call-outline" },
  saving: { tone: "textMuted", icon: "hourglass-outline" },
} as const;

/** Where the recording under way stands, if there is one. */
export function useRecorderStatus(): Status | undefined {
  const { t } = useWords();
  const phase = useRecorderPhase();
  return phase && { ...PHASES[phase], text: t(`recorder.phases.${phase}`) };
}

/** A recording in a word or two, for its row. */
export function useRecordingStatus(): (record: ItemRecord<"recording">) => Status {
  const { t } = useWords();
  const jobStatus = useJobStatus();
  const liveId = useRecorder(({ id }) => id);
  const live = useRecorderStatus();
  const saved: Status = { tone: "textMuted", text: t("recordings.saved") };
  const statuses: Record<ItemRecord<"recording">["status"], Status> = {
    recording: { tone: "warning", text: t("vision.unfinished") },
    saved,
    transcribing: saved,
    transcribed: { tone: "success", text: t("recordings.transcribed") },
    failed: { tone: "danger", text: t("jobs.failed") },
  };
  return ({ id, jobs, status }) =>
    (id === liveId ? live : jobStatus(jobs.find(isPending))) ?? statuses[status];
}
