import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { StatusLine } from "@/components/common/States";
import { ON_WEB } from "@/components/common/web";
import { BlockView } from "@/components/reader/BlockView";
import type { BlockProps } from "@/components/reader/Paragraph";
import { SectionCard } from "@/components/reader/SectionCard";
import { stylesFor } from "@/context/look";
import { useCondition } from "@/context/services";
import type { TimeSpan } from "@/contract/results";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ShownText } from "@/hooks/useLectureTexts";
import { useWords } from "@/hooks/useWords";
import type { Player } from "@/services/lectures/player";
import { gapText } from "@/utils/gapText";
import { spanOf } from "@/utils/lectures/timedText";
import type { SavedText } from "@/utils/records/shared";
import { clockText } from "@/utils/wording";

interface Timing {
  bookmarks: readonly number[];
  /** None once the audio has been removed. */
  player?: Player;
}

export function TranscriptCard({
  transcript: { text, section },
  ...timing
}: Timing & { transcript: ShownText }) {
  const { t } = useWords();
  const noSpeech = text?.blocks.length === 0 && !text.gaps ? t("transcript.noSpeech") : undefined;
  useAnnouncement(noSpeech ?? section.warnings.join("\n"), { spoken: true });
  return (
    <SectionCard
      title={t("export.transcript")}
      section={section}
      renderBlock={(block) => text && <TimedParagraph {...block} {...timing} text={text} />}
    >
      {noSpeech && <StatusLine tone="warning" text={noSpeech} />}
    </SectionCard>
  );
}

/** A paragraph under its time, with the bookmarks and gaps that fall in its stretch of the lecture. */
const TimedParagraph = memo(function TimedParagraph(props: BlockProps & Timing & { text: SavedText }) {
  const { text, bookmarks, player, ...block } = props;
  const styles = useStyles();
  const { t, words } = useWords();
  // A phone's screen reader has the time's button as the paragraph's action, which halves the swipes through a lecture.
  const hasAction = useCondition("screenReader") && !ON_WEB;
  const start = text.times?.[block.index]?.[0] ?? 0;
  const span = spanOf(text.times ?? [], block.index);
  const inSpan = (seconds: number) => seconds >= span.start && seconds < span.end;
  const gaps = text.gaps?.filter((gap) => inSpan(gap.start)) ?? [];
  const time = clockText(t, start);
  const playFrom = words("player.playFrom", { time });

  const gapMark = (gap: TimeSpan) =>
    player ? (
      <Button
        key={gap.start}
        label={gapText(t, gap)}
        hint={playFrom.hint}
        size="small"
        icon="play-circle-outline"
        onPress={() => player.play(gap.start)}
      />
    ) : (
      <StatusLine key={gap.start} tone="warning" text={gapText(t, gap)} />
    );

  return (
    <>
      {gaps.filter((gap) => gap.start < start).map(gapMark)}
      {player ? (
        <View aria-hidden={hasAction} style={styles.time}>
          <Button
            {...playFrom}
            text={time}
            variant="text"
            size="small"
            icon="play-circle-outline"
            onPress={() => player.play(start)}
          />
        </View>
      ) : (
        <StatusLine tone="textMuted" icon="time-outline" text={time} />
      )}
      {bookmarks.filter(inSpan).map((at) => (
        <StatusLine
          key={at}
          tone="textMuted"
          icon="bookmark"
          text={t("recorder.bookmarkAt", { time: clockText(t, at) })}
        />
      ))}
      <BlockView {...block} actions={player && [{ label: playFrom.label, run: () => player.play(start) }]} />
      {gaps.filter((gap) => gap.start >= start).map(gapMark)}
    </>
  );
});

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({ time: { alignSelf: "flex-start", marginStart: -space.sm } }),
);
