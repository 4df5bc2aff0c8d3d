import { createAudioPlayer, type AudioStatus } from "expo-audio";
import type { Sound, SoundOptions } from "@/services/device/audio";

const LOAD_TIMEOUT_MS = 15_000;

export async function openSound(uri: string, { onStatus, title }: SoundOptions): Promise<Sound> {
  // Left to itself, a player that pauses ends the iOS audio session, and a recording or a reading with it.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let hear: (status: AudioStatus) => void;
  const listening = player.addListener("playbackStatusUpdate", (status) => hear(status));
  const release = () => {
    listening.remove();
    player.pause();
    player.remove();
    player.release();
  };

  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((loaded, failed) => {
      timer = setTimeout(() => failed(new Error("The sound did not load")), LOAD_TIMEOUT_MS);
      hear = ({ error, isLoaded }) => (error ? failed(new Error(error)) : isLoaded && loaded());
      if (player.isLoaded) loaded();
    });
  } catch (error) {
    release();
    throw error;
  } finally {
    clearTimeout(timer);
  }

  let sounding = false;
  hear = ({ currentTime: positionSec, error, didJustFinish, isBuffering }) => {
    if (error || didJustFinish) return onStatus({ positionSec, phase: error ? "failed" : "ended" });
    // A status can be older than the last call to the player, so the player itself is asked.
    if (isBuffering || !(sounding || player.playing)) return;
    sounding = player.playing;
    onStatus({ positionSec, phase: sounding ? "playing" : "interrupted" });
  };
  if (title) player.setActiveForLockScreen(true, { title });
  return {
    durationSec: player.duration,
    play() {
      try {
        player.play();
      } catch {
        // iOS refuses during a call.
        onStatus({ positionSec: player.currentTime, phase: "interrupted" });
      }
    },
    pause() {
      sounding = false;
      player.pause();
    },
    // Without tolerances, iOS may land anywhere near.
    seek: (seconds) => player.seekTo(seconds, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, "high"),
    release,
  };
}
