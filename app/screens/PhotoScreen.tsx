import { useState } from "react";
import { StyleSheet } from "react-native";
import { Frame, Title } from "@/components/common/Frame";
import { Spread } from "@/components/common/Layout";
import { RoundButton } from "@/components/common/RoundButton";
import { MOST_ZOOM, ZoomedPhoto } from "@/components/vision/ZoomedPhoto";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useFileUri } from "@/hooks/useItem";
import type { ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { captureRef } from "@/services/vision/captures";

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
      action={<Title variant="body">{t("photo.title")}</Title>}
      footer={
        <Spread style={styles.bar}>
          <RoundButton {...words("photo.zoomOut")} icon="remove" onPress={() => step(-1)} />
          <RoundButton {...words("photo.zoomIn")} icon="add" onPress={() => step(1)} />
        </Spread>
      }
    >
      <ZoomedPhoto uri={uri} label={t("photo.title")} zoom={zoom} onZoom={setZoom} />
    </Frame>
  );
}

const useStyles = stylesFor(({ colors, space }) =>
  StyleSheet.create({
    bar: { justifyContent: "center", gap: space.xl, padding: space.sm, backgroundColor: colors.surface },
  }),
);
