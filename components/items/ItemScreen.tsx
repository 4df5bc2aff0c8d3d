import type { ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { EmptyState, Waiting } from "@/components/common/States";
import { ReaderProvider } from "@/context/reading";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useItem } from "@/hooks/useItem";
import { useItemReader } from "@/hooks/useReading";
import { useWords } from "@/hooks/useWords";
import type { Item, ListedKind } from "@/utils/records/items";
import type { StackRoutes } from "@/utils/routes";
import { DeleteButton } from "./DeleteItem";

interface ItemScreenProps<K extends ListedKind> {
  kind: K;
  params: StackRoutes["Capture"];
  /** Stands in for an item that does not exist yet. */
  unsaved?: Item<K>;
  children(item: Item<K>): ReactNode;
}

/** Opens an item with a reader of its own, or says why it cannot be opened. */
export function ItemScreen<K extends ListedKind>({ kind, params, unsaved, children }: ItemScreenProps<K>) {
  const { t } = useWords();
  const { item, problem } = useItem(kind, params.id);
  const reader = useItemReader(params);
  const shown = problem === "gone" ? unsaved : item;
  const trouble = problem && !shown ? t(`errors.${problem}`) : undefined;
  useAnnouncement(trouble, { spoken: true });

  if (shown) return <ReaderProvider value={reader}>{children(shown)}</ReaderProvider>;
  return trouble ? (
    <Page title={t("items.cannotOpen")}>
      <EmptyState icon="alert-circle-outline" text={trouble}>
        {problem === "damaged" && <DeleteButton item={{ kind, id: params.id }} />}
      </EmptyState>
    </Page>
  ) : (
    <Page>
      <Waiting text={t("common.loading")} />
    </Page>
  );
}
