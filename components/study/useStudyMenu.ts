import type { MenuEntries } from "@/components/common/MoreMenu";
import type { Item, ListedKind } from "@/utils/records/items";

export function useStudyMenu(_item: Item<ListedKind>): MenuEntries {
  return [];
}
