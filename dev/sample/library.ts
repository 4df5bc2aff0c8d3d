import { plainText } from "@/contract/plainText";
import { entryOf } from "@/services/library/entries";
import { itemFileName, pathOf } from "@/services/library/folder";
import { newPage, type Capture } from "@/utils/records/capture";
import { SHEET_LENGTH, type ChatMessage, type Conversation } from "@/utils/records/conversation";
import { serialize } from "@/utils/records/format";
import { itemSchema, settle, type Item, type Kind } from "@/utils/records/items";
import type { Recording } from "@/utils/records/recording";
import { PICTURE, Sampler, SOUND, times } from "./sampler";

const COURSES = ["Cell biology", "Biochemistry", "Genetics", "Plant science"];
const FIRST_DAY = Date.UTC(2024, 8, 2, 9);
const HOUR_MS = 3_600_000;
const SPOKEN_TOKENS_A_MINUTE = 220;

interface Sizes {
  captures: number;
  lectures: number;
  chats: number;
  lectureMinutes?: number;
  chatMessages?: number;
  seed: number;
}

/** What a phone stores: AsyncStorage's rows, and files by path. */
export interface StoredLibrary {
  keys: Map<string, string>;
  files: Map<string, string | Uint8Array>;
}

/** What an item is made from. `file` stores a value or bytes in its folder, and returns the name. */
export interface Makings {
  sampler: Sampler;
  number: number;
  base: Omit<Item<"course">, "kind" | "title" | "body">;
  file(content: object, extension?: string): string;
}

/** A library of any size. The same seed gives the same one. Its text is of a real length, and its media are tiny. */
export function sampleLibrary(sizes: Sizes, adapt?: (item: Item, makings: Makings) => void): StoredLibrary {
  const { captures, lectures, chats, lectureMinutes = 50, chatMessages = 6, seed } = sizes;
  const { keys, files }: StoredLibrary = { keys: new Map(), files: new Map() };
  const sampler = new Sampler(seed);
  const courseIds: string[] = [];

  const add = (kind: Kind, count: number, make: (makings: Makings) => Item) =>
    times(count, (index) => {
      const id = sampler.id();
      const createdAt = new Date(FIRST_DAY + (index * 5 + sampler.below(4)) * HOUR_MS).toISOString();
      const courseId = courseIds[index % (COURSES.length + 1)] ?? null;
      const base = { id, createdAt, changedAt: createdAt, revision: 1, courseId, jobs: [], deck: null };
      const file = (content: object, extension = "json") => {
        const name = `${sampler.id()}.${extension}`;
        files.set(
          pathOf({ kind, id }, name),
          content instanceof Uint8Array ? content : JSON.stringify(content),
        );
        return name;
      };
      const makings = { sampler, number: index + 1, base, file };
      const item = itemSchema.parse(make(makings));
      adapt?.(item, makings);
      settle(item);
      const { body, ...record } = item;
      files.set(pathOf(item, itemFileName(item.revision)), serialize(item));
      keys.set(entryOf(record).key, serialize(record));
      return id;
    });

  courseIds.push(...add("course", COURSES.length, course));
  add("capture", captures, capture);
  add("recording", lectures, (makings) => lecture(makings, lectureMinutes));
  add("conversation", chats, (makings) => chat(makings, chatMessages));
  return { keys, files };
}

function course({ number, base }: Makings): Item {
  return { ...base, kind: "course", title: COURSES[number - 1] ?? "", body: {} };
}

function capture({ sampler, number, base, file }: Makings): Capture {
  const pages = times(number % 10 === 2 ? 4 : 1, () =>
    newPage(sampler.id(), { image: file(PICTURE, "png"), description: file(sampler.text(450)) }),
  );
  const questions = pages.slice(0, number % 4 === 1 ? 1 : 0).map((page) => ({
    id: sampler.id(),
    captureId: base.id,
    pageId: page.id,
    question: "What does the diagram show?",
    answer: file(sampler.text(100)),
    status: "answered" as const,
    createdAt: base.createdAt,
  }));
  return {
    ...base,
    ...{ imagePath: null, description: null, errorCode: null, pageCount: 0, questionCount: 0 },
    kind: "capture",
    title: `Worksheet ${number}`,
    status: "described",
    body: { pages, questions, source: null },
  };
}

function lecture({ sampler, number, base, file }: Makings, minutes: number): Recording {
  const transcript = sampler.text(minutes * SPOKEN_TOKENS_A_MINUTE);
  const gap = (minutes * 60) / transcript.blocks.flatMap(({ sentences }) => sentences).length;
  let said = 0;
  transcript.times = transcript.blocks.map(({ sentences }) => sentences.map(() => Math.round(gap * said++)));
  const { id: recordingId, createdAt } = base;
  return {
    ...base,
    kind: "recording",
    title: `Lecture ${number}`,
    audioPath: file(SOUND, "wav"),
    durationSec: minutes * 60,
    status: "transcribed",
    transcript: file(transcript),
    language: "en",
    body: {
      summaries: [
        { id: sampler.id(), recordingId, style: "medium", text: file(sampler.text(270)), createdAt },
      ],
      bookmarks: [sampler.below(minutes * 60)],
      audioRemoved: false,
    },
  };
}

function chat({ sampler, number, base, file }: Makings, messageCount: number): Conversation {
  const { id: conversationId, createdAt } = base;
  const message = () => ({ id: sampler.id(), conversationId, createdAt, status: "done" as const });
  const messages = times(Math.ceil(messageCount / 2), (turn): ChatMessage[] => {
    const answer = sampler.text(250);
    return [
      { ...message(), role: "user", text: `Explain step ${turn + 1} of exercise ${number}` },
      { ...message(), role: "assistant", text: plainText(answer.blocks), answer },
    ];
  }).flat();
  const sheets = times(Math.ceil(messages.length / SHEET_LENGTH), (sheet) =>
    file(messages.slice(sheet * SHEET_LENGTH, (sheet + 1) * SHEET_LENGTH)),
  );
  return {
    ...base,
    kind: "conversation",
    title: messages[0]?.text ?? "",
    updatedAt: createdAt,
    messageCount: messages.length,
    about: null,
    body: { sheets },
  };
}
