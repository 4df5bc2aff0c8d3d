import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow, Card } from "@/components/common/Layout";
import { Banner, StatusLine } from "@/components/common/States";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useRecorder, useRecorderPhase } from "@/hooks/useRecorder";
import { useWords } from "@/hooks/useWords";
import type { Refusal } from "@/services/lectures/recorder";
import type { Recording } from "@/utils/records/recording";
import { clockText, durationText } from "@/utils/wording";
import { LevelBars } from "./LevelBars";
import { useRecorderStatus } from "./useRecordingStatus";

/** Record and Stop are one button, so that a screen reader's focus stays on it. */
export function RecorderCard({ onSaved }: { onSaved?(recording: Recording): void }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { lectures, narrator } = useServices();
  const phase = useRecorderPhase();
  const { busy, run } = useAction();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const start = async () => {
    const refused = await lectures.recorder.start();
    setRefusal(refused);
    if (refused) narrator.say(t(`recorder.refusals.${refused}`));
  };
  const stop = async () => {
    const saved = await lectures.recorder.stop();
    if (saved) onSaved?.(saved);
  };

  return (
    <Card style={phase ? styles.live : styles.idle}>
      {phase && <Clock />}
      {phase && <LevelBars />}
      <Button
        {...words(phase ? "recorder.stop" : "recorder.record")}
        variant="filled"
        size="main"
        danger={phase !== undefined}
        icon={phase ? "stop" : "mic"}
        busy={busy || phase === "saving"}
        onPress={() => run(phase ? stop : start)}
      />
      {phase && <LiveControls />}
      {refusal && <Refused refusal={refusal} onLeave={() => setRefusal(null)} />}
    </Card>
  );
}

function Clock() {
  const styles = useStyles();
  const { t } = useWords();
  const status = useRecorderStatus();
  const seconds = useRecorder(({ progress }) => progress && Math.floor(progress.elapsedSec));
  const [shown, setShown] = useState(seconds ?? 0);
  if (seconds !== undefined && seconds !== shown) setShown(seconds);
  if (!status) return null;
  // A label that changed every second would be read out again and again.
  const spoken = durationText(t, shown - (shown % (shown < 60 ? 10 : 60)));
  return (
    <View accessible role="timer" aria-label={`${status.text}, ${spoken}`} style={styles.clock}>
      <StatusLine {...status} />
      <AppText centered variant="display" style={styles.digits}>
        {clockText(t, shown)}
      </AppText>
    </View>
  );
}

function LiveControls() {
  const styles = useStyles();
  const { t, words } = useWords();
  const { recorder } = useServices().lectures;
  const phase = useRecorderPhase();
  const silent = useRecorder(({ progress }) => progress?.silent);
  const pausing = useAction();
  const marking = useAction();
  const waiting = phase === "paused" || phase === "interrupted";
  return (
    <View style={styles.apart}>
      <ButtonRow>
        <Button
          {...words(waiting ? "recorder.resume" : "recorder.pause")}
          icon={waiting ? "mic-outline" : "pause"}
          onPress={() => pausing.run(() => (waiting ? recorder.resume() : recorder.pause()))}
        />
        <Button
          {...words("recorder.bookmark")}
          icon="bookmark-outline"
          onPress={() => marking.run(() => recorder.bookmark())}
        />
      </ButtonRow>
      {phase === "interrupted" && <Banner tone="warning" text={t("recorder.halted")} />}
      {phase === "recording" && silent && (
        <Banner tone="warning" icon="mic-off-outline" text={t("recorder.silence")} />
      )}
    </View>
  );
}

function Refused({ refusal, onLeave }: { refusal: Refusal; onLeave(): void }) {
  const { t, words } = useWords();
  const { device, notices } = useServices();
  return (
    <Banner tone="danger" icon="mic-off-outline" text={t(`recorder.refusals.${refusal}`)}>
      {(refusal === "microphone" || refusal === "notifications") && (
        <Button
          {...words("common.openSettings")}
          icon="settings-outline"
          onPress={() => void notices.attempt(device.system.openSettings().then(onLeave))}
        />
      )}
    </Banner>
  );
}

const useStyles = stylesFor(({ colors, space }) =>
  StyleSheet.create({
    idle: { borderWidth: 0, paddingHorizontal: 0, paddingVertical: 0, backgroundColor: colors.background },
    live: { borderWidth: 2, borderColor: colors.primary },
    clock: { alignItems: "center" },
    digits: { fontVariant: ["tabular-nums"] },
    // A finger that misses Pause or Bookmark must not land on Stop.
    apart: { gap: space.sm, marginTop: space.lg },
  }),
);
