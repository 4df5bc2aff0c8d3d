import { Page } from "@/components/common/Page";

export function PrivacyScreen() {
  return <Page title="Privacy" />;
}
