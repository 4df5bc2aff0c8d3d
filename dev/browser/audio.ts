import { AudioModule } from "expo-audio";
import pLimit from "p-limit";
import { RECORDING_FORMAT } from "@/constants/recording";
import { TAKES_FOLDER } from "@/device/audio";
import { openTake, type RecorderKit } from "@/device/take";
import type { AudioDevice } from "@/services/device/audio";
import type { Device } from "@/services/device/device";

const WRITE_EVERY_MS = 1000;

/** expo-audio's recorder has another name in a browser, and writes no file that could be watched. */
const BROWSER_KIT: RecorderKit = {
  newRecorder: (options) =>
    new (AudioModule as unknown as { AudioRecorderWeb: typeof AudioModule.AudioRecorder }).AudioRecorderWeb(
      options,
    ),
  watchFile: () => ({ remove: () => undefined }),
};

/** One WebM stream for a whole recording, written as it comes to whichever take's file is current. */
async function openTape({ files, system }: Device) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: RECORDING_FORMAT.bitRate });
  const inTurn = pLimit(1);
  const newPath = () => `${TAKES_FOLDER}/${system.newId()}.webm`;
  let path = newPath();
  recorder.ondataavailable = ({ data }) => {
    const to = path;
    void inTurn(async () => files.append(to, new Uint8Array(await data.arrayBuffer())));
  };
  const written = async (event: "dataavailable" | "stop") => {
    await new Promise((resolve) => recorder.addEventListener(event, resolve, { once: true }));
    path = newPath();
    await inTurn(() => undefined);
  };
  return {
    run() {
      if (recorder.state === "paused") recorder.resume();
      else recorder.start(WRITE_EVERY_MS);
      return path;
    },
    async pause() {
      recorder.pause();
      recorder.requestData();
      await written("dataavailable");
    },
    async close() {
      const running = recorder.state !== "inactive";
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      if (running) await written("stop");
    },
  };
}

/**
 * The real adapter gives the permission, the clock, the level and the player. Its audio comes only when it stops,
 * in files that cannot be joined, so a tape that runs beside it stands in for the phone's growing file.
 */
export function browserAudio(device: Device): AudioDevice {
  let tape: Awaited<ReturnType<typeof openTape>> | undefined;
  return {
    ...device.audio,
    microphone: {
      ...device.audio.microphone,
      async openTake(options) {
        const { run, pause } = (tape ??= await openTape(device));
        const take = await openTake(BROWSER_KIT, options);
        return { ...take, path: run(), stop: () => pause().finally(take.stop) };
      },
      async close() {
        await tape?.close();
        tape = undefined;
      },
    },
  };
}
