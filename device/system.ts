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

/** For comforts that a phone may refuse, and that nothing depends on. */
const ifPossible = (work: Promise<unknown>) => Promise.allSettled([work]);

export const holdSplash = () => void ifPossible(Splash.preventAutoHideAsync());

export const system: System = {
  version: Constants.expoConfig?.version ?? "",
  languages: () => getLocales().map((locale) => locale.languageTag),
  newId: randomUUID,
  openSettings: () => Linking.openSettings(),
  copy: async (text) => void (await setStringAsync(text)),
  vibrate: () => void ifPossible(impactAsync(ImpactFeedbackStyle.Medium)),
  keepAwake() {
    const tag = randomUUID();
    const held = ifPossible(activateKeepAwakeAsync(tag));
    return () => void ifPossible(held.then(() => deactivateKeepAwake(tag)));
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
