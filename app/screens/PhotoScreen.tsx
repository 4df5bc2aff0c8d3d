import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FootBar } from "@/components/common/FootBar";
import { Frame, Title } from "@/components/common/Frame";
import { RoundButton } from "@/components/common/RoundButton";
import { MOST_ZOOM, ZoomedPhoto } from "@/components/vision/ZoomedPhoto";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useFileUri } from "@/hooks/useItem";
import type { ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { captureRef } from "@/services/vision/captures";
import { PINNED_SCALE } from "@/theme/type";

export function PhotoScreen({ route: { params } }: ScreenProps<"Photo">) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { narrator } = useServices();
  const uri = useFileUri(captureRef(params.captureId), params.file);
  const [zoom, setZoom] = useState(1);
  const step = (by: number) => {
    const next = Math.min(Math.max(Math.round(zoom) + by, 1), MOST_ZOOM);
    setZoom(next);
    narrator.announce(t("photo.zoom", { zoom: next }), "zoom");
  };
  return (
    <Frame
      action={
        <View style={styles.title}>
          <Title variant="body" maxScale={PINNED_SCALE}>
            {t("photo.title")}
          </Title>
        </View>
      }
      footer={
        <FootBar style={styles.bar}>
          <RoundButton {...words("photo.zoomOut")} icon="remove" onPress={() => step(-1)} />
          <RoundButton {...words("photo.zoomIn")} icon="add" onPress={() => step(1)} />
        </FootBar>
      }
    >
      <ZoomedPhoto uri={uri} label={t("photo.title")} zoom={zoom} onZoom={setZoom} />
    </Frame>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    title: { flexShrink: 1, paddingHorizontal: space.sm },
    bar: { flexDirection: "row", justifyContent: "center", gap: space.xl },
  }),
);
