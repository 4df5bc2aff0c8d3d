import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { stylesFor } from "@/context/look";

const elementsOf = (children: ReactNode) => Children.toArray(children).filter(isValidElement);

export function Card({ style, ...view }: ViewProps) {
  const styles = useStyles();
  return <View {...view} style={[styles.frame, styles.card, style]} />;
}

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {elementsOf(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** Buttons that share a line while they fit, and stack when they do not. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.wrap}>
      {elementsOf(children).map((button) => (
        <View key={button.key} style={styles.share}>
          {button}
        </View>
      ))}
    </View>
  );
}

/** One thing at each end of a line, or on two lines if they need them. */
export function Spread({ style, ...view }: ViewProps) {
  const styles = useStyles();
  return <View {...view} style={[styles.wrap, styles.spread, style]} />;
}

const useStyles = stylesFor(({ colors, space, corner, narrow }) =>
  StyleSheet.create({
    frame: {
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: corner.card,
      backgroundColor: colors.surface,
    },
    card: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: narrow ? space.sm : space.md },
    line: { height: 1, marginHorizontal: space.md, backgroundColor: colors.divider },
    wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    share: { flexGrow: 1, maxWidth: "100%" },
    spread: { alignItems: "center", justifyContent: "space-between" },
  }),
);
