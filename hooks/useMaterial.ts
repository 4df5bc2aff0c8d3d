import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/context/services";
import type { MaterialRef } from "@/utils/records/grounding";
import { titleOf } from "@/utils/wording";
import { useRecords } from "./useRecords";
import { useWords } from "./useWords";

/** What a chat draws on. Its text is read while the student is still typing. */
export function useMaterial(about: MaterialRef | null): { title?: string; deleted: boolean } {
  const { t } = useWords();
  const { library, study } = useServices();
  const { kind, id } = about ?? {};
  const entries = useStore(
    library.catalog.shelves,
    useShallow(() => [id ? (library.catalog.get(id) ?? []) : []].flat()),
  );
  const record = useRecords(entries)?.[0]?.record;
  const deleted = about !== null && entries.length === 0;
  useFocusEffect(
    useCallback(() => {
      if (kind && id) study.material.prepare({ kind, id });
    }, [study, kind, id]),
  );
  return { title: record && !deleted ? titleOf(t, record) : undefined, deleted };
}
