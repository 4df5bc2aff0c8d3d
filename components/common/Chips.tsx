import { StyleSheet, View } from "react-native";
import { stylesFor } from "@/context/look";
import type { Words } from "@/hooks/useWords";
import { AppText } from "./AppText";
import { Control, type PressProps } from "./Control";
import { Icon, type IconName } from "./Icon";

interface ChipProps extends PressProps {
  /** Makes it one of a set of choices. Without it, the chip is a small button. */
  chosen?: boolean;
  icon?: IconName;
  /** What it shows, where that is shorter than the label. */
  text?: string;
  maxScale?: number;
}

export function Chip({ chosen, icon, text, maxScale, style, ...control }: ChipProps) {
  const styles = useStyles();
  const shown = chosen ? "checkmark" : icon;
  return (
    <Control
      {...control}
      role={chosen === undefined ? "button" : "radio"}
      chosen={chosen}
      style={[styles.chip, chosen && styles.chosen, control.unavailable !== undefined && styles.off, style]}
    >
      {shown && <Icon name={shown} size={18} color={chosen ? "onPrimary" : "primaryText"} />}
      <AppText bold centered fitted color={chosen ? "onPrimary" : "text"} maxScale={maxScale}>
        {text ?? control.label}
      </AppText>
    </Control>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly (Words & { value: Value })[];
  value: Value;
  onChange(value: Value): void;
}

export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} collapsable={false} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          hint={option.hint}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    chip: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.xs,
      maxWidth: "100%",
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: corner.control,
      backgroundColor: colors.surface,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
    off: { borderStyle: "dashed" },
    group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    choice: { flexGrow: 1 },
  }),
);
