import NetInfo from "@react-native-community/netinfo";
import { AccessibilityInfo, Appearance, AppState, Dimensions, Platform } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Conditions } from "@/services/device/system";

/** The conditions that a browser can tell too. `watchAccessibility` adds the rest. */
export function watchConditions(relayUrl: string): StoreApi<Conditions> {
  const conditions = createStore<Conditions>(() => ({
    online: true,
    foreground: AppState.currentState !== "background",
    dark: Appearance.getColorScheme() === "dark",
    fontScale: 1,
    screenReader: false,
    boldText: false,
    highContrast: false,
    reduceMotion: false,
  }));
  // Left to itself, NetInfo polls a Google address. Only `isConnected` is used, so nothing need be polled.
  NetInfo.configure({ reachabilityUrl: `${relayUrl}/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => conditions.setState({ online: isConnected !== false }));
  AppState.addEventListener("change", (state) => {
    conditions.setState({ foreground: state !== "background" });
    // iOS does not tell a suspended app that the network has changed.
    if (state === "active") void NetInfo.refresh();
  });
  Appearance.addChangeListener(({ colorScheme }) => conditions.setState({ dark: colorScheme === "dark" }));
  return conditions;
}

export async function watchAccessibility(conditions: StoreApi<Conditions>): Promise<void> {
  const info = AccessibilityInfo;
  const flags = [
    ["screenReader", "screenReaderChanged", info.isScreenReaderEnabled],
    ["reduceMotion", "reduceMotionChanged", info.isReduceMotionEnabled],
    ["boldText", "boldTextChanged", info.isBoldTextEnabled],
    Platform.OS === "ios"
      ? (["highContrast", "darkerSystemColorsChanged", info.isDarkerSystemColorsEnabled] as const)
      : (["highContrast", "highTextContrastChanged", info.isHighTextContrastEnabled] as const),
  ] as const;
  const measureText = () => conditions.setState({ fontScale: Dimensions.get("window").fontScale });
  Dimensions.addEventListener("change", measureText);
  measureText();
  await Promise.allSettled(
    flags.map(async ([name, event, read]) => {
      info.addEventListener(event, (on) => conditions.setState({ [name]: on }));
      conditions.setState({ [name]: await read() });
    }),
  );
}
