import { StyleSheet } from "react-native";
import { stylesFor } from "@/context/look";
import { Control, type PressProps } from "./Control";
import { Icon, type IconName } from "./Icon";

/** An icon in a circle. The `main` one is larger, and filled. */
export function RoundButton({
  icon,
  main,
  style,
  ...control
}: PressProps & { icon: IconName; main?: boolean }) {
  const styles = useStyles();
  const off = control.unavailable !== undefined;
  return (
    <Control {...control} style={[styles.circle, main && styles.main, off && styles.off, style]}>
      <Icon
        name={icon}
        color={off ? "textMuted" : main ? "onPrimary" : "primaryText"}
        size={main ? 30 : 22}
      />
    </Control>
  );
}

const useStyles = stylesFor(({ colors, corner, size }) =>
  StyleSheet.create({
    circle: {
      width: size.dockSmall,
      height: size.dockSmall,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: corner.round,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    main: { width: size.dockLarge, height: size.dockLarge, backgroundColor: colors.primary },
    off: { borderColor: colors.outline, borderStyle: "dashed", backgroundColor: colors.surface },
  }),
);
