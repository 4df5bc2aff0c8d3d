import { StyleSheet, View, type ViewProps } from "react-native";
import { stylesFor } from "@/context/look";

/** The ground for buttons that are pinned under a page. */
export function FootBar({ style, ...view }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <View {...view} style={[styles.bar, style]} />
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, column }) =>
  StyleSheet.create({
    ground: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
    bar: { ...column, paddingVertical: space.sm },
  }),
);
