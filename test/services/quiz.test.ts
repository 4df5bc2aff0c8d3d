import fc from "fast-check";
import { LIMITS } from "@/contract/limits";
import { plainText } from "@/contract/plainText";
import { quizRequestSchema } from "@/contract/requests";
import { requestJob } from "@/services/jobs/request";
import { addCard, deleteCard, editCard, gradeCard } from "@/services/study/cardEdits";
import { cardLines } from "@/services/study/cardLines";
import { cardsOf } from "@/services/study/deck";
import { dueCards } from "@/services/study/dueCards";
import { readQuote } from "@/services/study/quotes";
import { Sitting } from "@/services/study/sitting";
import { paragraph } from "@/test/fakes/relay";
import { launch, relaunch, settled } from "@/test/support/launch";
import { madeCard, SENTENCE_SEC, storeLecture, talk } from "@/test/support/material";
import { planQuiz, stretchText } from "@/utils/study/quizPlan";

const FACTS = [
  "Mitochondria make most of the ATP.",
  "Ribosomes build all proteins.",
  "The nucleus holds the DNA.",
];
const ATP = madeCard("What makes ATP?", "Mitochondria.", FACTS[0]);
const PROTEIN = madeCard("What builds proteins?", "Ribosomes.", FACTS[1]);
const INVENTED = madeCard("What stores water?", "Vacuoles.", "Vacuoles store the water.");
const DAY_MS = 86_400_000;

afterEach(() => jest.useRealTimers());

/** Asks for cards, and resolves with the job's failure, if any. */
async function quiz(app, lecture, cards) {
  const ended = new Promise((resolve) =>
    app.jobs.events.on("ended", (_item, _job, failure) => resolve(failure)),
  );
  await requestJob(app, lecture, "quiz");
  await settled();
  app.relay.last.done({ cards });
  return ended;
}

async function withDeck() {
  const app = await launch();
  const lecture = await storeLecture(app, FACTS);
  await quiz(app, lecture, [ATP, INVENTED, PROTEIN, ATP]);
  return { app, lecture, cards: () => app.library.view(lecture, cardsOf) };
}

const questions = (cards) => cards.map(({ question }) => plainText(question));

test("cards are asked of the whole lecture, and more of a bookmark's surroundings", async () => {
  const app = await launch();
  const sentences = talk(1350, { 700: FACTS[0] });
  await requestJob(app, await storeLecture(app, sentences, { bookmarks: [702 * SENTENCE_SEC] }), "quiz");
  await settled();
  const { passages } = app.relay.last.request;
  app.relay.last.drop();
  expect(passages.map(({ text }) => text.replaceAll("\n", " ")).join(" ")).toBe(sentences.join(" "));
  const density = (some) =>
    some.reduce((sum, { cards }) => sum + cards, 0) / some.reduce((sum, { text }) => sum + text.length, 0);
  expect(density(passages.filter(({ text }) => text.includes(FACTS[0])))).toBeGreaterThan(
    1.5 * density(passages),
  );
});

test("a plan is one that the relay takes, whatever the length and the bookmarks", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1500 }),
      fc.array(fc.nat(9000), { maxLength: 80 }),
      (count, bookmarks) => {
        const excerpts = Array.from({ length: count }, (_, index) => ({
          text: "x".repeat(1 + ((index * 371) % 1200)),
          sentences: [{ time: index * 60 }],
        }));
        const passages = planQuiz(excerpts, bookmarks).map((stretch, id) => ({
          id,
          label: "",
          text: stretchText(stretch),
          cards: stretch.cards,
        }));
        expect(quizRequestSchema.parse({ passages }).passages.length).toBeLessThanOrEqual(LIMITS.quizCards);
      },
    ),
    { seed: 10, numRuns: 40 },
  );
});

test("a card with an invented quote or a doubled question is dropped, and the rest can be searched", async () => {
  const { app, lecture } = await withDeck();
  expect((await app.library.view(lecture, cardLines)).map(({ text }) => text)).toEqual([
    "What makes ATP?",
    "Mitochondria.",
    "What builds proteins?",
    "Ribosomes.",
  ]);
});

test.each([
  [[INVENTED], { reason: "malformed_reply" }],
  [[], { error: "no_new_cards" }],
])("with no card left, the quiz fails and leaves no deck", async (cards, failure) => {
  const app = await launch();
  const lecture = await storeLecture(app, FACTS);
  expect(await quiz(app, lecture, cards)).toMatchObject(failure);
  expect((await app.library.load(lecture)).deck).toBeNull();
});

test("making cards again keeps edits and history, and asks nothing twice", async () => {
  const { app, lecture, cards } = await withDeck();
  const [first, second] = await cards();
  await editCard(app, lecture, first.id, { question: "**ATP** <b>$x$", answer: "Mitochondria." });
  await gradeCard(app, lecture, second.id, true);
  const before = await cards();
  expect(before[0].answer).toBe(first.answer);

  await quiz(app, lecture, [
    madeCard("what makes  ATP", "They do.", "make most of the ATP"),
    madeCard("Which part makes proteins?", "Ribosomes.", FACTS[1]),
    madeCard("Where is the DNA?", "In the nucleus.", FACTS[2]),
  ]);
  expect((await cards()).slice(0, 2)).toEqual(before);
  expect(questions(await cards())).toEqual(["**ATP** <b>$x$", "What builds proteins?", "Where is the DNA?"]);
});

test("a known card waits ever longer, and a missed one stays due, also after a restart", async () => {
  const { app, lecture, cards } = await withDeck();
  jest.useFakeTimers();
  const [known, missed] = await cards();
  const waits = [];
  for (let review = 0; review < 3; review += 1) {
    jest.setSystemTime(Date.parse((await cards())[0].due));
    await gradeCard(app, lecture, known.id, true);
    waits.push((Date.parse((await cards())[0].due) - Date.now()) / DAY_MS);
  }
  expect([waits[0] >= 1, waits[1] > waits[0], waits[2] > waits[1]]).toEqual([true, true, true]);

  await gradeCard(app, lecture, missed.id, true);
  jest.setSystemTime(Date.now() - 3 * DAY_MS);
  await gradeCard(app, lecture, missed.id, false);
  jest.setSystemTime(Date.now() + 120_000);
  const { library } = await relaunch(app);
  expect((await dueCards(library)).map(({ card }) => card.id)).toEqual([missed.id]);
});

test("the student's own card has no source, and the last card takes the deck with it", async () => {
  const app = await launch();
  const lecture = await storeLecture(app, FACTS);
  await addCard(app, lecture, { question: " Why?\r\n\r\nSay it. ", answer: "Because." });
  const [{ card }] = await dueCards(app.library);
  expect([card.origin, plainText(card.question)]).toEqual([null, "Why?\n\nSay it."]);
  expect((await deleteCard(app, lecture, card.id)).deck).toBeNull();
});

test("a review lets go of cards whose source was deleted meanwhile", async () => {
  const { app, lecture } = await withDeck();
  const sitting = new Sitting(app);
  await sitting.load();
  expect(sitting.state.getState().queue).toHaveLength(2);
  await app.library.remove(lecture);
  await sitting.load();
  expect([sitting.state.getState().queue, sitting.reader.state.getState().sections]).toEqual([[], []]);
});

test("a review that cannot be saved stays on its card", async () => {
  const { app, cards } = await withDeck();
  const sitting = new Sitting(app);
  await sitting.load();
  sitting.showAnswer();
  jest.spyOn(app.device.files, "write").mockRejectedValueOnce(new Error("No space left"));
  await expect(sitting.grade(true)).rejects.toThrow("save_failed");
  expect(sitting.state.getState()).toMatchObject({ side: "answer", known: 0 });
  expect((await cards())[0].memory).toBeNull();
});

test("a set that has lost most of its cards to the quote check is not kept", async () => {
  const app = await launch();
  const lecture = await storeLecture(app, FACTS);
  expect(await quiz(app, lecture, [ATP, INVENTED, INVENTED])).toMatchObject({ reason: "malformed_reply" });
  expect((await app.library.load(lecture)).deck).toBeNull();
});

test("a card's source follows its sentence when a gap before it is filled", async () => {
  const app = await launch();
  const lecture = await storeLecture(app, FACTS);
  await quiz(app, lecture, [PROTEIN]);
  await app.library.update(lecture, async (recording, folder) => {
    const blocks = [paragraph("Good morning.", "Please sit down."), paragraph(...FACTS)];
    recording.transcript = await folder.write({ blocks, language: "en" });
  });
  const [card] = await app.library.view(lecture, cardsOf);
  expect(await readQuote(app.library, card.origin.citation)).toMatchObject({
    text: FACTS[1],
    place: { block: 1, sentence: 1 },
  });
});
