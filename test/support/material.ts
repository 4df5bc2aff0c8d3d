import { newRecord } from "@/services/library/newRecord";
import { paragraph } from "@/test/fakes/relay";

export const SENTENCE_SEC = 4;

/** Sentences that say nothing, with `facts` in place of some, by index. */
export const talk = (count, facts = {}) =>
  Array.from(
    { length: count },
    (_, index) => facts[index] ?? `Let me tell you some more about slide ${index} of today.`,
  );

/** Stores a transcribed lecture, with four sentences to a paragraph. */
export function storeLecture(
  app,
  sentences,
  { title = "Cell biology", bookmarks = [], courseId = null } = {},
) {
  const starts = Array.from({ length: Math.ceil(sentences.length / 4) }, (_, block) => block * 4);
  const blocks = starts.map((start) => paragraph(...sentences.slice(start, start + 4)));
  const times = blocks.map((block, b) => block.sentences.map((_, s) => (b * 4 + s) * SENTENCE_SEC));
  return app.library.put(
    {
      ...newRecord(app, title),
      kind: "recording",
      courseId,
      audioPath: "audio.m4a",
      durationSec: sentences.length * SENTENCE_SEC,
      status: "transcribed",
      transcript: null,
      language: "en",
      body: { summaries: [], bookmarks, audioRemoved: true },
    },
    async (lecture, folder) => {
      lecture.transcript = await folder.write({ blocks, times, language: "en" });
    },
  );
}

/** A card as the relay returns it. */
export const madeCard = (question, answer, text, passage = 0) => ({
  question: [paragraph(question)],
  answer: [paragraph(answer)],
  quote: { passage, text },
});
