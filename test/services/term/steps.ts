import { READING_SPEEDS } from "@/constants/speech";
import { sendMessage } from "@/services/chat/sendMessage";
import { requestJob } from "@/services/jobs/request";
import { importRecording } from "@/services/lectures/importRecording";
import { askQuestion, createCapture } from "@/services/vision/captures";
import { importDocument } from "@/services/vision/documents";
import { offerFile, photo } from "@/test/support/actions";
import { answerInFull, answerInPart, DOCUMENT_PAGES } from "@/test/support/answers";
import { findJob } from "@/utils/records/jobs";
import { startOf } from "@/utils/sections";
import { Model } from "./model";

// A step is [how often, what it can be done to, how it is done].

const always = () => [null];
const lectures = ({ model }) => model.where("done", "transcribe").map(({ item }) => item);
const recording = ({ app }) => [app.lectures.recorder.state.getState().id].filter(Boolean);
const calls = ({ app }) => app.relay.open;
const unanswered = (term) => calls(term).filter(({ streamed }) => streamed === 0);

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
      const call = calls(term).find((open) => open.work === work);
      if (call) call.ended = true;
      work.fail(call);
      term.app.jobs.stop(work.item, job);
    },
  ],
  retry: [4, ({ model }) => [...model.where("failed"), ...model.where("done", "chat")], tapTwice],
  record: [
    2,
    (term) => (recording(term).length > 0 ? [] : [null]),
    async (term) => {
      await term.app.lectures.recorder.start();
      term.app.device.audio.microphone.hear(2);
      term.model.add({ kind: "recording", id: recording(term)[0] });
    },
  ],
  stopRecording: [
    4,
    recording,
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
      for (const call of calls(term)) if (call.work.item.id === item.id) answerInFull(term.app, call);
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

const ending = (end) => (term, call) => {
  call.ended = true;
  end(call, call.work, term);
};

const toggle = (name, to) => [
  to ? 8 : 2,
  ({ conditions }) => (conditions[name] === to ? [] : [null]),
  ({ app }) => app.device.conditions.setState({ [name]: to }),
];

export const EVENTS = {
  answer: [
    12,
    calls,
    ending((call, work, { app }) => {
      answerInFull(app, call);
      work.finish();
    }),
  ],
  stream: [
    10,
    (term) =>
      calls(term).filter(
        ({ route, work }) => route !== "readDocument" || work.kept < DOCUMENT_PAGES.length - 1,
      ),
    ({ app }, call) => (call.work.kept = answerInPart(app, call) ?? call.work.kept),
  ],
  drop: [
    4,
    calls,
    ending((call, work, { conditions }) => {
      call.drop();
      work.loseConnection(call, conditions);
    }),
  ],
  refuse: [
    2,
    calls,
    ending((call, work) => {
      call.fail({ error: "refused", message: "Not this one." });
      work.fail(call);
    }),
  ],
  dailyLimit: [
    2,
    unanswered,
    ending((call, work) => {
      call.close(429, { error: "rate_limit" });
      work.fail();
    }),
  ],
  busy: [
    3,
    unanswered,
    ending((call, work) => {
      call.close(503, { error: "busy", retryAfter: 5 });
      work.meetBusy(5);
    }),
  ],
  wait: [
    3,
    () => [5, 5, 60, 600],
    (term, seconds) => {
      const before = calls(term);
      jest.advanceTimersByTime(seconds * 1000);
      for (const work of term.model.works) work.restSec -= seconds;
      for (const call of before) {
        call.ended = call.aborted || seconds >= (call.route === "transcribe" ? 600 : 60);
        if (call.ended) call.work.loseConnection(call, term.conditions);
      }
    },
  ],
  goOffline: toggle("online", false),
  goOnline: toggle("online", true),
  pocket: toggle("foreground", false),
  comeBack: toggle("foreground", true),
  killedInPocket: [
    2,
    always,
    (term) => {
      for (const id of recording(term)) term.model.ask({ kind: "recording", id }, "transcribe");
      term.app.device.conditions.setState({ foreground: false });
      return term.launch();
    },
  ],
  speechEnds: [
    8,
    ({ app }) => (app.speaker.queue.length > 0 ? ["done", "done", "done", "stopped", "failed"] : []),
    ({ app }, outcome) => app.speaker.finish(1, outcome),
  ],
  lateCallbacks: [
    4,
    ({ app }) => (app.speaker.late.length > 0 ? ["done", "stopped", "failed"] : []),
    ({ app }, outcome) => {
      const queued = [...app.speaker.queue];
      app.speaker.deliverLateCallbacks(outcome);
      expect(app.speaker.queue).toEqual(queued);
    },
  ],
  announcementEnds: [
    6,
    ({ app }) => app.device.screenReader.speaking.slice(0, 1),
    ({ app }) => app.device.screenReader.speaking.shift()(),
  ],
  audioReports: [
    3,
    ({ app }) =>
      app.device.audio.sounds
        .filter(({ playing }) => playing)
        .flatMap((sound) => ["playing", "interrupted", "ended", "failed"].map((phase) => ({ sound, phase }))),
    (_term, { sound, phase }) => sound.report(phase),
  ],
  lectureGoesOn: [
    3,
    (term) => recording(term).flatMap(() => [-30, -160]),
    ({ app }, levelDb) => app.device.audio.microphone.hear(60, levelDb),
  ],
};
