import { useRef } from "react";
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

/** How an item appears in its list. */
export interface RowFacts {
  icon: IconName;
  label: string;
  details: readonly (string | false)[];
  status?: Status;
}

interface ItemRowProps extends RowFacts {
  ref: ViewRef;
  onOpen(): void;
  onDelete(): void;
}

/** A card that opens its item. Swiping it aside, or the screen reader's action, asks to delete it. */
export function ItemRow({ onOpen, onDelete, ...row }: ItemRowProps) {
  const styles = useStyles();
  const { direction } = useLook();
  const { t } = useWords();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that has dragged the row also clicks it.
  const dragged = useRef(false);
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
        onDelete();
      }}
    >
      <RowGroup>
        <Row
          {...row}
          hint={t("items.openHint")}
          actions={[{ label: t("items.delete.label"), run: onDelete }]}
          onPress={() => dragged.current || onOpen()}
          style={styles.row}
        />
      </RowGroup>
    </Swipeable>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    row: { paddingVertical: space.md },
    behind: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.lg },
    unclipped: { overflow: "visible" },
  }),
);
