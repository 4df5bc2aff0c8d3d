import { Button } from "@/components/common/Button";
import { Confirm } from "@/components/common/Confirm";
import { Field } from "@/components/common/Field";
import { KeepTyped } from "@/components/common/KeepTyped";
import { Sheet } from "@/components/common/Sheet";
import { webProps } from "@/components/common/web";
import type { CardEditing } from "@/hooks/useCardEditing";
import { useWords } from "@/hooks/useWords";
import { SIDES } from "@/utils/records/cards";

export function CardEditor({ editing }: { editing: CardEditing }) {
  const { t, words } = useWords();
  const { card, typed, changed, form, deleting } = editing;
  return (
    <Sheet
      sheet={form}
      title={t(card ? "deck.edit.label" : "deck.add.label")}
      dismiss={words("common.cancel")}
    >
      {SIDES.map((side) => (
        <Field
          key={side}
          {...words(`deck.${side}`)}
          multiline
          value={typed[side]}
          error={editing.errorOf(side)}
          onChangeText={(text) => editing.type(side, text)}
          {...webProps({ rows: 3 })}
        />
      ))}
      <Button {...words("deck.save")} variant="filled" busy={editing.busy} onPress={editing.save} />
      {card && <Button {...words("items.delete")} danger icon="trash-outline" onPress={deleting.open} />}
      <KeepTyped changed={changed} />
      <Confirm
        sheet={deleting}
        title={t("deck.deleteTitle")}
        text={t("deck.final")}
        onConfirm={() => form.close(editing.remove)}
      />
    </Sheet>
  );
}
