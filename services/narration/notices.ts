import type { TFunction } from "i18next";
import { createNanoEvents } from "nanoevents";
import { failureOf } from "@/utils/failure";
import { failureText } from "@/utils/wording";
import type { Narrator } from "./narrator";

export type NoticeTone = "success" | "warning" | "danger";

/** Short messages that are both shown, as a toast, and heard. */
export class Notices {
  readonly events = createNanoEvents<{ shown(text: string, tone: NoticeTone): void; movedOn(): void }>();

  constructor(
    private readonly narrator: Narrator,
    private readonly t: TFunction,
  ) {}

  confirm(text: string): void {
    this.events.emit("shown", text, "success");
    this.narrator.announce(text);
  }

  /** Spoken whether or not a screen reader runs. */
  warn(text: string, tone: Exclude<NoticeTone, "success"> = "warning"): void {
    this.events.emit("shown", text, tone);
    this.narrator.say(text);
  }

  /** Waits for something that the student asked for. If it fails, says why and resolves with undefined. */
  attempt<Result>(work: Promise<Result>): Promise<Result | undefined> {
    return work.catch((error: unknown) => void this.warn(failureText(this.t, failureOf(error)), "danger"));
  }
}
