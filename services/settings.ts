import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { failAs } from "@/utils/failure";
import { matchLanguage } from "@/utils/languages";
import { deserialize, serialize } from "@/utils/records/format";
import { settingsSchema, USUAL_SETTINGS, type Settings } from "@/utils/records/settings";
import { tidy } from "@/utils/tidy";
import type { Device } from "./device/device";
import type { Watched } from "./device/system";

const KEY = "settings";

export interface SettingsStore {
  state: Watched<Settings>;
  /** The change shows once it is saved. */
  update(change: Partial<Settings>): Promise<void>;
  /** Back to the first run, with a new install id. It needs no room, since no settings mean a first run too. */
  reset(): Promise<void>;
}

export async function openSettings(
  device: Pick<Device, "keyValue" | "conditions" | "system">,
): Promise<SettingsStore> {
  const firstRun = (): Settings => ({
    ...USUAL_SETTINGS,
    autoRead: !device.conditions.getState().screenReader,
    appLanguage: matchLanguage(device.system.languages()),
    installId: device.system.newId(),
  });
  const text = await device.keyValue.getItem(KEY);
  const [stored] = await Promise.allSettled([(async () => deserialize(text ?? "", settingsSchema))()]);
  const state = createStore(() => (stored.status === "fulfilled" ? stored.value : firstRun()));
  const inTurn = pLimit(1);
  const store = (settings: Settings) => device.keyValue.setItem(KEY, serialize(settings));
  // Neither damaged settings nor a full disk may keep a student from their library.
  if (text === null) await tidy(store(state.getState()));
  return {
    state,
    update: (change) =>
      inTurn(async () => {
        await store({ ...state.getState(), ...change }).catch(failAs("save_failed"));
        state.setState(change);
      }),
    reset: () =>
      inTurn(async () => {
        const settings = firstRun();
        await tidy(store(settings));
        state.setState(settings);
      }),
  };
}
