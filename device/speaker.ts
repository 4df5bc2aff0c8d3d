import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { baseLanguage } from "@/contract/languages";
import type { Speaker } from "@/services/device/voice";
import type { Voice } from "@/utils/voices";

/** Languages whose regions sound too different for any voice of the language to do. */
const REGIONAL = ["pt", "zh"];

export function createSpeaker(): Speaker {
  let listed: Voice[] = [];
  // Android's module takes a whole tag for a language's name, so there a region is chosen by naming a voice.
  const forAndroid = (tag: string, voice: string | undefined) => {
    const language = baseLanguage(tag);
    const regional = REGIONAL.includes(language)
      ? listed.find((candidate) => candidate.language === tag)
      : undefined;
    return { language, voice: voice ?? regional?.id };
  };
  return {
    speak({ text, rate, language, voice, onEnd }) {
      Speech.speak(text, {
        ...(Platform.OS === "android" ? forAndroid(language, voice) : { language, voice }),
        rate,
        onDone: () => onEnd("done"),
        onStopped: () => onEnd("stopped"),
        onError: () => onEnd("failed"),
      });
    },
    stop: () => void Speech.stop(),
    async voices() {
      listed = (await Speech.getAvailableVoicesAsync())
        // These Android voices send what they read to their maker.
        .filter(({ identifier }) => !identifier.endsWith("-network"))
        .map(({ identifier, name, language }) => ({ id: identifier, name, language }));
      return listed;
    },
  };
}
