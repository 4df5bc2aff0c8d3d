import type { ReactNode } from "react";
import type { MenuEntries } from "@/components/common/MoreMenu";
import type { Item, ListedKind } from "@/utils/records/items";

export function useExportMenu(_item: Item<ListedKind>): { entries: MenuEntries; sheets: ReactNode } {
  return { entries: [], sheets: null };
}
