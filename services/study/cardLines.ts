import { plainText } from "@/contract/plainText";
import type { Folder } from "@/services/library/folder";
import type { Line } from "@/services/search/itemText";
import { SIDES } from "@/utils/records/cards";
import type { Item } from "@/utils/records/items";
import { cardsOf } from "./deck";

/** A line for each side of an item's cards. Damaged cards give none, so the item's own text is still found. */
export async function cardLines(item: Item, folder: Folder): Promise<Line[]> {
  const cards = await cardsOf(item, folder).catch(() => []);
  return cards.flatMap((card) =>
    SIDES.map((side): Line => ({ role: "card", text: plainText(card[side]), language: card.language })),
  );
}
