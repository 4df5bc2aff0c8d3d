import { LIMITS } from "@/contract/limits";
import { sendMessage } from "@/services/chat/sendMessage";
import { requestJob } from "@/services/jobs/request";
import { newRecord } from "@/services/library/newRecord";
import { readQuote } from "@/services/study/quotes";
import { askQuestion } from "@/services/vision/captures";
import { paragraph } from "@/test/fakes/relay";
import { answer, ask, capture } from "@/test/support/actions";
import { launch, settled } from "@/test/support/launch";
import { SENTENCE_SEC, storeLecture, talk } from "@/test/support/material";
import { sheetSchema } from "@/utils/records/conversation";

const FACT = "Each mitochondrion makes 36 molecules of ATP.";
const REPLY = [paragraph("Quite a few.")];

// A request that is left unanswered would otherwise keep its time-out running.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function askAbout(app, { kind, id }, question, chat = { id: crypto.randomUUID() }) {
  const saved = await sendMessage(app, { id: chat.id, about: { kind, id } }, question);
  await settled();
  return saved;
}

const sent = (app) => app.relay.last.request.material.passages.map(({ text }) => text).join("\n");
const groundingOf = (app, chat) =>
  app.library.view(
    chat,
    async ({ body }, folder) => (await folder.read(body.sheets[0], sheetSchema)).at(-1).grounding,
  );

test("an ordinary chat sends nothing from the library", async () => {
  const app = await launch();
  await storeLecture(app, [FACT]);
  await ask(app, "What makes ATP?");
  expect(app.relay.last.request.material).toBeUndefined();
});

test("only true quotes are kept, as pointers that die with their source", async () => {
  const app = await launch();
  const lecture = await storeLecture(app, talk(200, { 190: FACT }));
  const chat = await askAbout(app, lecture, "How much?");
  expect(app.relay.last.request.material.partial).toBe(false);
  const quotes = [
    "makes 38 molecules of ATP",
    "Ribosomes build the proteins",
    "“MAKES 36  molecules”",
    "makes 36 molecules",
  ];
  await answer(app, REPLY, { quotes: quotes.map((text) => ({ passage: 99, text })) });

  const { citations } = await groundingOf(app, chat);
  expect(citations).toHaveLength(1);
  expect(await readQuote(app.library, citations[0])).toMatchObject({
    text: "makes 36 molecules",
    title: "Cell biology",
    time: 190 * SENTENCE_SEC,
  });
  await app.library.remove(lecture);
  expect(await readQuote(app.library, citations[0])).toBeNull();
  const left = await Promise.all(
    [...app.storage.files.keys()].map((path) => app.device.files.readText(path)),
  );
  expect(left.join()).toContain("Quite a few");
  expect(left.join()).not.toContain("molecules");
});

test("the AI's own answers are no source, and a page that is read anew loses its quotes", async () => {
  const app = await launch();
  const page = await capture(app);
  const pageId = page.body.pages[0].id;
  await answer(app, [paragraph(FACT)]);
  await askQuestion(app, page.id, pageId, "Is that so?");
  await settled();
  await answer(app, [paragraph("Some books say otherwise.")]);

  const chat = await askAbout(app, page, "How much?");
  expect(sent(app)).toBe(FACT);
  await answer(app, REPLY, { quotes: [{ passage: 0, text: FACT }] });
  const [citation] = (await groundingOf(app, chat)).citations;
  expect(await readQuote(app.library, citation)).toMatchObject({ text: FACT, page: 1 });

  await requestJob(app, page, "describe", pageId);
  await settled();
  await answer(app, [paragraph(FACT.replace("36", "30"))]);
  expect(await readQuote(app.library, citation)).toBeNull();
});

test.each([
  ["What do mitochondria do?", FACT],
  ["Что делают митохондрии?", "В митохондриях образуется энергия."],
  ["Mitä mitokondriossa tapahtuu?", "Mitokondriot tuottavat energiaa."],
  ["ماذا نعرف بالميتوكوندريا؟", "تنتج ميتوكوندريا الخلية الطاقة."],
  ["线粒体有什么作用？", "细胞的能量来自线粒体。"],
  ["熵是什么？", "孤立系统的熵不会减少。"],
  ["ミトコンドリアとは何ですか", "細胞のミトコンドリアがエネルギーを作る。"],
  ["세포는 무엇인가요?", "세포가 에너지를 만든다."],
  ["ไมโทคอนเดรียทำอะไร", "เซลล์ได้พลังงานจากไมโทคอนเดรีย"],
])("a long lecture's sentence is found for %s", async (question, fact) => {
  const app = await launch();
  const lecture = await storeLecture(app, talk(4000, { 2011: fact }));
  await askAbout(app, lecture, "Zzz?");
  expect(sent(app)).not.toContain(fact);
  await askAbout(app, lecture, question);
  expect(sent(app)).toContain(fact);
  expect(app.relay.last.request.material.partial).toBe(true);
});

test("a course is covered evenly when nothing matches, and a follow-up stays on the subject", async () => {
  const app = await launch();
  const course = await app.library.put({ ...newRecord(app, "Biology"), kind: "course", body: {} });
  await storeLecture(app, ["Mitochondria belong to another course."]);
  for (let week = 0; week < 10; week += 1) {
    await storeLecture(app, talk(600, week === 6 ? { 311: FACT } : {}), {
      title: `Week ${week}`,
      courseId: course.id,
    });
  }
  await askAbout(app, course, "Summarize everything");
  const weeks = app.relay.last.request.material.passages.map(({ label }) => label.split(",")[0]);
  expect(new Set(weeks).size).toBe(10);
  expect(sent(app).length).toBeGreaterThan(0.95 * LIMITS.materialChars);

  const chat = await askAbout(app, course, "What are mitochondria?");
  expect(sent(app)).not.toContain("another course");
  for (const followUp of ["Tell me more", "Why?"]) {
    await answer(app, REPLY, { quotes: followUp === "Why?" ? [{ passage: 0, text: FACT }] : [] });
    await askAbout(app, course, followUp, chat);
    expect(sent(app)).toContain(FACT);
  }
});

test("material with no text costs no request, and says why", async () => {
  const app = await launch();
  const chat = await askAbout(app, await storeLecture(app, []), "What was said?");
  expect(app.relay.calls).toEqual([]);
  expect((await app.library.load(chat)).jobs[0].failure.error).toBe("no_text");
});
