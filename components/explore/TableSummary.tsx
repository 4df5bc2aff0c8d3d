import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import type { ControlAction } from "@/components/common/Control";
import { StatusLine } from "@/components/common/States";
import { Highlight } from "@/components/reader/Highlight";
import { Readable } from "@/components/reader/Readable";
import { stylesFor } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { tableFacts, tableSizeText } from "@/services/reader/script";
import type { TableRowProps } from "./TableRow";

export interface TableProps extends Pick<TableRowProps, "table" | "language" | "home"> {
  actions?: readonly ControlAction[];
}

/** A table's caption and size, as one swipe. */
export function TableSummary({ table, language, home, actions }: TableProps) {
  const styles = useStyles();
  const { t } = useWords();
  const { caption } = table;
  const label = [caption, ...tableFacts(t, table)].filter(Boolean).join("\n");
  const place = home && { ...home, sentence: 0 };
  const lines = (
    <Highlight place={caption ? place : undefined}>
      {caption ? (
        <AppText reading bold variant="reading" language={language}>
          {caption}
        </AppText>
      ) : null}
      <AppText variant="caption" color="textMuted">
        {tableSizeText(t, table)}
      </AppText>
      {table.estimated && <StatusLine tone="warning" text={t("explore.table.estimated")} />}
    </Highlight>
  );
  return place ? (
    <Readable
      place={place}
      label={label}
      language={caption ? language : undefined}
      actions={actions}
      style={styles.summary}
    >
      {lines}
    </Readable>
  ) : (
    <View accessible style={styles.summary}>
      {lines}
    </View>
  );
}

const useStyles = stylesFor(({ narrow }) =>
  StyleSheet.create({
    summary: { flexGrow: 1, flexShrink: 1, flexBasis: narrow ? "100%" : "55%", justifyContent: "center" },
  }),
);
