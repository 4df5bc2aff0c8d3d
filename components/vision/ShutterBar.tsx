import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { stylesFor } from "@/context/look";
import type { PhotoTaking } from "@/hooks/usePhotoTaking";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import { Doubt } from "./Doubt";

/** Capture and Gallery. */
export function ShutterBar({ taking }: { taking: PhotoTaking }) {
  const styles = useStyles();
  const { words } = useWords();
  const { problem, busy, capture, pick } = taking;
  return (
    <View style={styles.ground}>
      <View style={styles.bar}>
        <Button
          {...words("vision.capture")}
          variant="filled"
          size="main"
          icon="camera"
          maxScale={PINNED_SCALE}
          busy={busy}
          unavailable={problem}
          onPress={capture}
          style={styles.capture}
        />
        <Button
          {...words("vision.gallery")}
          icon="images-outline"
          maxScale={PINNED_SCALE}
          onPress={pick}
          style={styles.gallery}
        />
      </View>
      <Doubt taking={taking} />
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, column }) =>
  StyleSheet.create({
    ground: { backgroundColor: colors.background },
    bar: {
      ...column,
      flexDirection: "row",
      flexWrap: "wrap",
      gap: space.sm,
      paddingTop: space.md,
      paddingBottom: space.xs,
    },
    capture: { flexGrow: 8 },
    gallery: { flexGrow: 1, minHeight: size.button, borderRadius: corner.card },
  }),
);
