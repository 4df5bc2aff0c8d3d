import { Page } from "@/components/common/Page";

export function LanguageScreen() {
  return <Page title="Language" />;
}
