import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { RowGroup } from "@/components/common/Layout";
import { SwitchRow } from "@/components/common/Row";
import { Banner, ProgressBar, Waiting } from "@/components/common/States";
import { useServices } from "@/context/services";
import { useCatalog } from "@/hooks/useCatalog";
import { useWords } from "@/hooks/useWords";
import type { Backups, BackupState } from "@/services/backup/backups";

/** Progress is announced by the clock, so that quick work says only how it ended. */
const FIRST_NEWS_MS = 1000;
const NEWS_MS = 15_000;

/** Back Up and Restore. The one that runs turns into Cancel, so focus stays where it is. */
export function BackupControls({ backups }: { backups: Backups }) {
  const { t, words } = useWords();
  const { running, outcome } = useStore(backups.state);
  const empty = useCatalog(({ shelves }) => Object.values(shelves).every(({ length }) => !length));
  const [audio, setAudio] = useState(true);
  const busy = running && t("backup.busy");
  const cancel = { ...words("common.cancel"), icon: "close", onPress: () => backups.cancel() } as const;
  const { path } = outcome ?? {};
  return (
    <>
      {running?.task === "backUp" ? (
        <Button {...cancel} />
      ) : (
        <Button
          {...words("backup.backUp")}
          variant="filled"
          icon="archive-outline"
          unavailable={busy ?? (empty ? t("backup.empty") : undefined)}
          onPress={() => void backups.backUp({ audio })}
        />
      )}
      {running?.task === "backUp" && <Progress {...running} />}
      <RowGroup>
        <SwitchRow
          {...words("backup.audio")}
          icon="mic-outline"
          unavailable={busy}
          value={audio}
          onChange={setAudio}
        />
      </RowGroup>
      {running?.task === "restore" ? (
        <Button {...cancel} />
      ) : (
        <Button
          {...words("backup.restore")}
          icon="download-outline"
          unavailable={busy}
          onPress={() => void backups.restore()}
        />
      )}
      {running?.task === "restore" && <Progress {...running} />}
      {outcome && (
        <Banner tone={outcome.tone} text={outcome.text}>
          {path && (
            <Button
              {...words("backup.share")}
              size="small"
              icon="share-outline"
              onPress={() => void backups.share(path)}
            />
          )}
        </Banner>
      )}
      <AppText color="textMuted">{t("backup.about")}</AppText>
    </>
  );
}

type Running = NonNullable<BackupState["running"]>;

function Progress({ task, percent }: Running) {
  const { t } = useWords();
  return percent === undefined ? (
    <Waiting text={t("common.loading")} />
  ) : (
    <Meter task={task} percent={percent} />
  );
}

function Meter({ task, percent }: Required<Running>) {
  const { narrator } = useServices();
  const { t } = useWords();
  const text = t(`backup.${task}.working`, { percent });
  const tell = useEffectEvent(() => narrator.announce(text, "backup"));
  useEffect(() => {
    const first = setTimeout(() => tell(), FIRST_NEWS_MS);
    const later = setInterval(() => tell(), NEWS_MS);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, []);
  return <ProgressBar text={text} fraction={percent / 100} />;
}
