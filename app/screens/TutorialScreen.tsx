import { Page } from "@/components/common/Page";

export function TutorialScreen() {
  return <Page title="Tutorial" />;
}
