import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useServices } from "@/context/services";
import type { Table } from "@/contract/blocks";
import { playGraph } from "@/services/explore/playGraph";
import { spokenText } from "@/utils/explore/joinSpeech";
import { extremesSpeech, type Series } from "@/utils/explore/series";

/** Plays one of a chart's series at a time. Leaving the screen stops it. */
export function useGraphPlayer(table: Table, language: string) {
  const services = useServices();
  const current = useRef<ReturnType<typeof playGraph>>(undefined);
  const [last, setLast] = useState<{ column: number; extremes: string; sounding: boolean }>();
  const stop = useCallback(() => current.current?.stop(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  function play(series: Series) {
    stop();
    const extremes = extremesSpeech(services.t, table, language, series);
    const played = { column: series.column, extremes: spokenText(extremes) };
    const graph = playGraph(services, series, extremes);
    current.current = graph;
    setLast({ ...played, sounding: true });
    void services.notices.attempt(graph.ended).then(() => {
      if (current.current === graph) setLast({ ...played, sounding: false });
    });
  }

  return { last, play, stop };
}
