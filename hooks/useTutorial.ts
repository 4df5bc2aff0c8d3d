import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { TUTORIAL_PAGES } from "@/constants/tutorial";
import { useServices, useSetting } from "@/context/services";
import { useAction } from "./useAction";
import { useRecital } from "./useRecital";
import { useStack } from "./useStack";
import { useSystemBack } from "./useSystemBack";
import { useWords } from "./useWords";

export type Tutorial = ReturnType<typeof useTutorial>;

/** The tutorial's open page, which is read aloud while auto-read is on. */
export function useTutorial() {
  const { t } = useWords();
  const { settings, narrator } = useServices();
  const stack = useStack();
  const autoRead = useSetting("autoRead");
  const { speaking, start, stop } = useRecital();
  const { run } = useAction();
  const [index, turnTo] = useState(0);
  const topic = TUTORIAL_PAGES[index] ?? "welcome";
  const title = topic === "welcome" ? t("tutorial.welcome") : t(`tabs.${topic}.label`);
  const main = t(`tutorial.pages.${topic}.main`);
  const more = t(`tutorial.pages.${topic}.more`);
  const speak = useCallback(
    () => start([title, main, more].map((text) => ({ text }))),
    [start, title, main, more],
  );

  useFocusEffect(
    useCallback(() => {
      if (autoRead && !narrator.recording) speak();
      return stop;
    }, [autoRead, narrator, speak, stop]),
  );

  // On a first run nothing is behind the tutorial, so Android's Back would leave the app from any page.
  useSystemBack(
    useCallback(() => {
      if (index > 0) turnTo(index - 1);
      return index > 0;
    }, [index]),
  );

  // A full disk must not keep a student in the tutorial.
  const finish = () =>
    run(() =>
      settings.update({ tutorialSeen: true }).finally(() => stack.popTo("Tabs", { screen: "Vision" })),
    );

  return { index, topic, title, main, more, voice: { speaking, speak, stop }, turnTo, finish };
}
