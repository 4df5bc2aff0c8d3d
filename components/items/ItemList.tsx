import { useState, type ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { Heading } from "@/components/common/Heading";
import type { IconName } from "@/components/common/Icon";
import { Spread } from "@/components/common/Layout";
import { EmptyState } from "@/components/common/States";
import { CourseFilter } from "@/components/library/CourseFilter";
import { stylesFor } from "@/context/look";
import { useNeighbourFocus } from "@/hooks/useNeighbourFocus";
import { useListed } from "@/hooks/useRecords";
import { useSheet } from "@/hooks/useSheet";
import { useOpenItem } from "@/hooks/useStack";
import type { ItemRecord, ItemRef, ListedKind } from "@/utils/records/items";
import { ConfirmDelete } from "./DeleteItem";
import { ItemRow, type RowFacts } from "./ItemRow";

interface ItemListProps<K extends ListedKind> {
  kind: K;
  /** From the top: what scrolls away, what then stays in reach, and what stands above the heading. */
  top: ReactElement;
  pinned?: ReactElement;
  tools?: ReactElement;
  heading: string;
  empty: { icon: IconName; text: string };
  factsOf(record: ItemRecord<K>): RowFacts;
}

/** A tab's list of items, under its main action. */
export function ItemList<K extends ListedKind>({
  kind,
  top,
  pinned,
  tools,
  heading,
  empty,
  factsOf,
}: ItemListProps<K>) {
  const styles = useStyles();
  const open = useOpenItem();
  const { rows, showMore } = useListed(kind);
  const confirm = useSheet();
  const [doomed, setDoomed] = useState<string>();
  const refOf = useNeighbourFocus(rows?.map(({ entry }) => entry.id));
  const askToDelete = ({ id }: ItemRef) => {
    setDoomed(id);
    confirm.open();
  };

  return (
    <>
      <SectionList
        sections={[{ data: [null, ...(rows ?? [])] }]}
        keyExtractor={(row) => row?.entry.id ?? "heading"}
        ListHeaderComponent={top}
        renderSectionHeader={() => pinned ?? null}
        stickySectionHeadersEnabled
        renderItem={({ item: row }) => (
          <View style={styles.ground}>
            {row ? (
              <View style={styles.cell}>
                <ItemRow
                  {...row}
                  ref={refOf(row.entry.id)}
                  factsOf={factsOf}
                  onOpen={open}
                  onDelete={askToDelete}
                />
              </View>
            ) : (
              <View style={[styles.cell, styles.head]}>
                {tools}
                <Spread>
                  <Heading>{heading}</Heading>
                  <CourseFilter />
                </Spread>
                {rows?.length === 0 && <EmptyState {...empty} />}
              </View>
            )}
          </View>
        )}
        ListFooterComponent={<View />}
        ListFooterComponentStyle={[styles.ground, styles.rest]}
        contentContainerStyle={styles.rest}
        initialNumToRender={8}
        windowSize={5}
        onEndReached={showMore}
        // TalkBack cannot swipe to a row that has been detached.
        removeClippedSubviews={false}
      />
      {doomed && <ConfirmDelete sheet={confirm} item={{ kind, id: doomed }} />}
    </>
  );
}

const useStyles = stylesFor(({ colors, space, column }) =>
  StyleSheet.create({
    ground: { overflow: "hidden", backgroundColor: colors.background },
    cell: { ...column, paddingVertical: space.sm },
    head: { gap: space.sm, paddingBottom: 0 },
    rest: { flexGrow: 1, minHeight: space.md },
  }),
);
