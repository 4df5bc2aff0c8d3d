import { scratchPath } from "@/services/cache";
import type { Core } from "@/services/core";
import { playSound } from "@/services/narration/playSound";
import type { Series } from "@/utils/explore/series";
import { toneOf } from "@/utils/explore/tone";
import { failAs } from "@/utils/failure";
import type { Speech } from "@/utils/speech";
import { tidy } from "@/utils/tidy";
import { tell } from "./tell";

/** Sounds a series and, if it is heard to its end, says `afterwards`. `ended` comes with the end of the tone. */
export function playGraph(core: Core, series: Series, afterwards: readonly Speech[]) {
  const { files } = core.device;
  const path = scratchPath(core.device, "wav");
  let stopped = false;
  let cutShort: (() => void) | undefined;

  async function play() {
    await files.write(path, toneOf(series)).catch(failAs("save_failed"));
    if (stopped) return;
    const sound = playSound(core, path);
    cutShort = sound.stop;
    if ((await sound.ended) && !stopped) cutShort = tell(core, afterwards);
  }

  return {
    ended: play().finally(() => tidy(files.remove(path))),
    stop() {
      stopped = true;
      cutShort?.();
    },
  };
}
