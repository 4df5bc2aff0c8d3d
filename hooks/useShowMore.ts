import { createRef, use, useState } from "react";
import type { View } from "react-native";
import { FocusContext } from "@/context/focus";

/** A list that grows when asked. Give each row `refAt(index)`, and focus goes to the first new one. */
export function useShowMore(first: number, more: number) {
  const scope = use(FocusContext);
  const [firstNew] = useState(() => createRef<View>());
  const [shown, setShown] = useState(first);
  return {
    shown,
    showMore() {
      setShown(shown + more);
      scope?.moveTo(firstNew);
    },
    refAt: (index: number) => (index === shown - more ? firstNew : undefined),
  };
}
