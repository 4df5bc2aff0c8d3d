import { Page } from "@/components/common/Page";

export function SettingsScreen() {
  return <Page place="tab" title="Settings" />;
}
