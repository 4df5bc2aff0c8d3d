import type { IconName } from "@/components/common/Icon";
import { RowGroup } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import { ProgressBar } from "@/components/common/States";
import type { SheetControl } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { whyNoAudio, type ExportFormat } from "@/services/export/exportItem";
import type { Item, ListedKind } from "@/utils/records/items";
import { useExport } from "./useExport";

/** What the Export sheet holds. It stays open while the file is made, and closing it cancels. */
export function ExportFormats({ item, sheet }: { item: Item<ListedKind>; sheet: SheetControl }) {
  const { t, words } = useWords();
  const { progress, start } = useExport(item, sheet.close);
  const row = (format: ExportFormat, icon: IconName, unavailable?: string) => (
    <Row
      {...words(`export.formats.${format}`)}
      icon={icon}
      unavailable={unavailable}
      details={[unavailable]}
      onPress={() => start({ format })}
    />
  );
  return (
    <>
      {progress && <ProgressBar {...progress} />}
      <RowGroup>
        {row("pdf", "document-outline")}
        {row("html", "globe-outline")}
        {row("text", "document-text-outline")}
        {item.kind === "recording" && row("audio", "mic-outline", whyNoAudio(t, item))}
      </RowGroup>
    </>
  );
}
