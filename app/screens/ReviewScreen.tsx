import { Page } from "@/components/common/Page";

export function ReviewScreen() {
  return <Page title="Review" />;
}
