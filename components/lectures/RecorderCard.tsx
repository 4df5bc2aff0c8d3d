import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { ButtonRow, Card } from "@/components/common/Layout";
import { Banner } from "@/components/common/States";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useRecorder, useRecorderPhase } from "@/hooks/useRecorder";
import { useWords } from "@/hooks/useWords";
import type { Refusal } from "@/services/lectures/recorder";
import type { Recording } from "@/utils/records/recording";
import { LevelBars } from "./LevelBars";
import { RecorderClock } from "./RecorderClock";

/** Record and Stop are one button, so that a screen reader's focus stays on it. */
export function RecorderCard({ onSaved }: { onSaved?(recording: Recording): void }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { low } = useLook();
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
      {phase && !low && <RecorderClock />}
      {phase && !low && <LevelBars />}
      <Button
        {...words(phase ? "recorder.stop" : "recorder.record")}
        variant="filled"
        size="main"
        danger={phase !== undefined}
        icon={phase ? "stop" : "mic"}
        busy={busy || phase === "saving"}
        onPress={() => run(phase ? stop : start)}
      />
      {/* Where few lines fit, a clock above Stop would push it off the screen. */}
      {phase && low && <RecorderClock />}
      {phase && <LiveControls />}
      {refusal && <Refused refusal={refusal} onLeave={() => setRefusal(null)} />}
    </Card>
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
          size="small"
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
    // A finger that misses Pause or Bookmark must not land on Stop.
    apart: { gap: space.sm, marginTop: space.lg },
  }),
);
