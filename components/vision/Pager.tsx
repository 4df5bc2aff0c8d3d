import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/Chips";
import { RoundButton } from "@/components/common/RoundButton";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import type { ShownPage } from "@/hooks/useCapturePages";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import type { Capture, Page } from "@/utils/records/capture";

interface PagerProps {
  capture: Capture;
  pages: ShownPage[];
  open: ShownPage;
  turnTo(page: Page): void;
}

export function Pager({ capture, pages, open, turnTo }: PagerProps) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { narrator } = useServices();
  const stack = useStack();
  const total = Math.max(pages.length, capture.body.source?.pageCount ?? 0);
  const turn = (by: 1 | -1) => {
    const next = pages[pages.indexOf(open) + by];
    if (!next) return narrator.say(t(by > 0 ? "reader.atEnd" : "reader.atStart"));
    turnTo(next.page);
    narrator.announce(t("capture.page", { number: next.number }), "page");
  };
  return (
    <View style={styles.pager}>
      <RoundButton {...words("capture.previousPage")} icon="chevron-back" onPress={() => turn(-1)} />
      <Chip
        {...words("capture.pageOf", { number: open.number, total })}
        onPress={() => stack.navigate("Pages", { captureId: capture.id })}
        maxScale={PINNED_SCALE}
        style={styles.middle}
      />
      <RoundButton {...words("capture.nextPage")} icon="chevron-forward" onPress={() => turn(1)} />
    </View>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    pager: { flexDirection: "row", alignItems: "center", gap: space.sm },
    middle: { flex: 1 },
  }),
);
