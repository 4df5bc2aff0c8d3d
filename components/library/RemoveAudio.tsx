import { useCallback, useState } from "react";
import { Button } from "@/components/common/Button";
import { Confirm } from "@/components/common/Confirm";
import { RowGroup } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { EmptyState, Waiting } from "@/components/common/States";
import { useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useAwaited } from "@/hooks/useAwaited";
import { useSheet } from "@/hooks/useSheet";
import { useShowMore } from "@/hooks/useShowMore";
import { useWords } from "@/hooks/useWords";
import { removeAudio } from "@/services/lectures/removeAudio";
import { removableAudio, type RemovableAudio } from "@/services/library/space";
import { sizeText, totalSize } from "@/utils/sizes";
import { dateText } from "@/utils/wording";

/** Frees space by removing the audio of lectures that the student chooses. */
export function RemoveAudio({ onRemoved }: { onRemoved(): void }) {
  const services = useServices();
  const { t, words } = useWords();
  const choosing = useSheet();
  const confirm = useSheet();
  const { busy, run } = useAction();
  const [chosen, setChosen] = useState<RemovableAudio[]>([]);
  const size = sizeText(t, totalSize(chosen));
  const remove = async () => {
    for (const { id } of chosen) await removeAudio(services, id);
    services.notices.confirm(t("space.freed", { size }));
  };
  const finish = () => {
    setChosen([]);
    onRemoved();
  };
  return (
    <>
      <Button {...words("space.choose")} icon="volume-mute-outline" busy={busy} onPress={choosing.open} />
      <Sheet sheet={choosing} title={t("space.choose.label")} dismiss={words("common.cancel")}>
        <Lectures chosen={chosen} onChange={setChosen} />
        {chosen.length > 0 && (
          <Button
            label={t("space.remove.label", { size })}
            hint={t("items.delete.hint")}
            variant="filled"
            onPress={() => choosing.close(confirm.open)}
          />
        )}
      </Sheet>
      <Confirm
        sheet={confirm}
        title={t("space.removeTitle", { count: chosen.length })}
        text={t("space.removeText")}
        confirm={words("space.remove", { size })}
        onConfirm={() => run(() => remove().finally(finish))}
      />
    </>
  );
}

function Lectures({
  chosen,
  onChange,
}: {
  chosen: RemovableAudio[];
  onChange(chosen: RemovableAudio[]): void;
}) {
  const services = useServices();
  const { t, words } = useWords();
  const { language } = useLook();
  const { shown, showMore, refAt } = useShowMore(10, 30);
  const { value: lectures, error } = useAwaited(useCallback(() => removableAudio(services), [services]));
  if (error) return <EmptyState icon="alert-circle-outline" text={t("errors.unexpected")} />;
  if (!lectures) return <Waiting text={t("common.loading")} />;
  if (lectures.length === 0) return <EmptyState icon="mic-outline" text={t("space.noAudio")} />;
  return (
    <RowGroup>
      {lectures.slice(0, shown).map((lecture, index) => {
        const others = chosen.filter(({ id }) => id !== lecture.id);
        const ticked = others.length < chosen.length;
        return (
          <Row
            key={lecture.id}
            ref={refAt(index)}
            label={lecture.title}
            hint={t("space.tickHint")}
            details={[dateText(t, language, lecture.createdAt), sizeText(t, lecture.size)]}
            choice={{ role: "checkbox", chosen: ticked }}
            onPress={() => onChange(ticked ? others : [...others, lecture])}
          />
        );
      })}
      {lectures.length > shown && (
        <Button {...words("space.more")} variant="text" icon="chevron-down" onPress={showMore} />
      )}
    </RowGroup>
  );
}
