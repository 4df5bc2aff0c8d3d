import { use } from "react";
import { Button } from "@/components/common/Button";
import { FootBar } from "@/components/common/FootBar";
import { ButtonRow } from "@/components/common/Layout";
import { TUTORIAL_PAGES } from "@/constants/tutorial";
import { FocusContext } from "@/context/focus";
import { useServices, useSetting } from "@/context/services";
import type { Tutorial } from "@/hooks/useTutorial";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

/** All three stay in place on every page, so that they can be found by touch. */
export function TutorialButtons({ tutorial: { index, turnTo, finish } }: { tutorial: Tutorial }) {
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
    <FootBar>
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
    </FootBar>
  );
}
