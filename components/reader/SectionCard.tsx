import type { ReactNode } from "react";
import { Heading } from "@/components/common/Heading";
import { Card, Spread } from "@/components/common/Layout";
import { useReader } from "@/context/reading";
import { useReaderState } from "@/hooks/useReading";
import { phraseAt, startOf, type Section } from "@/utils/sections";
import { SectionText, type SectionTextProps } from "./SectionText";
import { SpeakButton } from "./SpeakButton";

interface SectionCardProps extends SectionTextProps {
  title: string;
  /** Comes after the text: its job's status, and its buttons. */
  children?: ReactNode;
}

/** An AI text under its heading. Speak/Stop comes before the text, so that silence is one swipe from the heading. */
export function SectionCard({ title, children, ...text }: SectionCardProps) {
  return (
    <Card>
      <Spread>
        <Heading color="primaryText">{title}</Heading>
        {text.section.blocks.length > 0 && <SpeakSection section={text.section} />}
      </Spread>
      <SectionText key={text.section.id} {...text} />
      {children}
    </Card>
  );
}

function SpeakSection({ section }: { section: Section }) {
  const reader = useReader();
  const speaking = useReaderState(({ playing, place }) => playing && place?.section === section.id);
  const speak = () => {
    const { place } = reader.state.getState();
    reader.play(place?.section === section.id && phraseAt(section, place) ? place : startOf(section.id));
  };
  return <SpeakButton speaking={speaking} speak={speak} stop={() => reader.pause()} />;
}
