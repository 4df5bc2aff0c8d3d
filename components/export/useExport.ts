import { useEffect, useRef, useState } from "react";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { exportItem, shareExport, type ExportChoice } from "@/services/export/exportItem";
import type { ItemRef, ListedKind } from "@/utils/records/items";
import { tidy } from "@/utils/tidy";

const PAGES_BETWEEN_NEWS = 25;

interface Exporting {
  /** For a ProgressBar, while the file is being made. */
  progress: { text: string; fraction: number } | null;
  start(choice: ExportChoice): void;
}

/**
 * Makes a file and shares it. Unmounting cancels that. `makeWay` clears the screen for the share sheet or an error,
 * and then calls back.
 */
export function useExport(item: ItemRef<ListedKind>, makeWay = (then: () => void) => then()): Exporting {
  const services = useServices();
  const { t, narrator, notices } = services;
  const { busy, run } = useAction();
  const [fraction, setFraction] = useState(0);
  const underWay = useRef<AbortController>(undefined);
  useEffect(() => () => underWay.current?.abort(), []);

  const onPage = (number: number, total: number) => {
    setFraction(number / total);
    if (number % PAGES_BETWEEN_NEWS === 0)
      narrator.announce(t("capture.pageOf.label", { number, total }), "export");
  };

  const make = async (choice: ExportChoice) => {
    underWay.current = new AbortController();
    const { signal } = underWay.current;
    setFraction(0);
    narrator.announce(t("export.working"), "export");
    const made = exportItem(services, item, choice, { signal, onPage });
    await tidy(made);
    if (signal.aborted) return;
    makeWay(() => void notices.attempt(made.then((file) => file && shareExport(services, file))));
  };

  return {
    progress: busy ? { text: t("export.working"), fraction } : null,
    start: (choice) => run(() => make(choice)),
  };
}
