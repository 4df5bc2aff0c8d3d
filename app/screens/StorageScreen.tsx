import { useReducer } from "react";
import { Heading } from "@/components/common/Heading";
import { Page } from "@/components/common/Page";
import { BackupControls } from "@/components/library/BackupControls";
import { RemoveAudio } from "@/components/library/RemoveAudio";
import { SpaceInUse } from "@/components/library/SpaceInUse";
import { useBackups } from "@/hooks/useBackups";
import { useWords } from "@/hooks/useWords";

export function StorageScreen() {
  const { t } = useWords();
  const [measurement, measureAgain] = useReducer((count: number) => count + 1, 0);
  const backups = useBackups(measureAgain);
  return (
    <Page title={t("space.title")}>
      <BackupControls backups={backups} />
      <Heading>{t("space.inUse")}</Heading>
      <SpaceInUse key={measurement} />
      <RemoveAudio onRemoved={measureAgain} />
    </Page>
  );
}
