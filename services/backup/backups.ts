import { createStore } from "zustand/vanilla";
import type { Core } from "@/services/core";
import { pickFile } from "@/services/library/pickFile";
import type { NoticeTone } from "@/services/narration/notices";
import { sizeText } from "@/utils/sizes";
import { TimeSlices } from "@/utils/timeSlices";
import { Refusal } from "./refusal";
import { Transfer } from "./transfer";

const ZIP = "application/zip";
/** What mail and cloud drives call a zip. */
const ZIP_TYPES = [ZIP, "application/x-zip-compressed", "application/x-zip", "application/octet-stream"];

type Task = "backUp" | "restore";

interface Outcome {
  tone: NoticeTone;
  text: string;
  /** A backup that is ready to share. */
  path?: string;
}

export interface BackupState {
  /** It has no `percent` until the work begins. */
  running?: { task: Task; percent?: number };
  outcome?: Outcome;
}

/** Back Up and Restore as the student meets them: one at a time, and each ends with a message. */
export class Backups {
  readonly state = createStore<BackupState>(() => ({}));
  private controller?: AbortController;

  constructor(private readonly core: Core) {}

  async backUp(options: { audio: boolean }): Promise<void> {
    const { t } = this.core;
    const outcome = await this.run("backUp", async (transfer) => {
      const { backUp } = await import("./backUp");
      const { path, bytes, damaged, recordingNow } = await backUp(this.core, options, transfer);
      const warnings = [
        ...(damaged > 0 ? [t("backup.damaged", { count: damaged })] : []),
        ...(recordingNow ? [t("backup.recordingNow")] : []),
      ];
      const text = [t("backup.ready", { size: sizeText(t, bytes) }), ...warnings].join(" ");
      return { tone: warnings.length > 0 ? "warning" : "success", text, path };
    });
    if (outcome?.path) await this.share(outcome.path);
  }

  async share(path: string): Promise<void> {
    await this.core.notices.attempt(this.core.device.documents.share(path, ZIP));
  }

  /** The picker copies the file before it answers, which takes a while, so the wait shows from the start. */
  async restore(): Promise<void> {
    const { device, t } = this.core;
    await this.run("restore", (transfer) =>
      pickFile<Outcome>(device, { types: ZIP_TYPES, maxBytes: Infinity }, async ({ path }) => {
        const { restore } = await import("./restore");
        const count = await restore(this.core, path, transfer);
        return {
          tone: "success",
          text: count > 0 ? t("backup.restored", { count }) : t("backup.nothingNew"),
        };
      }),
    );
  }

  cancel(): void {
    this.controller?.abort();
  }

  private async run(task: Task, work: (transfer: Transfer) => Promise<Outcome | null>) {
    if (this.state.getState().running) return null;
    const { device, narrator } = this.core;
    const { signal } = (this.controller = new AbortController());
    const show = (percent?: number) => this.state.setState({ running: { task, percent } }, true);
    const letSleep = device.system.keepAwake();
    show();
    const transfer = new Transfer(signal, show, new TimeSlices(device.conditions));
    const outcome = await work(transfer).catch((error: unknown) => this.failure(error, signal));
    letSleep();
    this.state.setState(outcome ? { outcome } : {}, true);
    if (outcome?.tone === "success") narrator.announce(outcome.text, "backup");
    else if (outcome) narrator.say(outcome.text);
    return outcome;
  }

  private failure(error: unknown, signal: AbortSignal): Outcome | null {
    const { t, notices } = this.core;
    if (signal.aborted) {
      // A toast, because leaving the screen cancels too.
      notices.warn(t("backup.cancelled"));
      return null;
    }
    if (!(error instanceof Refusal)) return { tone: "danger", text: t("backup.failed") };
    return { tone: "danger", text: t(`backup.refused.${error.reason}`, { size: sizeText(t, error.bytes) }) };
  }
}
