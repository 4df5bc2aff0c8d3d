import { use } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/Layout";
import { TUTORIAL_PAGES } from "@/constants/tutorial";
import { FocusContext } from "@/context/focus";
import { stylesFor } from "@/context/look";
import { useServices, useSetting } from "@/context/services";
import type { Tutorial } from "@/hooks/useTutorial";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

/** All three stay in place on every page, so that they can be found by touch. */
export function TutorialButtons({ tutorial: { index, turnTo, finish } }: { tutorial: Tutorial }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { narrator } = useServices();
  const scope = use(FocusContext);
  const autoRead = useSetting("autoRead");
  const last = index === TUTORIAL_PAGES.length - 1;
  const turn = (by: number) => {
    turnTo(index + by);
    // While the app's voice reads the page, moving focus would make a screen reader talk over it.
    if (!autoRead || narrator.recording) scope?.moveTo(scope.title);
  };
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button {...words("tutorial.skip")} variant="text" maxScale={PINNED_SCALE} onPress={finish} />
          <Button
            {...words("tutorial.back")}
            unavailable={index === 0 ? t("reader.atStart") : undefined}
            maxScale={PINNED_SCALE}
            onPress={() => turn(-1)}
          />
          <Button
            {...words(last ? "tutorial.finish" : "tutorial.next")}
            variant="filled"
            maxScale={PINNED_SCALE}
            onPress={last ? finish : () => turn(1)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, column }) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
    buttons: { ...column, paddingVertical: space.sm },
  }),
);
