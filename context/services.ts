import { useStore } from "zustand";
import type { Conditions } from "@/services/device/system";
import type { Services } from "@/services/services";
import type { Settings } from "@/utils/records/settings";
import { requiredContext } from "./required";

export const [ServicesProvider, useServices] = requiredContext<Services>("ServicesProvider");

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings.state, (settings) => settings[name]);
}

export function useCondition<Name extends keyof Conditions>(name: Name): Conditions[Name] {
  return useStore(useServices().device.conditions, (conditions) => conditions[name]);
}
