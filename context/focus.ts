import { createContext, type RefObject } from "react";
import type { View } from "react-native";
import type { ScreenReader } from "@/services/device/voice";

export type ViewRef = RefObject<View | null>;

/** A screen reader ignores a request for focus until a screen or dialog has finished appearing. */
const APPEAR_MS = 400;

/** Where focus belongs in one screen or dialog: on the control last used, or else on the title. */
export class FocusScope {
  readonly title: ViewRef = { current: null };
  private last?: ViewRef;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly screenReader: ScreenReader) {}

  /** The student has used this control, so focus is theirs and is not moved. */
  remember(control: ViewRef | undefined): void {
    this.cancel();
    this.last = control;
  }

  restore(): void {
    this.cancel();
    this.timer = setTimeout(() => {
      const view = this.last?.current ?? this.title.current;
      if (view) this.screenReader.focus(view);
    }, APPEAR_MS);
  }

  moveTo(control: ViewRef | undefined): void {
    this.remember(control);
    this.restore();
  }

  cancel(): void {
    clearTimeout(this.timer);
  }
}

/** Null for the few controls outside any screen: the tab bar and toasts. */
export const FocusContext = createContext<FocusScope | null>(null);
