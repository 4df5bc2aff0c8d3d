import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import type { BlockProps } from "@/components/reader/Paragraph";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import type { Table } from "@/contract/blocks";
import { useWords } from "@/hooks/useWords";
import { tableFacts } from "@/services/reader/script";
import { GraphTones } from "./GraphTones";
import { TableView } from "./TableView";
import { TextBlock } from "./TextBlock";

/** A figure at three depths: one line, then its description, and a chart's data for those who ask. */
export function FigureBlock({ data, ...text }: BlockProps & { data: Table | undefined }) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={styles.figure}>
      <TextBlock {...text} bold to={1} kind={t("reader.figure")} />
      {text.block.sentences.length > 1 && <TextBlock {...text} from={1} />}
      {data && <ChartData table={data} language={text.language} />}
    </View>
  );
}

function ChartData(chart: { table: Table; language: string }) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { narrator } = useServices();
  const [shown, setShown] = useState(false);
  const toggle = () => {
    setShown(!shown);
    if (!shown) narrator.announce(tableFacts(t, chart.table).join(" "));
  };
  return (
    <View style={styles.data}>
      <GraphTones {...chart} />
      <Button
        {...words(shown ? "explore.figure.hideData" : "explore.figure.showData")}
        variant="text"
        size="small"
        icon={shown ? "chevron-up" : "grid-outline"}
        onPress={toggle}
      />
      {shown && <TableView {...chart} />}
    </View>
  );
}

const useStyles = stylesFor(({ colors, space }) =>
  StyleSheet.create({
    figure: {
      marginVertical: space.sm,
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.divider,
    },
    data: { gap: space.sm, paddingTop: space.xs },
  }),
);
