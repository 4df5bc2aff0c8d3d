import { useState } from "react";
import { Choices } from "@/components/common/Chips";
import { StatusLine } from "@/components/common/States";
import type { Table } from "@/contract/blocks";
import { useGuide } from "@/hooks/useGuide";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { explorableIn } from "@/utils/explore/formulaWalk";
import { spokenText } from "@/utils/explore/joinSpeech";
import type { Move } from "@/utils/explore/moves";
import { cursorAfter, cursorAt, reachedBy, TABLE_UNITS } from "@/utils/explore/tableWalk";
import type { Cursor, TableUnit } from "@/utils/explore/tableWalk";
import { directionOf } from "@/utils/languages";
import { ExploreStage } from "./ExploreStage";
import { FormulaStrip } from "./FormulaStrip";
import { MovePad } from "./MovePad";
import { SpotCard } from "./SpotCard";

/** Moves through a table by cell, row or column, starting in `row`. */
export function TableExplorer({ table, language, row }: { table: Table; language: string; row: number }) {
  const { t, words } = useWords();
  const guide = useGuide();
  // This sheet is drawn inside the table's, because iOS cannot present two side by side.
  const formulaSheet = useSheet();
  const [cursor, setCursor] = useState(() => cursorAt(table, row));
  const [unit, setUnit] = useState<TableUnit>("cell");
  const { position, speech, cells } = reachedBy(t, table, language, cursor);
  const formulas = explorableIn(cells);
  const text = spokenText(speech);

  const goTo = (next: Cursor) => {
    setCursor(next);
    guide.say(reachedBy(t, table, language, next).speech);
  };
  const move = (way: Move) => {
    const next = cursorAfter(table, cursor, way, unit);
    if (next) goTo(next);
    else guide.notify("warning", t(`explore.table.${way}.edge`));
  };

  return (
    <ExploreStage
      position={cursor}
      height={540}
      notice={guide.notice}
      controls={<MovePad kind="table" direction={directionOf(language)} onMove={move} />}
      tools={
        <Choices
          label={t("reader.moveBy")}
          options={TABLE_UNITS.map((value) => ({ value, ...words(`explore.table.units.${value}`) }))}
          value={unit}
          onChange={(reach) => {
            setUnit(reach);
            goTo({ ...cursor, reach });
          }}
        />
      }
    >
      <SpotCard
        current
        nameLast
        name={position}
        text={text}
        language={language}
        label={`${text}. ${position}`}
        hint={t("explore.againHint")}
        onPress={() => guide.say(speech)}
      />
      {formulas.length > 0 && <FormulaStrip sheet={formulaSheet} formulas={formulas} language={language} />}
      {table.estimated && <StatusLine tone="warning" text={t("explore.table.estimated")} />}
    </ExploreStage>
  );
}
