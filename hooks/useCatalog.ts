import { useSyncExternalStore } from "react";
import { useServices } from "@/context/services";
import type { Catalog } from "@/services/library/catalog";

/** Something of the library's catalog, kept current. `select` must give the same value until that changes. */
export function useCatalog<Value>(select: (catalog: Catalog) => Value): Value {
  const { catalog } = useServices().library;
  return useSyncExternalStore(catalog.watch, () => select(catalog));
}
