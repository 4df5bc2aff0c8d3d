import { memo } from "react";
import { FigureBlock } from "@/components/explore/FigureBlock";
import { FormulaBlock } from "@/components/explore/FormulaBlock";
import { TableView } from "@/components/explore/TableView";
import { TextBlock } from "@/components/explore/TextBlock";
import type { BlockProps } from "./Paragraph";

/** Any block. The choice rests only on what its first chunk has, so nothing is remounted as an answer completes. */
export const BlockView = memo(function BlockView(props: BlockProps) {
  const { section, index, block, language, actions } = props;
  const [phrase] = block.sentences;
  const formula = phrase?.formulas?.[0];
  if (block.type === "figure") return <FigureBlock {...props} data={block.table} />;
  if (block.type === "table" && block.table) {
    return (
      <TableView table={block.table} language={language} home={{ section, block: index }} actions={actions} />
    );
  }
  // A picture stands for the whole block only if the block says nothing else.
  const isLone = block.sentences.length === 1 && formula?.words === phrase?.text;
  if (block.type === "formula" && formula && isLone) return <FormulaBlock {...props} formula={formula} />;
  return <TextBlock {...props} />;
});
