import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { SheetPanel } from "@/components/common/Sheet";
import { StatusLine } from "@/components/common/States";
import { stylesFor, useLook } from "@/context/look";
import type { GuideNotice } from "@/hooks/useGuide";

interface ExploreStageProps {
  /** When this changes, the stage goes back to its top. */
  position: unknown;
  /** At the usual text size. */
  height: number;
  notice: GuideNotice | undefined;
  /** Pinned under the stage. */
  controls: ReactNode;
  /** Pinned under those, where there is room. */
  tools: ReactNode;
  children: ReactNode;
}

/** An Explore sheet. Its height never changes, so a finger finds each button where it left it. */
export function ExploreStage({ position, height, notice, controls, tools, children }: ExploreStageProps) {
  const styles = useStyles();
  const { low, fontScale, readingScale } = useLook();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [position, notice]);
  const status = notice && <StatusLine {...notice} />;
  return (
    <SheetPanel
      scroller={scroller}
      height={height * Math.max(fontScale * readingScale, 1)}
      footer={
        <>
          {!low && status}
          {controls}
          {!low && tools}
        </>
      }
    >
      <View style={styles.stack}>
        {low && status}
        {children}
        {low && tools}
      </View>
    </SheetPanel>
  );
}

const useStyles = stylesFor(({ space }) => StyleSheet.create({ stack: { gap: space.sm } }));
