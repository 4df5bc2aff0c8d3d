import type { View } from "react-native";
import type { Voice } from "@/utils/voices";

export interface Utterance {
  text: string;
  rate: number;
  language: string;
  voice?: string;
  /** After `stop`, this may come late or never. */
  onEnd(outcome: "done" | "stopped" | "failed"): void;
}

export interface Speaker {
  /** Queues the utterance behind those not yet spoken. */
  speak(utterance: Utterance): void;
  /** Drops the current utterance and the queue. */
  stop(): void;
  voices(): Promise<Voice[]>;
}

export interface ScreenReader {
  /** Queues an announcement, unless it is urgent. Resolves once it is spoken, as near as the platform can tell. */
  announce(text: string, options?: { urgent?: boolean }): Promise<void>;
  focus(view: View): void;
}
