import { useLook } from "@/context/look";
import { useSheet, type SheetControl } from "@/hooks/useSheet";
import { useTextWidth } from "@/hooks/useTextWidth";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import { Button } from "./Button";
import type { PressProps } from "./Control";
import type { IconName } from "./Icon";
import { RowGroup } from "./Layout";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

export interface MenuEntry extends Pick<PressProps, "label" | "hint" | "onPress" | "unavailable"> {
  icon: IconName;
}

export type MenuEntries = readonly (MenuEntry | false | null | undefined)[];

/** A list of things to do. The chosen one runs once the sheet has closed. */
export function MenuSheet({
  sheet,
  title,
  entries,
}: {
  sheet: SheetControl;
  title: string;
  entries: MenuEntries;
}) {
  return (
    <Sheet sheet={sheet} title={title}>
      <RowGroup>
        {entries.map(
          (entry) =>
            entry && (
              <Row
                key={entry.label}
                {...entry}
                details={[entry.unavailable]}
                onPress={() => sheet.close(entry.onPress)}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

/** The one button behind which a screen keeps what it needs less often. */
export function MoreMenu({ entries }: { entries: MenuEntries }) {
  const { words } = useWords();
  const sheet = useSheet();
  const more = words("common.more");
  const { width, size } = useLook();
  const widthOf = useTextWidth("body", PINNED_SCALE);
  // The header keeps to one line, so where this does not fit beside Back, its icon stands alone.
  const fits = widthOf(words("common.back").label + more.label, { bold: true }) + 2 * size.button <= width;
  return (
    <>
      <Button
        {...more}
        text={fits ? undefined : ""}
        variant="text"
        size="small"
        icon="ellipsis-horizontal-circle-outline"
        maxScale={PINNED_SCALE}
        onPress={sheet.open}
      />
      <MenuSheet sheet={sheet} title={more.label} entries={entries} />
    </>
  );
}
