import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { StatusLine } from "@/components/common/States";
import { stylesFor, useLook } from "@/context/look";
import { useRecorder } from "@/hooks/useRecorder";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import { clockText, durationText } from "@/utils/wording";
import { useRecorderStatus } from "./useRecordingStatus";

function useClock() {
  const { t } = useWords();
  const status = useRecorderStatus();
  const seconds = useRecorder(({ progress }) => progress && Math.floor(progress.elapsedSec));
  const [shown, setShown] = useState(seconds ?? 0);
  if (seconds !== undefined && seconds !== shown) setShown(seconds);
  // A label that changed every second would be read out again and again.
  const spoken = durationText(t, shown - (shown % (shown < 60 ? 10 : 60)));
  return status && { status, digits: clockText(t, shown), label: `${status.text}, ${spoken}` };
}

/** The state and length of the recording that is under way. */
export function RecorderClock() {
  const styles = useStyles();
  const clock = useClock();
  if (!clock) return null;
  return (
    <View accessible role="timer" aria-label={clock.label} style={styles.clock}>
      <StatusLine {...clock.status} />
      <AppText centered variant="display" style={styles.digits}>
        {clock.digits}
      </AppText>
    </View>
  );
}

/** The same on one line, so that nobody forgets a live microphone while in another tab. */
export function RecorderStrip() {
  const styles = useStyles();
  const { colors } = useLook();
  const clock = useClock();
  if (!clock) return null;
  const { tone, icon, text } = clock.status;
  const lettering = { bold: true, variant: "caption", color: "onPrimary", maxScale: PINNED_SCALE } as const;
  return (
    <View
      accessible
      role="timer"
      aria-label={clock.label}
      style={[styles.strip, { backgroundColor: colors[tone] }]}
    >
      {icon && <Icon name={icon} color="onPrimary" size={18} />}
      <AppText {...lettering}>{text}</AppText>
      <AppText {...lettering} style={styles.digits}>
        {clock.digits}
      </AppText>
    </View>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    clock: { alignItems: "center" },
    digits: { flexShrink: 0, fontVariant: ["tabular-nums"] },
    strip: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.sm,
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
    },
  }),
);
