import { Page } from "@/components/common/Page";

export function VoicesScreen() {
  return <Page title="Voices" />;
}
