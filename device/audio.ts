import { setAudioModeAsync } from "expo-audio";
import type { AudioDevice } from "@/services/device/audio";
import type { FileStore } from "@/services/device/storage";
import { openSound } from "./sound";

export const createAudio = (files: FileStore): AudioDevice => ({
  prepare: () => setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true }),
  openSound: async (path, options) => openSound(await files.uri(path), options),
});
