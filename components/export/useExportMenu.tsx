import type { ReactNode } from "react";
import type { MenuEntries } from "@/components/common/MoreMenu";
import { Sheet } from "@/components/common/Sheet";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import type { Item, ListedKind } from "@/utils/records/items";
import { ExportFormats } from "./ExportFormats";

export function useExportMenu(item: Item<ListedKind>): { entries: MenuEntries; sheets: ReactNode } {
  const { words } = useWords();
  const sheet = useSheet();
  const open = words("export.open");
  return {
    entries: [{ ...open, icon: "share-outline", onPress: sheet.open }],
    sheets: (
      <Sheet sheet={sheet} title={open.label} dismiss={words("common.cancel")}>
        <ExportFormats item={item} sheet={sheet} />
      </Sheet>
    ),
  };
}
