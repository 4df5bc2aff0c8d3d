import { Page } from "@/components/common/Page";

export function SearchScreen() {
  return <Page title="Search" />;
}
