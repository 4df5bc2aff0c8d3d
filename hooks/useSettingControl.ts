import { useServices, useSetting } from "@/context/services";
import type { Settings } from "@/utils/records/settings";

/** One setting, as a switch or a set of choices takes it. */
export function useSettingControl<Name extends keyof Settings>(name: Name) {
  const { settings, notices } = useServices();
  return {
    value: useSetting(name),
    onChange: (value: Settings[Name]) => void notices.attempt(settings.update({ [name]: value })),
  };
}
