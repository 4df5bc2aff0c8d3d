import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import {
  LEAST_ROOM_SEC,
  LONGEST_RECORDING_SEC,
  RECORDED_BYTES_PER_SEC,
  SPARE_BYTES,
} from "@/constants/recording";
import type { Core } from "@/services/core";
import type { NeededPermission } from "@/services/device/audio";
import type { Change } from "@/services/library/library";
import { failAs } from "@/utils/failure";
import { advance, begun } from "@/utils/lectures/recorderMachine";
import type { Effect, Ending, Progress, RecorderEvent } from "@/utils/lectures/recorderMachine";
import type { Recording } from "@/utils/records/recording";
import { durationText } from "@/utils/wording";
import { finishRecording, recoverRecordings } from "./finish";
import { newRecording } from "./newRecording";
import { RECORDER_TOPIC, tellEffect, tellEnding } from "./recorderNews";
import { Takes } from "./takes";

const TICK_MS = 200;
export const KEPT_LEVELS = 21;

export interface RecorderState {
  /** The recording under way, until it has been saved. */
  id?: string;
  /** Gone once the microphone has stopped. */
  progress?: Progress;
  /** The latest, in decibels. */
  levels?: readonly number[];
}

/** Why a recording did not start. */
export type Refusal = NeededPermission | "noRoom" | "inUse";

/** Runs the recorder's rules against the microphone. Whatever touches a take or a file waits its turn. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({}));
  private readonly inTurn = pLimit(1);
  private takes?: Takes;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly core: Core) {
    core.library.events.on("removed", ({ id }) => {
      if (id === this.takes?.ref.id) void core.notices.attempt(this.abandon());
    });
  }

  start(): Promise<Refusal | null> {
    const { device, library, narrator, notices, t } = this.core;
    const { microphone } = device.audio;
    return this.inTurn(async () => {
      if (this.takes) return null;
      const refused = await microphone.askPermissions();
      if (refused) return refused;
      const roomSec = await this.roomSec();
      if (roomSec < LEAST_ROOM_SEC) return "noRoom";
      narrator.silence();
      // A take that an earlier recording left must not end up in this one.
      if ((await microphone.leftTakes()).length > 0)
        await recoverRecordings(this.core).catch(failAs("save_failed"));
      if (roomSec < LONGEST_RECORDING_SEC) {
        notices.warn(t("recorder.littleRoom", { length: durationText(t, roomSec - (roomSec % 60)) }));
      }
      // iOS mutes haptics once it records.
      device.system.vibrate();
      const take = await this.openTake(0);
      if (!take) return microphone.close().then(() => "inUse" as const);

      const recording = newRecording(this.core, take.path);
      const takes = new Takes(this.core, recording, take);
      await library
        .put(recording)
        .catch((error: unknown) => takes.discard().then(() => Promise.reject(error)));
      this.takes = takes;
      this.state.setState({ id: recording.id, progress: begun(Date.now()) });
      this.timer = setInterval(() => this.tick(), TICK_MS);
      narrator.recording = true;
      narrator.announce(t("recorder.phases.recording"), RECORDER_TOPIC);
      return null;
    });
  }

  pause(): Promise<unknown> {
    return this.during(async (takes) => {
      this.tick();
      this.send({ type: "paused", now: Date.now() });
      await takes.change();
      this.core.narrator.announce(this.core.t("recorder.phases.paused"), RECORDER_TOPIC);
    });
  }

  async resume(): Promise<void> {
    if ((await this.reopen(["paused", "interrupted"])) === false) {
      this.core.notices.warn(this.core.t("recorder.refusals.inUse"), "danger");
    }
  }

  async bookmark(): Promise<void> {
    const { device, notices, t } = this.core;
    this.tick();
    const { progress } = this.state.getState();
    if (!progress) return;
    const at = Math.floor(progress.elapsedSec);
    await this.note(({ body }) => {
      if (!body.bookmarks.includes(at)) body.bookmarks.push(at);
    });
    device.system.vibrate();
    notices.confirm(t("recorder.bookmarkAt", { time: durationText(t, at) }));
  }

  /** Resolves with the recording once it is saved. If it is not, the student has been told why. */
  stop(why: Ending = "stopped"): Promise<Recording | null | undefined> {
    const { library, notices, t } = this.core;
    return this.during(async (takes, { elapsedSec }) => {
      this.halt();
      await takes.release();
      tellEnding(this.core, why);
      try {
        await takes.gather();
        const saved = await finishRecording(this.core, takes.ref, elapsedSec);
        if (!saved) notices.warn(t("recorder.nothing"));
        return saved;
      } catch {
        if (library.catalog.get(takes.ref.id)) notices.warn(t("recorder.unsaved"), "danger");
        else await takes.discard();
        return null;
      } finally {
        this.forget();
      }
    });
  }

  /** Stops the microphone, and leaves no file. */
  abandon(): Promise<unknown> {
    return this.during(async (takes) => {
      this.halt();
      await takes.discard().finally(() => this.forget());
    });
  }

  recover(): Promise<void> {
    return this.inTurn(() => recoverRecordings(this.core, this.takes?.ref)).catch(failAs("save_failed"));
  }

  private during<Result>(work: (takes: Takes, progress: Progress) => Promise<Result>) {
    return this.inTurn(() => {
      const { progress } = this.state.getState();
      return this.takes && progress && work(this.takes, progress);
    });
  }

  private tick(): void {
    const { progress, levels = [] } = this.state.getState();
    if (!progress) return;
    const take = this.takes?.status();
    const { foreground } = this.core.device.conditions.getState();
    if (foreground && take?.phase === "recording") {
      this.state.setState({ levels: [...levels, take.levelDb].slice(-KEPT_LEVELS) });
    }
    this.send({ type: "tick", now: Date.now(), take, foreground });
  }

  private send(event: RecorderEvent): void {
    const before = this.state.getState().progress;
    if (!before) return;
    const [progress, effects] = advance(before, event);
    this.state.setState({ progress });
    for (const effect of effects) {
      tellEffect(this.core, effect, progress);
      void this.core.notices.attempt(this.carryOut(effect));
    }
  }

  private async carryOut(effect: Effect): Promise<unknown> {
    switch (effect.type) {
      case "halted":
        return this.during((takes) => takes.secure());
      case "reopen":
        return this.reopen(["interrupted"]);
      case "gap":
        return this.note(({ body }) => void (body.interruptions ??= []).push(effect.gap));
      case "minute":
        return (await this.roomSec()) <= 0 && this.stop("full");
      case "end":
        return this.stop(effect.why);
    }
  }

  /** Goes on in a new take. Resolves with false if the microphone cannot be had. */
  private reopen(from: Progress["phase"][]) {
    return this.during(async (takes, { phase, elapsedSec }) => {
      if (!from.includes(phase)) return true;
      const take = await this.openTake(elapsedSec);
      if (!take) return false;
      this.send({ type: "takeOpened", now: Date.now() });
      await takes.change(take);
      return true;
    });
  }

  private openTake(elapsedSec: number) {
    const options = { limitSec: Math.max(1, LONGEST_RECORDING_SEC - elapsedSec), onWake: () => this.tick() };
    return this.core.device.audio.microphone.openTake(options).catch(() => null);
  }

  private async note(change: Change<"recording">): Promise<void> {
    if (this.takes) await this.core.library.update(this.takes.ref, change);
  }

  private async roomSec(): Promise<number> {
    return ((await this.core.device.files.freeBytes()) - SPARE_BYTES) / RECORDED_BYTES_PER_SEC;
  }

  private halt(): void {
    clearInterval(this.timer);
    this.state.setState({ progress: undefined });
    this.core.narrator.recording = false;
  }

  private forget(): void {
    this.takes = undefined;
    this.state.setState({}, true);
  }
}
