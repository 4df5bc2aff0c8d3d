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
}

/** A part of a formula or of a table, under its name. */
export function SpotCard({ name, text, current, ...control }: SpotCardProps) {
  const styles = useStyles();
  return (
    <Control {...control} style={[styles.card, current ? styles.current : styles.inner]}>
      <AppText bold variant="caption" color={current ? "text" : "primaryText"}>
        {name}
      </AppText>
      <AppText reading variant="reading" language={control.language} numberOfLines={current ? undefined : 2}>
        {text}
      </AppText>
    </Control>
  );
}

const useStyles = stylesFor(({ colors, space, corner, narrow }) =>
  StyleSheet.create({
    card: { paddingHorizontal: space.md - space.xs, paddingVertical: space.xs },
    current: {
      paddingVertical: space.sm,
      borderStartWidth: 4,
      borderStartColor: colors.primary,
      borderTopEndRadius: corner.small,
      borderBottomEndRadius: corner.small,
      backgroundColor: colors.highlight,
    },
    inner: {
      marginStart: narrow ? 0 : space.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: corner.control,
    },
  }),
);
