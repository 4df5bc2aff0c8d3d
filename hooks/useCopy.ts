import { useServices } from "@/context/services";

/** Copies text, and says so. */
export function useCopy(): (text: string) => void {
  const { device, notices, t } = useServices();
  return (text) =>
    void notices.attempt(device.system.copy(text).then(() => notices.confirm(t("common.copied"))));
}
