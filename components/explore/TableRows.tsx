import { use, useMemo, useRef, useState } from "react";
import { StyleSheet, type View } from "react-native";
import { Button } from "@/components/common/Button";
import { Sideways } from "@/components/common/Sideways";
import { FocusContext } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import { useRange, type Range } from "@/hooks/useRange";
import { useWords } from "@/hooks/useWords";
import { columnWidths, widestPicture } from "@/utils/explore/columnWidths";
import { HEADER_ROW } from "@/utils/explore/tableSpeech";
import { directionOf } from "@/utils/languages";
import { useEm } from "./FormulaPicture";
import { TableRow, type TableRowProps } from "./TableRow";

/** A long table is drawn about this many cells at a time. */
const STEP_CELLS = 120;
const STEP_ROWS = { least: 3, most: 30 };
const STACKED_FROM_SCALE = 1.5;

interface TableRowsProps extends Omit<TableRowProps, "row" | "widths" | "ref"> {
  /** The reader's row, which is always among those drawn. */
  current: number | undefined;
}

/** A grid that scrolls sideways, or at large text a card for each row. */
export function TableRows(props: TableRowsProps) {
  const { current, ...shared } = props;
  const { table, language } = props;
  const styles = useStyles();
  const { narrow, fontScale, readingScale, space } = useLook();
  const { words } = useWords();
  const scope = use(FocusContext);
  const em = useEm();
  const stacked = narrow || fontScale * readingScale >= STACKED_FROM_SCALE;
  const { widths, width } = useMemo(() => {
    const padded = (ems: number) => Math.ceil(ems * em) + 2 * (space.sm + 1);
    if (stacked) return { widths: undefined, width: padded(widestPicture(table)) };
    const columns = columnWidths(table).map(padded);
    return { widths: columns, width: columns.reduce((sum, one) => sum + one, 0) };
  }, [table, stacked, em, space]);

  const step = Math.min(
    Math.max(Math.ceil(STEP_CELLS / table.header.length), STEP_ROWS.least),
    STEP_ROWS.most,
  );
  const [{ from, to }, setRange] = useRange({ from: 0, to: step }, step, current);
  const [landingRow, setLandingRow] = useState<number>();
  const landing = useRef<View>(null);
  const show = (range: Range, row: number) => {
    setRange(range);
    setLandingRow(row);
    scope?.moveTo(landing);
  };
  const rows = [HEADER_ROW, ...table.rows.slice(from, to).map((_, offset) => from + offset)];

  return (
    <>
      {from > 0 && (
        <Button
          {...words("explore.table.earlier")}
          size="small"
          icon="arrow-up"
          onPress={() => show({ from: Math.max(0, from - step), to }, from - 1)}
        />
      )}
      <Sideways width={width} direction={directionOf(language)} style={!stacked && styles.grid}>
        {rows.map((row) => (
          <TableRow
            key={row}
            {...shared}
            row={row}
            widths={widths}
            ref={row === landingRow ? landing : undefined}
          />
        ))}
      </Sideways>
      {to < table.rows.length && (
        <Button
          {...words("explore.table.later")}
          size="small"
          icon="arrow-down"
          onPress={() => show({ from, to: to + step }, to)}
        />
      )}
    </>
  );
}

const useStyles = stylesFor(({ colors, corner }) =>
  StyleSheet.create({
    grid: { overflow: "hidden", borderWidth: 1, borderColor: colors.outline, borderRadius: corner.small },
  }),
);
