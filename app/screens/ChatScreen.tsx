import { Button } from "@/components/common/Button";
import { Frame } from "@/components/common/Frame";
import { ItemList } from "@/components/items/ItemList";
import { TabTop } from "@/components/items/TabTop";
import { DueCards } from "@/components/study/DueCards";
import { useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useJobStatus } from "@/components/items/useJobStatus";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { isPending } from "@/utils/records/jobs";
import { dateText } from "@/utils/wording";

export function ChatScreen() {
  const { t, words } = useWords();
  const { language } = useLook();
  const { device } = useServices();
  const stack = useStack();
  const statusOf = useJobStatus();
  return (
    <Frame place="tab">
      <ItemList
        kind="conversation"
        top={
          <TabTop title={t("tabs.Chat.label")}>
            <Button
              {...words("chat.new")}
              variant="filled"
              icon="add"
              onPress={() => stack.navigate("Conversation", { id: device.system.newId() })}
            />
            <DueCards />
          </TabTop>
        }
        heading={t("chat.listHeading")}
        empty={{ icon: "chatbubbles-outline", text: t("chat.empty") }}
        factsOf={({ title, updatedAt, about, jobs }) => ({
          icon: about ? "library-outline" : "chatbubble-outline",
          label: title,
          details: [dateText(t, language, updatedAt)],
          status: statusOf(jobs.find(isPending)),
        })}
      />
    </Frame>
  );
}
