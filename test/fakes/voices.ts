/** Records what the app's voice says, and keeps a real engine's habits: it queues, and its callbacks come late. */
export class FakeSpeaker {
  /** Each utterance that began, with its text, rate, language and voice. */
  spoken = [];
  queue = [];
  /** Stopped utterances, whose callbacks have yet to come. */
  late = [];
  installed = [];

  constructor(private onBegin = () => undefined) {}

  speak(utterance) {
    if (utterance.text.length > 4000) throw new Error("Android drops text this long");
    if (this.queue.push(utterance) === 1) this.begin();
  }

  stop() {
    this.late.push(...this.queue.splice(0));
  }

  async voices() {
    return this.installed;
  }

  texts() {
    return this.spoken.map(({ text }) => text);
  }

  /** Lets `count` utterances end, or all that come. */
  finish(count = Infinity, outcome = "done") {
    for (let ended = 0; ended < count && this.queue.length > 0; ended += 1) {
      const utterance = this.queue.shift();
      if (this.queue.length > 0) this.begin();
      utterance.onEnd(outcome);
    }
  }

  deliverLateCallbacks(outcome = "done") {
    for (const utterance of this.late.splice(0)) utterance.onEnd(outcome);
  }

  private begin() {
    const { onEnd, ...utterance } = this.queue[0];
    this.spoken.push(utterance);
    this.onBegin(utterance.text);
  }
}

export class FakeScreenReader {
  announced = [];
  focused = [];
  /** With `slow`, an announcement lasts until `finish`. */
  slow = false;
  speaking = [];

  constructor(private onBegin = () => undefined) {}

  announce(text) {
    this.announced.push(text);
    this.onBegin(text);
    return this.slow ? new Promise((end) => this.speaking.push(end)) : Promise.resolve();
  }

  finish() {
    for (const end of this.speaking.splice(0)) end();
  }

  focus(view) {
    this.focused.push(view);
  }
}
