import { useState } from "react";
import { AskingPage } from "@/components/chat/AskingPage";
import { Turn } from "@/components/chat/Turn";
import { Button } from "@/components/common/Button";
import { Title } from "@/components/common/Frame";
import { Banner, EmptyState, StatusLine } from "@/components/common/States";
import { ConfirmDelete } from "@/components/items/DeleteItem";
import { ItemMenu } from "@/components/items/ItemMenu";
import { ItemScreen } from "@/components/items/ItemScreen";
import { Suggestions } from "@/components/study/Suggestions";
import { useReader } from "@/context/reading";
import { useServices } from "@/context/services";
import { LIMITS } from "@/contract/limits";
import { useMaterial } from "@/hooks/useMaterial";
import { useReaderState, useSections } from "@/hooks/useReading";
import { useSheet } from "@/hooks/useSheet";
import type { ScreenProps } from "@/hooks/useStack";
import { useTurns } from "@/hooks/useTurns";
import { useWords } from "@/hooks/useWords";
import { emptyChat, sendMessage } from "@/services/chat/sendMessage";
import { NEW_CHAT } from "@/services/library/memos";
import type { Conversation } from "@/utils/records/conversation";

export function ConversationScreen({ route: { params } }: ScreenProps<"Conversation">) {
  const services = useServices();
  const [unsaved] = useState(() => emptyChat(services, params.id, params.about ?? null));
  return (
    <ItemScreen kind="conversation" params={params} unsaved={unsaved}>
      {(chat) => <Chat chat={chat} />}
    </ItemScreen>
  );
}

function Chat({ chat }: { chat: Conversation }) {
  const services = useServices();
  const { t, words } = useWords();
  const reader = useReader();
  const confirmDelete = useSheet();
  const { turns, damaged, showEarlier, showLater, showNewest } = useTurns(chat);
  useSections(turns.map(({ section }) => section));
  const material = useMaterial(chat.about);
  const orphaned = material.deleted ? t("study.aboutDeleted") : undefined;
  const saved = chat.messageCount > 0;
  const last = turns[turns.length - 1];

  // The page opens on the newest question, unless the reader has a place to show.
  const followReader = useReaderState(({ visited }) => visited !== null);

  const send = async (text: string) => {
    reader.cue(null);
    showNewest();
    await sendMessage(services, chat, text);
  };

  return (
    <AskingPage
      home={last?.section.id}
      action={
        saved && (
          <ItemMenu
            item={chat}
            last={{ ...words("items.delete"), icon: "trash-outline", onPress: confirmDelete.open }}
          />
        )
      }
      composer={{
        field: words("chat.field"),
        memoId: saved ? chat.id : NEW_CHAT,
        maxLength: LIMITS.typedChars,
        unavailable: last?.view.pending ? t("chat.waitFirst") : orphaned,
        send,
      }}
    >
      <Title>{chat.title || t("chat.new.label")}</Title>
      {material.title && (
        <StatusLine
          tone="textMuted"
          icon="library-outline"
          text={t("study.about", { title: material.title })}
        />
      )}
      {orphaned && <StatusLine tone="warning" text={orphaned} />}
      {!saved && chat.about && <Suggestions send={send} />}
      {!saved && (
        <EmptyState icon="school-outline" text={t(chat.about ? "study.invitation" : "chat.invitation")} />
      )}
      {showEarlier && (
        <Button {...words("chat.earlier")} size="small" icon="arrow-up" onPress={showEarlier} />
      )}
      {damaged && <Banner tone="danger" text={t("chat.damaged")} />}
      {turns.map((turn) => (
        <Turn
          key={turn.section.id}
          chat={chat}
          turn={turn}
          reveal={turn === last && !showLater && (turn.view.pending === true || !followReader)}
        />
      ))}
      {showLater && <Button {...words("chat.later")} size="small" icon="arrow-down" onPress={showLater} />}
      <ConfirmDelete leave sheet={confirmDelete} item={chat} />
    </AskingPage>
  );
}
