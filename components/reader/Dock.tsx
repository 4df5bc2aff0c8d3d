import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Chip, Choices } from "@/components/common/Chips";
import type { PressProps } from "@/components/common/Control";
import { Heading } from "@/components/common/Heading";
import type { IconName } from "@/components/common/Icon";
import { RoundButton } from "@/components/common/RoundButton";
import { Sheet } from "@/components/common/Sheet";
import { READING_SPEEDS } from "@/constants/speech";
import { stylesFor, useLook } from "@/context/look";
import { useReader } from "@/context/reading";
import { useServices, useSetting } from "@/context/services";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { useReaderState } from "@/hooks/useReading";
import { useSheet } from "@/hooks/useSheet";
import { useTextWidth } from "@/hooks/useTextWidth";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";
import { positionIn, sectionOf, startOf, STEP_UNITS } from "@/utils/sections";
import { SpeedChoices } from "./SpeedChoices";

/** The reader's controls. `home` is the section that Play starts when the reader has no place yet. */
export function Dock({ home }: { home?: string }) {
  const styles = useStyles();
  const { low } = useLook();
  const { t, words } = useWords();
  const { settings, notices } = useServices();
  const reader = useReader();
  const { sections, place: current, playing, unit } = useReaderState((state) => state);
  const speed = useSetting("readingSpeed");
  const options = useSheet();
  const typing = useKeyboardShown();
  const roomy = useRoomFor([t(`reader.units.${unit}`), t(`speed.${speed}`)]);

  const readable = sections.filter(({ blocks }) => blocks.length > 0);
  const section = sectionOf(sections, current) ?? readable.find(({ id }) => id === home) ?? readable[0];
  if (!section || readable.length === 0 || (typing && !playing)) return null;
  const place = current?.section === section.id ? current : startOf(section.id);
  const position = positionIn(section, place);
  const nextSpeed = READING_SPEEDS[(READING_SPEEDS.indexOf(speed) + 1) % READING_SPEEDS.length];

  const side = (icon: IconName, text: string, control: PressProps) => (
    <View style={styles.side}>
      {roomy ? (
        <Chip {...control} text={text} maxScale={PINNED_SCALE} />
      ) : (
        <RoundButton {...control} icon={icon} />
      )}
    </View>
  );
  const stepper = (way: "previous" | "next") => (
    <RoundButton
      label={t(`reader.${way}.${unit}`)}
      hint={t("reader.stepHint")}
      icon={way === "next" ? "play-skip-forward" : "play-skip-back"}
      onPress={() => reader.step(place, way === "next" ? 1 : -1)}
    />
  );

  return (
    <View style={styles.dock}>
      {!low && position.total > 0 && (
        <AppText centered variant="caption" color="textMuted" maxScale={PINNED_SCALE}>
          {t("reader.position", position)}
        </AppText>
      )}
      <View style={styles.controls}>
        {side("options-outline", t(`reader.units.${unit}`), {
          ...words("reader.options", { unit: t(`reader.units.${unit}`) }),
          onPress: options.open,
        })}
        {stepper("previous")}
        <RoundButton
          {...words(playing ? "reader.pause" : "reader.play")}
          main
          icon={playing ? "pause" : "play"}
          onPress={() => (playing ? reader.pause() : reader.play(place))}
        />
        {stepper("next")}
        {side("speedometer-outline", t(`speed.${speed}`), {
          ...words("reader.speed", { speed: t(`speed.${speed}`) }),
          onPress: () => void notices.attempt(settings.update({ readingSpeed: nextSpeed })),
        })}
      </View>
      <Sheet sheet={options} title={t("reader.optionsTitle")}>
        <Button {...words("reader.spell")} icon="text-outline" onPress={() => reader.spell(place)} />
        <Heading>{t("reader.moveBy")}</Heading>
        <Choices
          label={t("reader.moveBy")}
          options={STEP_UNITS.map((value) => ({
            value,
            label: t(`reader.units.${value}`),
            hint: t("reader.unitHint"),
          }))}
          value={unit}
          onChange={(chosen) => reader.setUnit(chosen)}
        />
        <SpeedChoices />
      </Sheet>
    </View>
  );
}

/** Whether each of these words fits in a chip beside the three circles. */
function useRoomFor(texts: string[]): boolean {
  const { size, space, width } = useLook();
  const widthOf = useTextWidth("body", PINNED_SCALE);
  const room = (width - size.dockLarge - 2 * size.dockSmall) / 2 - 3 * space.sm - space.xs;
  return texts.every((text) => widthOf(text, { bold: true }) <= room);
}

const useStyles = stylesFor(({ colors, space, size }) =>
  StyleSheet.create({
    dock: {
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    controls: {
      flexDirection: "row",
      alignItems: "center",
      alignSelf: "center",
      gap: space.xs,
      width: "100%",
      maxWidth: size.page,
      paddingBottom: space.xs,
    },
    side: { flex: 1, alignItems: "center" },
  }),
);
