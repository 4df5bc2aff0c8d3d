import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Core } from "@/services/core";
import type { Sound, SoundStatus } from "@/services/device/audio";
import { pathOf } from "@/services/library/folder";
import type { Performer } from "@/services/narration/narrator";
import { seekableCopy } from "./seekable";

interface PlayerState {
  positionSec: number;
  playing: boolean;
  rate: number;
  failed: boolean;
}

/** Plays one recording, in the narrator's turn. The file is opened only when it is first played. */
export class Player {
  readonly state = createStore<PlayerState>(() => ({
    positionSec: 0,
    playing: false,
    rate: 1,
    failed: false,
  }));
  private readonly inTurn = pLimit(1);
  private sound?: Sound;
  /** Where the sound has yet to be moved to. Until then, the position that it reports is out of date. */
  private target?: number;
  private sounding = false;

  private readonly performer: Performer = {
    perform: () => {
      this.sounding = true;
      this.sync();
    },
    hush: () => {
      this.sounding = false;
      this.sound?.pause();
    },
    dismiss: () => {
      this.state.setState({ playing: false });
      this.remember();
    },
  };

  constructor(
    private readonly core: Core,
    private readonly id: string,
  ) {}

  /** Goes to where the student last stopped listening, unless something has moved it already. */
  async recall(): Promise<void> {
    const { playedSec } = await this.core.library.memos.get(this.id);
    if (playedSec && this.state.getState() === this.state.getInitialState()) this.seek(playedSec);
  }

  play(fromSec?: number): void {
    if (fromSec !== undefined) this.seek(fromSec);
    this.state.setState({ playing: true, failed: false });
    if (!this.sounding) this.core.narrator.begin(this.performer, { asked: true });
  }

  pause(): void {
    this.core.narrator.end(this.performer);
  }

  seek(seconds: number): void {
    this.target = Math.max(0, seconds);
    this.state.setState({ positionSec: this.target });
    this.remember();
    this.sync();
  }

  setRate(rate: number): void {
    this.state.setState({ rate });
    this.sound?.setRate(rate);
  }

  /** Lets go of the file, and keeps the place. */
  close(): void {
    this.pause();
    void this.inTurn(() => {
      this.sound?.release();
      this.sound = undefined;
    });
  }

  /** A place that cannot be saved is not worth a message. */
  private remember(): void {
    void Promise.allSettled([
      this.core.library.memos.set(this.id, { playedSec: this.state.getState().positionSec }),
    ]);
  }

  /** Brings the sound into line with what has been asked for. */
  private sync(): void {
    void this.inTurn(async () => {
      try {
        const sound = this.sound ?? (this.sounding ? await this.open() : undefined);
        const { target } = this;
        if (target !== undefined) await sound?.seek(target);
        if (this.target === target) this.target = undefined;
        if (this.sounding) sound?.play();
      } catch {
        this.fail();
      }
    });
  }

  private async open(): Promise<Sound> {
    const recording = await this.seekableRecording();
    const path = pathOf(recording, recording.audioPath);
    const onStatus = (status: SoundStatus) => this.follow(status);
    this.sound = await this.core.device.audio.openSound(path, { title: recording.title, onStatus });
    const { rate, positionSec } = this.state.getState();
    this.sound.setRate(rate);
    this.target = positionSec || undefined;
    return this.sound;
  }

  /** A recording that was saved on a full disk is still ADTS. There may be room by now, unless it is being sent. */
  private async seekableRecording() {
    const { library } = this.core;
    const recording = await library.load({ kind: "recording", id: this.id });
    if (!recording.audioPath.endsWith(".aac")) return recording;
    const rewrapped = library.update(recording, async (draft) => {
      if (draft.status !== "transcribing") Object.assign(draft, await seekableCopy(this.core, draft));
    });
    return rewrapped.catch(() => recording);
  }

  private follow({ phase, positionSec }: SoundStatus): void {
    if (phase === "failed") return this.fail();
    if (this.target !== undefined) return;
    this.state.setState({ positionSec });
    // The lock screen's Play, or the end of a call, starts the sound without asking.
    if (phase !== "playing") this.pause();
    else if (!this.state.getState().playing) this.play();
    if (phase === "ended") this.seek(0);
  }

  private fail(): void {
    this.close();
    this.state.setState({ failed: true });
    this.core.narrator.say(this.core.t("player.failed"));
  }
}
