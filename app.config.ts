import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES, type Language } from "./contract/languages";
import type { Locale } from "./locales";
import { version } from "./package.json";
import { withLastingActivity } from "./scripts/withLastingActivity";
import { PALETTES } from "./theme/palettes";
import { requireAddresses } from "./utils/addresses";

const { light, dark } = PALETTES;

function promptsIn(language: Language): Locale["permissions"] {
  return JSON.parse(readFileSync(path.join(__dirname, "locales", `${language}.json`), "utf8")).permissions;
}

/** Expo puts these between quotation marks, and escapes nothing. */
function infoPlistStrings(language: Language) {
  const escaped = (text: string) => text.replace(/["\\]/g, "\\$&");
  const { camera, microphone, photos } = promptsIn(language);
  return {
    NSCameraUsageDescription: escaped(camera),
    NSMicrophoneUsageDescription: escaped(microphone),
    NSPhotoLibraryUsageDescription: escaped(photos),
  };
}

/** `assets` is the way from the Expo project's folder to the icons. */
export function describeApp(assets: string): ExpoConfig {
  const id = process.env.APP_ID || "local.deskrobin";
  const build = process.env.APP_BUILD || "1";
  const prompts = promptsIn("en");
  return {
    name: "Desk Robin",
    slug: "desk-robin",
    version,
    icon: `${assets}/app-icon.png`,
    orientation: "default",
    userInterfaceStyle: "automatic",
    primaryColor: light.primary,
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: infoPlistStrings(language) }])),
    ios: {
      bundleIdentifier: id,
      buildNumber: build,
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          // A debug build reaches Metro over plain HTTP, and iOS has one Info.plist for both kinds of build.
          NSAllowsLocalNetworking: process.env.APP_LOCAL_HTTP === "1",
        },
      },
    },
    android: {
      package: id,
      versionCode: Number(build),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-foreground.png`,
        monochromeImage: `${assets}/adaptive-monochrome.png`,
        backgroundColor: light.primary,
      },
      // Libraries ask for these, but the system's pickers and a plain connection check need none.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    web: { output: "single" },
    experiments: { reactCompiler: true },
    plugins: [
      ["expo-audio", { microphonePermission: prompts.microphone, enableBackgroundRecording: true }],
      ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
      ["expo-camera", { cameraPermission: prompts.camera, barcodeScannerEnabled: false }],
      ["expo-image-picker", { photosPermission: prompts.photos }],
      ["expo-localization", { supportsRTL: true, supportedLocales: LANGUAGES }],
      [
        "expo-splash-screen",
        {
          image: `${assets}/robin.png`,
          imageWidth: 160,
          backgroundColor: light.background,
          dark: { backgroundColor: dark.background },
        },
      ],
    ],
  };
}

export default function configure(): ExpoConfig {
  // Expo sets this whenever it bundles a release.
  if (process.env.NODE_ENV === "production") {
    requireAddresses();
    if (process.env.APP_LOCAL_HTTP)
      throw new Error("Unset APP_LOCAL_HTTP, and prebuild again, for a release.");
  }
  return withLastingActivity(describeApp("./assets"));
}
