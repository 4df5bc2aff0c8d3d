import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FocusContext, FocusScope } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import type { SheetControl } from "@/hooks/useSheet";
import { useWords, type Words } from "@/hooks/useWords";
import { Button } from "./Button";
import { Directed } from "./Directed";
import { Heading } from "./Heading";
import { ON_WEB } from "./web";

interface SheetProps {
  sheet: SheetControl;
  title: string;
  /** The last button, which closes it. "Close" unless given. */
  dismiss?: Words;
  /** They are mounted only while it is open. */
  children: ReactNode;
}

/** A dialog at the foot of the screen. Focus goes to its title, stays inside, and returns when it closes. */
export function Sheet({ sheet, title, dismiss, children }: SheetProps) {
  const styles = useStyles();
  const { reduceMotion } = useLook();
  const { device, narrator } = useServices();
  const { words } = useWords();
  const insets = useSafeAreaInsets();
  const outer = use(FocusContext);
  const [scope] = useState(() => new FocusScope(device.screenReader));
  const { title: titleRef } = scope;
  const close = () => sheet.close();
  const closed = () => {
    scope.remember(undefined);
    outer?.restore();
    sheet.closed();
  };

  // Android has no `onDismiss`, and nothing to wait for.
  const wasVisible = useRef(false);
  const closedAtOnce = useEffectEvent(closed);
  useEffect(() => {
    if (wasVisible.current && !sheet.visible && Platform.OS === "android") closedAtOnce();
    wasVisible.current = sheet.visible;
  }, [sheet.visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={sheet.visible}
      animationType={reduceMotion || ON_WEB ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={close}
      onDismiss={closed}
      onShow={() => {
        outer?.cancel();
        scope.restore();
      }}
    >
      <Directed accessibilityViewIsModal onAccessibilityEscape={() => narrator.silence() || close()}>
        <View style={styles.scrim} />
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top }]}>
          <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <FocusContext value={scope}>
                <Heading ref={titleRef} variant="subtitle">
                  {title}
                </Heading>
                {children}
                <Button {...(dismiss ?? words("common.close"))} variant="text" onPress={close} />
              </FocusContext>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, gutter, dark }) =>
  StyleSheet.create({
    scrim: {
      position: "absolute",
      inset: 0,
      opacity: 0.7,
      backgroundColor: dark ? colors.background : colors.text,
    },
    stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
    panel: {
      flexShrink: 1,
      width: "100%",
      maxWidth: size.page,
      marginTop: space.md,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.outline,
      borderTopLeftRadius: corner.card,
      borderTopRightRadius: corner.card,
      backgroundColor: colors.surface,
    },
    content: { gap: space.md, paddingHorizontal: gutter, paddingTop: space.lg, paddingBottom: space.sm },
  }),
);
