import { ActivityIndicator, StyleSheet } from "react-native";
import { stylesFor, useLook } from "@/context/look";
import type { ColorName } from "@/theme/palettes";
import { AppText } from "./AppText";
import { Control, type PressProps } from "./Control";
import { Icon, type IconName } from "./Icon";

export interface ButtonProps extends PressProps {
  icon?: IconName;
  variant?: "filled" | "outlined" | "text";
  /** `main` is for Capture and Record, and `small` for a button inside a card or a header. */
  size?: "main" | "usual" | "small";
  danger?: boolean;
  busy?: boolean;
  /** What it shows, where that is shorter than the label. The label must hold these words. */
  text?: string;
  maxScale?: number;
}

export function Button(props: ButtonProps) {
  const {
    icon,
    variant = "outlined",
    size = "usual",
    danger,
    busy,
    text,
    maxScale,
    style,
    ...control
  } = props;
  const styles = useStyles();
  const { colors } = useLook();
  const off = control.unavailable !== undefined;
  const filled = variant === "filled" && !off;
  const edge = colors[off ? "outline" : danger ? "danger" : "primary"];
  const ink: ColorName = filled ? "onPrimary" : off ? "textMuted" : danger ? "danger" : "primaryText";
  return (
    <Control
      {...control}
      style={[
        styles.button,
        styles[size],
        variant === "text" ? styles.bare : { borderColor: edge, borderStyle: off ? "dashed" : "solid" },
        filled && { backgroundColor: edge },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      {text !== "" && (
        <AppText
          bold
          centered
          fitted
          color={ink}
          variant={size === "main" ? "subtitle" : "body"}
          maxScale={maxScale}
        >
          {text ?? control.label}
        </AppText>
      )}
    </Control>
  );
}

const useStyles = stylesFor(({ space, corner, size, narrow }) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      flexWrap: narrow ? "wrap" : "nowrap",
      alignContent: "center",
      alignItems: "center",
      justifyContent: "center",
      columnGap: space.sm,
      maxWidth: "100%",
      paddingHorizontal: narrow ? space.sm : space.md - space.xs,
      paddingVertical: space.xs,
      borderWidth: 2,
      borderRadius: corner.control,
    },
    main: { minHeight: size.mainButton, borderRadius: corner.card },
    usual: { minHeight: size.button },
    small: { minHeight: size.target },
    bare: { borderWidth: 0, paddingHorizontal: space.sm },
  }),
);
