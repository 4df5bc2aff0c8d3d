import { plainText } from "@/contract/plainText";
import { contentsOf } from "@/services/library/contents";
import { answerAbout, DOCUMENT_PAGES, topicOf } from "@/test/support/answers";
import { itemsOf } from "@/test/support/audit";

const SENTENCES = 3;
const BUSY_TRIES = 3;

/** What should become of one piece of AI work. `kept` counts the sentences, or a document's pages, that are stored. */
class Work {
  state = "pending";
  kept = 0;
  busyTries = 0;
  restSec = 0;

  constructor(
    public item,
    public type,
    public subject,
    public topic,
  ) {}

  ask() {
    if (this.state !== "pending") Object.assign(this, { state: "pending", busyTries: 0, restSec: 0 });
  }

  finish() {
    Object.assign(this, { state: "done", kept: SENTENCES });
  }

  fail(call?) {
    this.state = "failed";
    this.kept = Math.max(this.kept, this.sentencesIn(call));
  }

  loseConnection(call, { online }) {
    if (!call.backgrounded && (online || this.sentencesIn(call) > 0)) this.fail(call);
  }

  meetBusy(seconds) {
    this.busyTries += 1;
    this.restSec = seconds;
    if (this.busyTries > BUSY_TRIES) this.fail();
  }

  texts() {
    const about = (topic, count) =>
      plainText(
        answerAbout(topic).map((block) => ({ ...block, sentences: block.sentences.slice(0, count) })),
      );
    if (this.kept === 0 || this.type === "quiz") return [];
    if (this.type === "transcribe") return [`This is lecture ${this.item.id}.`];
    if (this.type !== "readDocument") return [about(this.topic, this.kept)];
    return DOCUMENT_PAGES.slice(0, this.kept).map((page) => about(`page ${page}`, SENTENCES));
  }

  private sentencesIn(call) {
    return call && this.type !== "readDocument" ? call.streamed : 0;
  }
}

/** What the student should have. */
export class Model {
  items = [];
  works = [];
  settings = { appLanguage: "en", readingSpeed: "normal" };

  add({ kind, id }) {
    if (!this.items.some((item) => item.id === id)) this.items.push({ kind, id });
  }

  ask(item, type, subject = "", topic = undefined) {
    this.add(item);
    const known = this.worksOf(item).find((work) => work.type === type && work.subject === subject);
    if (known) known.ask();
    else this.works.push(new Work(item, type, subject, topic));
  }

  remove({ id }) {
    this.items = this.items.filter((item) => item.id !== id);
    this.works = this.works.filter(({ item }) => item.id !== id);
  }

  worksOf({ id }) {
    return this.works.filter(({ item }) => item.id === id);
  }

  where(state, type = undefined) {
    return this.works.filter((work) => work.state === state && work.type === (type ?? work.type));
  }

  workFor(app, call) {
    const sent = JSON.stringify([call.file, call.request]);
    return this.works.find(
      ({ type, topic, item }) =>
        type === call.route && (type === "chat" || sent.includes(item.id)) && topic === topicOf(app, call),
    );
  }

  async expectStoredIn(app) {
    const stored = {};
    for (const item of await itemsOf(app)) {
      const contents = await app.library.view(item, contentsOf);
      stored[item.id] = {
        jobs: item.jobs.map((job) => [job.type, job.subject, job.failure ? "failed" : "pending"]).sort(),
        texts: contents.flatMap(({ text }) => (text ? plainText(text.blocks) : [])).sort(),
        cards: item.deck !== null,
      };
    }
    const expected = {};
    for (const item of this.items) {
      const works = this.worksOf(item);
      const owed = works.filter(({ state }) => state !== "done");
      expected[item.id] = {
        jobs: owed.map(({ type, subject, state }) => [type, subject, state]).sort(),
        texts: works.flatMap((work) => work.texts()).sort(),
        cards: works.some(({ type, kept }) => type === "quiz" && kept > 0),
      };
    }
    expect(stored).toEqual(expected);
    expect(app.settings.state.getState()).toMatchObject(this.settings);
  }
}
