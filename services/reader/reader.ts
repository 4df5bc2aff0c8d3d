import { createStore } from "zustand/vanilla";
import type { Core } from "@/services/core";
import type { Performer } from "@/services/narration/narrator";
import { phraseAt, readableFrom, sectionOf, stepFrom } from "@/utils/sections";
import type { Place, Section, StepUnit } from "@/utils/sections";
import { Arrivals } from "./arrivals";
import { scriptAt, spelling } from "./script";

/** Sentences are queued ahead, so that there is no gap between them and no need for a timer on a locked phone. */
const QUEUED_AHEAD = 3;

export interface ReaderState {
  sections: readonly Section[];
  /** The current sentence. Null before reading starts, and after it has reached the end. */
  place: Place | null;
  /** The section that the reader is in, or was in last. */
  visited: string | null;
  playing: boolean;
  unit: StepUnit;
}

/** Reads one screen's sections aloud, a sentence at a time, also while they are still arriving. */
export class Reader {
  readonly state = createStore<ReaderState>(() => ({
    sections: [],
    place: null,
    visited: null,
    playing: false,
    unit: "sentence",
  }));
  private readonly arrivals: Arrivals;
  /** What the voice has been handed, and where to look for more. */
  private queued: Place[] = [];
  private next: Place | null = null;
  private sounding = false;

  private readonly performer: Performer = {
    perform: () => {
      this.sounding = true;
      this.fill();
    },
    hush: () => {
      this.sounding = false;
      this.next = this.queued[0] ?? this.next;
      if (this.queued.splice(0).length > 0) this.core.voice.stop();
    },
    dismiss: () => this.state.setState({ playing: false }),
  };

  constructor(private readonly core: Core) {
    this.arrivals = new Arrivals(core, this);
  }

  show(sections: readonly Section[]): void {
    this.state.setState({ sections });
    this.arrivals.notice(sections);
    this.fill();
  }

  /** While the screen is the one in front, arriving text is read and a change of speed is heard at once. */
  attend(): () => void {
    this.arrivals.attended = true;
    const unsubscribe = this.core.settings.state.subscribe((now, before) => {
      if (this.sounding && now.readingSpeed !== before.readingSpeed) {
        this.core.narrator.begin(this.performer, { asked: true });
      }
    });
    return () => {
      this.arrivals.attended = false;
      unsubscribe();
      this.pause();
    };
  }

  play(from: Place, { asked = true } = {}): void {
    this.performer.hush();
    this.next = from;
    this.state.setState({ place: from, visited: from.section, playing: true });
    this.core.narrator.begin(this.performer, { asked });
  }

  pause(): void {
    this.core.narrator.end(this.performer);
  }

  /** Moves without a sound. */
  cue(place: Place | null): void {
    this.pause();
    this.state.setState({ place, ...(place && { visited: place.section }) });
  }

  step(from: Place, direction: 1 | -1): void {
    const { sections, unit } = this.state.getState();
    const place = stepFrom(sections, from, unit, direction);
    if (place) this.play(place);
    else this.core.narrator.say(this.core.t(direction > 0 ? "reader.atEnd" : "reader.atStart"));
  }

  setUnit(unit: StepUnit): void {
    this.state.setState({ unit });
  }

  spell(place: Place): void {
    const section = sectionOf(this.state.getState().sections, place);
    const phrase = phraseAt(section, place);
    if (!section || !phrase) return;
    const language = section.blocks[place.block]?.language ?? section.language;
    this.core.narrator.recite(spelling(this.core.t, phrase.text, language));
  }

  private fill(): void {
    const { sections } = this.state.getState();
    while (this.sounding && this.next && this.queued.length < QUEUED_AHEAD) {
      const place = readableFrom(sections, this.next);
      if (place === "later") break;
      const section = sectionOf(sections, place);
      if (!place || !section) {
        if (this.queued.length === 0) this.cue(null);
        break;
      }
      const script = scriptAt(this.core.t, section, place);
      if (this.core.missingVoices.tell(script) && !this.sounding) break;
      this.queued.push(place);
      this.next = { ...place, sentence: place.sentence + 1 };
      this.core.voice.speak(script, (outcome) => this.spoken(outcome));
    }
    const [current] = this.queued;
    if (current && current !== this.state.getState().place) {
      this.state.setState({ place: current, visited: current.section });
    }
  }

  private spoken(outcome: "done" | "stopped" | "failed"): void {
    if (outcome === "done") {
      this.queued.shift();
      return this.fill();
    }
    this.pause();
    if (outcome === "failed") this.core.notices.warn(this.core.t("reader.voiceFailed"));
  }
}
