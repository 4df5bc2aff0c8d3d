import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { useLook } from "@/context/look";
import type { ColorName } from "@/theme/palettes";

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG_TEXT = /^(arrow|chevron|play-skip)-(back|forward)|^send/;

/** Decoration: a screen reader passes over it. It grows a little with the text. */
export function Icon({
  name,
  color = "primaryText",
  size = 24,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  const { colors, direction, fontScale } = useLook();
  return (
    <View aria-hidden style={direction === "rtl" && POINTS_ALONG_TEXT.test(name) && styles.mirrored}>
      <Ionicons
        name={name}
        color={colors[color]}
        size={Math.round(size * Math.min(Math.max(fontScale, 1), 1.3))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
