import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { stylesFor } from "@/context/look";
import { useReveal } from "@/context/reading";
import { useWords } from "@/hooks/useWords";

/** What the student asked. With `reveal`, the page scrolls to it, and to the start of its answer. */
export function QuestionBubble({ text, reveal }: { text: string; reveal: boolean }) {
  const styles = useStyles();
  const { t } = useWords();
  const show = useReveal();
  const anchor = useRef<View>(null);
  useEffect(() => {
    if (reveal) show(anchor.current, { firmly: true });
  }, [reveal, show]);
  return (
    <View>
      <View ref={anchor} collapsable={false} style={styles.anchor} />
      <View accessible style={styles.bubble}>
        <AppText bold color="onPrimary">
          {t("chat.you")}
        </AppText>
        <AppText reading variant="reading" color="onPrimary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, narrow }) =>
  StyleSheet.create({
    anchor: { position: "absolute", top: 0, bottom: -size.row, width: 1, pointerEvents: "none" },
    bubble: {
      alignSelf: "flex-end",
      maxWidth: narrow ? "100%" : "90%",
      paddingVertical: space.md,
      paddingHorizontal: narrow ? space.sm : space.md,
      borderRadius: corner.card,
      backgroundColor: colors.primary,
    },
  }),
);
