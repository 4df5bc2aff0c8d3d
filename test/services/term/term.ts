import { SPEECH_RATES } from "@/constants/speech";
import { liveKey } from "@/services/jobs/handler";
import { Player } from "@/services/lectures/player";
import { contentsOf, summarySection } from "@/services/library/contents";
import { Reader } from "@/services/reader/reader";
import { sectionFor } from "@/services/reader/sectionFor";
import { DOCUMENT_PAGES, pagesAsked } from "@/test/support/answers";
import { launch, relaunch, settled } from "@/test/support/launch";
import { Model } from "./model";

/** One student's phone, the screen that they have open, and the model of what they should have. */
export class Term {
  model = new Model();
  app;
  screen = null;
  private names = 0;

  constructor(private student) {}

  async launch() {
    const { screenReader, autoRead } = this.student;
    const online = this.app?.device.conditions.getState().online ?? true;
    const options = { conditions: { screenReader, online }, settings: { autoRead } };
    jest.clearAllTimers();
    this.screen = null;
    this.app = await (this.app ? relaunch(this.app, options) : launch(options));
    this.app.device.screenReader.slow = screenReader;
    for (const work of this.model.works) Object.assign(work, { busyTries: 0, restSec: 0 });
  }

  get conditions() {
    return this.app.device.conditions.getState();
  }

  get calls() {
    return this.app.relay.open;
  }

  /** The id of the one under way, if there is one. */
  get recordings() {
    return [this.app.lectures.recorder.state.getState().id].filter(Boolean);
  }

  newName(what) {
    return `${what} ${(this.names += 1)}`;
  }

  open(item) {
    this.screen?.leave();
    this.screen?.player.close();
    this.app.openItem.setState({ id: item?.id ?? null });
    const reader = new Reader(this.app);
    this.screen = item && { item, reader, leave: reader.attend(), player: new Player(this.app, item.id) };
  }

  /** Lets the app and its screen catch up, and checks all that must hold at any moment. */
  async check() {
    await settled();
    this.expectOneVoice();
    if (this.screen) await this.render(this.screen);
    this.expectOneVoice();
    this.expectRightRequests();
    await this.model.expectStoredIn(this.app);
  }

  private async render({ item, reader }) {
    const { library, jobs, t } = this.app;
    const owed = (await library.load(item)).jobs;
    const sections = (await library.view(item, contentsOf)).map(({ section, text }) => {
      const job = owed.find(({ subject }) => [subject, summarySection(subject)].includes(section));
      const live = job && jobs.live.getState()[liveKey(item, job)];
      return sectionFor(t, section, text, job && { live, failure: job.failure, pending: !job.failure });
    });
    reader.show(sections);
  }

  private expectOneVoice() {
    const { speaker, screenReader, audio, overlaps } = this.app.device;
    const sounding = [
      ...speaker.queue.slice(0, 1).map(({ text }) => `voice: ${text}`),
      ...screenReader.speaking.slice(0, 1).map(() => `screen reader: ${screenReader.announced.at(-1)}`),
      ...audio.sounds.filter(({ playing }) => playing).map(() => "player"),
    ];
    expect(sounding).toEqual(sounding.slice(0, 1));
    if (this.student.screenReader) expect(overlaps).toEqual([]);
    const lesson = speaker.queue.filter(({ text }) => /^(There is more|That is all)/.test(text));
    for (const { rate } of lesson) expect(rate).toBe(SPEECH_RATES[this.model.settings.readingSpeed]);
  }

  private expectRightRequests() {
    const { model, app, conditions } = this;
    for (const call of app.relay.calls.filter(({ work }) => !work)) {
      call.work = model.workFor(app, call);
      expect([call.route, call.work?.state]).toEqual([call.route, "pending"]);
      if (call.route !== "transcribe") expect(call.request.language).toBe(model.settings.appLanguage);
      if (call.route === "readDocument")
        expect(pagesAsked(call)).toEqual(DOCUMENT_PAGES.slice(call.work.kept));
    }
    // The app hangs up only for a reason that the test gave it. Otherwise it would be paying twice.
    const wanted = app.relay.calls.filter(({ work, ended }) => model.works.includes(work) && !ended);
    expect(app.relay.open.map(({ route }) => route)).toEqual(wanted.map(({ route }) => route));
    expect(new Set(wanted.map(({ work }) => work)).size).toBe(wanted.length);
    for (const call of wanted) call.backgrounded ||= !conditions.foreground;

    if (!conditions.online || !conditions.foreground) return;
    for (const { type, restSec } of model.where("pending")) {
      if (restSec <= 0) expect(wanted.map(({ route }) => route)).toContain(type);
    }
  }
}
