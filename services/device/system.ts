import type { StoreApi } from "zustand/vanilla";

/** What the phone tells the app about itself, kept current. */
export interface Conditions {
  online: boolean;
  foreground: boolean;
  screenReader: boolean;
  dark: boolean;
  fontScale: number;
  boldText: boolean;
  highContrast: boolean;
  reduceMotion: boolean;
}

export type Watched<State> = Omit<StoreApi<State>, "setState">;

export interface System {
  version: string;
  /** The phone's languages, most preferred first. */
  languages(): string[];
  newId(): string;
  openSettings(): Promise<void>;
  copy(text: string): Promise<void>;
  vibrate(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  hideSplash(): void;
  /** Resolves false if the phone has no mail app. */
  composeMail(mail: { to: string; subject: string; body: string }): Promise<boolean>;
}

export interface Documents {
  /** Lets the student choose a file of one of these media types. Null if they backed out. */
  pick(types: string[]): Promise<{ uri: string; name: string } | null>;
  /** Resolves with the uri of a PDF. */
  print(html: string): Promise<string>;
  /** Opens the share sheet, which shows the file under its own name. */
  share(path: string, type: string): Promise<void>;
}
