import { Button } from "@/components/common/Button";
import { Confirm } from "@/components/common/Confirm";
import { useServices } from "@/context/services";
import { useSheet, type SheetControl } from "@/hooks/useSheet";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { ItemRef, ListedKind } from "@/utils/records/items";

interface ConfirmDeleteProps {
  sheet: SheetControl;
  item: ItemRef<ListedKind>;
  /** The item's own screen is open, and closes with it. */
  leave?: boolean;
}

export function ConfirmDelete({ sheet, item, leave }: ConfirmDeleteProps) {
  const { t } = useWords();
  const { library, notices } = useServices();
  const stack = useStack();
  const remove = async () => {
    if (leave) stack.goBack();
    await library.remove(item);
    notices.confirm(t("items.deleted"));
  };
  return (
    <Confirm
      sheet={sheet}
      title={t(`items.deleteTitle.${item.kind}`)}
      text={t(`items.deleteText.${item.kind}`)}
      onConfirm={() => void notices.attempt(remove())}
    />
  );
}

/** Deletes the item whose screen this is. */
export function DeleteButton({ item }: { item: ItemRef<ListedKind> }) {
  const { words } = useWords();
  const sheet = useSheet();
  return (
    <>
      <Button {...words("items.delete")} danger icon="trash-outline" onPress={sheet.open} />
      <ConfirmDelete leave sheet={sheet} item={item} />
    </>
  );
}
