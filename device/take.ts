import { AudioQuality, IOSOutputFormat, type AudioRecorder, type RecordingOptions } from "expo-audio";
import { Platform } from "react-native";
import {
  LONGEST_RECORDING_SEC,
  RECORDED_BYTES_PER_SEC,
  RECORDING_FORMAT,
  SILENCE_DB,
} from "@/constants/recording";
import type { Take, TakeOptions } from "@/services/device/audio";
import { tidy } from "@/utils/tidy";
import { setAudioUses } from "./audioMode";

const WAKE_EVERY_MS = 1000;

/** ADTS, because it can be played wherever it was cut off. An m4a that was never closed cannot be read at all. */
const OPTIONS: RecordingOptions = {
  ...RECORDING_FORMAT,
  extension: ".aac",
  directory: "document",
  isMeteringEnabled: true,
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  android: {
    outputFormat: "aac_adts",
    audioEncoder: "aac",
    // A second guard, should the time limit fail.
    maxFileSize: 2 * LONGEST_RECORDING_SEC * RECORDED_BYTES_PER_SEC,
  },
  web: {},
};

export interface RecorderKit {
  newRecorder(options: RecordingOptions): AudioRecorder;
  watchFile(uri: string, onWrite: () => void): { remove(): void };
}

/** Each take has a recorder of its own, which is never paused: iOS restarts a paused one after any call. */
export async function openTake(kit: RecorderKit, { limitSec, onWake }: TakeOptions): Promise<Take> {
  await setAudioUses({ microphone: true });
  const recorder = kit.newRecorder({
    ...OPTIONS,
    ...(Platform.OS === "ios" ? OPTIONS.ios : OPTIONS.android),
  });
  try {
    await recorder.prepareToRecordAsync(OPTIONS);
    // If the input cannot be changed, any microphone is better than none.
    if (Platform.OS === "ios") await tidy(avoidEarbuds(recorder));
    recorder.record({ forDuration: limitSec });
    if (!recorder.isRecording) throw new Error("The microphone did not start");
  } catch (error) {
    recorder.release();
    throw error;
  }

  const uri = recorder.uri ?? "";
  let ending: "finished" | "failed" | undefined;
  const subscriptions = [
    wakeOnWrites(kit, uri, onWake),
    recorder.addListener("recordingStatusUpdate", ({ hasError, mediaServicesDidReset }) => {
      ending ??= hasError || mediaServicesDidReset ? "failed" : "finished";
      onWake();
    }),
  ];

  return {
    path: uri.split("/").slice(-2).join("/"),
    status() {
      // On iOS the status says "recording" through a call, and only the recorder's own flag does not.
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      const phase = ending ?? (recorder.isRecording ? "recording" : "halted");
      return { phase, seconds: durationMillis / 1000, levelDb: metering };
    },
    async stop() {
      try {
        for (const subscription of subscriptions) subscription?.remove();
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}

/** iOS records from Bluetooth earbuds if there are any, and they are made to shut out a voice across the room. */
async function avoidEarbuds(recorder: AudioRecorder): Promise<void> {
  if ((await recorder.getCurrentInput()).type !== "BluetoothHFP") return;
  const own = recorder.getAvailableInputs().find(({ type, uid }) => /built-?in/i.test(`${type} ${uid}`));
  if (own) recorder.setInput(own.uid);
}

function wakeOnWrites({ watchFile }: RecorderKit, uri: string, onWake: () => void) {
  let wokenAt = 0;
  try {
    return watchFile(uri, () => {
      if (Math.abs(Date.now() - wokenAt) < WAKE_EVERY_MS) return;
      wokenAt = Date.now();
      onWake();
    });
  } catch {
    // Without the watcher, warnings wait until the app is on the screen. That is no reason to miss the lecture.
    return null;
  }
}
