import {
  AudioModule,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { AudioDevice, Microphone } from "@/services/device/audio";
import type { FileStore } from "@/services/device/storage";
import { setAudioUses } from "./audioMode";
import { openSound } from "./sound";
import { openTake, type RecorderKit } from "./take";

/** Where in the documents folder expo-audio records. */
export const TAKES_FOLDER = Platform.OS === "android" ? "Audio" : "ExpoAudio";
const ANDROID_13 = 33;
/** The watcher waits for a lull of this long, and Android writes a frame every 23 ms. */
const LULL_MS = 10;

const PHONE_KIT: RecorderKit = {
  newRecorder: (options) => new AudioModule.AudioRecorder(options),
  watchFile: (uri, onWrite) => new File(uri).watch(onWrite, { debounce: LULL_MS }),
};

const createMicrophone = (files: FileStore): Microphone => ({
  async askPermissions() {
    if (!(await requestRecordingPermissionsAsync()).granted) return "microphone";
    if (Platform.OS !== "android" || Platform.Version < ANDROID_13) return null;
    return (await requestNotificationPermissionsAsync()).granted ? null : "notifications";
  },
  openTake: (options) => openTake(PHONE_KIT, options),
  close: () => setAudioUses({ microphone: false }),
  leftTakes: async () => (await files.list(TAKES_FOLDER)).map((name) => `${TAKES_FOLDER}/${name}`),
});

export const createAudio = (files: FileStore): AudioDevice => ({
  prepare: () => setAudioUses({}),
  microphone: createMicrophone(files),
  openSound: async (path, options) => openSound(await files.uri(path), options),
});
