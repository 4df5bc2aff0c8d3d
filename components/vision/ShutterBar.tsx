import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Control } from "@/components/common/Control";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { stylesFor } from "@/context/look";
import { useCondition } from "@/context/services";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PhotoTaking } from "@/hooks/usePhotoTaking";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

/** Capture and Gallery. */
export function ShutterBar({ taking }: { taking: PhotoTaking }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { access, busy, capture, pick } = taking;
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
          unavailable={
            access === "denied" ? t("vision.denied") : access === "failed" ? t("vision.noCamera") : undefined
          }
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

/** Says that a photo looks dark or blurred, before a request is spent on it. */
function Doubt({ taking: { doubt, doubted, keepDoubted } }: { taking: PhotoTaking }) {
  const { t, words } = useWords();
  const faults = doubted.flatMap(({ fault }, index) => (fault ? [{ fault, number: index + 1 }] : []));
  const [title = "", ...others] = faults.map(({ fault, number }) =>
    doubted.length > 1 ? t(`vision.faults.${fault}.numbered`, { number }) : t(`vision.faults.${fault}.title`),
  );
  const advice = [...new Set(faults.map(({ fault }) => t(`vision.faults.${fault}.advice`)))];
  // A screen reader reads the dialog's title by itself.
  const unheard = !useCondition("screenReader") && doubt.visible;
  useAnnouncement(unheard ? [title, ...others, ...advice].join("\n") : undefined, { spoken: true });
  return (
    <Sheet sheet={doubt} title={title} dismiss={words("vision.takeAnother")}>
      <AppText>{[...others, ...advice].join("\n")}</AppText>
      <Button {...words("vision.useAnyway")} onPress={keepDoubted} />
    </Sheet>
  );
}

export function TorchSwitch({ taking: { access, torch, setTorch } }: { taking: PhotoTaking }) {
  const styles = useStyles();
  const { words } = useWords();
  const control = words("vision.torch");
  const ink = torch ? "onPrimary" : "primaryText";
  return (
    access === "granted" && (
      <Control
        {...control}
        role="switch"
        chosen={torch}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.lit]}
      >
        <Icon name={torch ? "flashlight" : "flashlight-outline"} color={ink} />
        <AppText bold fitted color={ink}>
          {control.label}
        </AppText>
      </Control>
    )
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
    torch: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      maxWidth: "100%",
      paddingHorizontal: space.sm,
      borderRadius: corner.control,
    },
    lit: { backgroundColor: colors.primary },
  }),
);
