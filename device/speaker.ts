import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { baseLanguage } from "@/contract/languages";
import type { Speaker } from "@/services/device/voice";
import { appLanguageFor } from "@/utils/languages";
import type { Voice } from "@/utils/voices";

/** Languages whose regions sound too different for any voice of the language to do. */
const REGIONAL = ["pt", "zh"];

async function listVoices(): Promise<Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  // These Android voices send what they read to their maker.
  const local = voices.filter(({ identifier }) => !identifier.endsWith("-network"));
  return local.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
}

/**
 * Android's module takes a whole tag for a language's name. So a region is chosen by naming a voice, or by naming no
 * language at all, which gives the phone's own.
 */
function forAndroid(tag: string, voice: string | undefined, voices: readonly Voice[]) {
  const language = baseLanguage(tag);
  if (voice) return { language, voice };
  const phone = appLanguageFor(getLocales()[0].languageTag);
  if (phone && phone === appLanguageFor(tag)) return {};
  const regional = REGIONAL.includes(language) ? voices.find((other) => other.language === tag) : undefined;
  return { language, voice: regional?.id };
}

export function createSpeaker(): Speaker {
  let started: Promise<Voice[]> | undefined;
  let stops = 0;
  return {
    speak({ text, rate, language, voice, onEnd }) {
      const stopsBefore = stops;
      // Android cannot stop what it is given before its engine has started, and it lists voices only after that.
      started ??= listVoices().catch(() => []);
      void started.then((voices) => {
        if (stops !== stopsBefore) return;
        Speech.speak(text, {
          ...(Platform.OS === "android" ? forAndroid(language, voice, voices) : { language, voice }),
          rate,
          onDone: () => onEnd("done"),
          onStopped: () => onEnd("stopped"),
          onError: () => onEnd("failed"),
        });
      });
    },
    stop() {
      stops += 1;
      void Speech.stop();
    },
    voices: listVoices,
  };
}
