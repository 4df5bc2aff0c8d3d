import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Desk Robin",
  slug: "desk-robin",
  version: "1.0.0",
  icon: "./assets/app-icon.png",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
