import type { Device } from "@/services/device/device";
import type { Speech } from "@/utils/speech";
import type { AppVoice } from "./appVoice";

/** Something that sounds for a while: a reader, or the audio player. */
export interface Performer {
  /** Start sounding, or go on after `hush`. */
  perform(): void;
  /** Fall silent for a message. */
  hush(): void;
  /** The turn is over. `hush` has been called if it was sounding. */
  dismiss(): void;
}

/** Of the announcements that waited through a long reading, only the last few are still news. */
const HELD_ANNOUNCEMENTS = 3;

/** How long one touch can take to end a reading and then start the next sound, as when it opens another screen. */
const SAME_TOUCH_MS = 1000;

/** Decides who is heard. The app's voice, the screen reader's announcements and the player never overlap. */
export class Narrator {
  /** While a lecture is recorded, the app's voice says nothing unasked. */
  recording = false;
  private performer?: Performer;
  private performing = false;
  /** Messages that the app's voice is saying, and that the screen reader is. */
  private readonly saying = new Set<string>();
  private readonly announcing = new Set<Promise<void>>();
  private held: { text: string; topic: string }[] = [];
  /** When the end of a turn last let announcements out. */
  private releasedAt = -Infinity;

  constructor(
    private readonly device: Pick<Device, "screenReader" | "conditions">,
    private readonly voice: AppVoice,
  ) {}

  /** A change of state, for the screen reader alone. It waits its turn, unless later news of its topic replaces it. */
  announce(text: string, topic = text): void {
    this.held = [...this.held.filter((other) => other.topic !== topic), { text, topic }].slice(
      -HELD_ANNOUNCEMENTS,
    );
    this.proceed();
  }

  /** Something that every student must hear, by the screen reader or else the app's voice. A reading pauses for it. */
  say(text: string): void {
    const { screenReader } = this.device.conditions.getState();
    if (!screenReader && this.recording) return this.announce(text);
    this.hush();
    if (screenReader && this.saying.size === 0) this.post(text);
    else this.speak(text);
  }

  /** Interrupts anything. The app's voice says it if the screen reader cannot, as on a locked phone. */
  alert(text: string): void {
    const { screenReader, foreground } = this.device.conditions.getState();
    this.silence();
    if (screenReader && foreground) this.post(text, { urgent: true });
    else this.speak(text);
  }

  /** Reads a few words that the student asked for, in the app's voice. Returns a function that cuts them short. */
  recite(parts: readonly Speech[], onEnd?: () => void): () => void {
    const recital: Performer = {
      perform: () => this.voice.speak(parts, () => this.end(recital)),
      hush: () => this.voice.stop(),
      dismiss: () => onEnd?.(),
    };
    this.begin(recital, { asked: true });
    return () => this.end(recital);
  }

  /** Gives a performer the turn, which ends the last one's. One that was not asked for lets messages finish. */
  begin(performer: Performer, { asked }: { asked: boolean }): void {
    const last = this.performer;
    this.hush();
    this.performer = performer;
    if (last !== performer) last?.dismiss();
    if (asked) this.dropMessages({ announcements: Date.now() - this.releasedAt > SAME_TOUCH_MS });
    this.proceed();
  }

  end(performer: Performer): void {
    if (this.performer !== performer) return;
    this.hush();
    this.performer = undefined;
    performer.dismiss();
    if (this.held.length > 0) this.releasedAt = Date.now();
    this.proceed();
  }

  /** Stops the app's own sound, and tells whether there was any. */
  silence(): boolean {
    const sounding = this.performer !== undefined || this.saying.size > 0;
    this.held = [];
    this.dropMessages({ announcements: true });
    if (this.performer) this.end(this.performer);
    return sounding;
  }

  /** A screen reader's escape gesture, which on Android is Back, silences before it leaves. Tells whether it did. */
  readonly escape = (): boolean => this.device.conditions.getState().screenReader && this.silence();

  private hush(): void {
    if (!this.performing) return;
    this.performing = false;
    this.performer?.hush();
  }

  /** The screen reader needs no stopping: the touch that asked for this has silenced all that came before it. */
  private dropMessages({ announcements }: { announcements: boolean }): void {
    if (this.saying.size > 0) this.voice.stop();
    this.saying.clear();
    if (announcements) this.announcing.clear();
  }

  private proceed(): void {
    if (this.saying.size > 0) return;
    if (!this.performer) {
      this.release();
    } else if (!this.performing && this.announcing.size === 0) {
      this.performing = true;
      this.performer.perform();
    }
  }

  private release(): void {
    for (const { text } of this.held.splice(0)) this.post(text);
  }

  private speak(text: string): void {
    if (this.saying.has(text)) return;
    this.saying.add(text);
    this.voice.speak([{ text }], () => {
      this.saying.delete(text);
      if (this.saying.size === 0) this.release();
      this.proceed();
    });
  }

  private post(text: string, options?: { urgent: boolean }): void {
    const spoken = this.device.screenReader.announce(text, options);
    if (!this.device.conditions.getState().screenReader) return;
    this.announcing.add(spoken);
    void spoken.then(() => this.announcing.delete(spoken) && this.proceed());
  }
}
