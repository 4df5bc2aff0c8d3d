import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/context/services";
import type { MaterialRef } from "@/utils/records/grounding";
import { titleOf } from "@/utils/wording";
import { useCatalog } from "./useCatalog";
import { useRecords } from "./useRecords";
import { useWords } from "./useWords";

/** What a chat draws on. Its text is read while the student is still typing. */
export function useMaterial(about: MaterialRef | null): { title?: string; deleted: boolean } {
  const { t } = useWords();
  const { study } = useServices();
  const { kind, id } = about ?? {};
  const entries = useCatalog(useShallow((catalog) => [id ? (catalog.get(id) ?? []) : []].flat()));
  const record = useRecords(entries)?.[0]?.record;
  const deleted = about !== null && entries.length === 0;
  useFocusEffect(
    useCallback(() => {
      if (kind && id) study.material.prepare({ kind, id });
    }, [study, kind, id]),
  );
  return { title: record && !deleted ? titleOf(t, record) : undefined, deleted };
}
