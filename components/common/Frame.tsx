import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FocusContext, FocusScope } from "@/context/focus";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE, type TypeName } from "@/theme/type";
import { Button } from "./Button";
import { Heading } from "./Heading";
import { Spread } from "./Layout";

export interface FrameProps {
  /** A `tab` sits on the tab bar, and a `bare` screen places its own way back. Others have a header with Back. */
  place?: "tab" | "bare";
  /** Stands opposite Back. */
  action?: ReactNode;
  /** Pinned under the content, and kept above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What every screen has: safe edges, a way back, and a place for focus. */
export function Frame({ place, action, footer, children }: FrameProps) {
  const styles = useStyles();
  const { device, narrator } = useServices();
  const { words } = useWords();
  const stack = useStack();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardShown();
  const [scope] = useState(() => new FocusScope(device.screenReader));
  useFocusEffect(
    useCallback(() => {
      scope.restore();
      return () => scope.cancel();
    }, [scope]),
  );
  const back = () => stack.goBack();
  return (
    <FocusContext value={scope}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        onAccessibilityEscape={() => narrator.silence() || (place !== "tab" && stack.canGoBack() && back())}
        style={[
          styles.frame,
          { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
        ]}
      >
        {!place && (
          <Spread style={styles.header}>
            <Button
              {...words("common.back")}
              variant="text"
              size="small"
              icon="arrow-back"
              maxScale={PINNED_SCALE}
              onPress={back}
            />
            {action}
          </Spread>
        )}
        {children}
        {footer}
        {place !== "tab" && !typing && (
          <View style={[{ height: insets.bottom }, Boolean(footer) && styles.foot]} />
        )}
      </KeyboardAvoidingView>
    </FocusContext>
  );
}

/** The screen's title, where focus lands when it opens. */
export function Title({ variant = "title", children }: { variant?: TypeName; children: string }) {
  const scope = use(FocusContext);
  return (
    <Heading level={1} variant={variant} ref={scope?.title}>
      {children}
    </Heading>
  );
}

const useStyles = stylesFor(({ colors, space, gutter }) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
    header: { rowGap: 0, paddingHorizontal: gutter - space.sm, paddingTop: space.sm },
    foot: { backgroundColor: colors.surface },
  }),
);
