import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Title } from "@/components/common/Frame";
import { Spread } from "@/components/common/Layout";
import { stylesFor } from "@/context/look";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";

export function SearchButton() {
  const { words } = useWords();
  const stack = useStack();
  return (
    <Button
      {...words("items.search")}
      variant="text"
      size="small"
      icon="search"
      onPress={() => stack.navigate("Search")}
    />
  );
}

/** A tab's title, with Search beside it and its main action below. */
export function TabTop({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.top}>
      <Spread>
        <Title>{title}</Title>
        <SearchButton />
      </Spread>
      {children}
    </View>
  );
}

const useStyles = stylesFor(({ space, column }) =>
  StyleSheet.create({
    top: {
      ...column,
      gap: space.md,
      paddingTop: space.md,
      paddingBottom: space.sm,
    },
  }),
);
