import { Dialog } from "@/components/common/Dialog";
import type { SheetControl } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { ExploreChip } from "./ExploreChip";
import { FormulaExplorer, type Formulas } from "./FormulaExplorer";

/** The Explore chip of one or more formulas, and the sheet that it opens. */
export function ExploreFormulas({ sheet, ...formulas }: Formulas & { sheet: SheetControl }) {
  const { t } = useWords();
  return (
    <>
      <ExploreChip kind="formula" onPress={sheet.open} />
      <Dialog sheet={sheet} title={t("explore.formula.title")}>
        <FormulaExplorer {...formulas} />
      </Dialog>
    </>
  );
}
