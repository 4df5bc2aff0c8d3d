import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { useServices, useSetting } from "@/context/services";
import type { Language } from "@/contract/languages";
import { useRecital } from "@/hooks/useRecital";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { loadLocale } from "@/locales";
import { regionOf, voiceMenu, type Voice } from "@/utils/voices";
import { RadioRows } from "./RadioRows";

/** A language and its voice, with a sheet in which to hear and choose another. */
export function VoiceRow({ language, installed }: { language: Language; installed: readonly Voice[] }) {
  const { t } = useWords();
  const { settings, notices } = useServices();
  const sheet = useSheet();
  const recital = useRecital();
  const saved = useSetting("voices");
  const title = t(`languages.${language}`);
  const voices = voiceMenu(language, installed, (number) => t("voices.numbered", { number }));
  const current = voices.find(({ id }) => id === saved[language]);

  const choose = async (voice: Voice | undefined) => {
    const others = Object.fromEntries(Object.entries(saved).filter(([other]) => other !== language));
    await settings.update({ voices: voice ? { ...others, [language]: voice.id } : others });
    recital.start([{ text: (await loadLocale(language)).settings.sample, language }]);
  };

  return (
    <>
      <Row
        label={title}
        hint={t("voices.languageHint")}
        details={[current?.name ?? t(voices.length > 0 ? "voices.usual" : "voices.none")]}
        unavailable={voices.length > 0 ? undefined : t("reader.noVoice", { language: title })}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={title}>
        <RadioRows label={title}>
          {[undefined, ...voices].map((voice) => (
            <Row
              key={voice?.id ?? ""}
              label={voice?.name ?? t("voices.usual")}
              hint={t("voices.chooseHint")}
              details={[voice && regionOf(voice)]}
              choice={{ role: "radio", chosen: voice === current }}
              onPress={() => void notices.attempt(choose(voice))}
            />
          ))}
        </RadioRows>
      </Sheet>
    </>
  );
}
