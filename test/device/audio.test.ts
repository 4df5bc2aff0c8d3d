import {
  AudioModule,
  createAudioPlayer,
  requestNotificationPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { createAudio, TAKES_FOLDER } from "@/device/audio";
import { FakeStorage } from "@/test/fakes/storage";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  requestNotificationPermissionsAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

function native(fields, methods) {
  const listeners = new Set();
  return {
    ...fields,
    ...Object.fromEntries(methods.map((name) => [name, jest.fn()])),
    addListener: (_, listener) => listeners.add(listener) && { remove: () => listeners.delete(listener) },
    emit: (status) => listeners.forEach((listener) => listener(status)),
  };
}

function rig() {
  jest.clearAllMocks();
  const recorder = native(
    {
      uri: `file:///data/files/${TAKES_FOLDER}/recording-1.aac`,
      isRecording: true,
      getStatus: () => ({ isRecording: true, durationMillis: 1500, metering: -20 }),
    },
    ["prepareToRecordAsync", "record", "stop", "release"],
  );
  const player = native({ isLoaded: true, duration: 10, currentTime: 0, playing: false }, [
    "play",
    "pause",
    "remove",
    "release",
    "seekTo",
    "setActiveForLockScreen",
  ]);
  const watch = jest.fn(() => ({ remove: jest.fn() }));
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  createAudioPlayer.mockReturnValue(player);
  File.mockImplementation(() => ({ watch }));
  const audio = createAudio(new FakeStorage().connect().files);
  const onWake = jest.fn();
  return {
    audio,
    recorder,
    player,
    watch,
    onWake,
    open: () => audio.microphone.openTake({ limitSec: 60, onWake }),
  };
}

test("a take is ADTS in the documents folder, with a limit and a wake-up that need no timer", async () => {
  const { recorder, watch, onWake, open } = rig();
  const take = await open();
  expect(recorder.prepareToRecordAsync.mock.calls).toMatchObject([
    [{ extension: ".aac", directory: "document", bitRate: 48_000, android: { outputFormat: "aac_adts" } }],
  ]);
  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  expect(take.path).toBe(`${Platform.OS === "ios" ? "ExpoAudio" : "Audio"}/recording-1.aac`);
  watch.mock.calls[0][0]();
  expect(onWake).toHaveBeenCalledTimes(1);

  expect(take.status()).toEqual({ phase: "recording", seconds: 1.5, levelDb: -20 });
  recorder.isRecording = false;
  expect(take.status().phase).toBe("halted");
  recorder.emit({ isFinished: true, hasError: false, mediaServicesDidReset: true });
  expect(take.status().phase).toBe("failed");
  recorder.stop.mockRejectedValue(new Error("stop failed"));
  await expect(take.stop()).rejects.toThrow("stop failed");
  expect(recorder.release).toHaveBeenCalled();
});

test("with earbuds in, an iPhone records from its own microphone, as Android does anyway", async () => {
  const { recorder, open } = rig();
  const inputs = [
    { type: "BluetoothHFP", uid: "earbuds" },
    { type: "MicrophoneBuiltIn", uid: "own" },
  ];
  Object.assign(recorder, {
    getCurrentInput: () => inputs[0],
    getAvailableInputs: () => inputs,
    setInput: jest.fn(),
  });
  await open();
  expect(recorder.setInput.mock.calls).toEqual(Platform.OS === "ios" ? [["own"]] : []);
});

test("a recorder that does not start is released", async () => {
  const { recorder, open } = rig();
  recorder.isRecording = false;
  await expect(open()).rejects.toThrow("did not start");
  expect(recorder.release).toHaveBeenCalled();
});

test("nothing touches the audio mode or the session during a recording", async () => {
  const { audio, open } = rig();
  await open();
  await audio.prepare();
  (await audio.openSound("a.m4a", { title: "Week 3", onStatus: jest.fn() })).release();
  expect(createAudioPlayer).toHaveBeenCalledWith({ uri: "file:///a.m4a" }, { keepAudioSessionActive: true });
  await audio.microphone.close();
  const always = { playsInSilentMode: true, shouldPlayInBackground: true, allowsBackgroundRecording: true };
  expect(setAudioModeAsync.mock.calls).toMatchObject([
    [{ ...always, allowsRecording: true }],
    [{ ...always, allowsRecording: false }],
  ]);
});

test("a sound tells its end from an interruption, and from the app's own pause", async () => {
  const { audio, player } = rig();
  const phases = [];
  const sound = await audio.openSound("a.m4a", { onStatus: ({ phase }) => phases.push(phase) });
  const report = (fields) => Object.assign(player, fields).emit({});
  report({ playing: true });
  sound.pause();
  report({ playing: false });
  report({ playing: true });
  report({ playing: false });
  report({ playing: true });
  report({ playing: false, currentTime: 10 });
  expect(phases).toEqual(["playing", "playing", "interrupted", "playing", "ended"]);
});

test.each([32, 33])(
  "at version %i, notifications are needed only where Android asks for them",
  async (version) => {
    const { audio } = rig();
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    requestNotificationPermissionsAsync.mockResolvedValue({ granted: false });
    const needed = Platform.OS === "android" && version === 33;
    expect(await audio.microphone.askPermissions()).toBe(needed ? "notifications" : null);
  },
);
