import { Button } from "@/components/common/Button";
import { Frame } from "@/components/common/Frame";
import { ItemList } from "@/components/items/ItemList";
import { TabTop } from "@/components/items/TabTop";
import { useJobStatus } from "@/components/items/useJobStatus";
import { DueCards } from "@/components/study/DueCards";
import { useLook } from "@/context/look";
import { useNewChat } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { turnCount } from "@/services/chat/turns";
import { turnSection } from "@/services/library/contents";
import { isPending } from "@/utils/records/jobs";
import type { Job } from "@/utils/records/shared";
import { dateText } from "@/utils/wording";

const failedAt =
  (turn: number) =>
  ({ subject, failure }: Job) =>
    subject === turnSection(turn) && failure?.error !== "stopped";

export function ChatScreen() {
  const { t, words } = useWords();
  const { language } = useLook();
  const newChat = useNewChat();
  const statusOf = useJobStatus();
  return (
    <Frame place="tab">
      <ItemList
        kind="conversation"
        top={
          <TabTop title={t("tabs.Chat.label")}>
            <Button {...words("chat.new")} variant="filled" icon="add" onPress={() => newChat()} />
            <DueCards />
          </TabTop>
        }
        heading={t("chat.listHeading")}
        empty={{ icon: "chatbubbles-outline", text: t("chat.empty") }}
        factsOf={({ title, updatedAt, about, jobs, messageCount }) => ({
          icon: about ? "library-outline" : "chatbubble-outline",
          label: title,
          details: [dateText(t, language, updatedAt)],
          status: statusOf(jobs.find(isPending) ?? jobs.find(failedAt(turnCount({ messageCount }) - 1))),
        })}
      />
    </Frame>
  );
}
