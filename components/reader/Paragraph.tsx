import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import type { ControlAction } from "@/components/common/Control";
import { stylesFor, useLook } from "@/context/look";
import { useCondition } from "@/context/services";
import type { Block } from "@/contract/blocks";
import { plainText } from "@/contract/plainText";
import { useCopy } from "@/hooks/useCopy";
import { useReaderState } from "@/hooks/useReading";
import { useWords } from "@/hooks/useWords";
import { directionOf } from "@/utils/languages";
import { Highlight } from "./Highlight";
import { Readable } from "./Readable";

export interface BlockProps {
  section: string;
  index: number;
  block: Block;
  /** The block's own, or else its section's. */
  language: string;
  /** Offered to a screen reader beside reading and pausing. */
  actions?: readonly ControlAction[];
}

export interface ParagraphProps extends BlockProps {
  /** The block's sentences that it holds, if not all of them. */
  from?: number;
  to?: number;
  /** What a screen reader says before the text. */
  kind?: string;
  bold?: boolean;
}

/** The sentence of this block that the reader is at, or -1. */
export const useCurrentSentence = ({ section, index }: Pick<BlockProps, "section" | "index">) =>
  useReaderState(({ place }) => (place?.section === section && place.block === index ? place.sentence : -1));

/** A block of text, with the reader's sentence highlighted. */
export function Paragraph(props: ParagraphProps) {
  const { section, index, block, language, actions = [], from = 0, to = Infinity, kind, bold } = props;
  const styles = useStyles();
  const { space, direction } = useLook();
  const { t } = useWords();
  const copy = useCopy();
  // TalkBack would stop on selectable text as well as on the paragraph that holds it, so it gets an action instead.
  const talkBack = useCondition("screenReader") && Platform.OS === "android";
  const current = useCurrentSentence({ section, index });
  const isRead = current >= from && current < to;

  const place = { section, block: index, sentence: from };
  const textOf = (start: number, end: number) =>
    plainText([{ ...block, sentences: block.sentences.slice(start, end) }]);
  const whole = textOf(from, to);
  const run = (text: string) =>
    text !== "" && (
      <AppText
        reading
        selectable={!talkBack}
        language={language}
        variant={block.type === "heading" && block.level <= 2 ? "subtitle" : "reading"}
        bold={bold || block.type === "heading"}
        style={block.type === "code" && styles.code}
      >
        {text}
      </AppText>
    );

  return (
    <Readable
      place={place}
      role={block.type === "heading" ? "heading" : "text"}
      // The screen's title is level 1, and each card's is level 2.
      level={block.type === "heading" ? 3 : undefined}
      label={kind ? `${kind} ${whole}` : whole}
      language={language}
      actions={talkBack ? [{ label: t("chat.copy.label"), run: () => copy(whole) }, ...actions] : actions}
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
        {run(isRead ? textOf(from, current) : whole)}
        {isRead && (
          <Highlight place={{ ...place, sentence: current }}>{run(textOf(current, current + 1))}</Highlight>
        )}
        {isRead && run(textOf(current + 1, to))}
      </View>
    </Readable>
  );
}

const useStyles = stylesFor(({ space, corner }) =>
  StyleSheet.create({
    paragraph: { flexDirection: "row", gap: space.sm, paddingVertical: space.sm, borderRadius: corner.small },
    opposite: { flexDirection: "row-reverse" },
    bullet: { flexShrink: 0 },
    lines: { flex: 1 },
    code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
  }),
);
