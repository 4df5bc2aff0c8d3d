import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { RowGroup } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import type { Status } from "@/components/common/States";
import type { ViewRef } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import type { ItemRecord, ItemRef, ListedKind } from "@/utils/records/items";

/** How an item appears in its list. */
export interface RowFacts {
  icon: IconName;
  label: string;
  details: readonly (string | false)[];
  status?: Status;
}

interface ItemRowProps<K extends ListedKind> {
  ref: ViewRef;
  entry: ItemRef<K>;
  /** Null if the item is damaged. */
  record: ItemRecord<K> | null;
  factsOf(record: ItemRecord<K>): RowFacts;
  onOpen(item: ItemRef<K>): void;
  onDelete(item: ItemRef<K>): void;
}

/** A card that opens its item. Swiping it aside, or the screen reader's action, asks to delete it. */
function SwipeableRow<K extends ListedKind>({
  ref,
  entry,
  record,
  factsOf,
  onOpen,
  onDelete,
}: ItemRowProps<K>) {
  const styles = useStyles();
  const { direction } = useLook();
  const { t } = useWords();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that has dragged the row also clicks it.
  const dragged = useRef(false);
  const damaged: RowFacts = { icon: "alert-circle-outline", label: t("items.damaged"), details: [] };
  const behind = () => (
    <View aria-hidden style={styles.behind}>
      <Icon name="trash-outline" color="danger" />
      <AppText bold color="danger" maxScale={PINNED_SCALE}>
        {t("items.delete.label")}
      </AppText>
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      {...(direction === "rtl" ? { renderLeftActions: behind } : { renderRightActions: behind })}
      containerStyle={styles.unclipped}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete(entry);
      }}
    >
      <RowGroup>
        <Row
          {...(record ? factsOf(record) : damaged)}
          ref={ref}
          hint={t("items.openHint")}
          actions={[{ label: t("items.delete.label"), run: () => onDelete(entry) }]}
          onPress={() => dragged.current || onOpen(entry)}
          style={styles.row}
        />
      </RowGroup>
    </Swipeable>
  );
}

/** A save draws its own row again, and no other. */
export const ItemRow = memo(SwipeableRow) as typeof SwipeableRow;

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    row: { paddingVertical: space.md },
    behind: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.lg },
    unclipped: { overflow: "visible" },
  }),
);
