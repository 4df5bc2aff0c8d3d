import type { MenuEntries } from "@/components/common/MoreMenu";
import { useCondition, useServices } from "@/context/services";
import { useNewChat, useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { requestJob } from "@/services/jobs/request";
import type { Item, ListedKind } from "@/utils/records/items";

/** The ways to study a lecture or a document, once it has text. */
export function useStudyMenu(item: Item<ListedKind>): MenuEntries {
  const services = useServices();
  const { words } = useWords();
  const stack = useStack();
  const newChat = useNewChat();
  const online = useCondition("online");
  if (item.kind === "conversation") return [];

  const source = { kind: item.kind, id: item.id };
  const hasText =
    item.kind === "recording" ? item.transcript !== null : item.body.pages.some((page) => page.description);
  return [
    hasText && {
      ...words("study.ask"),
      icon: "chatbubbles-outline",
      onPress: () => newChat(source),
    },
    (hasText || item.deck !== null) && {
      ...words("study.quiz"),
      icon: "albums-outline",
      onPress: () => {
        if (!item.deck && online) void services.notices.attempt(requestJob(services, source, "quiz"));
        stack.navigate("Deck", { source });
      },
    },
  ];
}
