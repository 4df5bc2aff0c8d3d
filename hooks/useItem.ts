import { useCallback } from "react";
import { useServices } from "@/context/services";
import type { Entry } from "@/services/library/entries";
import { pathOf } from "@/services/library/folder";
import type { Item, ItemRef, Kind } from "@/utils/records/items";
import { useAwaited } from "./useAwaited";
import { useCatalog } from "./useCatalog";

interface Opened<K extends Kind> {
  item?: Item<K>;
  problem?: "gone" | "damaged";
}

/** An item, kept current. With neither field set, it is loading. */
export function useItem<K extends Kind>(kind: K, id: string): Opened<K> {
  const { library } = useServices();
  const found = useCatalog((catalog) => catalog.get(id));
  const entry = found?.kind === kind ? (found as Entry<K>) : undefined;
  const { value, error } = useAwaited(
    useCallback(async () => entry && library.load<K>(entry), [library, entry]),
  );
  if (!entry) return { problem: "gone" };
  const item = library.peek(entry) ?? (value?.id === id ? value : undefined);
  return item || !error ? { item } : { problem: "damaged" };
}

export function useFileUri({ kind, id }: ItemRef, name: string): string | undefined {
  const { files } = useServices().device;
  return useAwaited(useCallback(() => files.uri(pathOf({ kind, id }, name)), [files, kind, id, name])).value;
}
