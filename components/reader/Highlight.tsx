import { useEffect, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { stylesFor } from "@/context/look";
import { useReveal } from "@/context/reading";
import { useReaderState } from "@/hooks/useReading";
import { SPACE } from "@/theme/metrics";
import type { Place } from "@/utils/sections";

const BAR = 4;
/** The width that the highlight takes from what it holds. */
export const HIGHLIGHT_INSET = BAR + 2 * SPACE.sm;

interface HighlightProps extends ViewProps {
  place: Place | undefined;
  /** It takes no room, so that a table's columns stay in line. */
  flush?: boolean;
}

/** Lit and kept in view while the reader is at `place`. What it holds is not drawn again as the reader moves. */
export function Highlight({ place, flush, style, children }: HighlightProps) {
  const styles = useStyles();
  const reveal = useReveal();
  const view = useRef<View>(null);
  const lit = useReaderState(({ place: at }) =>
    at && at.section === place?.section && at.block === place.block && at.sentence === place.sentence
      ? at
      : null,
  );
  useEffect(() => {
    if (lit) reveal(view.current);
  }, [reveal, lit]);
  return (
    <View
      ref={view}
      collapsable={false}
      testID={lit ? "current-sentence" : undefined}
      style={[style, lit && styles.lit, lit && !flush && styles.inset]}
    >
      {children}
      {lit && <View style={styles.bar} />}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    lit: { backgroundColor: colors.highlight },
    inset: {
      paddingStart: BAR + space.sm,
      paddingEnd: space.sm,
      paddingVertical: 2,
      borderTopEndRadius: corner.small,
      borderBottomEndRadius: corner.small,
    },
    bar: { position: "absolute", start: 0, top: 0, bottom: 0, width: BAR, backgroundColor: colors.primary },
  }),
);
