import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { BackButton, Title } from "@/components/common/Frame";
import { Icon } from "@/components/common/Icon";
import { Spread } from "@/components/common/Layout";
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
  const { top, left, right } = useSafeAreaInsets();
  const side = -Math.max(left, right);
  const height = usePreviewHeight();
  return (
    <View aria-hidden style={[styles.backdrop, { height, top: -top, start: side, end: side }]}>
      {running && <Preview ref={shutter} torch={torch} onError={fail} />}
      <View style={[styles.statusBar, { height: top }]} />
    </View>
  );
}

interface ViewfinderProps {
  title: string;
  taking: PhotoTaking;
  /** It is not a tab, so it has Back. */
  back?: boolean;
}

/** The clear space through which the backdrop shows, or the reason that there is nothing to see. */
export function Viewfinder({ title, taking: { access, problem }, back }: ViewfinderProps) {
  const styles = useStyles();
  const { size, narrow, low } = useLook();
  const { t, words } = useWords();
  const { device, notices } = useServices();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const previewHeight = usePreviewHeight();
  useAnnouncement(problem);

  if (problem) {
    return (
      <View style={styles.problem}>
        {back && (
          <View style={styles.start}>
            <BackButton />
          </View>
        )}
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
      <Spread style={styles.top}>
        {back && (
          <View style={[styles.pill, styles.tight]}>
            <BackButton />
          </View>
        )}
        <View style={styles.pill}>
          <Title variant="body" maxScale={PINNED_SCALE}>
            {title}
          </Title>
        </View>
      </Spread>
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
    backdrop: { position: "absolute", backgroundColor: colors.divider },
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
    tight: { paddingHorizontal: space.xs, paddingVertical: 0 },
    top: { alignSelf: "stretch" },
    start: { alignSelf: "flex-start", marginStart: -space.sm },
  }),
);
