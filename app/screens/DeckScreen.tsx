import { Page } from "@/components/common/Page";

export function DeckScreen() {
  return <Page title="Deck" />;
}
