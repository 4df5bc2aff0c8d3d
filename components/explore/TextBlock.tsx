import { Paragraph, type ParagraphProps } from "@/components/reader/Paragraph";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { explorableIn } from "@/utils/explore/formulaWalk";
import { FormulaStrip } from "./FormulaStrip";

/** A paragraph, and the formulas that it has in words. */
export function TextBlock({ actions = [], ...text }: ParagraphProps) {
  const { t } = useWords();
  const sheet = useSheet();
  const formulas = explorableIn(text.block.sentences.slice(text.from, text.to));
  const explore = formulas.length > 0 && { label: t("explore.formula.open.label"), run: sheet.open };
  return (
    <>
      <Paragraph {...text} actions={explore ? [explore, ...actions] : actions} />
      {explore && <FormulaStrip sheet={sheet} formulas={formulas} language={text.language} />}
    </>
  );
}
