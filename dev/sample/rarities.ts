import type { Block } from "@/contract/blocks";
import type { Keeper } from "@/services/backup/transfer";
import { changeAnswer } from "@/services/chat/turns";
import { removeAudio } from "@/services/lectures/removeAudio";
import { changeCards } from "@/services/study/deck";
import { newPage } from "@/utils/records/capture";
import type { Citation } from "@/utils/records/grounding";
import { startOf } from "@/utils/sections";
import { Sampler } from "./sampler";

const phrases = (...texts: string[]) => texts.map((text) => ({ text }));
const paragraph = (text: string): Block => ({ type: "paragraph", sentences: phrases(text) });

const SQUARE = {
  ...{ latex: "x^2", words: "x squared", at: 0, nemeth: "⠭⠘⠆" },
  mathml: "<math><msup><mi>x</mi><mn>2</mn></msup></math>",
  picture: { svg: '<svg viewBox="0 0 1 1"></svg>', width: 1, height: 1 },
  parts: [{ role: "base", words: "x" } as const, { role: "exponent", words: "2" } as const],
};

const EVERY_BLOCK: Block[] = [
  { type: "heading", level: 1, sentences: phrases("Áreas") },
  { ...paragraph("مساحة المربع."), language: "ar" },
  { type: "list", ordered: true, depth: 0, language: "zh-Hans", sentences: phrases("1. 求面积。") },
  { type: "formula", sentences: [{ text: SQUARE.words, formulas: [SQUARE] }] },
  {
    type: "table",
    table: { header: phrases("Side", "Area"), rows: [phrases("2", "4")] },
    sentences: phrases("Side, Area.", "2, 4."),
  },
  { type: "figure", sentences: phrases("A square.") },
  { type: "code", sentences: phrases("  area = side ** 2") },
];

/** Gives a sample library, with one capture, two lectures and a chat, one of each rarer thing that can be stored. */
export async function addRarities({ device, library }: Keeper): Promise<void> {
  const shelves = library.catalog.shelves;
  const [[capture], [lecture, textOnly], [chat]] = [shelves.capture, shelves.recording, shelves.conversation];
  if (!capture || !lecture || !textOnly || !chat) throw new RangeError("The sample library is too small");
  const sampler = new Sampler(0);
  const source = { kind: capture.kind, id: capture.id };
  const place = startOf(sampler.id());
  const citation: Citation = { source, place, sentences: 1, from: 0, to: 5, fingerprint: 0 };

  await library.update(capture, async (item, folder) => {
    const text = { blocks: EVERY_BLOCK, language: "en", truncated: true, warnings: ["glare"] };
    const file = await folder.add("txt", (path) => device.files.write(path, "Áreas"));
    item.body.source = { file, pageCount: 3 };
    item.body.pages.push(
      newPage(place.section, { number: 2, description: await folder.write(text) }),
      newPage(sampler.id(), { number: 3, failure: { error: "timeout" } }),
    );
    const learning = {
      stability: 2,
      difficulty: 5,
      state: 2,
      step: 0,
      intervalDays: 2,
      reviews: 1,
      lapses: 0,
    };
    const card = {
      ...{ id: sampler.id(), language: "en", origin: { citation, asked: 0 }, due: item.createdAt },
      question: [paragraph("What is the area of a square?")],
      answer: [paragraph("Its side, squared.")],
      memory: { ...learning, reviewedAt: item.createdAt },
    };
    await changeCards(() => [card])(item, folder);
  });
  await library.memos.set(capture.id, { place, draft: "And a cube?" });
  await library.update(lecture, (item) => {
    item.body.interruptions = [{ at: 20, seconds: 45 }];
    item.body.namedLanguage = "en";
    item.jobs.push({ type: "summarize", subject: "short", since: 1, failure: { error: "rate_limit" } });
  });
  await removeAudio({ library }, textOnly.id);
  await library.update(chat, (item, folder) => {
    item.about = source;
    return changeAnswer(item, folder, 0, () => ({ grounding: { partial: false, citations: [citation] } }));
  });
}
