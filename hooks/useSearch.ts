import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "@/context/services";
import type { Findings } from "@/services/search/search";
import { termsOf } from "@/utils/searchTerms";
import { useCatalog } from "./useCatalog";

/** A search waits for a pause in the typing. */
const PAUSE_MS = 250;
const SLOW_MS = 1500;

export interface Results extends Findings {
  terms: readonly string[];
  done: boolean;
  /** It has gone on long enough for a listener to wonder. */
  slow?: boolean;
}

/** What has been found for the query so far, kept current. Undefined while there is nothing to look for. */
export function useSearch(query: string): Results | undefined {
  const { search } = useServices();
  const shelves = useCatalog((catalog) => catalog.shelves);
  const focused = useIsFocused();
  const terms = useMemo(() => termsOf(query), [query]);
  const [results, setResults] = useState<Results>({
    terms,
    matches: [],
    total: 0,
    unreadable: 0,
    done: false,
  });
  const [lingering, setLingering] = useState<readonly string[]>();

  useEffect(() => {
    const timer = setTimeout(() => setLingering(terms), SLOW_MS);
    return () => clearTimeout(timer);
  }, [terms]);

  useEffect(() => {
    if (!focused) return;
    const controller = new AbortController();
    // On the way back from a result, the list stays as it is until the new one is whole, so focus keeps its row.
    const soFar = (findings: Findings) =>
      setResults((last) => (last.terms === terms && last.done ? last : { ...findings, terms, done: false }));
    const timer = setTimeout(async () => {
      const findings = await search.find(terms, soFar, controller.signal);
      if (findings) setResults({ ...findings, terms, done: true });
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [search, terms, shelves, focused]);

  if (terms.length === 0) return undefined;
  return { ...results, done: results.done && results.terms === terms, slow: lingering === terms };
}
