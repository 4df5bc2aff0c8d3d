import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import { openPhone } from "@/device/phone";
import { requireAddresses } from "@/utils/addresses";

const device = openPhone(
  requireAddresses({
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  }),
);

registerRootComponent(() => createElement(App, { device }));
