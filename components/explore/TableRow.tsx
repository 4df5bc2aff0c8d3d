import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Control } from "@/components/common/Control";
import { webProps } from "@/components/common/web";
import { Highlight } from "@/components/reader/Highlight";
import { Readable } from "@/components/reader/Readable";
import type { ViewRef } from "@/context/focus";
import { stylesFor } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { spokenText } from "@/utils/explore/joinSpeech";
import { HEADER_ROW, sentenceOfRow, tableSpeech } from "@/utils/explore/tableSpeech";
import type { Place } from "@/utils/sections";
import { TableCells, type TableCellsProps } from "./TableCells";

export interface TableRowProps extends TableCellsProps {
  /** The table's block. A chart's data has none, because the reader does not read it. */
  home?: Omit<Place, "sentence">;
  onExplore(row: number): void;
  ref?: ViewRef;
}

/** A row is one swipe, and is said with its headers. */
export const TableRow = memo(function TableRow({ home, onExplore, ref, ...cells }: TableRowProps) {
  const { table, row, language, widths } = cells;
  const styles = useStyles();
  const { t } = useWords();
  const label = spokenText(tableSpeech(t, table, language).row(row));
  const place = home && { ...home, sentence: sentenceOfRow(table, row) };
  const explore = () => onExplore(row);
  const control = {
    label,
    language,
    style: widths ? row !== HEADER_ROW && styles.ruled : styles.card,
    children: (
      <Highlight flush place={place} style={[styles.fill, row === HEADER_ROW && styles.header]}>
        {/* A browser reads reading matter by its content, which here lacks the headers. */}
        <View style={styles.fill} {...webProps({ role: "img", "aria-label": label })}>
          <TableCells {...cells} />
        </View>
      </Highlight>
    ),
  };
  return place ? (
    <Readable
      {...control}
      ref={ref}
      place={place}
      actions={[{ label: t("explore.table.open.label"), run: explore }]}
    />
  ) : (
    <Control {...control} ref={ref} role="text" hint={t("explore.table.rowHint")} onPress={explore} />
  );
});

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    fill: { flexGrow: 1 },
    header: { backgroundColor: colors.surfaceTinted },
    ruled: { borderTopWidth: 1, borderColor: colors.divider },
    card: {
      overflow: "hidden",
      marginBottom: space.sm,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: corner.control,
    },
  }),
);
