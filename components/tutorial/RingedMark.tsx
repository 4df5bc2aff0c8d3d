import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import type { TutorialTopic } from "@/constants/tutorial";
import { stylesFor } from "@/context/look";

const ICONS = {
  Vision: "eye-outline",
  Audio: "mic-outline",
  Chat: "chatbubbles-outline",
  Settings: "settings-outline",
} as const;

/** The robin, or a tab's icon, inside two rings. */
export function RingedMark({ topic }: { topic: TutorialTopic }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, styles.outer]}>
      <View style={[styles.ring, styles.inner]}>
        {topic === "welcome" ? (
          <Image source={require("@/assets/robin.png")} style={styles.disc} />
        ) : (
          <View style={styles.disc}>
            <Icon name={ICONS[topic]} color="onPrimary" size={44} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size }) =>
  StyleSheet.create({
    ring: { padding: space.sm, borderWidth: 2, borderRadius: corner.round },
    outer: { alignSelf: "center", borderColor: colors.divider },
    inner: { borderColor: colors.primary, backgroundColor: colors.surfaceTinted },
    disc: {
      alignItems: "center",
      justifyContent: "center",
      width: size.mainButton,
      height: size.mainButton,
      borderRadius: corner.round,
      backgroundColor: colors.primary,
    },
  }),
);
