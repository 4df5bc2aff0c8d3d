import { FieldForm } from "@/components/common/FieldForm";
import { Sheet } from "@/components/common/Sheet";
import { TITLE_LENGTH } from "@/constants/titles";
import { useServices } from "@/context/services";
import type { SheetControl } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { typedTitle } from "@/utils/typedTitle";

interface NameSheetProps {
  sheet: SheetControl;
  title: string;
  initial?: string;
  /** Resolves with what to tell the student. If it fails, the sheet stays open with what they typed. */
  save(name: string): Promise<string>;
}

/** Asks for the name of an item or a course. */
export function NameSheet({ sheet, title, initial, save }: NameSheetProps) {
  const { notices } = useServices();
  const { t, words } = useWords();
  return (
    <Sheet sheet={sheet} title={title} dismiss={words("common.cancel")}>
      <FieldForm
        field={{ ...words("naming.field"), selectTextOnFocus: true }}
        initial={initial}
        button={words("naming.save")}
        parse={typedTitle}
        error={t("naming.wrong", { limit: TITLE_LENGTH })}
        submit={async (name) => {
          const news = await save(name);
          sheet.close(() => notices.confirm(news));
        }}
      />
    </Sheet>
  );
}
