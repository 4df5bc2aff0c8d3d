import { Button } from "@/components/common/Button";
import { Banner } from "@/components/common/States";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useRecorder } from "@/hooks/useRecorder";
import { useWords } from "@/hooks/useWords";
import type { Player } from "@/services/lectures/player";
import type { Recording } from "@/utils/records/recording";
import { interruptionText } from "@/utils/interruptionText";
import { PlayerCard } from "./PlayerCard";
import { RecorderCard } from "./RecorderCard";

/** A recording's sound: still being made, waiting for room to be saved, ready to play, or removed. */
export function AudioPanel({ recording, player }: { recording: Recording; player: Player }) {
  const { t, words } = useWords();
  const { lectures } = useServices();
  const { busy, run } = useAction();
  const underWay = useRecorder(({ id }) => id === recording.id);
  const { audioRemoved, interruptions = [] } = recording.body;

  if (underWay) return <RecorderCard />;
  if (recording.status === "recording") {
    return (
      <Banner tone="warning" text={t("recorder.unsaved")}>
        <Button
          {...words("common.retry")}
          size="small"
          icon="refresh"
          busy={busy}
          onPress={() => run(lectures.recover)}
        />
      </Banner>
    );
  }
  const missed = interruptions.map((interruption) => interruptionText(t, interruption));
  return (
    <>
      {audioRemoved ? (
        <Banner tone="textMuted" text={t("player.removed")} />
      ) : (
        <PlayerCard player={player} recording={recording} />
      )}
      {missed.length > 0 && <Banner tone="warning" text={missed.join("\n")} />}
    </>
  );
}
