import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "@/context/services";
import { Sitting } from "@/services/study/sitting";
import type { SourceRef } from "@/utils/records/grounding";

/** A screen reader moves to the title as a screen appears, which would cut the first question short. */
const AFTER_TITLE_MS = 600;

/** The review on this screen. It speaks only while the screen is in front. */
export function useSitting(source: SourceRef | undefined): Sitting {
  const services = useServices();
  const [sitting] = useState(() => new Sitting(services, source));
  useFocusEffect(
    useCallback(() => {
      const { screenReader } = services.device.conditions.getState();
      const timer = setTimeout(() => void sitting.load(), screenReader ? AFTER_TITLE_MS : 0);
      const leave = sitting.reader.attend();
      return () => {
        clearTimeout(timer);
        leave();
      };
    }, [services, sitting]),
  );
  return sitting;
}
