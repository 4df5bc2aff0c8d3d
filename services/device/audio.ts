import type { TakeStatus } from "@/utils/lectures/recorderMachine";

export interface SoundStatus {
  positionSec: number;
  /** `interrupted` is a pause that the app did not ask for: a call, the lock screen, or headphones coming out. */
  phase: "playing" | "interrupted" | "ended" | "failed";
}

export interface SoundOptions {
  onStatus(status: SoundStatus): void;
  /** Puts its controls on the lock screen, without which Android soon stops it there. */
  title?: string;
}

/** An audio file that is ready to play. */
export interface Sound {
  /** 0 if the file does not say. */
  durationSec: number;
  play(): void;
  pause(): void;
  /** On Android, an ADTS file goes to its start instead. */
  seek(seconds: number): Promise<void>;
  /** Up to 2. */
  setRate(rate: number): void;
  /** No status comes after this. */
  release(): void;
}

export interface TakeOptions {
  /** The phone itself ends the take after this long. */
  limitSec: number;
  /** Comes about every second and when the take ends, also in the background, where Android runs no timers. */
  onWake(): void;
}

/** One stretch of a recording, written to its file as it goes. A recording is its takes' bytes, end to end. */
export interface Take {
  path: string;
  status(): TakeStatus;
  /** The microphone is let go even if this rejects. */
  stop(): Promise<void>;
}

/** Android records in the background only while it shows a notification. */
export type NeededPermission = "microphone" | "notifications";

export interface Microphone {
  /** Asks for what recording needs, and resolves with what was refused, if anything. */
  askPermissions(): Promise<NeededPermission | null>;
  /** Rejects during a call. Neither system lets a take start in the background. */
  openTake(options: TakeOptions): Promise<Take>;
  /** After a recording's last take. */
  close(): Promise<void>;
  /** The paths of the takes that have not been moved away, from this launch or an earlier one. */
  leftTakes(): Promise<string[]>;
}

/** The microphone, the player and the audio session. */
export interface AudioDevice {
  /** Lets speech be heard with the silent switch on and the screen locked. */
  prepare(): Promise<void>;
  microphone: Microphone;
  /** Rejects if this phone cannot play the file. */
  openSound(path: string, options: SoundOptions): Promise<Sound>;
}
