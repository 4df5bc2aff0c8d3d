import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Title } from "@/components/common/Frame";
import { ButtonRow } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { Banner, EmptyState, Waiting } from "@/components/common/States";
import { ItemScreen } from "@/components/items/ItemScreen";
import { JobStatus } from "@/components/items/JobStatus";
import { CardEditor } from "@/components/study/CardEditor";
import { CardList } from "@/components/study/CardList";
import { DeckMenu } from "@/components/study/DeckMenu";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useCardEditing } from "@/hooks/useCardEditing";
import { useFiles } from "@/hooks/useFiles";
import { useJobs, useOfflineReason } from "@/hooks/useJobs";
import { useStack, type ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { requestJob } from "@/services/jobs/request";
import { deckSchema } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import type { Item } from "@/utils/records/items";
import { dropJob } from "@/utils/records/jobs";
import { titleOf } from "@/utils/wording";

export function DeckScreen({ route }: ScreenProps<"Deck">) {
  const { source } = route.params;
  return (
    <ItemScreen kind={source.kind} params={source}>
      {(item) => <Deck source={source} item={item} />}
    </ItemScreen>
  );
}

function Deck({ source, item }: { source: SourceRef; item: Item<SourceRef["kind"]> }) {
  const services = useServices();
  const { t, words } = useWords();
  const stack = useStack();
  const { run } = useAction();
  const offline = useOfflineReason();
  const editing = useCardEditing(source);
  const view = useJobs(item)("quiz");
  const file = item.deck?.file;
  const cards = useFiles(source, [file], deckSchema)(file);

  return (
    <Page action={cards && <DeckMenu source={source} />}>
      <View>
        <Title>{t("deck.title")}</Title>
        <AppText color="textMuted">{titleOf(t, item)}</AppText>
      </View>
      {Array.isArray(cards) && (
        <Button
          {...words("deck.review")}
          variant="filled"
          icon="albums-outline"
          onPress={() => stack.navigate("Review", { source })}
        />
      )}
      <JobStatus item={source} view={view} />
      {!cards && !view.job && <EmptyState icon="albums-outline" text={t("deck.empty")} />}
      {cards === "damaged" ? (
        <Banner tone="danger" text={t("errors.damaged")} />
      ) : (
        <ButtonRow>
          {view.job ? (
            <Button
              {...words("common.cancel")}
              icon="close-circle-outline"
              onPress={() => run(() => services.library.update(source, (draft) => dropJob(draft, "quiz")))}
            />
          ) : (
            <Button
              label={t(cards ? "deck.makeMore" : "deck.make.label")}
              hint={t("deck.make.hint")}
              icon="sparkles-outline"
              unavailable={offline}
              onPress={() => run(() => requestJob(services, source, "quiz"))}
            />
          )}
          <Button {...words("deck.add")} icon="add" onPress={() => editing.open(null)} />
        </ButtonRow>
      )}
      {cards === "loading" && <Waiting text={t("common.loading")} />}
      {Array.isArray(cards) && <CardList cards={cards} onOpen={editing.open} />}
      <CardEditor editing={editing} />
    </Page>
  );
}
