import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { RowGroup } from "@/components/common/Layout";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useAwaited } from "@/hooks/useAwaited";
import { useShowMore } from "@/hooks/useShowMore";
import { useWords } from "@/hooks/useWords";
import type { Hit } from "@/services/search/search";
import { HitRow } from "./HitRow";

/** A lecture that says a word a hundred times must not bury the next item. */
const FIRST_HITS = 3;
const MORE_HITS = 20;

/** What was found in one item. */
export function MatchCard({ entry, terms }: { entry: Hit["entry"]; terms: readonly string[] }) {
  const styles = useStyles();
  const { search } = useServices();
  const { t } = useWords();
  const { shown, showMore, refAt } = useShowMore(FIRST_HITS, MORE_HITS);
  const hits = useAwaited(useCallback(() => search.hitsIn(entry, terms), [search, entry, terms])).value;
  // Without a height, the list would take every card to be on the screen, and read them all.
  if (!hits) return <View style={styles.awaited} />;
  return (
    <RowGroup>
      {hits.slice(0, shown).map((hit, index) => (
        <HitRow key={index} ref={refAt(index)} hit={hit} terms={terms} />
      ))}
      {hits.length > shown && (
        <Button
          label={t("finding.more", { count: hits.length - shown })}
          hint={t("finding.moreHint")}
          variant="text"
          icon="chevron-down"
          onPress={showMore}
        />
      )}
    </RowGroup>
  );
}

const useStyles = stylesFor(({ size }) => StyleSheet.create({ awaited: { height: size.row * FIRST_HITS } }));
