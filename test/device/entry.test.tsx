import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as Mail from "expo-mail-composer";
import * as Speech from "expo-speech";
import * as Splash from "expo-splash-screen";
import { expectLabelledControls, press, step } from "@/test/support/renderApp";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-audio", () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: async () => undefined,
  getRecordingPermissionsAsync: async () => ({ status: "undetermined" }),
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: { getCameraPermissionsAsync: async () => ({ status: "granted" }) },
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: async () => true,
  composeAsync: jest.fn(async () => ({})),
}));
jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [],
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test("the production entry runs a first launch on the real adapters", async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_RELAY_URL: "https://relay.test",
    EXPO_PUBLIC_SUPPORT_EMAIL: "help@school.test",
  });
  await import("@/index");
  expect(Splash.preventAutoHideAsync).toHaveBeenCalled();
  expect(Splash.hide).not.toHaveBeenCalled();

  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await step();
  expect(Splash.hide).toHaveBeenCalled();
  expect(Speech.speak).toHaveBeenCalledWith("Welcome to Desk Robin", expect.objectContaining({ rate: 1 }));

  await press("Skip");
  expect(await AsyncStorage.getItem("settings")).toContain('"tutorialSeen":true');
  expect(screen.UNSAFE_getByType("CameraView")).toBeTruthy();
  for (const tab of ["Audio", "Chat", "Settings"]) await press(tab, "tab");
  expectLabelledControls();
  await press("Contact Support");
  expect(Mail.composeAsync.mock.lastCall).toMatchObject([{ recipients: ["help@school.test"] }]);
  expect(screen.queryByText(/went wrong/)).toBeNull();
});
