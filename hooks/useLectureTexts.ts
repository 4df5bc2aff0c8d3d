import { useState } from "react";
import { useReader } from "@/context/reading";
import { summaryStyleSchema, type SummaryStyle } from "@/contract/requests";
import type { JobView } from "@/services/jobs/jobView";
import { summarySection, TRANSCRIPT_SECTION } from "@/services/library/contents";
import { sectionFor, type Loaded } from "@/services/reader/sectionFor";
import { gapText } from "@/utils/gapText";
import { summaryOf, type Recording } from "@/utils/records/recording";
import { savedTextSchema, type SavedText } from "@/utils/records/shared";
import type { Section } from "@/utils/sections";
import { useFiles } from "./useFiles";
import { useJobs } from "./useJobs";
import { useReaderState, useSections } from "./useReading";
import { useWords } from "./useWords";

const STYLES = summaryStyleSchema.options;

export interface ShownText {
  text: SavedText | null;
  section: Section;
  view: JobView;
}

/** A recording's transcript and the chosen style's summary, handed to the reader. The style follows the reading. */
export function useLectureTexts(recording: Recording) {
  const { t } = useWords();
  const reader = useReader();
  const jobOf = useJobs(recording);

  const read = useReaderState(({ place }) =>
    STYLES.find((style) => summarySection(style) === place?.section),
  );
  const [style, setStyle] = useState(recording.body.summaries.at(-1)?.style ?? "short");
  if (read && read !== style) setStyle(read);

  const files = [recording.transcript, ...recording.body.summaries.map(({ text }) => text)];
  const textOf = useFiles(recording, files, savedTextSchema);

  const shown = (id: string, loaded: Loaded<SavedText>, view: JobView, hidden: boolean): ShownText => {
    const text = typeof loaded === "string" ? null : loaded;
    return { text, view, section: { ...sectionFor(t, id, loaded, view), hidden } };
  };
  const gapsOf = ({ text }: ShownText) => text?.gaps?.map((gap) => gapText(t, gap)) ?? [];

  const made = shown(
    summarySection(style),
    textOf(summaryOf(recording, style)?.text),
    jobOf("summarize", style),
    false,
  );
  const summary = { ...made, section: { ...made.section, notes: [...made.section.notes, ...gapsOf(made)] } };
  // Nobody wants hours of a lecture read out unasked, so the transcript arrives as a hidden text does.
  const heard = shown(TRANSCRIPT_SECTION, textOf(recording.transcript), jobOf("transcribe"), true);
  const transcript = { ...heard, section: { ...heard.section, warnings: gapsOf(heard) } };
  const others = STYLES.filter((other) => other !== style).map((other) =>
    shown(summarySection(other), null, { pending: jobOf("summarize", other).pending }, true),
  );
  useSections([summary, transcript, ...others].map(({ section }) => section));

  return {
    style,
    summary,
    transcript,
    choose(chosen: SummaryStyle) {
      if (read && read !== chosen) reader.cue(null);
      setStyle(chosen);
    },
  };
}
