import { Page } from "@/components/common/Page";
import { Banner } from "@/components/common/States";
import { ExportPdfButton } from "@/components/export/ExportPdfButton";
import { DeleteButton } from "@/components/items/DeleteItem";
import { ItemScreen } from "@/components/items/ItemScreen";
import { JobStatus, RetryButton } from "@/components/items/JobStatus";
import { AudioPanel } from "@/components/lectures/AudioPanel";
import { RecordingHeading } from "@/components/lectures/RecordingHeading";
import { RecordingMenu } from "@/components/lectures/RecordingMenu";
import { SummaryPanel } from "@/components/lectures/SummaryPanel";
import { TranscriptCard } from "@/components/lectures/TranscriptCard";
import { Dock } from "@/components/reader/Dock";
import { useLectureTexts } from "@/hooks/useLectureTexts";
import { usePlayer } from "@/hooks/usePlayer";
import type { ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { Recording } from "@/utils/records/recording";
import type { StackRoutes } from "@/utils/routes";

export function RecordingScreen({ route: { params } }: ScreenProps<"Recording">) {
  // `play` is kept from the reader, because here it starts the audio.
  return (
    <ItemScreen key={params.id} kind="recording" params={{ id: params.id, place: params.place }}>
      {(recording) => <RecordingDetail recording={recording} params={params} />}
    </ItemScreen>
  );
}

function RecordingDetail({ recording, params }: { recording: Recording; params: StackRoutes["Recording"] }) {
  const { t } = useWords();
  const texts = useLectureTexts(recording);
  const { transcript, summary } = texts;
  const player = usePlayer(recording, transcript.text, params);
  const { audioRemoved, bookmarks } = recording.body;
  return (
    <Page action={<RecordingMenu recording={recording} />} footer={<Dock home={summary.section.id} />}>
      <RecordingHeading recording={recording} />
      <JobStatus item={recording} view={transcript.view} />
      {transcript.text?.gaps && !transcript.view.job && !audioRemoved && (
        <Banner tone="warning" text={t("transcript.hasGaps")}>
          <RetryButton item={recording} type="transcribe" subject="" />
        </Banner>
      )}
      <AudioPanel recording={recording} player={player} />
      <SummaryPanel recording={recording} {...texts} />
      <ExportPdfButton recording={recording} part="transcript" />
      <DeleteButton item={recording} />
      {recording.transcript && (
        <TranscriptCard
          transcript={transcript}
          bookmarks={bookmarks}
          player={audioRemoved ? undefined : player}
        />
      )}
    </Page>
  );
}
