import { Page } from "@/components/common/Page";

export function RecordingScreen() {
  return <Page title="Recording" />;
}
