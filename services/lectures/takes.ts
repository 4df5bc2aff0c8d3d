import type { Core } from "@/services/core";
import type { Take } from "@/services/device/audio";
import { folderOf } from "@/services/library/folder";
import type { ItemRef } from "@/utils/records/items";
import { tidy } from "@/utils/tidy";
import { gatherTakes } from "./finish";
import { keepSpare, keepTake } from "./parts";

/** One recording's hold on the microphone. It sees each take's file safely into the recording's folder. */
export class Takes {
  /** Takes that have stopped, and have yet to be moved. */
  private readonly stopped: string[] = [];

  constructor(
    private readonly core: Core,
    readonly ref: ItemRef<"recording">,
    private open: Take | undefined,
  ) {
    if (open) core.library.claim(ref, open.path);
  }

  status() {
    return this.open?.status();
  }

  /** Ends the open take, and goes on with `next` if there is one. A file that cannot be moved now is moved later. */
  async change(next?: Take): Promise<void> {
    const last = this.open;
    this.open = next;
    if (next) this.core.library.claim(this.ref, next.path);
    if (!last) return;
    // What a take wrote before it failed is still good.
    await tidy(last.stop());
    this.stopped.push(last.path);
    await tidy(this.moveStopped());
  }

  /**
   * A halted take is left open, because only iOS itself can go on with it while the phone is locked. Going on may
   * erase the file, so a copy is kept. If there is no room for one, the take ends.
   */
  async secure(): Promise<void> {
    try {
      await this.moveStopped();
      if (this.open) await keepSpare(this.core.device.files, this.ref, this.open.path);
    } catch {
      await this.change();
    }
  }

  async release(): Promise<void> {
    await this.change();
    await tidy(this.core.device.audio.microphone.close());
  }

  async gather(): Promise<void> {
    await this.moveStopped();
    await gatherTakes(this.core, this.ref);
  }

  async discard(): Promise<void> {
    const { files, audio } = this.core.device;
    await this.release();
    for (const path of [...(await audio.microphone.leftTakes()), folderOf(this.ref)])
      await files.remove(path);
  }

  private async moveStopped(): Promise<void> {
    const { files } = this.core.device;
    for (const path of [...this.stopped]) {
      if ((await files.size(path)) !== null) await keepTake(files, this.ref, path);
      this.stopped.shift();
    }
  }
}
