import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import { useReader } from "@/context/reading";
import { useServices } from "@/context/services";
import { Reader, type ReaderState } from "@/services/reader/reader";
import type { Place, Section } from "@/utils/sections";
import { tidy } from "@/utils/tidy";

/** The reader of an item's screen. It starts at `place`, or where the student left off, and stops when they leave. */
export function useItemReader({ id, place, play }: { id: string; place?: Place; play?: boolean }): Reader {
  const services = useServices();
  const [reader] = useState(() => new Reader(services));

  useFocusEffect(
    useCallback(() => {
      const open = { id };
      services.openItem.setState(open, true);
      const leave = reader.attend();
      return () => {
        leave();
        if (services.openItem.getState() === open) services.openItem.setState({ id: null });
      };
    }, [services, reader, id]),
  );

  useLayoutEffect(() => {
    if (place && play) reader.play(place);
    else if (place) reader.cue(place);
  }, [reader, place, play]);

  useEffect(() => {
    const { memos } = services.library;
    void memos.get(id).then((memo) => memo.place && !reader.state.getState().place && reader.cue(memo.place));
    return reader.state.subscribe((now, before) => {
      // A place that cannot be saved is not worth breaking into the reading for.
      if (now.place !== before.place) void tidy(memos.set(id, { place: now.place ?? undefined }));
    });
  }, [services, reader, id]);

  return reader;
}

/** Hands the reader what the screen shows, in reading order. */
export function useSections(sections: readonly Section[]): void {
  const reader = useReader();
  useLayoutEffect(() => reader.show(sections), [reader, sections]);
}

export function useReaderState<Value>(select: (state: ReaderState) => Value): Value {
  return useStore(useReader().state, select);
}
