import { AccessibilityInfo, AppState, Platform } from "react-native";
import type { ScreenReader } from "@/services/device/voice";

/** Android never tells when an announcement ends, so its length is guessed. On iOS the guess is only a backstop. */
const MS_PER_CHARACTER = Platform.OS === "ios" ? 120 : 55;

export const screenReader: ScreenReader = {
  announce: (text, { urgent = false } = {}) =>
    new Promise((resolve) => {
      const end = () => {
        clearTimeout(timer);
        finished.remove();
        left.remove();
        resolve();
      };
      const timer = setTimeout(end, text.length * MS_PER_CHARACTER);
      const finished = AccessibilityInfo.addEventListener("announcementFinished", ({ announcement }) => {
        if (announcement === text) end();
      });
      // Android's timers stop in the background, and a reading must not wait for one there.
      const left = AppState.addEventListener("change", end);
      AccessibilityInfo.announceForAccessibilityWithOptions(
        text,
        urgent ? { priority: "high" } : { queue: true },
      );
      if (AppState.currentState === "background") end();
    }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
};
