import { useRef, useState } from "react";

export interface SheetControl {
  visible: boolean;
  open(): void;
  /** `then` runs once the sheet is gone: iOS cannot present a picker or another sheet before that. */
  close(then?: () => void): void;
  /** For Sheet alone. */
  closed(): void;
}

export function useSheet(): SheetControl {
  const [visible, setVisible] = useState(false);
  const afterwards = useRef<() => void>(undefined);
  return {
    visible,
    open: () => setVisible(true),
    close(then) {
      afterwards.current = then;
      setVisible(false);
    },
    closed() {
      const then = afterwards.current;
      afterwards.current = undefined;
      then?.();
    },
  };
}
