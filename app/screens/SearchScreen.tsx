import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Field } from "@/components/common/Field";
import { Frame, Title } from "@/components/common/Frame";
import { Banner, EmptyState, Waiting } from "@/components/common/States";
import { ON_WEB } from "@/components/common/web";
import { MatchCard } from "@/components/library/MatchCard";
import { stylesFor } from "@/context/look";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSearch, type Results } from "@/hooks/useSearch";
import { useWords } from "@/hooks/useWords";

export function SearchScreen() {
  const styles = useStyles();
  const { t, words } = useWords();
  const [query, setQuery] = useState("");
  const results = useSearch(query);
  const { matches = [], terms = [] } = results ?? {};
  return (
    <Frame>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <MatchCard entry={item} terms={terms} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.head}>
            <Title>{t("items.search.label")}</Title>
            <Field
              {...words("finding.field")}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              value={query}
              onChangeText={setQuery}
            />
            {results ? <Tally {...results} /> : <EmptyState icon="search" text={t("finding.invitation")} />}
          </View>
        }
        contentContainerStyle={styles.list}
        initialNumToRender={5}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        // A browser takes any scroll for a drag, and would leave the field while the student types.
        keyboardDismissMode={ON_WEB ? "none" : "on-drag"}
        // TalkBack cannot swipe to a row that has been detached.
        removeClippedSubviews={false}
      />
    </Frame>
  );
}

/** Shows and announces how many sentences were found. */
function Tally({ done, slow, total, unreadable }: Results) {
  const { t } = useWords();
  const working = t("finding.working");
  const count = total > 0 ? t("finding.results", { count: total }) : t("finding.nothing");
  const trouble = done && unreadable > 0 ? t("finding.unreadable", { count: unreadable }) : undefined;
  useAnnouncement(done ? count : slow ? working : undefined, { topic: "search" });
  useAnnouncement(trouble);
  if (!done) return <Waiting text={working} />;
  return (
    <>
      {total > 0 ? <AppText bold>{count}</AppText> : <EmptyState icon="search" text={count} />}
      {trouble && <Banner tone="warning" text={trouble} />}
    </>
  );
}

const useStyles = stylesFor(({ space, column }) =>
  StyleSheet.create({
    list: { ...column, paddingBottom: space.lg },
    head: { gap: space.md, paddingTop: space.md },
    card: { paddingTop: space.md },
  }),
);
