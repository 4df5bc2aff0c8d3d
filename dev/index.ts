import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";
import { App } from "@/app/App";
import { openPhone } from "@/device/phone";
import { openBrowser } from "./browser/browser";

const inBrowser = Platform.OS === "web";

/** `npm run dev` starts the relay on a port beside Metro's. `npm run preview` serves the app from the relay itself. */
function relayUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_RELAY_PORT;
  if (!port) return location.origin;
  return `http://${inBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0]}:${port}`;
}

const addresses = {
  relayUrl: relayUrl(),
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || "support@example.com",
};
const device = inBrowser ? openBrowser(addresses) : openPhone(addresses);

registerRootComponent(() => createElement(App, { device }));
