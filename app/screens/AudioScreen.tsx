import { Page } from "@/components/common/Page";

export function AudioScreen() {
  return <Page place="tab" title="Audio" />;
}
