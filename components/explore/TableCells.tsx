import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { stylesFor } from "@/context/look";
import type { Phrase, Table } from "@/contract/blocks";
import { useWords } from "@/hooks/useWords";
import { formulaFilling } from "@/utils/explore/columnWidths";
import { HEADER_ROW } from "@/utils/explore/tableSpeech";
import { FormulaPicture } from "./FormulaPicture";

export interface TableCellsProps {
  table: Table;
  row: number;
  language: string;
  /** Of each column of a grid. Without them, the cells are stacked, each under its column's name. */
  widths: readonly number[] | undefined;
}

/** One row's cells, for the eye. */
export function TableCells({ table, row, language, widths }: TableCellsProps) {
  const styles = useStyles();
  const { t } = useWords();
  const content = (cell: Phrase, isName: boolean) => {
    const formula = formulaFilling(cell);
    if (formula) return <FormulaPicture formula={formula} language={language} />;
    return cell.text ? (
      <AppText reading bold={isName} language={language}>
        {cell.text}
      </AppText>
    ) : (
      !widths && !isName && (
        <AppText reading color="textMuted">
          {t("explore.table.blank")}
        </AppText>
      )
    );
  };
  return (
    <View style={widths ? styles.line : styles.stack}>
      {(table.rows[row] ?? table.header).map((cell, column) => {
        const isName = row === HEADER_ROW || column === 0;
        const name = !widths && !isName && table.header[column]?.text;
        return (
          <View
            key={column}
            style={widths && [styles.cell, column > 0 && styles.ruled, { width: widths[column] }]}
          >
            {name ? (
              <AppText reading variant="caption" color="textMuted" language={language}>
                {name}
              </AppText>
            ) : null}
            {content(cell, isName)}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space }) =>
  StyleSheet.create({
    line: { flexGrow: 1, flexDirection: "row" },
    stack: {
      gap: space.sm,
      paddingVertical: space.sm,
      paddingStart: space.md - space.xs,
      paddingEnd: space.xs,
    },
    cell: { flexGrow: 1, justifyContent: "center", padding: space.sm },
    ruled: { borderStartWidth: 1, borderColor: colors.divider },
  }),
);
