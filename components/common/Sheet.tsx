import { use, type ReactNode, type Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogContext } from "@/context/dialog";
import { FocusContext } from "@/context/focus";
import { stylesFor } from "@/context/look";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { useWords, type Words } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import { Heading } from "./Heading";

interface SheetPanelProps {
  /** The last button, which closes it. "Close" unless given. */
  dismiss?: Words;
  /** Pinned with that button, under what scrolls. */
  footer?: ReactNode;
  /** It keeps this height whatever it holds, as far as the screen has the room. */
  height?: number;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

/** A dialog at the foot of the screen. */
export function Sheet({ sheet, title, ...panel }: DialogProps & SheetPanelProps) {
  return (
    <Dialog sheet={sheet} title={title}>
      <SheetPanel {...panel} />
    </Dialog>
  );
}

/** What a sheet shows. Content whose state also fills the footer draws this itself, inside a Dialog. */
export function SheetPanel({ dismiss, footer, height, scroller, children }: SheetPanelProps) {
  const styles = useStyles();
  const { words } = useWords();
  const { bottom } = useSafeAreaInsets();
  const dialog = use(DialogContext);
  const scope = use(FocusContext);
  // Above a keyboard, there is no room to pin anything.
  const typing = useKeyboardShown();
  if (!dialog) throw new Error("Dialog is missing above this component");
  const foot = (
    <View style={[styles.foot, !typing && styles.pinned]}>
      {footer && <View style={styles.footer}>{footer}</View>}
      <Button
        {...(dismiss ?? words("common.close"))}
        variant="text"
        size="small"
        maxScale={PINNED_SCALE}
        onPress={dialog.dismiss}
        style={styles.dismiss}
      />
    </View>
  );
  return (
    <View style={[styles.panel, { height, paddingBottom: typing ? 0 : bottom }]}>
      <ScrollView
        ref={scroller}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Heading ref={scope?.title} variant="subtitle" maxScale={footer ? PINNED_SCALE : undefined}>
          {dialog.title}
        </Heading>
        {children}
        {typing && foot}
      </ScrollView>
      {!typing && foot}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, gutter, low, narrow }) => {
  const sideBySide = low && !narrow;
  return StyleSheet.create({
    panel: {
      flexShrink: 1,
      overflow: "hidden",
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
    content: {
      gap: low ? space.sm : space.md,
      paddingHorizontal: gutter,
      paddingTop: low ? space.md : space.lg,
      paddingBottom: space.md,
    },
    foot: { flexDirection: sideBySide ? "row" : "column", gap: space.xs, paddingVertical: space.xs },
    pinned: { paddingHorizontal: gutter, borderTopWidth: 1, borderColor: colors.divider },
    footer: { gap: space.sm, paddingTop: space.xs, ...(sideBySide && { flex: 8 }) },
    dismiss: { flexGrow: 1 },
  });
});
