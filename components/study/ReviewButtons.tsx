import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Button, type ButtonProps } from "@/components/common/Button";
import { FootBar } from "@/components/common/FootBar";
import { stylesFor } from "@/context/look";
import { useAction } from "@/hooks/useAction";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { Sitting } from "@/services/study/sitting";
import { PINNED_SCALE } from "@/theme/type";

/** Two buttons that never move or leave, so that a thumb and a screen reader's focus can stay where they are. */
export function ReviewButtons({ sitting }: { sitting: Sitting }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { run } = useAction();
  const stack = useStack();
  const stage = useStore(sitting.state, ({ queue, side }) => (queue?.length ? side : "finished"));
  const grade = (knew: boolean) => () => run(() => sitting.grade(knew));
  const main: Record<typeof stage, ButtonProps> = {
    question: { ...words("review.show"), onPress: () => sitting.showAnswer() },
    answer: { ...words("review.known"), icon: "checkmark", onPress: grade(true) },
    finished: { ...words("review.done"), onPress: () => stack.goBack() },
  };
  const obstacle = { question: t("review.showFirst"), answer: undefined, finished: t("review.noneDue") };
  return (
    <FootBar style={styles.buttons}>
      <Button
        {...words("review.again")}
        icon="refresh"
        maxScale={PINNED_SCALE}
        unavailable={obstacle[stage]}
        onPress={grade(false)}
        style={styles.button}
      />
      <Button {...main[stage]} variant="filled" maxScale={PINNED_SCALE} style={styles.button} />
    </FootBar>
  );
}

const useStyles = stylesFor(({ space, narrow }) =>
  StyleSheet.create({
    buttons: { flexDirection: narrow ? "column" : "row", gap: space.sm },
    button: narrow ? {} : { flex: 1 },
  }),
);
