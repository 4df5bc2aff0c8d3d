import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control } from "@/components/common/Control";
import { Icon } from "@/components/common/Icon";
import { RecorderStrip } from "@/components/lectures/RecorderClock";
import { stylesFor, useLook } from "@/context/look";
import { useRecorderPhase } from "@/hooks/useRecorder";
import { useTextWidth } from "@/hooks/useTextWidth";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

const ICONS = { Vision: "eye", Audio: "mic", Chat: "chatbubbles", Settings: "settings" } as const;

type Line = readonly (keyof typeof ICONS)[];

/** In pairs, so that four tabs that do not fit on one line make two even ones. */
const PAIRS = [
  ["Vision", "Audio"],
  ["Chat", "Settings"],
] as const;

/** React Navigation's own bar has a fixed height, and English labels on iOS. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { words } = useWords();
  const { lines, icons } = useArrangement();
  const recording = useRecorderPhase() !== undefined;
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.ground, { paddingBottom: insets.bottom }]}>
      {recording && current !== "Audio" && <RecorderStrip />}
      <View
        {...(Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" })}
        collapsable={false}
        style={[styles.bar, { marginHorizontal: Math.max(insets.left, insets.right) }]}
      >
        {lines.map((line) => (
          <View key={line[0]} style={[styles.line, lines.length === 1 && styles.wrapping]}>
            {line.map((name) => {
              const chosen = current === name;
              const tab = words(`tabs.${name}`);
              const ink = chosen ? "primaryText" : "textMuted";
              return (
                <Control
                  key={name}
                  {...tab}
                  role="tab"
                  chosen={chosen}
                  onPress={() => navigation.navigate(name)}
                  style={[styles.tab, icons === "beside" && styles.inLine, chosen && styles.chosen]}
                >
                  {icons !== "none" && (
                    <Icon name={chosen ? ICONS[name] : `${ICONS[name]}-outline`} color={ink} />
                  )}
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

/** Icons stand above their labels, unless that would make the bar take too much from the page. */
function useArrangement(): { lines: readonly Line[]; icons: "above" | "beside" | "none" } {
  const { width, space, size, narrow, low } = useLook();
  const { words } = useWords();
  const widthOf = useTextWidth("caption", PINNED_SCALE);
  const fit = (names: Line, margin: number) =>
    names.reduce((sum, name) => sum + widthOf(words(`tabs.${name}`).label) + margin, 0) <= width - space.sm;
  const all = PAIRS.flat();
  if (fit(all, size.target) && low && !narrow) return { lines: [all], icons: "beside" };
  if (fit(all, space.sm)) return { lines: [all], icons: "above" };
  return { lines: PAIRS, icons: PAIRS.every((pair) => fit(pair, size.target)) ? "beside" : "none" };
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    ground: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
    bar: { padding: space.xs },
    line: { flexDirection: "row" },
    // The widths that chose one line were guesses.
    wrapping: { flexWrap: "wrap" },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: "center",
      justifyContent: "center",
      columnGap: space.sm,
      padding: space.xs,
      borderRadius: corner.control,
    },
    inLine: { flexDirection: "row" },
    chosen: { backgroundColor: colors.surfaceTinted },
  }),
);
