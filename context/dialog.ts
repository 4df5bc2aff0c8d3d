import { createContext } from "react";

export interface OpenDialog {
  title: string;
  /** What Close, Back and the escape gesture do. */
  dismiss(): void;
  /** Closes it with no question. */
  close(): void;
  /** Has `ask` called in place of dismissing, until the returned function is called. */
  guard(ask: () => void): () => void;
  /** Tells it whether another dialog stands over it. */
  setCovered(covered: boolean): void;
}

/** Null outside a dialog. */
export const DialogContext = createContext<OpenDialog | null>(null);
