import { useRef, type ReactNode } from "react";
import type { View } from "react-native";
import { Heading } from "@/components/common/Heading";
import { Card, Spread } from "@/components/common/Layout";
import { CardHeadingContext } from "@/context/focus";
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
  const heading = useRef<View>(null);
  return (
    <Card>
      <Spread>
        <Heading ref={heading} color="primaryText">
          {title}
        </Heading>
        {text.section.blocks.length > 0 && <SpeakSection section={text.section} />}
      </Spread>
      <CardHeadingContext value={heading}>
        <SectionText key={text.section.id} {...text} />
        {children}
      </CardHeadingContext>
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
