import { createStore } from "zustand/vanilla";
import { SPEECH_RATES } from "@/constants/speech";
import type { Device } from "@/services/device/device";
import type { Utterance } from "@/services/device/voice";
import type { SettingsStore } from "@/services/settings";
import type { Speech } from "@/utils/speech";
import { chooseVoice, type Voice } from "@/utils/voices";

/** Android drops longer text without a word. */
const PIECES = /[\s\S]{1,3000}(?=\s|$)|[\s\S]{1,3000}/gu;

/** The Speaker, with the student's speed and voices, and without its late callbacks. */
export class AppVoice {
  readonly installed = createStore<readonly Voice[]>(() => []);
  private turn = 0;

  constructor(
    private readonly device: Pick<Device, "speaker" | "system" | "conditions">,
    private readonly settings: SettingsStore,
  ) {
    // A student may come back from the phone's settings with a new voice.
    device.conditions.subscribe(
      (now, before) => now.foreground && !before.foreground && void this.listVoices(),
    );
    void this.listVoices();
  }

  /** False only if the phone lists its voices and none fits. */
  speaks(language: string): boolean {
    return this.installed.getState().length === 0 || this.choose(language) !== null;
  }

  /** Queues the parts. `onEnd` comes once, and never after `stop`. */
  speak(parts: readonly Speech[], onEnd: Utterance["onEnd"]): void {
    const { readingSpeed, appLanguage } = this.settings.state.getState();
    const turn = this.turn;
    const pieces = parts.flatMap(({ text, language = appLanguage }) =>
      (text.match(PIECES) ?? [" "]).map((piece) => ({ text: piece, language, ...this.choose(language) })),
    );
    let left = pieces.length;
    for (const piece of pieces) {
      this.device.speaker.speak({
        ...piece,
        rate: SPEECH_RATES[readingSpeed],
        onEnd: (outcome) => {
          if (turn !== this.turn || left === 0) return;
          left = outcome === "done" ? left - 1 : 0;
          if (left === 0) onEnd(outcome);
        },
      });
    }
  }

  stop(): void {
    this.turn += 1;
    this.device.speaker.stop();
  }

  private choose(language: string) {
    const chosen = this.settings.state.getState().voices;
    return chooseVoice(language, this.installed.getState(), chosen, this.device.system.languages());
  }

  private async listVoices(): Promise<void> {
    this.installed.setState(await this.device.speaker.voices().catch(() => []), true);
  }
}
