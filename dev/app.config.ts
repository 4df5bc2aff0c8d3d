import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import config from "../app.config";

/** The app's own configuration, with its assets found from this folder. */
export default JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../assets/')) as ExpoConfig;
