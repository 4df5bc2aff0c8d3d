import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "@/context/services";
import { Sitting } from "@/services/study/sitting";
import type { SourceRef } from "@/utils/records/grounding";

/** The review on this screen. It speaks only while the screen is in front. */
export function useSitting(source: SourceRef | undefined): Sitting {
  const services = useServices();
  const [sitting] = useState(() => new Sitting(services, source));
  useFocusEffect(
    useCallback(() => {
      void sitting.load();
      return sitting.reader.attend();
    }, [sitting]),
  );
  return sitting;
}
