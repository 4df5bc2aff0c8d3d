import type { Core } from "@/services/core";
import { spokenText } from "@/utils/explore/joinSpeech";
import type { Speech } from "@/utils/speech";

/**
 * Answers a student's move at once, in place of whatever is being said: by the screen reader if one runs, and
 * otherwise in the app's voices. Returns a function that cuts those short.
 */
export function tell(
  { device, narrator, missingVoices }: Core,
  speech: readonly Speech[],
): (() => void) | undefined {
  if (device.conditions.getState().screenReader) return void narrator.alert(spokenText(speech));
  const cutShort = narrator.recite(speech);
  missingVoices.tell(speech);
  return cutShort;
}
