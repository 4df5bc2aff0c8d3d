import { useRef, useState } from "react";
import { useServices } from "@/context/services";

/** Runs what a student asks for, one at a time, so that a double tap does it once. A failure is shown and spoken. */
export function useAction(): { busy: boolean; run(work: () => Promise<unknown>): void } {
  const { notices } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    run(work) {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      void notices.attempt(work()).then(() => {
        running.current = false;
        setBusy(false);
      });
    },
  };
}
