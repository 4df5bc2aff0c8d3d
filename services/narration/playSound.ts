import type { Core } from "@/services/core";
import type { Sound, SoundStatus } from "@/services/device/audio";
import type { Performer } from "./narrator";

/** Plays a short audio file in the narrator's turn, safely during a recording. `ended` is true if it played to its end. */
export function playSound(
  { device, narrator, notices, t }: Core,
  path: string,
): { ended: Promise<boolean>; stop(): void } {
  let sound: Sound | undefined;
  let turn: "waiting" | "sounding" | "over" = "waiting";
  let whole = false;
  let settle: (whole: boolean) => void;
  const ended = new Promise<boolean>((resolve) => (settle = resolve));

  const performer: Performer = {
    perform() {
      turn = "sounding";
      sound?.play();
    },
    hush() {
      turn = "waiting";
      sound?.pause();
    },
    dismiss() {
      turn = "over";
      sound?.release();
      settle(whole);
    },
  };
  const stop = () => narrator.end(performer);
  const fail = () => {
    stop();
    notices.warn(t("player.failed"));
  };
  const onStatus = ({ phase }: SoundStatus) => {
    whole = phase === "ended";
    if (phase === "failed") fail();
    else if (phase !== "playing") stop();
  };

  narrator.begin(performer, { asked: true });
  device.audio
    .openSound(path, { onStatus })
    .then((opened) => {
      if (turn === "over") return opened.release();
      sound = opened;
      if (turn === "sounding") sound.play();
    })
    .catch(fail);
  return { ended, stop };
}
