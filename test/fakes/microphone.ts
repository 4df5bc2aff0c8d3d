export const FRAMES_PER_SEC = 44_100 / 1024;

/** 44.1 kHz mono AAC, 11 bytes long. In place of audio, each frame holds its number. */
const HEADER = Buffer.from([0xff, 0xf1, 0x50, 0x40, 0x01, 0x7f, 0xfc]);

export function numberedFrames(from, to) {
  const bytes = Buffer.alloc(11 * (to - from), Buffer.concat([HEADER, Buffer.alloc(4)]));
  for (let number = from; number < to; number += 1) bytes.writeUInt32BE(number, 11 * (number - from) + 7);
  return bytes;
}

/** The numbers of the frames in an m4a or ADTS file, as runs: `[[0, 430]]` is frames 0 to 429, once and in order. */
export function frameRuns(bytes) {
  const box = bytes.indexOf("mdat") - 4;
  const [start, end, step] = box < 0 ? [7, bytes.length, 11] : [box + 8, box + bytes.readUInt32BE(box), 4];
  const runs = [];
  for (let at = start; at < end; at += step) {
    const number = bytes.readUInt32BE(at);
    if (runs.at(-1)?.[1] === number) runs.at(-1)[1] += 1;
    else runs.push([number, number + 1]);
  }
  return runs;
}

/** A microphone with the habits of both systems. It runs no timers: time passes when the test calls `hear`. */
export class FakeMicrophone {
  refuses = null;
  inCall = false;
  takes = [];
  /** How much has reached the disk. */
  seconds = 0;
  frames = 0;

  constructor(
    private storage,
    private launch,
  ) {}

  get open() {
    return this.takes.filter((take) => !take.stopped);
  }

  async askPermissions() {
    return this.refuses;
  }

  async openTake(options) {
    if (this.inCall) throw new Error("Failed to configure audio session");
    const path = `ExpoAudio/recording-${crypto.randomUUID()}.aac`;
    const take = { ...options, path, phase: "recording", seconds: 0, levelDb: -30 };
    this.storage.files.set(path, Buffer.alloc(0));
    this.takes.push(take);
    return {
      path,
      status() {
        if (take.stopped) throw new Error("The recorder was released");
        return {
          phase: take.phase,
          seconds: take.phase === "recording" ? take.seconds : 0,
          levelDb: take.levelDb,
        };
      },
      async stop() {
        take.stopped = true;
        if (take.phase === "failed") throw new Error("stop failed");
      },
    };
  }

  async close() {
    if (this.open.length > 0) throw new Error("Changing the audio mode stopped a live recording");
  }

  async leftTakes() {
    return [...this.storage.files.keys()].filter((path) => path.startsWith("ExpoAudio/"));
  }

  /** Lets `seconds` pass, on Jest's fake clock too, and wakes the app as the growing file does. */
  hear(seconds, levelDb = -30) {
    jest.setSystemTime(Date.now() + seconds * 1000);
    for (const take of this.open.filter(({ phase }) => phase === "recording")) {
      const heard = Math.min(seconds, take.limitSec - take.seconds);
      this.seconds += heard;
      const frames = numberedFrames(this.frames, (this.frames = Math.round(this.seconds * FRAMES_PER_SEC)));
      this.storage.files.set(take.path, Buffer.concat([this.storage.files.get(take.path), frames]));
      Object.assign(take, { seconds: take.seconds + heard, levelDb });
      this.become(take.seconds < take.limitSec ? "recording" : "finished");
    }
  }

  /** "finished" is the Stop button in Android's notification. */
  become(phase) {
    for (const take of this.open) {
      take.phase = phase;
      if (!this.launch.dead) take.onWake();
    }
  }

  /** As on iOS, where no event tells the app. */
  ring() {
    this.inCall = true;
    for (const take of this.open) take.phase = "halted";
  }

  /** Afterwards iOS "waits", "resumes", or "erases" the file as it resumes. */
  hangUp(then) {
    this.inCall = false;
    for (const take of then === "waits" ? [] : this.open) {
      take.phase = "recording";
      take.limitSec = Infinity;
      if (then === "erases") this.storage.files.set(take.path, Buffer.alloc(0));
    }
  }
}
