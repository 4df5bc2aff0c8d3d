import { useCallback } from "react";
import { AppText } from "@/components/common/AppText";
import { Card, Spread } from "@/components/common/Layout";
import { Banner, Waiting } from "@/components/common/States";
import { useServices } from "@/context/services";
import { useAwaited } from "@/hooks/useAwaited";
import { useWords } from "@/hooks/useWords";
import { spaceInUse } from "@/services/library/space";
import { sizeText, totalSize } from "@/utils/sizes";

/** Measuring walks every file, so it is done once: give it a new `key` to measure again. */
export function SpaceInUse() {
  const services = useServices();
  const { t } = useWords();
  const { value: parts, error } = useAwaited(useCallback(() => spaceInUse(services), [services]));
  if (error) return <Banner tone="danger" text={t("errors.unexpected")} />;
  if (!parts) return <Waiting text={t("common.loading")} />;
  return (
    <Card>
      {[{ kind: "all", size: totalSize(parts) } as const, ...parts].map(({ kind, size }) => (
        <Spread key={kind} accessible>
          <AppText bold={kind === "all"}>{t(`space.of.${kind}`)}</AppText>
          <AppText bold={kind === "all"}>{sizeText(t, size)}</AppText>
        </Spread>
      ))}
    </Card>
  );
}
