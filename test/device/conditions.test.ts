import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  NativeModules,
  Platform,
} from "react-native";
import { watchAccessibility, watchConditions } from "@/device/conditions";
import { settled } from "@/test/support/launch";
import { emitNative } from "@/test/support/nativeEvents";

// NetInfo's own JavaScript runs here, because that is what would poll a host.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });

test("the connection is followed without calling any host, also across a suspension", async () => {
  const fetch = jest.fn(() => new Promise(() => undefined));
  Object.defineProperty(globalThis, "fetch", { value: fetch });
  const conditions = watchConditions("https://relay.test");
  await settled();
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "none", isConnected: false });
  emitNative(AppState, "change", "background");
  expect(conditions.getState()).toMatchObject({ online: false, foreground: false });

  emitNative(AppState, "change", "active");
  await settled();
  expect(conditions.getState()).toMatchObject({ online: true, foreground: true });
  expect(fetch).not.toHaveBeenCalled();
});

test("the phone's accessibility settings are read and then followed, even if one cannot be read", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  AccessibilityInfo.isReduceMotionEnabled.mockRejectedValue(new Error("Not available"));
  const conditions = watchConditions("https://relay.test");
  await watchAccessibility(conditions);
  expect(conditions.getState()).toMatchObject({
    screenReader: true,
    highContrast: false,
    reduceMotion: false,
  });

  emitNative(
    AccessibilityInfo,
    Platform.OS === "ios" ? "darkerSystemColorsChanged" : "highTextContrastChanged",
    true,
  );
  emitNative(AccessibilityInfo, "screenReaderChanged", false);
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 3.1 } });
  expect(conditions.getState()).toMatchObject({ screenReader: false, highContrast: true, fontScale: 3.1 });
});
