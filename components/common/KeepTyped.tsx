import { use, useEffect } from "react";
import { DialogContext } from "@/context/dialog";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { Confirm } from "./Confirm";

/** Stands beside a sheet's fields. Once their text has `changed`, the sheet is not dismissed without a question. */
export function KeepTyped({ changed }: { changed: boolean }) {
  const { t, words } = useWords();
  const dialog = use(DialogContext);
  const question = useSheet();
  const { open } = question;
  useEffect(() => (changed ? dialog?.guard(open) : undefined), [changed, dialog, open]);
  return (
    dialog && (
      <Confirm
        sheet={question}
        title={t("deck.discardTitle")}
        text={t("deck.final")}
        confirm={words("deck.discard")}
        onConfirm={dialog.close}
      />
    )
  );
}
