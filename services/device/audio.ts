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

/** The microphone, the player and the audio session. */
export interface AudioDevice {
  /** Lets speech be heard with the silent switch on and the screen locked. */
  prepare(): Promise<void>;
  /** Rejects if this phone cannot play the file. */
  openSound(path: string, options: SoundOptions): Promise<Sound>;
}
