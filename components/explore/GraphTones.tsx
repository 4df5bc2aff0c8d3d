import { Fragment, useMemo } from "react";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { StatusLine } from "@/components/common/States";
import type { Table } from "@/contract/blocks";
import { useGraphPlayer } from "@/hooks/useGraphPlayer";
import { useWords } from "@/hooks/useWords";
import { seriesIn } from "@/utils/explore/series";

/** "Play the graph" for each series of a chart, and the lowest and highest points of the one last played. */
export function GraphTones({ table, language }: { table: Table; language: string }) {
  const { t, words } = useWords();
  const { last, play, stop } = useGraphPlayer(table, language);
  const { series, unclear } = useMemo(() => seriesIn(table, language), [table, language]);
  const playWords = (column: number) => {
    const name = table.header[column]?.text || t("common.number", { value: column });
    const usual = words("explore.figure.play");
    return table.header.length > 2 ? { ...usual, label: t("explore.figure.playSeries", { name }) } : usual;
  };
  return (
    <>
      {series.map((one) => {
        const played = last?.column === one.column ? last : undefined;
        return (
          <Fragment key={one.column}>
            <Button
              {...(played?.sounding ? words("explore.figure.stop") : playWords(one.column))}
              size="small"
              icon={played?.sounding ? "stop" : "musical-notes-outline"}
              onPress={played?.sounding ? stop : () => play(one)}
            />
            {played && <AppText>{played.extremes}</AppText>}
          </Fragment>
        );
      })}
      {unclear && <StatusLine tone="textMuted" text={t("explore.figure.unclear")} />}
    </>
  );
}
