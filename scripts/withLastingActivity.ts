import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** A new text or display size, bold text, and a keyboard or braille display that connects. */
const CHANGES = ["fontScale", "density", "fontWeightAdjustment", "navigation"];

/**
 * Android destroys the app's activity at each change that it does not declare. expo-speech then shuts its engine
 * down and never starts another, which would leave the app mute until it is closed.
 */
export const withLastingActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const declared = activity["android:configChanges"]?.split("|") ?? [];
    activity["android:configChanges"] = [...new Set([...declared, ...CHANGES])].join("|");
    return manifest;
  });
