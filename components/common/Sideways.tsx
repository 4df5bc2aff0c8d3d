import type { ReactNode } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import type { Look } from "@/context/look";
import { Turned } from "./Directed";
import { webProps } from "./web";

interface SidewaysProps {
  /** The least that the content needs. It fills any room beyond that, and its text wraps. */
  width?: number;
  /** The content's own, where that may not be the app's. */
  direction: Look["direction"];
  /** It holds no control, so a keyboard must be able to stop on it to scroll it. */
  passive?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls what is too wide for the page. Controls go inside it: on a phone it would not scroll inside one. */
export function Sideways({ width, direction, passive, style, children }: SidewaysProps) {
  return (
    <Turned direction={direction} style={style}>
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"

        contentContainerStyle={[styles.content, { width }]}
        {...webProps({ tabIndex: passive ? 0 : undefined })}
      >
        {children}
      </ScrollView>
    </Turned>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, flexDirection: "column" } });
