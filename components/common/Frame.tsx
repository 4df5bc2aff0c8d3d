import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FocusContext, FocusScope } from "@/context/focus";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useToastFloor } from "@/context/toastFloor";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { useStack } from "@/hooks/useStack";
import { useSystemBack } from "@/hooks/useSystemBack";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import type { Lettering } from "./AppText";
import { Button } from "./Button";
import { Heading } from "./Heading";
import { Spread } from "./Layout";
import { webProps } from "./web";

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
  const stack = useStack();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardShown();
  const [scope] = useState(() => new FocusScope(device.screenReader));
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    scope.enter();
    return () => scope.leave();
  }, [inFront, scope]);
  useSystemBack(narrator.escape);
  const setToastFloor = useToastFloor();
  const [floor, setFloor] = useState(0);
  useEffect(() => {
    if (inFront && floor > 0) setToastFloor(floor);
  }, [inFront, floor, setToastFloor]);
  return (
    <FocusContext value={scope}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        onAccessibilityEscape={() =>
          narrator.silence() || (place !== "tab" && stack.canGoBack() && stack.goBack())
        }
        style={[
          styles.frame,
          { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
        ]}
        // A browser keeps the other tabs in the page, where a keyboard would find their controls.
        {...webProps({ inert: !inFront })}
      >
        {!place && (
          <Spread style={styles.header}>
            <BackButton />
            {action}
          </Spread>
        )}
        <View
          style={styles.page}
          onLayout={({ nativeEvent: { layout } }) => setFloor(layout.y + layout.height)}
        >
          {children}
        </View>
        {footer}
        {place !== "tab" && !typing && (
          <View style={[{ height: insets.bottom }, Boolean(footer) && styles.foot]} />
        )}
      </KeyboardAvoidingView>
    </FocusContext>
  );
}

export function BackButton() {
  const { words } = useWords();
  const stack = useStack();
  return (
    <Button
      {...words("common.back")}
      variant="text"
      size="small"
      icon="arrow-back"
      maxScale={PINNED_SCALE}
      onPress={() => stack.goBack()}
    />
  );
}

/** The screen's title, where focus lands when it opens. */
export function Title({
  children,
  ...lettering
}: Pick<Lettering, "variant" | "maxScale" | "centered"> & { children: string }) {
  const scope = use(FocusContext);
  return (
    <Heading level={1} {...lettering} ref={scope?.title}>
      {children}
    </Heading>
  );
}

const useStyles = stylesFor(({ colors, space, gutter }) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
    page: { flex: 1 },
    header: { rowGap: 0, paddingHorizontal: gutter - space.sm, paddingTop: space.sm },
    foot: { backgroundColor: colors.surface },
  }),
);
