import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control, type PressProps } from "@/components/common/Control";
import { stylesFor } from "@/context/look";

interface SpotCardProps extends PressProps {
  /** In the app's language. */
  name: string;
  text: string;
  language: string;
  /** Where the student is, and not somewhere that they can go. */
  current?: boolean;
  /** For a name that matters less than the text, and at large sizes would push it out of sight. */
  nameLast?: boolean;
}

/** A part of a formula or of a table, with its name. */
export function SpotCard({ name, text, current, nameLast, ...control }: SpotCardProps) {
  const styles = useStyles();
  return (
    <Control
      {...control}
      style={[styles.card, current ? styles.current : styles.inner, nameLast && styles.reversed]}
    >
      <AppText bold variant="caption" color={current ? "text" : "primaryText"}>
        {name}
      </AppText>
      <AppText reading variant="reading" language={control.language} numberOfLines={current ? undefined : 2}>
        {text}
      </AppText>
    </Control>
  );
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    card: { paddingHorizontal: space.md - space.xs, paddingVertical: space.xs },
    reversed: { flexDirection: "column-reverse" },
    current: {
      paddingVertical: space.sm,
      borderStartWidth: 4,
      borderStartColor: colors.primary,
      borderTopEndRadius: corner.small,
      borderBottomEndRadius: corner.small,
      backgroundColor: colors.highlight,
    },
    inner: {
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: corner.control,
    },
  }),
);
