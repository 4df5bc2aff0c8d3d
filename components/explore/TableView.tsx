import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Dialog } from "@/components/common/Dialog";
import { Spread } from "@/components/common/Layout";
import { useCurrentSentence } from "@/components/reader/Paragraph";
import { stylesFor } from "@/context/look";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { sentenceOfRow } from "@/utils/explore/tableSpeech";
import { ExploreChip } from "./ExploreChip";
import { TableExplorer } from "./TableExplorer";
import { TableRows } from "./TableRows";
import { TableSummary, type TableProps } from "./TableSummary";

/** A table: first its caption and size, then Explore, then its rows. */
export function TableView({ table, language, home, actions = [] }: TableProps) {
  const styles = useStyles();
  const { t } = useWords();
  const sheet = useSheet();
  const { open } = sheet;
  const [start, setStart] = useState(0);
  const sentence = useCurrentSentence({ section: home?.section ?? "", index: home?.block ?? -1 });
  const readRow = Math.max(0, sentence - sentenceOfRow(table, 0));
  const exploreFrom = (row: number) => {
    setStart(Math.max(0, row));
    open();
  };
  const explore = table.rows.length > 0 && {
    label: t("explore.table.open.label"),
    run: () => exploreFrom(readRow),
  };

  return (
    <View style={styles.table}>
      <Spread>
        <TableSummary
          table={table}
          language={language}
          home={home}
          actions={explore ? [explore, ...actions] : actions}
        />
        {explore && <ExploreChip kind="table" onPress={explore.run} />}
      </Spread>
      <TableRows
        table={table}
        language={language}
        home={home}
        current={sentence < 0 ? undefined : readRow}
        onExplore={exploreFrom}
      />
      <Dialog sheet={sheet} title={t("explore.table.title")}>
        <TableExplorer table={table} language={language} row={start} />
      </Dialog>
    </View>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({ table: { gap: space.sm, paddingVertical: space.sm } }),
);
