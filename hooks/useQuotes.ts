import { useCallback } from "react";
import { useServices } from "@/context/services";
import { readQuote, type Quoted } from "@/services/study/quotes";
import type { Citation } from "@/utils/records/grounding";
import { citationKey } from "@/utils/study/citations";
import { useAwaited } from "./useAwaited";
import { useCatalog } from "./useCatalog";

/** Looks up the words at citations, kept current. One is undefined while it loads, and null if its words are gone. */
export function useQuotes(citations: readonly Citation[]): (citation: Citation) => Quoted | null | undefined {
  const { library } = useServices();
  // As text, this changes only when a citation does, or its source.
  const wanted = useCatalog((catalog) =>
    JSON.stringify(citations.map((one) => ({ ...one, revision: catalog.get(one.source.id)?.revision }))),
  );
  const { value } = useAwaited(
    useCallback(async () => {
      const read = async (one: Citation) => [citationKey(one), await readQuote(library, one)] as const;
      return new Map(await Promise.all((JSON.parse(wanted) as Citation[]).map(read)));
    }, [library, wanted]),
  );
  return (citation) => value?.get(citationKey(citation));
}
