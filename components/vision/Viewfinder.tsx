import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Title } from "@/components/common/Frame";
import { Icon } from "@/components/common/Icon";
import { EmptyState } from "@/components/common/States";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PhotoTaking } from "@/hooks/usePhotoTaking";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

/** The sensor's own shape, as wide as the screen. */
function usePreviewHeight(): number {
  const { width, height } = useWindowDimensions();
  return width * (width < height ? 4 / 3 : 3 / 4);
}

/** The camera's picture, behind the screen's content, from the very top. */
export function CameraBackdrop({ taking: { running, shutter, torch, fail } }: { taking: PhotoTaking }) {
  const styles = useStyles();
  const { Preview } = useServices().device.camera;
  const { top } = useSafeAreaInsets();
  const height = usePreviewHeight();
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      {running && <Preview ref={shutter} torch={torch} onError={fail} />}
      <View style={[styles.statusBar, { height: top }]} />
    </View>
  );
}

/** The clear space through which the backdrop shows, or the reason that there is nothing to see. */
export function Viewfinder({ title, taking: { access } }: { title: string; taking: PhotoTaking }) {
  const styles = useStyles();
  const { size, narrow, low } = useLook();
  const { t, words } = useWords();
  const { device, notices } = useServices();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const previewHeight = usePreviewHeight();
  const problem =
    access === "denied" ? t("vision.denied") : access === "failed" ? t("vision.noCamera") : undefined;
  useAnnouncement(problem);

  if (problem) {
    return (
      <View style={styles.problem}>
        <Title>{title}</Title>
        <EmptyState icon="videocam-off-outline" text={problem}>
          {access === "denied" && (
            <Button
              {...words("common.openSettings")}
              icon="settings-outline"
              onPress={() => void notices.attempt(device.system.openSettings())}
            />
          )}
        </EmptyState>
      </View>
    );
  }
  // The buttons, the tab bar and a glimpse of what scrolls always have room below.
  const room = screen.height - insets.bottom - size.mainButton * (narrow ? 4.5 : 2.75);
  return (
    <View style={[styles.window, { minHeight: Math.min(previewHeight, room) - insets.top }]}>
      <View style={[styles.pill, styles.title]}>
        <Title variant="body">{title}</Title>
      </View>
      {!low && (
        <View aria-hidden style={styles.pill}>
          <Icon name="scan-outline" color="text" size={20} />
          <AppText variant="caption" maxScale={PINNED_SCALE}>
            {t("vision.advice")}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, gutter }) =>
  StyleSheet.create({
    backdrop: { position: "absolute", top: 0, left: 0, right: 0, backgroundColor: colors.divider },
    statusBar: { opacity: 0.85, backgroundColor: colors.background },
    problem: { paddingHorizontal: gutter, paddingTop: space.md, backgroundColor: colors.background },
    window: { alignItems: "center", justifyContent: "space-between", gap: space.sm, padding: space.md },
    pill: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      maxWidth: "100%",
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: corner.card,
      backgroundColor: colors.surface,
    },
    title: { alignSelf: "flex-start" },
  }),
);
