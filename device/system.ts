import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import * as Mail from "expo-mail-composer";
import * as Splash from "expo-splash-screen";
import { Linking } from "react-native";
import type { System } from "@/services/device/system";
import { tidy } from "@/utils/tidy";

export const holdSplash = () => void tidy(Splash.preventAutoHideAsync());

export const system: System = {
  version: Constants.expoConfig?.version ?? "",
  languages: () => getLocales().map((locale) => locale.languageTag),
  newId: randomUUID,
  openSettings: () => Linking.openSettings(),
  copy: async (text) => void (await setStringAsync(text)),
  vibrate: () => void tidy(impactAsync(ImpactFeedbackStyle.Medium)),
  keepAwake() {
    const tag = randomUUID();
    const held = tidy(activateKeepAwakeAsync(tag));
    return () => void tidy(held.then(() => deactivateKeepAwake(tag)));
  },
  hideSplash: () => Splash.hide(),
  async composeMail({ to, subject, body }) {
    // The composer on iOS needs an account in Apple's Mail. A link reaches whichever app the student uses instead.
    const link = `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    const composing: Promise<unknown> = (await Mail.isAvailableAsync())
      ? Mail.composeAsync({ recipients: [to], subject, body })
      : Linking.openURL(link);
    return composing.then(
      () => true,
      () => false,
    );
  },
};
