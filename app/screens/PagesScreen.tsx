import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Confirm } from "@/components/common/Confirm";
import { Frame, Title } from "@/components/common/Frame";
import { RowGroup } from "@/components/common/Layout";
import { MenuSheet, type MenuEntry } from "@/components/common/MoreMenu";
import { RoundButton } from "@/components/common/RoundButton";
import { Row } from "@/components/common/Row";
import type { Status } from "@/components/common/States";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { usePageViews } from "@/hooks/useCapturePages";
import { useItem } from "@/hooks/useItem";
import { useNeighbourFocus } from "@/hooks/useNeighbourFocus";
import { useSheet } from "@/hooks/useSheet";
import { useStack, type ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { movePage, removePage } from "@/services/vision/captures";
import { pageNumber, type Capture, type Page } from "@/utils/records/capture";
import { startOf } from "@/utils/sections";

/** A document's pages, to go to, move or remove. */
export function PagesScreen({ route }: ScreenProps<"Pages">) {
  const { item } = useItem("capture", route.params.captureId);
  return <Frame>{item && <PageList capture={item} />}</Frame>;
}

function PageList({ capture }: { capture: Capture }) {
  const { id, body } = capture;
  const styles = useStyles();
  const services = useServices();
  const { t, words } = useWords();
  const stack = useStack();
  const viewOf = usePageViews(capture);
  const refOf = useNeighbourFocus(body.pages.map((page) => page.id));
  const menu = useSheet();
  const removal = useSheet();
  const [chosen, setChosen] = useState<{ page: Page; index: number }>();
  const tell = (work: Promise<unknown>, news: string) =>
    void services.notices.attempt(work.then(() => services.notices.confirm(news)));

  const statusOf = (page: Page): Status | undefined => {
    const { pending, failure } = viewOf(page);
    if (failure) return { tone: "danger", text: t("jobs.failed") };
    if (pending) return { tone: "textMuted", icon: "hourglass-outline", text: t("jobs.describe.working") };
    return page.description ? undefined : { tone: "warning", text: t("capture.notRead") };
  };
  const entriesFor = (page: Page, index: number): MenuEntry[] => [
    // An imported page keeps the place that its number gives it.
    ...([-1, 1] as const)
      .filter((by) => page.number === null && body.pages[index + by])
      .map((by): MenuEntry => ({
        ...words(by < 0 ? "pages.moveUp" : "pages.moveDown"),
        icon: by < 0 ? "arrow-up" : "arrow-down",
        onPress: () =>
          tell(movePage(services, id, page.id, by), t("pages.moved", { number: index + by + 1 })),
      })),
    {
      ...words("pages.remove"),
      icon: "trash-outline",
      onPress() {
        setChosen({ page, index });
        removal.open();
      },
    },
  ];
  const chosenNumber = chosen ? pageNumber(chosen.page, chosen.index) : 0;

  return (
    <>
      <FlatList
        data={body.pages}
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Title>{t("pages.open.label")}</Title>}
        renderItem={({ item: page, index }) => {
          const number = pageNumber(page, index);
          const entries = body.pages.length > 1 ? entriesFor(page, index) : [];
          return (
            <View style={styles.line}>
              <View style={styles.card}>
                <RowGroup>
                  <Row
                    ref={refOf(page.id)}
                    icon="document-text-outline"
                    label={t("capture.page", { number })}
                    hint={t("pages.goHint")}
                    status={statusOf(page)}
                    actions={entries.map(({ label, onPress }) => ({ label, run: onPress }))}
                    onPress={() => stack.popTo("Capture", { id, place: startOf(page.id) })}
                  />
                </RowGroup>
              </View>
              {entries.length > 0 && (
                <RoundButton
                  {...words("pages.edit", { number })}
                  icon="ellipsis-horizontal"
                  onPress={() => {
                    setChosen({ page, index });
                    menu.open();
                  }}
                />
              )}
            </View>
          );
        }}
      />
      {chosen && (
        <>
          <MenuSheet
            sheet={menu}
            title={t("capture.page", { number: chosenNumber })}
            entries={entriesFor(chosen.page, chosen.index)}
          />
          <Confirm
            sheet={removal}
            title={t("pages.removeTitle", { number: chosenNumber })}
            text={t("pages.removeText")}
            onConfirm={() => tell(removePage(services, id, chosen.page.id), t("items.deleted"))}
          />
        </>
      )}
    </>
  );
}

const useStyles = stylesFor(({ space, column }) =>
  StyleSheet.create({
    list: { ...column, gap: space.sm, paddingVertical: space.md },
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    card: { flex: 1 },
  }),
);
