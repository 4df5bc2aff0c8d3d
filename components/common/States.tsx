import { use, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { CardHeadingContext } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Tone = "success" | "warning" | "danger" | "textMuted";

export const TONE_ICONS: Record<Tone, IconName> = {
  success: "checkmark-circle",
  warning: "warning-outline",
  danger: "alert-circle-outline",
  textMuted: "information-circle-outline",
};

/** A state, as a colour, an icon and words together. */
export interface Status {
  tone: Tone;
  text: string;
  icon?: IconName;
}

export function StatusLine({ tone, text, icon = TONE_ICONS[tone] }: Status) {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <Icon name={icon} color={tone} size={18} />
      <AppText bold fitted variant="caption" color={tone}>
        {text}
      </AppText>
    </View>
  );
}

/** A message that stays on the screen, with any buttons that answer it. */
export function Banner({ tone, text, icon = TONE_ICONS[tone], children }: Status & { children?: ReactNode }) {
  const styles = useStyles();
  const { colors } = useLook();
  // A button in a frame in a card is one edge too many.
  const framed = !(use(CardHeadingContext) && children);
  return (
    <View
      style={[
        styles.banner,
        framed && styles.frame,
        { borderColor: colors[tone === "textMuted" ? "outline" : tone] },
      ]}
    >
      <View style={styles.line}>
        <Icon name={icon} color={tone} />
        <AppText bold fitted color={tone}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function Waiting({ text }: { text: string }) {
  const styles = useStyles();
  const { colors, reduceMotion } = useLook();
  return (
    <View style={styles.line}>
      {reduceMotion ? (
        <Icon name="hourglass-outline" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      <AppText color="textMuted">{text}</AppText>
    </View>
  );
}

/** `fraction` is from 0 to 1. */
export function ProgressBar({ text, fraction }: { text: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100) || 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Waiting text={text} />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

/** An empty list or a failed screen: what is so, and what to do next. */
export function EmptyState({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  const styles = useStyles();
  const { low } = useLook();
  return (
    <View style={styles.empty}>
      {!low && <Icon name={icon} size={48} />}
      <AppText centered color="textMuted">
        {text}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, narrow, low }) =>
  StyleSheet.create({
    status: { flexDirection: "row", alignItems: "center", gap: space.xs, maxWidth: "100%" },
    line: narrow
      ? { alignItems: "flex-start" }
      : { flexDirection: "row", alignItems: "center", gap: space.sm },
    banner: { gap: space.sm },
    frame: {
      padding: narrow ? space.sm : space.md - space.xs,
      borderWidth: 2,
      borderRadius: corner.control,
      backgroundColor: colors.surface,
    },
    track: { marginTop: space.sm, borderWidth: 1, borderColor: colors.outline, borderRadius: corner.round },
    fill: { height: space.sm, borderRadius: corner.round, backgroundColor: colors.primary },
    empty: { alignItems: "center", gap: space.md, paddingVertical: low ? space.sm : space.lg },
  }),
);
