import { READING_SPEEDS } from "@/constants/speech";
import { sendMessage } from "@/services/chat/sendMessage";
import { requestJob } from "@/services/jobs/request";
import { importRecording } from "@/services/lectures/importRecording";
import { askQuestion, createCapture } from "@/services/vision/captures";
import { importDocument } from "@/services/vision/documents";
import { offerFile, photo } from "@/test/support/actions";
import { answerInFull } from "@/test/support/answers";
import { findJob } from "@/utils/records/jobs";
import { startOf } from "@/utils/sections";
import { Model } from "./model";

const always = () => [null];
const lectures = ({ model }) => model.where("done", "transcribe").map(({ item }) => item);

function tapTwice({ app, model }, { item, type, subject = "", topic = undefined }) {
  model.ask(item, type, subject, topic);
  return Promise.all([requestJob(app, item, type, subject), requestJob(app, item, type, subject)]);
}

function send(term, id) {
  const [chat, question] = [{ kind: "conversation", id }, term.newName("message")];
  term.model.ask(chat, "chat", String(term.model.worksOf(chat).length), question);
  return sendMessage(term.app, { id, about: null }, question);
}

function added(term, item, ...work) {
  term.model.ask(item, ...work);
  term.open(item);
}

/** On Android the picker is another app, so this one leaves the screen. */
async function pick(term, name, take, type) {
  const { app } = term;
  app.device.conditions.setState({ foreground: false });
  await term.check();
  app.device.conditions.setState({ foreground: true });
  offerFile(app, name, "content");
  added(term, await take(app), type);
}

/** What the student does, each as [how often, what it can be done to, how it is done]. */
export const TOUCHES = {
  capture: [
    3,
    always,
    async (term) => {
      const topic = term.newName("picture");
      const item = await createCapture(term.app, [await photo(term.app, topic)]);
      added(term, item, "describe", item.body.pages[0].id, topic);
    },
  ],
  ask: [
    2,
    ({ model }) => model.where("done", "describe"),
    async (term, { item, subject }) => {
      const question = term.newName("question");
      const { body } = await askQuestion(term.app, item.id, subject, question);
      added(term, item, "ask", body.questions.at(-1).id, question);
    },
  ],
  newChat: [
    2,
    () => [1, 2],
    async (term, length) => {
      const id = crypto.randomUUID();
      const [chat] = await Promise.all(Array.from({ length }, () => send(term, id)));
      term.open(chat);
    },
  ],
  chat: [
    2,
    ({ model }) => model.items.filter(({ kind }) => kind === "conversation"),
    (term, { id }) => send(term, id),
  ],
  stop: [
    2,
    ({ model }) => model.where("pending"),
    async (term, work) => {
      const job = findJob(await term.app.library.load(work.item), work.type, work.subject);
      const call = term.calls.find((open) => open.work === work);
      if (call) call.ended = true;
      work.fail(call);
      term.app.jobs.stop(work.item, job);
    },
  ],
  retry: [4, ({ model }) => [...model.where("failed"), ...model.where("done", "chat")], tapTwice],
  record: [
    2,
    (term) => (term.recordings.length > 0 ? [] : [null]),
    async (term) => {
      await term.app.lectures.recorder.start();
      term.app.device.audio.microphone.hear(2);
      term.model.add({ kind: "recording", id: term.recordings[0] });
    },
  ],
  stopRecording: [
    4,
    (term) => term.recordings,
    async (term) => added(term, await term.app.lectures.recorder.stop(), "transcribe"),
  ],
  importAudio: [2, always, (term) => pick(term, "Talk.mp3", importRecording, "transcribe")],
  importDocument: [2, always, (term) => pick(term, "Reader.pdf", importDocument, "readDocument")],
  summarize: [
    3,
    (term) => lectures(term).flatMap((item) => ["short", "detailed"].map((style) => ({ item, style }))),
    (term, { item, style }) => tapTwice(term, { item, type: "summarize", subject: style, topic: style }),
  ],
  quiz: [
    2,
    (term) =>
      lectures(term).filter(({ id }) => !term.model.where("done", "quiz").some(({ item }) => item.id === id)),
    (term, item) => tapTwice(term, { item, type: "quiz" }),
  ],
  open: [2, ({ model }) => [...model.items, null], (term, item) => term.open(item)],
  read: [
    4,
    ({ screen }) => screen?.reader.state.getState().sections ?? [],
    ({ screen }, { id }) => screen.reader.play(startOf(id)),
  ],
  play: [
    4,
    lectures,
    (term, item) => {
      if (term.screen?.item.id !== item.id) term.open(item);
      term.screen.player.play();
    },
  ],
  silence: [1, always, ({ app }) => app.narrator.silence()],
  deleteAsItsAnswerComes: [
    1,
    ({ model }) => model.items,
    (term, item) => {
      if (term.screen?.item.id === item.id) term.open(null);
      term.model.remove(item);
      const removed = term.app.library.remove(item);
      for (const call of term.calls) if (call.work.item.id === item.id) answerInFull(term.app, call);
      return removed;
    },
  ],
  deleteAllData: [
    1,
    ({ model }) => (model.items.length > 5 ? [null] : []),
    (term) => {
      term.open(null);
      term.model = new Model();
      return term.app.deleteAllData();
    },
  ],
  changeSetting: [
    3,
    () => [
      ...["en", "es", "ar"].map((appLanguage) => ({ appLanguage })),
      ...READING_SPEEDS.map((readingSpeed) => ({ readingSpeed })),
    ],
    ({ app, model }, change) => app.settings.update(Object.assign(model.settings, change)),
  ],
};
