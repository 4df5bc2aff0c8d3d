import { Pressable, ScrollView, StyleSheet, Text, useColorScheme } from "react-native";
import type { Locale } from "@/locales";
import { CORNER, SIZE, SPACE } from "@/theme/metrics";
import { PALETTES } from "@/theme/palettes";
import { scaledType } from "@/theme/type";

/** For a launch that failed. It stands on React Native alone, because the app's services are what did not start. */
export function LastResort({ words, onRetry }: { words: Locale["crash"]; onRetry(): void }) {
  const colors = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <Text role="heading" style={[styles.text, { color: colors.text }]}>
        {words.launch}
      </Text>
      <Pressable
        role="button"
        aria-label={words.recover.label}
        accessibilityHint={words.recover.hint}
        onPress={onRetry}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <Text style={[styles.text, { color: colors.onPrimary }]}>{words.recover.label}</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  text: { ...scaledType("subtitle", 1), textAlign: "center" },
  button: { minHeight: SIZE.button, justifyContent: "center", borderRadius: CORNER.control },
});
