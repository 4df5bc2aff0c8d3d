import { FakeMicrophone } from "./microphone";

/** One open file. Time passes only when the test calls `advance` or `finish`. */
class FakeSound {
  playing = false;
  released = false;
  positionSec = 0;
  rate = 1;

  constructor(
    public path,
    public bytes,
    public durationSec,
    public options,
  ) {}

  play() {
    if (this.released) throw new Error("The player was released");
    this.playing = true;
  }

  pause() {
    if (this.released) throw new Error("The player was released");
    this.playing = false;
  }

  /** As on Android, there is no seeking in ADTS. */
  async seek(seconds) {
    this.positionSec = this.path.endsWith(".aac") ? 0 : seconds;
  }

  setRate(rate) {
    this.rate = Math.min(rate, 2);
  }

  release() {
    this.pause();
    this.released = true;
  }

  advance(seconds) {
    this.positionSec += seconds;
    this.report("playing");
  }

  finish() {
    this.report("ended");
  }

  report(phase) {
    if (this.released) return;
    this.playing = phase === "playing";
    this.options.onStatus({ positionSec: this.positionSec, phase });
  }
}

export const fakeAudio = ({ storage, launch }) => ({
  prepare: async () => undefined,
  microphone: new FakeMicrophone(storage, launch),
  /** Every sound that was opened, in order. */
  sounds: [],
  /** How long every file says that it is. One that holds the word "unplayable" does not open. */
  soundSec: 600,
  async openSound(path, options) {
    const bytes = storage.files.get(path);
    if (!bytes || bytes.includes("unplayable")) throw new Error("Source error");
    this.sounds.push(new FakeSound(path, bytes, this.soundSec, options));
    return this.sounds.at(-1);
  },
});
