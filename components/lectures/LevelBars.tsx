import { StyleSheet, View } from "react-native";
import { stylesFor, useLook } from "@/context/look";
import { useRecorder } from "@/hooks/useRecorder";
import { KEPT_LEVELS } from "@/services/lectures/recorder";

const QUIET_DB = -60;
const HEIGHT = 40;
const BAR = 6;
const AGES = Array.from({ length: KEPT_LEVELS }, (_, index) => KEPT_LEVELS - index);

/** How loud the last few seconds were. It is decoration: silence is also told in words. */
export function LevelBars() {
  const styles = useStyles();
  const { reduceMotion } = useLook();
  const levels = useRecorder(({ levels, progress }) =>
    progress?.phase === "recording" ? levels : undefined,
  );
  if (reduceMotion) return null;
  return (
    <View aria-hidden testID="level-bars" style={styles.bars}>
      {AGES.map((age) => {
        const loudness = Math.min(1 - (levels?.at(-age) ?? QUIET_DB) / QUIET_DB, 1);
        return <View key={age} style={[styles.bar, { height: Math.max(BAR, loudness * HEIGHT) }]} />;
      })}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    bars: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.xs,
      height: HEIGHT,
    },
    bar: { width: BAR, borderRadius: corner.round, backgroundColor: colors.primary },
  }),
);
