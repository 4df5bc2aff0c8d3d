import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control } from "@/components/common/Control";
import { Icon } from "@/components/common/Icon";
import { stylesFor } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

const ICONS = { Vision: "eye", Audio: "mic", Chat: "chatbubbles", Settings: "settings" } as const;

/** In pairs, so that four tabs that do not fit on one line make two even ones. */
const PAIRS = [
  ["Vision", "Audio"],
  ["Chat", "Settings"],
] as const;

/** React Navigation's own bar has a fixed height, and English labels on iOS. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { words } = useWords();
  return (
    <View
      role="navigation"
      style={[
        styles.ground,
        { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View
        {...(Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" })}
        style={styles.bar}
      >
        {PAIRS.map((pair) => (
          <View key={pair[0]} style={styles.pair}>
            {pair.map((name) => {
              const chosen = state.routes[state.index]?.name === name;
              const tab = words(`tabs.${name}`);
              const ink = chosen ? "primaryText" : "textMuted";
              return (
                <Control
                  key={name}
                  {...tab}
                  role="tab"
                  chosen={chosen}
                  onPress={() => navigation.navigate(name)}
                  style={[styles.tab, chosen && styles.chosen]}
                >
                  <Icon name={chosen ? ICONS[name] : `${ICONS[name]}-outline`} color={ink} />
                  <AppText centered variant="caption" bold={chosen} color={ink} maxScale={PINNED_SCALE}>
                    {tab.label}
                  </AppText>
                </Control>
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, narrow, low }) =>
  StyleSheet.create({
    ground: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
    bar: { flexDirection: "row", flexWrap: "wrap", padding: space.xs },
    pair: { flexDirection: "row", flexGrow: 1, maxWidth: "100%" },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: low && !narrow ? "row" : "column",
      alignItems: "center",
      justifyContent: "center",
      columnGap: space.sm,
      padding: space.xs,
      borderRadius: corner.control,
    },
    chosen: { backgroundColor: colors.surfaceTinted },
  }),
);
