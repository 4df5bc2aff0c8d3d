import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { ON_WEB, webProps } from "./web";

interface SidewaysProps {
  /** The least that the content needs. It fills any room beyond that, and its text wraps. */
  width?: number;
  /** For math and braille, which start at the left in every language. */
  leftToRight?: boolean;
  /** It holds no control, so a keyboard must be able to stop on it to scroll it. */
  passive?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls what is too wide for the page. Controls go inside it: on a phone it would not scroll inside one. */
export function Sideways({ width, leftToRight, passive, style, children }: SidewaysProps) {
  return (
    <View style={style}>
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        style={leftToRight && !ON_WEB && LEFT_TO_RIGHT}
        contentContainerStyle={[styles.content, { width }]}
        {...webProps({ dir: leftToRight ? "ltr" : undefined, tabIndex: passive ? 0 : undefined })}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const LEFT_TO_RIGHT = { direction: "ltr" } as const;

const styles = StyleSheet.create({ content: { flexGrow: 1, flexDirection: "column" } });
