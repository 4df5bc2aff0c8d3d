import { Backups } from "@/services/backup/backups";
import { createCourse, moveToCourse } from "@/services/courses";
import { exportItem } from "@/services/export/exportItem";
import { requestJob } from "@/services/jobs/request";
import { importRecording } from "@/services/lectures/importRecording";
import { transcribeAgain } from "@/services/lectures/lectureJobs";
import { removeAudio } from "@/services/lectures/removeAudio";
import { addCard, deleteCard, deleteDeck, editCard, gradeCard } from "@/services/study/cardEdits";
import { cardsOf } from "@/services/study/deck";
import { addPages, askQuestion, movePage, removePage, retakePage } from "@/services/vision/captures";
import { importDocument, readPages } from "@/services/vision/documents";
import { numberedFrames } from "@/test/fakes/microphone";
import { answerAll, answerInFull, answerInPart } from "@/test/support/answers";
import { ask, capture, offerFile, photo } from "@/test/support/actions";
import { launch, settled } from "@/test/support/launch";
import { backupOf, rename } from "@/test/support/library";

const CARD = { question: "What do cells need?", answer: "Energy." };

function addDocument(app) {
  offerFile(app, "Reader.pdf", "%PDF");
  return importDocument(app);
}

function addAudio(app) {
  offerFile(app, "Week 3.aac", numberedFrames(0, 50));
  return importRecording(app);
}

/** The phone on which each operation starts, with what is on it, and a backup that would change it. */
export async function usedPhone() {
  const app = await launch();
  const [notes, reader] = [await capture(app, 2), await addDocument(app)];
  const [lecture, chat] = [await addAudio(app), await ask(app, "Why?")];
  const page = notes.body.pages[0].id;
  await askQuestion(app, notes.id, page, "How?");
  await answerAll(app);
  await removePage(app, reader.id, (await app.library.load(reader)).body.pages[2].id);
  await addCard(app, lecture, CARD);
  await app.library.memos.set(notes.id, { draft: "And" });
  const [card] = await app.library.view(lecture, cardsOf);
  const course = await createCourse(app, "Biology");
  await exportItem(app, notes, { format: "text" });
  const storage = app.storage.clone();

  jest.advanceTimersByTime(1000);
  await retakePage(app, notes.id, page, await photo(app, "picture from the backup"));
  await app.library.memos.set((await ask(app, "When?")).id, { draft: "But" });
  await answerAll(app);
  return { storage, notes, reader, lecture, chat, course, page, card, zip: (await backupOf(app)).zip };
}

async function transfer(app, start) {
  const backups = new Backups(app);
  await start(backups);
  expect(backups.state.getState().outcome.tone).toBe("success");
}

const exporting =
  (format) =>
  (app, { lecture }) => {
    app.device.documents.print.mockImplementation(async () => app.storage.offer("%PDF"));
    return exportItem(app, lecture, { format });
  };

/** Each asks for one type of job. */
const REQUESTS = {
  "a capture": (app) => capture(app),
  "a retake": async (app, { notes, page }) => retakePage(app, notes.id, page, await photo(app, "picture 2")),
  "a double check": (app, { notes, page }) => requestJob(app, notes, "doubleCheck", page),
  "a question": (app, { notes, page }) => askQuestion(app, notes.id, page, "Where?"),
  "a document": addDocument,
  "more of a document": (app, { reader }) => readPages(app, reader.id, [3]),
  "a new chat": (app) => ask(app, "Who?"),
  "a chat's next turn": (app, { chat }) => ask(app, "Who?", chat.id),
  "an audio file": addAudio,
  "a second transcript": (app, { lecture }) => transcribeAgain(app, lecture, "es"),
  "a summary": (app, { lecture }) => requestJob(app, lecture, "summarize", "short"),
  "a quiz": (app, { lecture }) => requestJob(app, lecture, "quiz"),
};

const EDITS = {
  "adding pages": async (app, { notes }) => addPages(app, notes.id, [await photo(app), await photo(app)]),
  "moving a page": (app, { reader }) =>
    app.library.load(reader).then(({ body }) => movePage(app, reader.id, body.pages[0].id, 1)),
  "removing a page": (app, { notes, page }) => removePage(app, notes.id, page),
  "removing audio": (app, { lecture }) => removeAudio(app, lecture.id),
  "adding a card": (app, { notes }) => addCard(app, notes, CARD),
  "editing a card": (app, { lecture, card }) => editCard(app, lecture, card.id, { ...CARD, answer: "ATP." }),
  "reviewing a card": (app, { lecture, card }) => gradeCard(app, lecture, card.id, true),
  "deleting a card": (app, { lecture, card }) => deleteCard(app, lecture, card.id),
  "deleting a deck": (app, { lecture }) => deleteDeck(app, lecture),
  renaming: (app, { chat }) => rename(app, chat, "Reasons"),
  "making a course": (app) => createCourse(app, "Physics"),
  "moving to a course": (app, { notes, course }) => moveToCourse(app, notes, course.id),
  "changing a setting": (app) => app.settings.update({ readingSpeed: "faster" }),
  "typing a draft": (app, { chat }) => app.library.memos.set(chat.id, { draft: "So" }),
  "clearing a draft": (app, { notes }) => app.library.memos.set(notes.id, { draft: "" }),
  "deleting a capture": (app, { notes }) => app.library.remove(notes),
  "deleting a lecture": (app, { lecture }) => app.library.remove(lecture),
  "deleting a chat": (app, { chat }) => app.library.remove(chat),
  "deleting a course": (app, { course }) => app.library.remove(course),
  "Delete All Data": (app) => app.deleteAllData(),
  "exporting a PDF": exporting("pdf"),
  "exporting text": exporting("text"),
  "exporting audio": exporting("audio"),
  "backing up": (app) => transfer(app, (backups) => backups.backUp({ audio: true })),
  restoring(app, { zip }) {
    offerFile(app, "backup.zip", zip);
    return transfer(app, (backups) => backups.restore());
  },
};

async function record({ lectures: { recorder }, device }) {
  await recorder.start();
  device.audio.microphone.hear(2);
  await recorder.pause();
  await recorder.resume();
  device.audio.microphone.hear(2);
}

function dropMidway(app) {
  answerInPart(app, app.relay.last);
  app.relay.last.drop();
  return settled();
}

/** Everything that writes. `before` runs unharmed, and `act` is then spoiled. */
export const OPERATIONS = [
  ...Object.entries(REQUESTS).flatMap(([what, request]) => [
    { name: `asking for ${what}`, act: request },
    { name: `the result of ${what}`, before: request, act: async (app) => answerInFull(app, app.relay.last) },
    { name: `the failure of ${what}`, before: request, act: dropMidway },
  ]),
  ...Object.entries(EDITS).map(([name, act]) => ({ name, act })),
  { name: "starting to record", act: (app) => app.lectures.recorder.start() },
  { name: "a bookmark", before: record, act: (app) => app.lectures.recorder.bookmark() },
  { name: "stopping a recording", before: record, act: (app) => app.lectures.recorder.stop() },
  {
    name: "deleting a recording under way",
    before: record,
    act: (app) => app.library.remove({ kind: "recording", id: app.lectures.recorder.state.getState().id }),
  },
  { name: "Delete All Data while recording", before: record, act: (app) => app.deleteAllData() },
];
