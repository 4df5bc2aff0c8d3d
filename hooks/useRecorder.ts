import { useStore } from "zustand";
import { useServices } from "@/context/services";
import type { RecorderState } from "@/services/lectures/recorder";

export function useRecorder<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useServices().lectures.recorder.state, select);
}

/** Undefined while nothing is being recorded. */
export const useRecorderPhase = () =>
  useRecorder(({ id, progress }) => (id ? (progress?.phase ?? ("saving" as const)) : undefined));
