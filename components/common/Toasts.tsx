import { useEffect, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { ToastFloorProvider } from "@/context/toastFloor";
import { useWords } from "@/hooks/useWords";
import type { NoticeTone } from "@/services/narration/notices";
import { PINNED_SCALE } from "@/theme/type";
import { AppText } from "./AppText";
import { Control } from "./Control";
import { Icon } from "./Icon";
import { TONE_ICONS } from "./States";

const LEAST_MS = 2500;
/** A long notice in large text scrolls, and leaves the rest of the screen usable. */
const MOST_OF_SCREEN = 0.4;

type NoticeParams = ToastConfigParams<{ tone: NoticeTone }>;

function Notice({ text, tone }: { text: string; tone: NoticeTone }) {
  const styles = useStyles();
  const { colors, narrow, low } = useLook();
  const { t } = useWords();
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.room, { maxHeight: height * MOST_OF_SCREEN }]}
    >
      <Control
        label={text}
        hint={t("common.dismissHint")}
        onPress={() => Toast.hide()}
        style={[styles.toast, { borderColor: colors[tone] }]}
      >
        {!low && <Icon name={TONE_ICONS[tone]} color={tone} />}
        <AppText bold maxScale={PINNED_SCALE} style={styles.text}>
          {text}
        </AppText>
        {!narrow && <Icon name="close" color="textMuted" size={20} />}
      </Control>
    </ScrollView>
  );
}

// A hidden toast only slides off the screen, where a screen reader would still find it.
const notice = ({ isVisible, text1 = "", props }: NoticeParams) =>
  isVisible ? <Notice text={text1} tone={props.tone} /> : null;

/** A dialog is drawn over the app's toasts, so while it is open they come here, and its panel makes room. */
export function DialogToasts() {
  const styles = useStyles();
  const { space } = useLook();
  const [height, setHeight] = useState(0);
  const measured = (params: NoticeParams) => (
    <View style={styles.across} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {notice(params)}
    </View>
  );
  return (
    <View style={[styles.across, { height }]}>
      <Toast type="notice" config={{ notice: measured }} swipeable={false} topOffset={space.sm} />
    </View>
  );
}

/** Shows each notice at the foot of the page. An error stays until it is dismissed or the student moves on. */
export function Toasts({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { notices } = useServices();
  const { space } = useLook();
  const [floor, setFloor] = useState<number>();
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
  return (
    <ToastFloorProvider value={setFloor}>
      {children}
      <View style={[styles.overPage, { height: floor ?? "100%" }]}>
        <Toast
          type="notice"
          config={{ notice }}
          position="bottom"
          bottomOffset={space.sm}
          swipeable={false}
          avoidKeyboard={false}
        />
      </View>
    </ToastFloorProvider>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, low }) =>
  StyleSheet.create({
    room: { width: low ? "100%" : "94%", maxWidth: size.page },
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      // This leaves room for the focus ring, which the scroller would clip.
      margin: space.xs,
      padding: space.sm,
      borderWidth: 1,
      borderStartWidth: 6,
      borderRadius: corner.control,
      backgroundColor: colors.surface,
    },
    text: { flex: 1 },
    across: { alignSelf: "stretch", alignItems: "center" },
    overPage: {
      position: "absolute",
      top: 0,
      start: 0,
      end: 0,
      overflow: "hidden",
      pointerEvents: "box-none",
    },
  }),
);
