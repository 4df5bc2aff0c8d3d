import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { useCondition } from "@/context/services";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PhotoTaking } from "@/hooks/usePhotoTaking";
import { useWords } from "@/hooks/useWords";

/** Says that a photo looks dark or blurred, before a request is spent on it. */
export function Doubt({ taking: { doubt, doubted, keepDoubted } }: { taking: PhotoTaking }) {
  const { t, words } = useWords();
  const faults = doubted.flatMap(({ fault }, index) => (fault ? [{ fault, number: index + 1 }] : []));
  const [title = "", ...others] = faults.map(({ fault, number }) =>
    doubted.length > 1 ? t(`vision.faults.${fault}.numbered`, { number }) : t(`vision.faults.${fault}.title`),
  );
  const advice = [...new Set(faults.map(({ fault }) => t(`vision.faults.${fault}.advice`)))];
  // A screen reader reads the dialog's title by itself.
  const unheard = !useCondition("screenReader") && doubt.visible;
  useAnnouncement(unheard ? [title, ...others, ...advice].join("\n") : undefined, { spoken: true });
  return (
    <Sheet sheet={doubt} title={title} dismiss={words("vision.takeAnother")}>
      <AppText>{[...others, ...advice].join("\n")}</AppText>
      <Button {...words("vision.useAnyway")} onPress={keepDoubted} />
    </Sheet>
  );
}
