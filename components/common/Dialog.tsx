import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogContext, type OpenDialog } from "@/context/dialog";
import { CardHeadingContext, FocusContext, FocusScope } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import type { SheetControl } from "@/hooks/useSheet";
import { Directed } from "./Directed";
import { DialogToasts } from "./Toasts";
import { ON_WEB, webProps } from "./web";

export interface DialogProps {
  sheet: SheetControl;
  title: string;
  /** They are mounted only while it is open. */
  children: ReactNode;
}

/** Holds a SheetPanel over the screen. Focus goes to its title, stays inside, and returns when it closes. */
export function Dialog({ sheet, title, children }: DialogProps) {
  const styles = useStyles();
  const { reduceMotion } = useLook();
  const { device, narrator } = useServices();
  const insets = useSafeAreaInsets();
  const outerScope = use(FocusContext);
  const outerDialog = use(DialogContext);
  const [scope] = useState(() => new FocusScope(device.screenReader));
  const [covered, setCovered] = useState(false);
  const question = useRef<() => void>(undefined);

  const close = () => sheet.close();
  const dismiss = () => (question.current ?? close)();
  const guard: OpenDialog["guard"] = (ask) => {
    question.current = ask;
    return () => (question.current = undefined);
  };
  const shown = () => {
    outerDialog?.setCovered(true);
    outerScope?.leave();
    scope.enter();
  };
  const closed = () => {
    scope.leave();
    scope.moveTo(scope.title);
    outerDialog?.setCovered(false);
    outerScope?.enter();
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
      onRequestClose={() => narrator.escape() || dismiss()}
      onDismiss={closed}
      onShow={shown}
      // In a browser only the top one is a dialog, and what is under it would be read as part of the page.
      {...webProps({ "aria-hidden": covered })}
    >
      <Directed accessibilityViewIsModal onAccessibilityEscape={() => narrator.silence() || dismiss()}>
        <View style={styles.scrim} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.stage,
            { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
          ]}
        >
          <FocusContext value={scope}>
            <CardHeadingContext value={undefined}>
              <DialogToasts />
              <DialogContext value={{ title, dismiss, close, guard, setCovered }}>{children}</DialogContext>
            </CardHeadingContext>
          </FocusContext>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const useStyles = stylesFor(({ colors, dark }) =>
  StyleSheet.create({
    scrim: {
      position: "absolute",
      inset: 0,
      opacity: 0.7,
      backgroundColor: dark ? colors.background : colors.text,
    },
    stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  }),
);
