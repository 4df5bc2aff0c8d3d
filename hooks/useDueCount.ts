import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useCondition, useServices } from "@/context/services";
import { dueCards } from "@/services/study/dueCards";

/** Cards fall due as time passes, with no event to tell of it. */
const RECOUNT_MS = 60_000;

/** How many cards are due. They are counted only while the screen is in front. */
export function useDueCount(): number {
  const { library } = useServices();
  const foreground = useCondition("foreground");
  const [count, setCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (!foreground) return;
      let latest: Promise<unknown>;
      const recount = () => {
        const counting = dueCards(library);
        latest = counting;
        void counting.then(({ length }) => latest === counting && setCount(length));
      };
      recount();
      const timer = setInterval(recount, RECOUNT_MS);
      const unsubscribe = library.events.on("saved", ({ deck }) => deck && recount());
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [library, foreground]),
  );
  return count;
}
