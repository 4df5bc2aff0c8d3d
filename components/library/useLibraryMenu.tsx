import type { ReactNode } from "react";
import type { MenuEntries } from "@/components/common/MoreMenu";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import type { Item, ListedKind } from "@/utils/records/items";
import { MoveSheet } from "./MoveSheet";
import { RenameSheet } from "./RenameSheet";

/** Renaming an item and putting it in a course, for its More button. */
export function useLibraryMenu(item: Item<ListedKind>): { entries: MenuEntries; sheets: ReactNode } {
  const { words } = useWords();
  const rename = useSheet();
  const move = useSheet();
  return {
    entries: [
      { ...words("naming.rename"), icon: "pencil-outline", onPress: rename.open },
      { ...words("courses.move"), icon: "folder-outline", onPress: move.open },
    ],
    sheets: (
      <>
        <RenameSheet sheet={rename} item={item} />
        <MoveSheet sheet={move} item={item} />
      </>
    ),
  };
}
