import type { SheetControl } from "@/hooks/useSheet";
import { useWords, type Words } from "@/hooks/useWords";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmProps {
  sheet: SheetControl;
  title: string;
  text: string;
  /** "Delete" unless given. */
  confirm?: Words;
  onConfirm(): void;
}

/** Asks before something that cannot be undone. */
export function Confirm({ sheet, title, text, confirm, onConfirm }: ConfirmProps) {
  const { words } = useWords();
  return (
    <Sheet sheet={sheet} title={title} dismiss={words("common.cancel")}>
      <AppText>{text}</AppText>
      <Button
        {...(confirm ?? words("common.confirmDelete"))}
        danger
        variant="filled"
        icon="trash-outline"
        onPress={() => sheet.close(onConfirm)}
      />
    </Sheet>
  );
}
