import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StatusLine } from "@/components/common/States";
import { stylesFor, useLook } from "@/context/look";
import type { GuideNotice } from "@/hooks/useGuide";
import { scaledType } from "@/theme/type";

interface ExploreStageProps {
  /** When this changes, the stage goes back to its top. */
  position: unknown;
  /** Its height at the usual text size, if the screen has the room. */
  tallest: number;
  notice: GuideNotice | undefined;
  /** Pinned under the stage. */
  controls: ReactNode;
  /** Pinned under those, where there is room. */
  tools: ReactNode;
  children: ReactNode;
}

/** The inside of an Explore sheet. Its height never changes, so a finger finds each button where it left it. */
export function ExploreStage({ position, tallest, notice, controls, tools, children }: ExploreStageProps) {
  const styles = useStyles();
  const { low } = useLook();
  const height = useRoom(tallest);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [position, notice]);
  const status = notice && <StatusLine {...notice} />;
  return (
    <View style={[styles.stack, { height }]}>
      <ScrollView ref={scroller} nestedScrollEnabled persistentScrollbar contentContainerStyle={styles.stack}>
        {low && status}
        {children}
        {low && tools}
      </ScrollView>
      {!low && status}
      <View style={[styles.stack, styles.controls]}>{controls}</View>
      {!low && tools}
    </View>
  );
}

/** What the screen has left beside a sheet's title, its Close button and the gaps round them. */
function useRoom(tallest: number): number {
  const { space, size, fontScale, readingScale } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const line = scaledType("subtitle", fontScale).lineHeight;
  const taken =
    top + bottom + line + Math.max(size.button, line + space.sm) + space.xxl + space.xl + space.xs;
  return Math.max(4 * size.button, Math.min(height - taken, tallest * Math.max(fontScale * readingScale, 1)));
}

const useStyles = stylesFor(({ colors, space }) =>
  StyleSheet.create({
    stack: { gap: space.sm },
    controls: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  }),
);
