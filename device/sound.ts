import { createAudioPlayer, type AudioStatus } from "expo-audio";
import type { Sound, SoundOptions } from "@/services/device/audio";
import { tidy } from "@/utils/tidy";
import { setAudioUses } from "./audioMode";

const LOAD_TIMEOUT_MS = 15_000;
/** iOS tells that a player has stopped before it tells that the sound has ended. */
const END_SEC = 0.1;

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
    if (title) void tidy(setAudioUses({ lockScreen: false }));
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
  hear = ({ error, didJustFinish }) => {
    // A status can be older than the last call to the player, so the player itself is asked.
    const { currentTime: positionSec, duration, playing, isBuffering } = player;
    if (error) return onStatus({ positionSec, phase: "failed" });
    if (!didJustFinish && (isBuffering || !(sounding || playing))) return;
    sounding = playing && !didJustFinish;
    const atEnd = didJustFinish || (duration > 0 && positionSec > duration - END_SEC);
    onStatus({ positionSec, phase: sounding ? "playing" : atEnd ? "ended" : "interrupted" });
  };
  if (title) {
    await tidy(setAudioUses({ lockScreen: true }));
    player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });
  }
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
