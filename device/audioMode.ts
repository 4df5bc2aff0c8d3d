import { setAudioModeAsync } from "expo-audio";

const uses = { microphone: false, lockScreen: false };

/** The one place that sets the audio mode. Each call resets the flags that it omits, which would end a recording. */
export async function setAudioUses(change: Partial<typeof uses>): Promise<void> {
  const wasRecording = uses.microphone;
  const { microphone, lockScreen } = Object.assign(uses, change);
  if (wasRecording && change.microphone === undefined) return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    allowsRecording: microphone,
    allowsBackgroundRecording: true,
    // Only an app that does not mix gets lock screen controls, but another app's sound would halt its recording.
    interruptionMode: lockScreen && !microphone ? "doNotMix" : "mixWithOthers",
  });
}
