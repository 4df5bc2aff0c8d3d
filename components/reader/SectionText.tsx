import { Fragment, startTransition, useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Banner } from "@/components/common/States";
import { useRange } from "@/hooks/useRange";
import { useReaderState } from "@/hooks/useReading";
import { useWords } from "@/hooks/useWords";
import type { Section } from "@/utils/sections";
import { BlockView } from "./BlockView";
import type { BlockProps } from "./Paragraph";

/** A screenful is drawn at once, and the rest follows in steps that leave the screen free to answer. */
const FIRST_BLOCKS = 8;
const STEP_BLOCKS = 16;
const STEP_MS = 150;

export interface SectionTextProps {
  section: Section;
  /** Draws a block with something of the screen's own round it. */
  renderBlock?(props: BlockProps): ReactNode;
}

const plainBlock = (props: BlockProps) => <BlockView {...props} />;

export function SectionText({ section, renderBlock = plainBlock }: SectionTextProps) {
  const { id, blocks, language, warnings, notes } = section;
  const { words } = useWords();
  const current = useReaderState(({ place }) =>
    place?.section === id && blocks[place.block] ? place.block : undefined,
  );
  const [range, setRange] = useRange({ from: 0, to: FIRST_BLOCKS }, STEP_BLOCKS, current);
  const from = range.from < blocks.length ? range.from : 0;
  const unfinished = range.to <= blocks.length;
  useEffect(() => {
    if (!unfinished) return;
    const grow = () => setRange((now) => ({ ...now, to: now.to + STEP_BLOCKS }));
    const timer = setTimeout(() => startTransition(grow), STEP_MS);
    return () => clearTimeout(timer);
  }, [unfinished, range.to, setRange]);

  const banners = (texts: readonly string[]) =>
    texts.map((text) => <Banner key={text} tone="warning" text={text} />);
  return (
    <>
      {banners(warnings)}
      {from > 0 && (
        <Button
          {...words("reader.earlier")}
          size="small"
          icon="arrow-up"
          onPress={() => setRange({ ...range, from: 0 })}
        />
      )}
      {blocks.length > 0 && (
        <View>
          {blocks.slice(from, range.to).map((block, offset) => (
            <Fragment key={from + offset}>
              {renderBlock({
                section: id,
                index: from + offset,
                block,
                language: block.language ?? language,
              })}
            </Fragment>
          ))}
        </View>
      )}
      {banners(notes)}
    </>
  );
}
