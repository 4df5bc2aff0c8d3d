import { answerInFull, answerInPart, DOCUMENT_PAGES } from "@/test/support/answers";

const calls = (term) => term.calls;
const unanswered = (term) => term.calls.filter(({ streamed }) => streamed === 0);

const ending = (end) => (term, call) => {
  call.ended = true;
  end(call, call.work, term);
};

const toggle = (name, to) => [
  to ? 8 : 2,
  ({ conditions }) => (conditions[name] === to ? [] : [null]),
  ({ app }) => app.device.conditions.setState({ [name]: to }),
];

/** What happens to the student, each as [how often, what it can happen to, how it happens]. */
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
      term.calls.filter(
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
      const before = term.calls;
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
    () => [null],
    (term) => {
      for (const id of term.recordings) term.model.ask({ kind: "recording", id }, "transcribe");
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
    (term) => term.recordings.flatMap(() => [-30, -160]),
    ({ app }, levelDb) => app.device.audio.microphone.hear(60, levelDb),
  ],
};
