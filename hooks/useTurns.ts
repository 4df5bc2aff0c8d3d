import { placeOfTurn, turnCount } from "@/services/chat/turns";
import type { JobView } from "@/services/jobs/jobView";
import { turnSection } from "@/services/library/contents";
import { sectionFor } from "@/services/reader/sectionFor";
import type { Quoted } from "@/services/study/quotes";
import { sheetSchema, type ChatMessage, type Conversation } from "@/utils/records/conversation";
import type { Section } from "@/utils/sections";
import { useFiles } from "./useFiles";
import { useJobs } from "./useJobs";
import { useQuotes } from "./useQuotes";
import { useRange } from "./useRange";
import { useReaderState } from "./useReading";
import { useWords } from "./useWords";

/** A chat opens on its last few turns, which also keeps the newest answer a few swipes from the top. */
const FIRST_TURNS = 3;
const MORE_TURNS = 10;

export interface ShownTurn {
  question: ChatMessage;
  answer: ChatMessage;
  section: Section;
  view: JobView;
  /** The checked sources that are still there. */
  quotes: Quoted[];
}

/** The turns of a chat that are on the screen. */
export function useTurns(chat: Conversation) {
  const { t } = useWords();
  const jobOf = useJobs(chat);
  const total = turnCount(chat);
  const newest = { from: Math.max(0, total - FIRST_TURNS), to: Infinity };
  const reading = useReaderState(({ place }) =>
    place && Number(place.section) < total ? Number(place.section) : undefined,
  );
  const [range, setRange] = useRange(newest, FIRST_TURNS, reading);
  const numbers = Array.from(
    { length: Math.min(range.to, total) - range.from },
    (_, offset) => range.from + offset,
  );
  const names = numbers.map((number) => chat.body.sheets[placeOfTurn(number).sheet]);
  const sheets = names.map(useFiles(chat, names, sheetSchema));

  const stored = numbers.flatMap((number, index) => {
    const sheet = sheets[index];
    const [question, answer] = Array.isArray(sheet) ? sheet.slice(placeOfTurn(number).at) : [];
    return question && answer ? [{ id: turnSection(number), question, answer }] : [];
  });
  const quoteAt = useQuotes(stored.flatMap(({ answer }) => answer.grounding?.citations ?? []));

  const turns = stored.map(({ id, question, answer }): ShownTurn => {
    const view = jobOf("chat", id);
    const section = sectionFor(t, id, answer.answer ?? null, view);
    const turn = { question, answer, view, section, quotes: [] };
    if (!chat.about || !answer.answer || section.phase === "growing") return turn;

    const quotes = answer.grounding?.citations.map(quoteAt) ?? [];
    const notes = section.notes.concat(
      quotes.length === 0 ? t("study.unsourced") : [],
      quotes.includes(null) ? t("study.sourceGone") : [],
      answer.grounding?.partial ? t("study.partial") : [],
    );
    return { ...turn, section: { ...section, notes }, quotes: quotes.flatMap((quote) => quote ?? []) };
  });

  return {
    turns,
    damaged: sheets.includes("damaged"),
    showEarlier: range.from > 0 && (() => setRange({ ...range, from: Math.max(0, range.from - MORE_TURNS) })),
    showLater: range.to < total && (() => setRange({ ...range, to: range.to + MORE_TURNS })),
    showNewest: () => setRange(range.to < total ? newest : { ...range, to: Infinity }),
  };
}
