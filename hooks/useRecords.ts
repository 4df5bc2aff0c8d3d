import { useCallback, useMemo, useState } from "react";
import { useServices, useSetting } from "@/context/services";
import type { Entry } from "@/services/library/entries";
import type { ItemRecord, Kind } from "@/utils/records/items";
import { useAwaited } from "./useAwaited";
import { useCatalog } from "./useCatalog";

const PAGE = 10;

/** `record` is null if the item is damaged. */
interface Listed<K extends Kind> {
  entry: Entry<K>;
  record: ItemRecord<K> | null;
}

export function useShelf<K extends Kind>(kind: K): readonly Entry<K>[] {
  return useCatalog(({ shelves }) => shelves[kind]);
}

/** The records of these entries. Undefined until they first load. */
export function useRecords<K extends Kind>(entries: readonly Entry<K>[]): Listed<K>[] | undefined {
  const { library } = useServices();
  return useAwaited(
    useCallback(async () => {
      const records = await library.records(entries);
      return entries.map((entry, index) => ({ entry, record: records[index] ?? null }));
    }, [library, entries]),
  ).value;
}

export function useSelectedCourse(): string | null {
  const courseId = useSetting("courseId");
  return useShelf("course").some(({ id }) => id === courseId) ? courseId : null;
}

/** A tab's list, in the selected course, newest first. Records are read as the student reaches them. */
export function useListed<K extends Kind>(kind: K) {
  const shelf = useShelf(kind);
  const courseId = useSelectedCourse();
  const [count, setCount] = useState(PAGE);
  const entries = useMemo(
    () => (courseId ? shelf.filter((entry) => entry.courseId === courseId) : shelf).slice(0, count),
    [shelf, courseId, count],
  );
  return { rows: useRecords(entries), showMore: () => setCount(entries.length + 3 * PAGE) };
}
