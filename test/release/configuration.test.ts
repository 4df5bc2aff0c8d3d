import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import { LANGUAGES } from "@/contract/languages";
import { ADDRESSES, expo, ROOT, WORK_FOLDER } from "./expo";

let config, native, plist, manifest, application;

before(async () => {
  config = JSON.parse(await expo(["config", "--type", "introspect", "--json"]));
  native = config._internal.modResults;
  plist = native.ios.infoPlist;
  manifest = native.android.manifest.manifest;
  application = manifest.application[0];
});

const permissions = (node) =>
  manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === node)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();

const PROMPTS = [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

test("only the permissions that the app uses are asked for", () => {
  assert.deepEqual(permissions(undefined), [
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "FOREGROUND_SERVICE_MICROPHONE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECORD_AUDIO",
    "VIBRATE",
  ]);
  assert.deepEqual(permissions("remove"), [
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.deepEqual(
    Object.keys(plist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    PROMPTS,
  );
});

test("a recording can go on in the background", () => {
  assert.deepEqual(plist.UIBackgroundModes, ["audio"]);
  assert.deepEqual(application.service.map(({ $ }) => $["android:foregroundServiceType"]).sort(), [
    "mediaPlayback",
    "microphone",
  ]);
});

test("there is no cleartext traffic, cloud backup on Android or barcode scanner", () => {
  assert.deepEqual(plist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.equal(application.$["android:usesCleartextTraffic"], "false");
  assert.equal(application.$["android:allowBackup"], "false");
  const scanner = "expo.camera.barcode-scanner-enabled";
  assert.equal(native.ios.podfileProperties[scanner], "false");
  assert.equal(native.android.gradleProperties.find(({ key }) => key === scanner).value, "false");
});

test("both systems know the languages, and iOS has its prompts in each", () => {
  assert.deepEqual(plist.CFBundleLocalizations, LANGUAGES);
  assert.equal(application.$["android:localeConfig"], "@xml/locales_config");
  assert.deepEqual(
    [plist.ExpoLocalization_supportsRTL, application.$["android:supportsRtl"]],
    [true, "true"],
  );
  for (const key of PROMPTS) {
    assert.equal(plist[key], config.locales.en.ios[key]);
    for (const language of LANGUAGES) assert.match(config.locales[language].ios[key], /^([^"\\]|\\.)+$/);
  }
});

test("the app turns with the phone, and outlives a change of text size", () => {
  assert.equal(plist.UISupportedInterfaceOrientations.length, 4);
  const [{ $: activity }] = application.activity;
  assert.equal(activity["android:screenOrientation"], "unspecified");
  assert.match(activity["android:configChanges"], /\borientation\b.*\bfontScale\|density\b/);
});

test("the dev entry needs no address, takes the bundle id from a setting, and finds the same icons", async () => {
  const settings = { NODE_ENV: "production", APP_ID: "test.school.robin", APP_BUILD: "12" };
  const dev = JSON.parse(await expo(["config", "--json", "dev"], settings));
  const identity = ({ ios, android }) => [
    ios.bundleIdentifier,
    ios.buildNumber,
    android.package,
    android.versionCode,
  ];
  assert.deepEqual(identity(dev), ["test.school.robin", "12", "test.school.robin", 12]);
  assert.deepEqual(identity(config), ["local.deskrobin", "1", "local.deskrobin", 1]);

  const icons = (described, folder) =>
    new Set(
      JSON.stringify(described)
        .match(/[^"]+\.png/g)
        .map((icon) => path.join(ROOT, folder, icon)),
    );
  assert.equal([...icons(config, ".")].filter(existsSync).length, 4);
  assert.deepEqual(icons(dev, "dev"), icons(config, "."));
});

for (const [fault, settings, named] of [
  ["no addresses", {}, ["EXPO_PUBLIC_RELAY_URL", "EXPO_PUBLIC_SUPPORT_EMAIL"]],
  [
    "a cleartext relay",
    { ...ADDRESSES, EXPO_PUBLIC_RELAY_URL: "http://relay.test" },
    ["EXPO_PUBLIC_RELAY_URL"],
  ],
  ["a debug build's setting", { ...ADDRESSES, APP_LOCAL_HTTP: "1" }, ["APP_LOCAL_HTTP"]],
]) {
  test(`a release with ${fault} fails, naming the setting`, async () => {
    // This is the command that Xcode and Gradle run.
    const bundle = ["export:embed", "--platform", "android", "--dev", "false", "--entry-file", "index.ts"];
    await assert.rejects(
      expo([...bundle, "--bundle-output", path.join(WORK_FOLDER, "refused.js")], settings),
      ({ stderr }) => {
        assert.deepEqual([...new Set(stderr.match(/\b(EXPO_PUBLIC|APP)_\w+/g))], named);
        return true;
      },
    );
  });
}
