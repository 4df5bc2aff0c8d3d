import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Title } from "@/components/common/Frame";
import { Card, Spread } from "@/components/common/Layout";
import { SpeakButton } from "@/components/reader/SpeakButton";
import { TUTORIAL_PAGES } from "@/constants/tutorial";
import { stylesFor, useLook } from "@/context/look";
import { useReveal } from "@/context/reading";
import type { Tutorial } from "@/hooks/useTutorial";
import { useWords } from "@/hooks/useWords";
import { RingedMark } from "./RingedMark";

/** One page of the tutorial, shown from its top. */
export function Lesson({ tutorial: { index, topic, title, main, more, voice } }: { tutorial: Tutorial }) {
  const styles = useStyles();
  const { t } = useWords();
  const { low } = useLook();
  const reveal = useReveal();
  const top = useRef<View>(null);
  useEffect(() => reveal(top.current, { firmly: true }), [reveal, index]);
  return (
    <>
      <View ref={top} collapsable={false} style={styles.top}>
        {!low && <RingedMark topic={topic} />}
        <Title centered={!low}>{title}</Title>
      </View>
      <Card>
        <Spread>
          <AppText bold color="textMuted">
            {t("tutorial.position", { number: index + 1, total: TUTORIAL_PAGES.length })}
          </AppText>
          <SpeakButton {...voice} />
        </Spread>
        {[main, more].map((text) => (
          <AppText key={text} reading variant="reading">
            {text}
          </AppText>
        ))}
      </Card>
    </>
  );
}

const useStyles = stylesFor(({ space, low }) =>
  StyleSheet.create({ top: { alignItems: low ? "stretch" : "center", gap: space.sm } }),
);
