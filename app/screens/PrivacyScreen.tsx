import { AppText } from "@/components/common/AppText";
import { Title } from "@/components/common/Frame";
import { Heading } from "@/components/common/Heading";
import { Card, Spread } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { SpeakButton } from "@/components/reader/SpeakButton";
import { useRecital } from "@/hooks/useRecital";
import { useWords } from "@/hooks/useWords";

const TOPICS = ["stays", "sent", "kept", "deleting"] as const;

export function PrivacyScreen() {
  const { t } = useWords();
  const { speaking, start, stop } = useRecital();
  const topics = TOPICS.map((topic) => ({
    title: t(`privacy.${topic}.title`),
    text: t(`privacy.${topic}.text`),
  }));
  const speak = () => start(topics.flatMap(({ title, text }) => [{ text: title }, { text }]));
  return (
    <Page>
      <Spread>
        <Title>{t("privacy.open.label")}</Title>
        <SpeakButton speaking={speaking} speak={speak} stop={stop} />
      </Spread>
      {topics.map(({ title, text }) => (
        <Card key={title}>
          <Heading reading variant="reading">
            {title}
          </Heading>
          <AppText reading variant="reading">
            {text}
          </AppText>
        </Card>
      ))}
    </Page>
  );
}
