import { createContext, type RefObject } from "react";
import type { View } from "react-native";
import type { ScreenReader } from "@/services/device/voice";

export type ViewRef = RefObject<View | null>;

/** A screen reader ignores a request for focus until a screen or dialog has finished appearing. */
export const APPEAR_MS = 400;

/** A phone does not tell where its screen reader is. After this long, the student has probably moved on. */
const STILL_THERE_MS = 5000;

/** Where focus belongs in one screen or dialog: on the control last used, or its card's heading, or the title. */
export class FocusScope {
  readonly title: ViewRef = { current: null };
  private last?: { control: ViewRef; heading?: ViewRef; at: number };
  private inFront = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly screenReader: ScreenReader) {}

  enter(): void {
    this.inFront = true;
    this.restore();
  }

  leave(): void {
    this.inFront = false;
    clearTimeout(this.timer);
  }

  /** The student has used this control, so focus is theirs and is not moved. */
  remember(control: ViewRef, heading?: ViewRef): void {
    clearTimeout(this.timer);
    this.inFront = true;
    this.last = { control, heading, at: Date.now() };
  }

  /** Takes effect once the scope is in front. */
  moveTo(control: ViewRef): void {
    this.last = { control, at: Date.now() };
    this.restore();
  }

  /** Whether the control last used has left the screen. */
  isAdrift(): boolean {
    return this.last?.control.current === null;
  }

  /** A control has left the screen. If pressing it did that, focus must not go with it. */
  release(control: ViewRef): void {
    if (this.last?.control === control && Date.now() - this.last.at < STILL_THERE_MS) this.restore();
  }

  private restore(): void {
    clearTimeout(this.timer);
    if (!this.inFront) return;
    this.timer = setTimeout(() => {
      const view = this.last?.control.current ?? this.last?.heading?.current ?? this.title.current;
      if (view) this.screenReader.focus(view);
    }, APPEAR_MS);
  }
}

/** Null for the few controls outside any screen: the tab bar and toasts. */
export const FocusContext = createContext<FocusScope | null>(null);

/** The heading of the card that a control is in, which takes the focus if the control goes. */
export const CardHeadingContext = createContext<ViewRef | undefined>(undefined);
