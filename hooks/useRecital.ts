import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useServices } from "@/context/services";
import type { Speech } from "@/utils/speech";

/** Reads words that are not in the reader, in the app's voice. Leaving the screen stops it. */
export function useRecital() {
  const { narrator } = useServices();
  const cutShort = useRef<() => void>(undefined);
  const [speaking, setSpeaking] = useState(false);
  const stop = useCallback(() => cutShort.current?.(), []);
  const start = useCallback(
    (parts: readonly Speech[]) => {
      cutShort.current = narrator.recite(parts, () => setSpeaking(false));
      setSpeaking(true);
    },
    [narrator],
  );
  useFocusEffect(useCallback(() => stop, [stop]));
  return { speaking, start, stop };
}
