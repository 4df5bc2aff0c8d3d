import { createRef, use, useEffect, useRef, useState } from "react";
import type { View } from "react-native";
import { FocusContext, type ViewRef } from "@/context/focus";

/** Gives each row of a list its ref. When the row last used has gone, focus goes to the one that took its place. */
export function useNeighbourFocus(ids: readonly string[] | undefined): (id: string) => ViewRef {
  const scope = use(FocusContext);
  const [refOf] = useState(() => {
    const refs = new Map<string, ViewRef>();
    return (id: string) => {
      const ref = refs.get(id) ?? createRef<View>();
      refs.set(id, ref);
      return ref;
    };
  });
  const before = useRef<readonly string[]>([]);
  useEffect(() => {
    if (!ids) return;
    const left = new Set(ids);
    const gone = before.current.findIndex((id) => !left.has(id));
    before.current = ids;
    if (gone < 0 || !scope?.isAdrift()) return;
    const neighbour = ids[gone] ?? ids[gone - 1];
    scope.moveTo(neighbour ? refOf(neighbour) : scope.title);
  }, [ids, scope, refOf]);
  return refOf;
}
