import { Choices } from "@/components/common/Chips";
import { Heading } from "@/components/common/Heading";
import { READING_SPEEDS } from "@/constants/speech";
import { useServices, useSetting } from "@/context/services";
import { useWords } from "@/hooks/useWords";

export function SpeedChoices({ onChosen }: { onChosen?(): void }) {
  const { t } = useWords();
  const { settings, notices } = useServices();
  return (
    <>
      <Heading>{t("speed.title")}</Heading>
      <Choices
        label={t("speed.title")}
        options={READING_SPEEDS.map((value) => ({
          value,
          label: t(`speed.${value}`),
          hint: t("speed.chooseHint"),
        }))}
        value={useSetting("readingSpeed")}
        onChange={(readingSpeed) => void notices.attempt(settings.update({ readingSpeed }).then(onChosen))}
      />
    </>
  );
}
