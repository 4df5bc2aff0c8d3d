import { MoreMenu, type MenuEntries, type MenuEntry } from "@/components/common/MoreMenu";
import { useLibraryMenu } from "@/components/library/useLibraryMenu";
import { useExportMenu } from "@/components/export/useExportMenu";
import { useStudyMenu } from "@/components/study/useStudyMenu";
import type { Item, ListedKind } from "@/utils/records/items";

interface ItemMenuProps {
  item: Item<ListedKind>;
  /** The screen's own entries. */
  entries?: MenuEntries;
  last?: MenuEntry;
}

/** An item's More button: what its screen adds, and what every item can do. */
export function ItemMenu({ item, entries = [], last }: ItemMenuProps) {
  const study = useStudyMenu(item);
  const filing = useLibraryMenu(item);
  const exporting = useExportMenu(item);
  return (
    <>
      <MoreMenu entries={[...study, ...entries, ...filing.entries, ...exporting.entries, last]} />
      {filing.sheets}
      {exporting.sheets}
    </>
  );
}
