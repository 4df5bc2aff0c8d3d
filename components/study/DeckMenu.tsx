import { Confirm } from "@/components/common/Confirm";
import { MoreMenu } from "@/components/common/MoreMenu";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { deleteDeck } from "@/services/study/cardEdits";
import type { SourceRef } from "@/utils/records/grounding";

export function DeckMenu({ source }: { source: SourceRef }) {
  const services = useServices();
  const { t } = useWords();
  const { run } = useAction();
  const confirm = useSheet();
  const remove = () => deleteDeck(services, source).then(() => services.notices.confirm(t("items.deleted")));
  return (
    <>
      <MoreMenu
        entries={[
          {
            label: t("deck.deleteAll"),
            hint: t("items.delete.hint"),
            icon: "trash-outline",
            onPress: confirm.open,
          },
        ]}
      />
      <Confirm
        sheet={confirm}
        title={t("deck.deleteAllTitle")}
        text={t("deck.final")}
        onConfirm={() => run(remove)}
      />
    </>
  );
}
