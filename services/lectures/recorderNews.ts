import type { Core } from "@/services/core";
import type { NoticeTone } from "@/services/narration/notices";
import type { Effect, Ending, Progress } from "@/utils/lectures/recorderMachine";
import { durationText } from "@/utils/wording";

export const RECORDER_TOPIC = "recorder";

const ENDING_TONES: Record<Exclude<Ending, "stopped">, NoticeTone> = {
  limit: "warning",
  failed: "danger",
  full: "danger",
};

function alert({ device, narrator, notices }: Core, text: string, tone?: NoticeTone): void {
  device.system.vibrate();
  if (tone) notices.events.emit("shown", text, tone);
  narrator.alert(text);
}

export const tellEnding = (core: Core, why: Ending) =>
  alert(core, core.t(`recorder.endings.${why}`), why === "stopped" ? undefined : ENDING_TONES[why]);

/** In a lecture the app's voice speaks only if the lecture is being lost. The rest is for the screen reader. */
export function tellEffect(core: Core, { type }: Effect, { elapsedSec }: Progress): void {
  const { device, narrator, settings, t } = core;
  const announce = (text: string) => narrator.announce(text, RECORDER_TOPIC);
  switch (type) {
    case "minute":
    case "stillPaused":
      if (!settings.state.getState().minuteAnnouncement) return;
      return announce(
        type === "minute" ? durationText(t, elapsedSec - (elapsedSec % 60)) : t("recorder.stillPaused"),
      );
    case "lastCall":
      return alert(core, t("recorder.lastCall"), "warning");
    case "neverHeard":
      return alert(core, t("recorder.silence"));
    case "fellSilent":
    case "halted":
      device.system.vibrate();
      return core.notices.warn(t(type === "halted" ? "recorder.halted" : "recorder.silence"));
    case "resumed":
      return announce(t("recorder.phases.recording"));
  }
}
