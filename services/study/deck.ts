import type { Folder } from "@/services/library/folder";
import type { Change } from "@/services/library/library";
import { deckSchema, type QuizCard } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import type { Item } from "@/utils/records/items";

export const cardsOf = async ({ deck }: Pick<Item, "deck">, folder: Folder): Promise<QuizCard[]> =>
  deck ? folder.read(deck.file, deckSchema) : [];

/** The change that rewrites an item's cards, and keeps its record's count and next date in step. */
export const changeCards =
  (change: (cards: readonly QuizCard[]) => QuizCard[]): Change<SourceRef["kind"]> =>
  async (item, folder) => {
    const cards = change(await cardsOf(item, folder));
    const [nextDue] = cards.map(({ due }) => due).sort();
    item.deck = nextDue ? { file: await folder.write(cards), count: cards.length, nextDue } : null;
  };
