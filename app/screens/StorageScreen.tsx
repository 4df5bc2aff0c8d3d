import { Page } from "@/components/common/Page";

export function StorageScreen() {
  return <Page title="Storage" />;
}
