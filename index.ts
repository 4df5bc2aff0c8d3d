import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import { openPhone } from "@/device/phone";
import { requireAddresses } from "@/utils/addresses";

const device = openPhone(requireAddresses());

registerRootComponent(() => createElement(App, { device }));
