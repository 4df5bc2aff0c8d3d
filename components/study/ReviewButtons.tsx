import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Button, type ButtonProps } from "@/components/common/Button";
import { FootBar } from "@/components/common/FootBar";
import { stylesFor, useLook } from "@/context/look";
import { useCondition } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useStack } from "@/hooks/useStack";
import { useTextWidth } from "@/hooks/useTextWidth";
import { useWords } from "@/hooks/useWords";
import type { Sitting } from "@/services/study/sitting";
import { PINNED_SCALE } from "@/theme/type";

const DOUBLE_TAP_MS = 400;

/** Two buttons that never move or leave, so that a thumb and a screen reader's focus can stay where they are. */
export function ReviewButtons({ sitting }: { sitting: Sitting }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { run } = useAction();
  const stacked = useStacked();
  const stack = useStack();
  const stage = useStore(sitting.state, ({ queue, side }) => (queue?.length ? side : "finished"));
  const grade = (knew: boolean) => run(() => sitting.grade(knew));
  const screenReader = useCondition("screenReader");
  const shownAt = useRef(0);
  const show = () => {
    shownAt.current = Date.now();
    sitting.showAnswer();
  };
  // Got it takes the place of Show answer, so a double tap would pass a card whose answer was never heard.
  const known = () => (screenReader || Date.now() - shownAt.current > DOUBLE_TAP_MS) && grade(true);
  const main: Record<typeof stage, ButtonProps> = {
    question: { ...words("review.show"), onPress: show },
    answer: { ...words("review.known"), icon: "checkmark", onPress: known },
    finished: { ...words("review.done"), onPress: () => stack.goBack() },
  };
  const obstacle = { question: t("review.showFirst"), answer: undefined, finished: t("review.noneDue") };
  return (
    <FootBar style={[styles.buttons, !stacked && styles.line]}>
      <Button
        {...words("review.again")}
        icon="refresh"
        maxScale={PINNED_SCALE}
        unavailable={obstacle[stage]}
        onPress={() => grade(false)}
        style={!stacked && styles.half}
      />
      <Button {...main[stage]} variant="filled" maxScale={PINNED_SCALE} style={!stacked && styles.half} />
    </FootBar>
  );
}

/** Whether a word of any of the labels is too wide for half a line. */
function useStacked(): boolean {
  const { t } = useWords();
  const { narrow, width, gutter, size } = useLook();
  const widthOf = useTextWidth("body", PINNED_SCALE);
  const labels = (["again", "show", "known", "done"] as const).map((name) => t(`review.${name}.label`));
  const room = width / 2 - gutter - size.row;
  return (
    narrow || labels.flatMap((label) => label.split(" ")).some((word) => widthOf(word, { bold: true }) > room)
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({ buttons: { gap: space.sm }, line: { flexDirection: "row" }, half: { flex: 1 } }),
);
