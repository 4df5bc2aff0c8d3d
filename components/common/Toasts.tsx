import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useWords } from "@/hooks/useWords";
import type { NoticeTone } from "@/services/narration/notices";
import { PINNED_SCALE } from "@/theme/type";
import { AppText } from "./AppText";
import { Control } from "./Control";
import { Icon } from "./Icon";
import { TONE_ICONS } from "./States";

const LEAST_MS = 2500;

function Notice({ text, tone }: { text: string; tone: NoticeTone }) {
  const styles = useStyles();
  const { colors } = useLook();
  const { t } = useWords();
  return (
    <Control
      label={text}
      hint={t("common.dismissHint")}
      onPress={() => Toast.hide()}
      style={[styles.toast, { borderColor: colors[tone] }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText bold maxScale={PINNED_SCALE} style={styles.text}>
        {text}
      </AppText>
      <Icon name="close" color="textMuted" size={20} />
    </Control>
  );
}

const TYPES = {
  // A hidden toast only slides off the screen, where a screen reader would still find it.
  notice: ({ isVisible, text1 = "", props }: ToastConfigParams<{ tone: NoticeTone }>) =>
    isVisible ? <Notice text={text1} tone={props.tone} /> : null,
};

/** Shows each notice, clear of the header. An error stays until it is dismissed or the student moves on. */
export function Toasts() {
  const { notices } = useServices();
  const { size } = useLook();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    let shownAt = 0;
    const stops = [
      notices.events.on("shown", (text1, tone) => {
        shownAt = Date.now();
        Toast.show({
          text1,
          props: { tone },
          autoHide: tone !== "danger",
          visibilityTime: LEAST_MS + text1.length * 60,
        });
      }),
      // A notice that came with the move, as "Deleted" does, has yet to be read.
      notices.events.on("movedOn", () => Date.now() - shownAt > LEAST_MS && Toast.hide()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notices]);
  return <Toast type="notice" config={TYPES} topOffset={top + size.button} />;
}

const useStyles = stylesFor(({ colors, space, corner, size }) =>
  StyleSheet.create({
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      width: "92%",
      maxWidth: size.page,
      padding: space.sm,
      borderWidth: 1,
      borderStartWidth: 6,
      borderRadius: corner.control,
      backgroundColor: colors.surface,
    },
    text: { flex: 1 },
  }),
);
