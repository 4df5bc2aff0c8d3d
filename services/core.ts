import type { i18n, TFunction } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";
import { answerLanguageOf } from "@/utils/records/settings";
import type { Device } from "./device/device";
import { CrashGuard } from "./jobs/crashGuard";
import { JobQueue } from "./jobs/queue";
import { Library } from "./library/library";
import { AppVoice } from "./narration/appVoice";
import { MissingVoices } from "./narration/missingVoices";
import { Narrator } from "./narration/narrator";
import { Notices } from "./narration/notices";
import { createRelayClient } from "./relay/relayClient";
import { openUsageCounter, type UsageCounter } from "./relay/usageCounter";
import { openSettings, type SettingsStore } from "./settings";
import { openTranslator } from "./translator";

/** What every feature is built on. */
export interface Core {
  device: Device;
  settings: SettingsStore;
  usage: UsageCounter;
  translator: i18n;
  t: TFunction;
  library: Library;
  jobs: JobQueue;
  voice: AppVoice;
  narrator: Narrator;
  notices: Notices;
  missingVoices: MissingVoices;
  /** The item whose screen is in front. */
  openItem: StoreApi<{ id: string | null }>;
}

export async function openCore(device: Device): Promise<Core> {
  // The library goes first, because it finishes a Delete All Data that was interrupted.
  const library = await Library.open(device);
  const [settings, usage] = await Promise.all([openSettings(device), openUsageCounter(device.keyValue)]);
  if (library.wiping) await settings.reset();
  const translator = await openTranslator(settings);
  const t = translator.getFixedT(null, "translation");
  const voice = new AppVoice(device, settings);
  const narrator = new Narrator(device, voice);
  const notices = new Notices(narrator, t);
  const jobs = new JobQueue({
    library,
    callRelay: createRelayClient(device, settings, usage),
    conditions: device.conditions,
    crashGuard: new CrashGuard(device.keyValue),
    answerLanguage: () => answerLanguageOf(settings.state.getState()),
  });
  const missingVoices = new MissingVoices(voice, notices, t);
  const openItem = createStore<{ id: string | null }>(() => ({ id: null }));
  return {
    device,
    settings,
    usage,
    translator,
    t,
    library,
    jobs,
    voice,
    narrator,
    notices,
    missingVoices,
    openItem,
  };
}
