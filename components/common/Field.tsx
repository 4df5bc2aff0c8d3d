import { use, useRef, useState } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { FocusContext } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import type { Words } from "@/hooks/useWords";
import { AppText, letteringStyle } from "./AppText";
import { StatusLine } from "./States";
import { useWebDescription } from "./web";

interface FieldProps extends Words, Omit<TextInputProps, "style" | "placeholder"> {
  error?: string;
  /** The label stands inside the empty field, and not above it. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A text input with its label and its error. */
export function Field({ label, hint, error, compact, style, onFocus, onBlur, ...input }: FieldProps) {
  const styles = useStyles();
  const look = useLook();
  const scope = use(FocusContext);
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useWebDescription(ref, error ?? hint);
  return (
    <View style={[styles.field, style]}>
      {!compact && (
        <AppText bold fitted aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        accessibilityLanguage={look.language}
        allowFontScaling={false}
        placeholder={compact ? label : undefined}
        placeholderTextColor={look.colors.placeholder}
        keyboardAppearance={look.dark ? "dark" : "light"}
        onFocus={(event) => {
          scope?.remember(ref);
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          letteringStyle(look, {}),
          styles.input,
          error !== undefined && styles.wrong,
          focused && styles.ringed,
        ]}
        {...input}
      />
      {error !== undefined && <StatusLine tone="danger" text={error} />}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, ring, direction, fontScale }) =>
  StyleSheet.create({
    field: { gap: space.sm },
    input: {
      minHeight: size.button,
      maxHeight: size.button * (1 + fontScale),
      paddingHorizontal: space.md,
      paddingVertical: space.md - 1,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: corner.control,
      backgroundColor: colors.surface,
      // Unlike a Text's, an input's sides are not swapped in a right-to-left layout.
      textAlign: direction === "rtl" ? "right" : "left",
    },
    wrong: { borderWidth: 2, borderColor: colors.danger },
    ringed: ring,
  }),
);
