import { useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control, type ControlAction } from "@/components/common/Control";
import { stylesFor, useLook } from "@/context/look";
import { useReader, useReveal } from "@/context/reading";
import { useCondition, useServices } from "@/context/services";
import type { Block } from "@/contract/blocks";
import { plainText } from "@/contract/plainText";
import { useReaderState } from "@/hooks/useReading";
import { useWords } from "@/hooks/useWords";
import { directionOf } from "@/utils/languages";

export interface BlockProps {
  section: string;
  index: number;
  block: Block;
  /** The block's own, or else its section's. */
  language: string;
  /** Offered to a screen reader beside reading and pausing. */
  actions?: readonly ControlAction[];
}

/** The sentence of this block that the reader is at, or -1. */
export const useCurrentSentence = ({ section, index }: Pick<BlockProps, "section" | "index">) =>
  useReaderState(({ place }) => (place?.section === section && place.block === index ? place.sentence : -1));

/** A block of text: one swipe for a screen reader, and one tap to read from it. */
export function Paragraph({ section, index, block, language, actions = [] }: BlockProps) {
  const styles = useStyles();
  const { space, direction } = useLook();
  const { t } = useWords();
  const { narrator } = useServices();
  const screenReader = useCondition("screenReader");
  const reader = useReader();
  const reveal = useReveal();
  const current = useCurrentSentence({ section, index });
  const highlight = useRef<View>(null);
  useEffect(() => {
    if (current >= 0) reveal(highlight.current);
  }, [reveal, current]);

  const place = { section, block: index, sentence: 0 };
  const textOf = (from: number, to?: number) =>
    plainText([{ ...block, sentences: block.sentences.slice(from, to) }]);
  const whole = textOf(0);
  const run = (text: string) =>
    text !== "" && (
      <AppText
        reading
        // TalkBack would stop on selectable text as well as on the paragraph that holds it.
        selectable={!(screenReader && Platform.OS === "android")}
        language={language}
        variant={block.type === "heading" && block.level <= 2 ? "subtitle" : "reading"}
        bold={block.type === "heading"}
        style={block.type === "code" && styles.code}
      >
        {text}
      </AppText>
    );

  return (
    <Control
      role={block.type === "heading" ? "heading" : "text"}
      // The screen's title is level 1, and each card's is level 2.
      level={block.type === "heading" ? 3 : undefined}
      label={whole}
      hint={t("reader.paragraphHint")}
      language={language}
      onPress={() => reader.play(place)}
      actions={[
        { label: t("reader.fromHere"), run: () => reader.play(place) },
        { label: t("reader.pause.label"), run: () => narrator.silence() },
        ...actions,
      ]}
      style={[
        styles.paragraph,
        directionOf(language) !== direction && styles.opposite,
        block.type === "list" && { marginStart: Math.min(block.depth, 3) * space.md },
      ]}
    >
      {block.type === "list" && !block.ordered && (
        <AppText aria-hidden reading variant="reading" color="primaryText" style={styles.bullet}>
          •
        </AppText>
      )}
      <View style={styles.lines}>
        {run(current < 0 ? whole : textOf(0, current))}
        {current >= 0 && (
          <View ref={highlight} collapsable={false} testID="current-sentence" style={styles.current}>
            {run(textOf(current, current + 1))}
          </View>
        )}
        {current >= 0 && run(textOf(current + 1))}
      </View>
    </Control>
  );
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    paragraph: { flexDirection: "row", gap: space.sm, paddingVertical: space.sm, borderRadius: corner.small },
    opposite: { flexDirection: "row-reverse" },
    bullet: { flexShrink: 0 },
    lines: { flex: 1 },
    current: {
      paddingHorizontal: space.sm,
      paddingVertical: 2,
      borderStartWidth: 4,
      borderStartColor: colors.primary,
      borderTopEndRadius: corner.small,
      borderBottomEndRadius: corner.small,
      backgroundColor: colors.highlight,
    },
    code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
  }),
);
