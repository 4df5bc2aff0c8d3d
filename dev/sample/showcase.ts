import type { Block } from "@/contract/blocks";
import { newPage, type Capture } from "@/utils/records/capture";
import type { QuizCard } from "@/utils/records/cards";
import type { Recording } from "@/utils/records/recording";
import type { Job } from "@/utils/records/shared";
import { sampleLibrary, type Makings, type StoredLibrary } from "./library";

type Touches<Item> = Record<string, (item: Item, makings: Makings) => void>;

const CARDS = {
  "Where does photosynthesis happen?": "In the chloroplasts.",
  "What do the light reactions release?": "Oxygen.",
  "What are stomata?": "Pores in a leaf.",
};

const blocksOf = (text: string): Block[] => [{ type: "paragraph", sentences: [{ text }] }];

const failed = (type: Job["type"], error: NonNullable<Job["failure"]>["error"], subject = ""): Job[] => [
  { type, subject, since: 1, failure: { error } },
];

const CAPTURES: Touches<Capture> = {
  "Photosynthesis worksheet"(item, { sampler, file }) {
    for (const page of item.body.pages) {
      page.description = file({ ...sampler.text(100), warnings: ["cut_right"] });
      page.check = file([{ first: "16", second: "18", sentence: "The leaf has 16 veins." }]);
    }
    const cards = Object.entries(CARDS).map(([question, answer]): QuizCard => ({
      ...{ id: sampler.id(), language: "en", origin: null, due: item.createdAt, memory: null },
      question: blocksOf(question),
      answer: blocksOf(answer),
    }));
    item.deck = { file: file(cards), count: cards.length, nextDue: item.createdAt };
  },
  "Lab notes"(item, { sampler, file }) {
    for (const page of item.body.pages) page.description = file({ ...sampler.text(60), truncated: true });
  },
  "Torn page"(item, { sampler }) {
    const page = newPage(sampler.id(), { image: item.body.pages[0]?.image });
    item.body.pages = [page];
    item.jobs = failed("describe", "timeout", page.id);
  },
  "Locked exam"(item, { file }) {
    item.body = { pages: [], questions: [], source: { file: file({}, "pdf"), pageCount: null } };
    item.jobs = failed("readDocument", "password_required");
  },
  Textbook(item, { file }) {
    const source = { file: file({}, "pdf"), pageCount: 320, requestsNeeded: 320 };
    item.body = { pages: [], questions: [], source };
  },
};

const LECTURES: Touches<Recording> = {
  "Cell biology, week 3"(item) {
    item.body.bookmarks = [20, 45];
  },
  Statistics(item, { sampler, file }) {
    item.transcript = file({ ...sampler.text(60), gaps: [{ start: 10, end: 40 }] });
    item.body.interruptions = [{ at: 50, seconds: 45 }];
    item.jobs = failed("summarize", "rate_limit", "medium");
  },
};

/** A small library with an item in each state that a screen can show. An item's title tells which. */
export function showcase(): StoredLibrary {
  const [captures, lectures] = [Object.keys(CAPTURES), Object.keys(LECTURES)];
  const counts = { captures: captures.length, lectures: lectures.length, chats: 3 };
  return sampleLibrary({ ...counts, lectureMinutes: 1, chatMessages: 2, seed: 1 }, (item, makings) => {
    if (item.kind === "capture") {
      item.title = captures[makings.number - 1] ?? "";
      CAPTURES[item.title]?.(item, makings);
    } else if (item.kind === "recording") {
      item.title = lectures[makings.number - 1] ?? "";
      LECTURES[item.title]?.(item, makings);
    }
  });
}
