import { useServices } from "@/context/services";
import type { SheetControl } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import type { ItemRef } from "@/utils/records/items";
import { NameSheet } from "./NameSheet";

export function RenameSheet({ sheet, item }: { sheet: SheetControl; item: ItemRef & { title: string } }) {
  const { library } = useServices();
  const { t } = useWords();
  const rename = async (name: string) => {
    await library.update(item, (draft) => {
      draft.title = name;
    });
    return t("naming.renamed", { name });
  };
  return <NameSheet sheet={sheet} title={t("naming.rename.label")} initial={item.title} save={rename} />;
}
