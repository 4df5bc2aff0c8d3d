import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chips";
import { Card, Spread } from "@/components/common/Layout";
import { MenuSheet } from "@/components/common/MoreMenu";
import { RoundButton } from "@/components/common/RoundButton";
import { Slider } from "@/components/common/Slider";
import { Banner } from "@/components/common/States";
import { PLAYBACK_RATES, SKIP_SEC } from "@/constants/recording";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import type { Player } from "@/services/lectures/player";
import type { Recording } from "@/utils/records/recording";
import { clockText, durationText } from "@/utils/wording";

/** The slider moves by the longest of these that gives it at least this many stops. */
const SLIDER_STEPS_SEC = [300, 60, 30, 10];
const SLIDER_STOPS = 12;
const LEAST_STEP_SEC = 5;

interface PlayerProps {
  player: Player;
  recording: Recording;
}

export function PlayerCard({ player, recording }: PlayerProps) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { narrator } = useServices();
  const { positionSec, playing, rate, failed } = useStore(player.state);
  const { durationSec } = recording;

  const step = SLIDER_STEPS_SEC.find((seconds) => durationSec >= seconds * SLIDER_STOPS) ?? LEAST_STEP_SEC;
  const spokenSec = playing ? positionSec - (positionSec % step) : positionSec;
  const speedWords = (value: number) => words("player.speed", { rate: t("player.rate", { rate: value }) });
  const nextRate =
    PLAYBACK_RATES[PLAYBACK_RATES.findIndex((value) => value === rate) + 1] ?? PLAYBACK_RATES[0];

  const skipper = (way: "back" | "forward", seconds: number) => (
    <RoundButton
      label={t(`player.${way}`)}
      hint={t("player.position.hint")}
      icon={`play-${way}`}
      onPress={() => {
        const to = Math.min(positionSec + seconds, durationSec || Infinity);
        player.seek(to);
        if (!playing) narrator.announce(durationText(t, to), "player");
      }}
    />
  );

  return (
    <Card>
      <View style={styles.controls}>
        <View style={styles.transport}>
          {skipper("back", -SKIP_SEC)}
          <RoundButton
            {...words(playing ? "player.pause" : "player.play")}
            main
            icon={playing ? "pause" : "play"}
            onPress={() =>
              playing ? player.pause() : player.play(positionSec === durationSec ? 0 : undefined)
            }
          />
          {skipper("forward", SKIP_SEC)}
        </View>
        <Chip
          {...speedWords(rate)}
          text={t("player.rate", { rate })}
          style={styles.speed}
          onPress={() => {
            player.setRate(nextRate);
            if (!playing) narrator.announce(speedWords(nextRate).label, "player");
          }}
        />
      </View>
      <View>
        <Slider
          {...words("player.position")}
          value={positionSec}
          max={durationSec}
          step={step}
          valueText={t("player.positionOf", {
            time: durationText(t, spokenSec),
            length: durationText(t, durationSec),
          })}
          onChange={(seconds) => player.seek(seconds)}
        />
        <Spread aria-hidden style={styles.timeline}>
          <AppText bold>{clockText(t, positionSec)}</AppText>
          <AppText color="textMuted">{clockText(t, durationSec)}</AppText>
        </Spread>
      </View>
      {recording.body.bookmarks.length > 0 && <Bookmarks player={player} recording={recording} />}
      {failed && <Banner tone="danger" text={t("player.failed")} />}
    </Card>
  );
}

function Bookmarks({ player, recording }: PlayerProps) {
  const { t, words } = useWords();
  const sheet = useSheet();
  return (
    <>
      <Button {...words("player.bookmarks")} size="small" icon="bookmark-outline" onPress={sheet.open} />
      <MenuSheet
        sheet={sheet}
        title={t("player.bookmarks.label")}
        entries={recording.body.bookmarks.map((at) => ({
          ...words("player.playFrom", { time: clockText(t, at) }),
          icon: "bookmark-outline",
          onPress: () => player.play(at),
        }))}
      />
    </>
  );
}

const useStyles = stylesFor(({ space, size, direction, narrow }) => {
  // Time runs from left to right in every language.
  const flexDirection = direction === "rtl" ? "row-reverse" : "row";
  return StyleSheet.create({
    controls: {
      flexDirection: narrow ? "column" : "row",
      flexWrap: narrow ? "nowrap" : "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      gap: space.sm,
    },
    transport: { flexDirection, alignItems: "center", gap: space.md },
    timeline: { flexDirection },
    speed: { paddingHorizontal: space.md, minHeight: size.dockSmall },
  });
});
