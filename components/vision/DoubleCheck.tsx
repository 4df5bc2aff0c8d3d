import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Heading } from "@/components/common/Heading";
import { Card, Spread } from "@/components/common/Layout";
import { Banner } from "@/components/common/States";
import { JobStatus } from "@/components/items/JobStatus";
import { SpeakButton } from "@/components/reader/SpeakButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFiles } from "@/hooks/useFiles";
import { useJobs } from "@/hooks/useJobs";
import { useRecital } from "@/hooks/useRecital";
import { useWords } from "@/hooks/useWords";
import { differencesSchema, type Capture, type Page } from "@/utils/records/capture";

/** What a second reading of the page found. It says whether the two agree, and never that either is right. */
export function DoubleCheck({ capture, page }: { capture: Capture; page: Page }) {
  const { t } = useWords();
  const view = useJobs(capture)("doubleCheck", page.id);
  const stored = useFiles(capture, [page.check], differencesSchema)(page.check);
  const recital = useRecital();
  const differences = !view.job && Array.isArray(stored) ? stored : undefined;
  const verdict =
    differences && (differences.length ? t("check.differ", { count: differences.length }) : t("check.agree"));
  const [awaited, setAwaited] = useState(false);
  if (view.pending && !awaited) setAwaited(true);
  useAnnouncement(awaited ? verdict : undefined, { spoken: true });
  if (!view.job && !differences) return null;

  const lines = (differences ?? []).map(({ first, second, sentence, language }) => ({
    sentence: { text: sentence, language },
    summary:
      first && second ? t("check.both", { first, second }) : t("check.onlyOne", { text: first || second }),
  }));
  const speak = () => recital.start(lines.flatMap(({ summary, sentence }) => [{ text: summary }, sentence]));
  return (
    <Card>
      <Spread>
        <Heading color="primaryText">{t("check.start.label")}</Heading>
        {lines.length > 0 && <SpeakButton speaking={recital.speaking} speak={speak} stop={recital.stop} />}
      </Spread>
      <JobStatus item={capture} view={view} />
      {verdict && <Banner tone={lines.length > 0 ? "warning" : "textMuted"} text={verdict} />}
      {lines.map(({ summary, sentence }, index) => (
        <View key={index} accessible>
          <AppText reading bold>
            {summary}
          </AppText>
          <AppText reading language={sentence.language}>
            {sentence.text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
