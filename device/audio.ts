import { setAudioModeAsync } from "expo-audio";
import type { AudioDevice } from "@/services/device/audio";

export const createAudio = (): AudioDevice => ({
  prepare: () => setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true }),
});
